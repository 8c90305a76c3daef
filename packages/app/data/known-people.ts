import { addressBookRate, type Contact, countryOf, peopleLimits, peopleRoutes } from '@snp/contract'
import { readContacts } from '../services/contacts'
import { call } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { serverNow } from '../stores/server'
import { isGone } from './core/presence'
import { useStored } from './core/tables'
import { acceptMember } from './members'
import { acceptTies } from './relations'
import { keepRowsOf } from './saved'

/** A member who is in the address book, and the name that she has there. */
export interface KnownEntry {
  id: string
  bookName: string
}

interface Matches {
  /** When `asked` was last emptied. Zero until the member has shared her book. */
  sinceMs: number
  /** Each number is sent once in a period of the server's limit, however often she looks. */
  asked: string[]
  byNumber: Record<string, KnownEntry>
}

const useMatches = createMemberStore<Matches>(
  { sinceMs: 0, asked: [], byNumber: {} },
  'known-people',
)
keepRowsOf(() => useMatches.getState().byNumber)

async function match(phones: string[], names: Map<string, string>): Promise<void> {
  const { items } = await call(peopleRoutes.matchNumbers, { body: { phones } })
  const byNumber = { ...useMatches.getState().byNumber }
  for (const phone of phones) delete byNumber[phone]
  for (const member of items) {
    const phone = phones[member.index] ?? ''
    acceptTies(member)
    byNumber[phone] = { id: acceptMember(member).id, bookName: names.get(phone) ?? '' }
  }
  useMatches.setState(({ asked, sinceMs }) => ({
    sinceMs: sinceMs || serverNow(),
    asked: [...asked, ...phones],
    byNumber,
  }))
}

function namesByNumber(contacts: Contact[]): Map<string, string> {
  return new Map(contacts.flatMap(({ name, mobiles }) => mobiles.map(({ e164 }) => [e164, name])))
}

/** Opens the address book and looks its numbers up. The names stay on the phone. */
export async function findKnownPeople(ownPhone: string): Promise<void> {
  const contacts = await readContacts(countryOf(ownPhone) ?? 'CI')
  if (!contacts) return
  if (serverNow() - useMatches.getState().sinceMs > addressBookRate.perSeconds * 1000) {
    useMatches.setState(({ sinceMs }) => ({ asked: [], sinceMs: sinceMs && serverNow() }))
  }
  const names = namesByNumber(contacts)
  const asked = new Set(useMatches.getState().asked)
  const phones = [...names.keys()].filter((phone) => !asked.has(phone))
  do await match(phones.splice(0, peopleLimits.numbersAtOnce), names)
  while (phones.length > 0)
}

/** Undefined until the member has shared her address book. */
export function useKnownPeople(): KnownEntry[] | undefined {
  const { sinceMs, byNumber } = useMatches()
  const known = useStored(() => Object.values(byNumber).filter(({ id }) => !isGone(id)))
  return sinceMs > 0 ? known : undefined
}
