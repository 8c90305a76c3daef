import type { BookEntry } from '@snp/contract'

/** The Contact Picker API, which Chrome has on Android. */
interface ContactPicker {
  select(
    fields: ('name' | 'tel')[],
    options: { multiple: boolean },
  ): Promise<{ name: string[]; tel: string[] }[]>
}

const picker = (navigator as { contacts?: ContactPicker }).contacts

export const hasAddressBook: boolean = picker !== undefined

/** A browser shows its picker each time, and only after a tap. */
export async function isBookAllowed(): Promise<boolean> {
  return false
}

export async function readBook(): Promise<BookEntry[] | null> {
  const picked = await picker?.select(['name', 'tel'], { multiple: true })
  return picked?.length
    ? picked.map(({ name, tel }) => ({ name: name[0] ?? '', numbers: tel }))
    : null
}
