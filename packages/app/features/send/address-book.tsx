import { type Contact, type Country, foldText } from '@snp/contract'
import { Column, IconDisc, ListRow, Meta, SectionLabel, Spinner } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import BookUser from 'lucide-react-native/icons/book-user'
import { type ReactNode, useEffect } from 'react'
import { useStrings } from '../../i18n/strings'
import { hasAddressBook, isBookAllowed, readContacts } from '../../services/contacts'
import { showFailure } from '../../services/toasts'
import { createMemberStore } from '../../stores/member-store'
import { NumberRow } from './number-row'
import { sendStrings } from './strings'

const maxShown = 20

interface Book {
  contacts: (Contact & { foldedName: string })[] | null
  /** False in a browser, which gives only the contacts that were picked. */
  isWhole: boolean
}

/** In memory only. Nothing of it reaches the server but the one number that is chosen. */
const useBook = createMemberStore<Book>({ contacts: null, isWhole: false })

async function openBook(home: Country): Promise<void> {
  const read = await readContacts(home)
  if (!read) return
  const contacts = read
    .filter(({ name, mobiles }) => name || mobiles.length > 0)
    .map((contact) => ({ ...contact, foldedName: foldText(contact.name) }))
    .sort((one, other) => (one.foldedName < other.foldedName ? -1 : 1))
  useBook.setState({ contacts, isWhole: await isBookAllowed() })
}

/** By a part of the name, or by some of a number's digits. */
export function useBookMatches(wanted: string): Contact[] {
  const digits = /\p{L}/u.test(wanted) ? '' : wanted.replace(/\D/g, '')
  return (useBook().contacts ?? []).filter(
    ({ foldedName, mobiles }) =>
      foldedName.includes(wanted) || (digits && mobiles.some(({ e164 }) => e164.includes(digits))),
  )
}

/** Asks for the book at first use. Once it is allowed, it is read whenever Send opens. */
export function OpenBookRow({ home }: { home: Country }): ReactNode {
  const t = useStrings(sendStrings)
  const { contacts, isWhole } = useBook()
  const { mutate: open, isPending } = useMutation({ mutationFn: openBook, onError: showFailure })
  useEffect(() => void isBookAllowed().then((isAllowed) => isAllowed && open(home)), [open, home])
  if (isWhole) return contacts?.length === 0 && <Meta lines={2} text={t('emptyBook')} />
  return (
    hasAddressBook && (
      <ListRow
        title={t('openBook')}
        titleLines={2}
        leading={<IconDisc of={BookUser} tone='accent' />}
        trailing={isPending && <Spinner />}
        onPress={() => isPending || open(home)}
      />
    )
  )
}

interface BookRowsProps {
  contacts: Contact[]
  onPick(phone: string, name: string): void
}

export function BookRows({ contacts, onPick }: BookRowsProps): ReactNode {
  const t = useStrings(sendStrings)
  if (contacts.length === 0) return null
  // By key, since a book often holds one person twice: on the SIM card and in an account.
  const rows = new Map<string, ReactNode>()
  for (const { name, mobiles } of contacts.slice(0, maxShown)) {
    if (mobiles.length === 0) {
      const leading = <IconDisc of={BookUser} tone='muted' />
      rows.set(
        name,
        <ListRow
          key={name}
          title={name}
          tone='muted'
          detail={<Meta lines={2} text={t('noMobile')} />}
          leading={leading}
        />,
      )
    }
    for (const number of mobiles) {
      const key = name + number.e164
      rows.set(
        key,
        <NumberRow key={key} {...number} name={name} onPress={() => onPick(number.e164, name)} />,
      )
    }
  }
  return (
    <Column>
      <SectionLabel label={t('book')} />
      {[...rows.values()]}
      {contacts.length > maxShown && <Meta lines={2} text={t('moreInBook')} />}
    </Column>
  )
}
