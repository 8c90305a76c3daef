import type { Person } from '@snp/contract'
import { queryClient } from '../../provider/query/client'
import { findLoadedProfile } from '../people/queries'
import { findConversation } from './conversations'
import { threadKeyOf } from './keys'
import type { Thread } from './thread'

/** Who a member is, from whatever this phone has already loaded. */
export function findKnownPeer(peerId: string): Person | undefined {
  const known =
    queryClient.getQueryData<Thread>(threadKeyOf(peerId))?.peer ??
    findConversation(peerId)?.peer ??
    findLoadedProfile(peerId)
  if (!known) return undefined
  const { id, handle, displayName, avatarUrl, version } = known
  return { id, handle, displayName, avatarUrl, version }
}
