import {
  type Cautions,
  type NumberLookup,
  type Payee,
  type Person,
  sendRoutes,
} from '@snp/contract'
import { call } from '../services/http'
import { entriesOf, type List, type ListSource, useList } from './core/lists'
import type { Entry } from './core/overlays'
import { askAbout } from './core/presence'
import { type Loading, useRead } from './core/reads'
import { useStored } from './core/tables'
import { acceptMember, findMember, useIsGone, useMember } from './members'

/** The list of contacts has no cautions: they come when one payee is read. */
export type CheckedPayee = Payee & { cautions?: Cautions }
type PayeeEntry = Entry & Omit<CheckedPayee, keyof Person>

function acceptPayee(payee: Payee): PayeeEntry {
  const { handle, displayName, avatarUrl, version, ...history } = payee
  return { ...history, ...acceptMember(payee) }
}

export const contactsList: ListSource<Payee, PayeeEntry> = {
  key: ['payees', 'contacts'],
  read: () => call(sendRoutes.contacts),
  accept: acceptPayee,
  freshMs: 0,
  isKeptOffline: true,
}

/** The members of a list with their names, for a screen that searches or groups them itself. */
export function useNamed<Listed extends Entry>({ items }: List<Listed>): (Listed & Person)[] {
  return useStored(() =>
    items.flatMap((entry) => {
      const person = findMember(entry.id)
      return person ? { ...entry, ...person } : []
    }),
  )
}

export function useContacts(): List<PayeeEntry> {
  return useList(contactsList)
}

export async function readPayee(id: string): Promise<PayeeEntry> {
  return acceptPayee(await askAbout(id, () => call(sendRoutes.payee, { params: { id } })))
}

/** The member who chose to be found by a number, if one did. Each read counts toward a limit. */
export function useNumberLookup(phone: string): Loading<NumberLookup> {
  return useRead({
    key: ['numbers', phone],
    read: () => call(sendRoutes.lookUpNumber, { body: { phone } }),
    skipsCatchUp: true,
    isFleeting: true,
  })
}

/** Always read afresh, since it says whether this person was paid a moment ago. */
export function usePayee(id: string): Loading<CheckedPayee> {
  const read = useRead({ key: ['payees', 'one', id], read: () => readPayee(id), freshMs: 0 })
  const history = read.data ?? entriesOf(contactsList).find((contact) => contact.id === id)
  const person = useMember(id)
  return { ...read, data: history && person && { ...history, ...person }, isGone: useIsGone(id) }
}
