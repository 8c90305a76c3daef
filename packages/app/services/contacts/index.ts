import { type Contact, type Country, readContact } from '@snp/contract'
import { readBook } from './book'

export { hasAddressBook, isBookAllowed } from './book'

/** Checking a number takes a cheap phone a moment, so a long book lets the screen answer between batches. */
const batchSize = 100

/**
 * The phone's contacts with their mobile numbers, or in a browser those that the member picks. It
 * asks for the permission at first use, and gives null after a no. Call it straight from a tap.
 */
export async function readContacts(home: Country): Promise<Contact[] | null> {
  const entries = await readBook()
  if (!entries) return null
  const contacts: Contact[] = []
  for (let start = 0; start < entries.length; start += batchSize) {
    contacts.push(...entries.slice(start, start + batchSize).map((each) => readContact(each, home)))
    await new Promise((resolve) => setTimeout(resolve))
  }
  return contacts
}
