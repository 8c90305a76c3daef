import type { Person } from '@snp/contract'
import type { Entry } from './core/overlays'
import { isGone, markPresent } from './core/presence'
import { tableNamed, useStored } from './core/tables'
import { useWatch } from './core/watch'

const members = tableNamed<Person>('members')

/** For a reply that names a member whether or not she can be seen, as a receipt does. */
export function acceptName({ id, handle, displayName, avatarUrl, version }: Person): string {
  members.accept({ id, handle, displayName, avatarUrl, version })
  return id
}

/** For a reply that would have left her out if she could not be seen. */
export function acceptMember(person: Person): Entry {
  markPresent(person)
  return { id: acceptName(person), needs: [person.id] }
}

/** Even one who is gone: a payment keeps the name of its other side. */
export function findName(id: string | null): Person | null {
  return (id && members.get(id)) || null
}

export function findMember(id: string): Person | undefined {
  return isGone(id) ? undefined : members.get(id)
}

/** Undefined when she is gone, or has not been loaded. */
export function useMember(id: string): Person | undefined {
  useWatch(id)
  return useStored(() => findMember(id))
}

export function useName(id: string | null): Person | null {
  useWatch(id)
  return useStored(() => findName(id))
}

export function useIsGone(id: string): boolean {
  return useStored(() => isGone(id))
}
