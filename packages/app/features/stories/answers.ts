import type { Story } from '@snp/contract'
import { haptic, showToast } from '@snp/ui'
import Clock from 'lucide-react-native/icons/clock'
import { enqueue, findOutgoing } from '../../data/chat-outbox'
import { translate } from '../../i18n/strings'
import { onFrame } from '../../services/socket'
import { showDone } from '../../services/toasts'
import { isOffline, useConnection } from '../../stores/connection'
import { storyStrings } from './strings'

export const heart = '❤️'
export const reactions = [heart, '😂', '😍', '😮', '👏', '🔥']

/** Sends words or an emoji to the author's chat. False when the outbox is full. */
export function answer({ id: postId, author }: Story, text: string): boolean {
  const id = enqueue(author.id, { text, postId, postKind: 'story' })
  if (!id) return false
  haptic('tap')
  if (isOffline(useConnection.getState())) {
    showToast({ text: translate(storyStrings, 'answerQueued'), icon: Clock })
    return true
  }
  // "Sent" waits for the server. The outbox itself tells of a failure.
  const stop = onFrame('message.new', ({ message }) => {
    if (message.id === id)
      showDone(translate(storyStrings, 'answerSent', { name: author.displayName }))
    if (message.id === id || !findOutgoing(id)) stop()
  })
  return true
}
