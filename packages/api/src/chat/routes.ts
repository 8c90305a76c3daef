import { chatRoutes } from '@snp/contract'
import type { Api } from '../platform/domain'
import { toRefusalBody } from '../platform/http/errors'
import { keepRefusal } from '../platform/refusal'
import { countUnreadConversations, listConversations, listMessages } from './lists'
import { sendMessage } from './send'
import { markRead, tellTyping } from './signals'

export function registerChat({ deps, route, onFrame }: Api): void {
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
      // A server fault is rethrown and sends no `message.refused`, so the phone retries the
      // message.
      const refusal = toRefusalBody(keepRefusal(error), caller.language)
      answer({ type: 'message.refused', id: frame.id, ...refusal })
    }
  })
  onFrame('typing', ({ frame, caller }) => tellTyping(deps, caller.id, frame.recipientId))
  onFrame('read', ({ frame, caller }) => markRead(deps, caller.id, frame.senderId, frame.upToSeq))
}
