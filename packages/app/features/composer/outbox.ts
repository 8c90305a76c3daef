import { createMemberStore } from '../../stores/member-store'
import type { Draft } from './draft'

export type Halt =
  /** Goes on by itself when the connection is back. */
  { cause: 'interrupted' } | { cause: 'stopped' } | { cause: 'failed'; message: string }

/** A draft that the member has shared, until the server confirms it. */
export interface Outgoing extends Draft {
  /** The same on every try, so that the server makes one post of them all. */
  clientId: string
  halt: Halt | null
  /** The post was asked for and no answer came. It may exist, so it can no longer be edited. */
  isInDoubt: boolean
}

export const maxOutgoing = 20

export const useOutbox = createMemberStore<{ outgoing: Outgoing[] }>(
  { outgoing: [] },
  'post-outbox',
)

/** How far the file that is under way has got. Apart, so that progress writes nothing to disk. */
export const useFileProgress = createMemberStore({ clientId: '', fraction: 0 })

export function findOutgoing(clientId: string): Outgoing | undefined {
  return useOutbox.getState().outgoing.find((each) => each.clientId === clientId)
}

export function changeOutgoing(
  clientId: string,
  change: (current: Outgoing) => Partial<Outgoing>,
): void {
  useOutbox.setState(({ outgoing }) => ({
    outgoing: outgoing.map((each) =>
      each.clientId === clientId ? { ...each, ...change(each) } : each,
    ),
  }))
}

export function removeOutgoing(clientId: string): void {
  useOutbox.setState(({ outgoing }) => ({
    outgoing: outgoing.filter((each) => each.clientId !== clientId),
  }))
}
