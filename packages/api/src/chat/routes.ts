import { chatRoutes } from '@snp/contract'
import type { Api } from '../core/domain'
import { keepRefusal } from '../core/refusal'
import { toRefusalBody } from '../http/errors'
import { maySeeAttachment } from './access'
import { countUnreadConversations, listConversations, listMessages } from './lists'
import { sendMessage } from './send'
import { markRead, tellTyping } from './signals'

export function registerChat({ deps, route, onFrame, mediaRules }: Api): void {
  mediaRules.message = maySeeAttachment

  route(chatRoutes.conversations, ({ caller, query }) => listConversations(deps, caller.id, query))
  route(chatRoutes.unread, async ({ caller }) => ({
    count: await countUnreadConversations(deps.db, caller.id),
  }))
  route(chatRoutes.messages, (call) => listMessages(deps, call.caller.id, call))

  onFrame('message.send', async ({ frame, caller, answer }) => {
    try {
      const original = await sendMessage(deps, { ...frame, senderId: caller.id })
      if (original) answer({ type: 'message.new', message: original })
    } catch (error) {
      // A fault is no refusal: the phone hears nothing about this id, and sends it again.
      const refusal = toRefusalBody(keepRefusal(error), caller.language)
      answer({ type: 'message.refused', id: frame.id, ...refusal })
    }
  })
  onFrame('typing', ({ frame, caller }) => tellTyping(deps, caller.id, frame.recipientId))
  onFrame('read', ({ frame, caller }) => markRead(deps, caller.id, frame.senderId, frame.upToSeq))
}
