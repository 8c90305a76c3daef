import type { Person } from '@snp/contract'
import type { Entry } from './core/overlays'
import { isGone, markPresent } from './core/presence'
import { tableNamed, useStored } from './core/tables'
import { useWatch } from './core/watch'

const members = tableNamed<Person>('members')

/** Stores a member's name without marking her as visible. A receipt names even a member who blocked. */
export function acceptName({ id, handle, displayName, avatarUrl, version }: Person): string {
  members.accept({ id, handle, displayName, avatarUrl, version })
  return id
}

/** Stores a member and marks her as visible. Use it for replies that leave hidden members out. */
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
