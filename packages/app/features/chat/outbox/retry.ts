import type { FailureCode, Outgoing } from '../../../data/chat-outbox'
import { useMe } from '../../../data/me'
import { useMember } from '../../../data/members'
import { useRelation } from '../../../data/relations'

/**
 * Temporary failures, for which a retry can succeed. An upload that the server has lost is sent
 * again.
 */
const passing: FailureCode[] = [
  'no_answer',
  'internal',
  'busy',
  'rate_limited',
  'storage_full',
  'confirmation_required',
  'media_unavailable',
  'not_found',
  'upload_out_of_step',
  'upload_too_many_parts',
]

/** Whether the same message, sent again now, could end differently. */
export function useMayRetry({ recipientId, failure }: Outgoing): boolean {
  const isThere = useMember(recipientId) !== undefined
  const { followsYou } = useRelation(recipientId)
  const { status } = useMe()
  const code = failure?.code
  if (code === 'chat_unavailable') return isThere
  if (code === 'messages_restricted') return followsYou
  if (code === 'account_suspended') return status === 'active'
  return !code || passing.includes(code)
}
