import type { FrameOf, ServerFrame } from '@snp/contract'
import { onFrame } from '../services/socket'
import { useSession } from '../stores/session'
import { hearAlert, refreshAlerts, refreshAlertsAbout } from './alerts'
import { noteMessage, noteOwnRead } from './conversations'
import { isGone, markGone } from './core/presence'
import { markAllStale, markStale } from './core/stale'
import { watchAgain } from './core/watch'
import { markFeedOutdated } from './feed'
import { recheckClaims, refreshClaims } from './held'
import { meKey } from './me'
import { acceptMember, findName } from './members'
import { acceptPauses } from './pauses'
import { acceptPost, postIdsBy } from './posts'
import { acceptTies, hearBlock, hearRelation } from './relations'
import { hearRequest } from './requests'
import { refreshSecurity } from './security'
import { addToThread } from './threads'
import { hearTransaction } from './transactions'
import { acceptWallet } from './wallet'

type Handlers = { [Type in ServerFrame['type']]?: (frame: FrameOf<Type>) => void }

function isMe(id: string): boolean {
  return id === useSession.getState().session?.memberId
}

/** What each frame does to the data. A frame of an unknown type does nothing. */
const handlers: Handlers = {
  ready() {
    // Events were missed while the socket was down, so everything is read again.
    watchAgain()
    void markAllStale()
  },

  'watch.changed'({ id }) {
    // Who may see a post also depends on its author.
    watchAgain([id, ...postIdsBy(id)])
    void markStale(['posts', 'about', id])
    if (findName(id)) void markStale(['people', 'profile'])
    if (isMe(id)) void markStale(meKey)
    refreshAlertsAbout(id)
  },
  'watch.news'({ members, posts, gone }) {
    for (const member of members) {
      acceptMember(member)
      acceptTies(member)
    }
    for (const post of posts) {
      acceptPost(post)
      // Reload its comments, since this frame may be the only sign of a new one.
      void markStale(['posts', 'about', post.id])
    }
    const isMemberLost = gone.some(({ id }) => findName(id) && !isGone(id))
    for (const { id, version } of gone) markGone(id, version)
    // Losing a member changes counts and the names on payments, so read everything again.
    if (isMemberLost) void markAllStale()
  },

  'relation.changed'({ userId, ...news }) {
    hearRelation(userId, news)
    watchAgain(postIdsBy(userId))
    markFeedOutdated()
  },
  'block.changed'({ userId }) {
    hearBlock(userId)
    watchAgain(postIdsBy(userId))
  },

  'txn.status'({ transaction, wallet }) {
    acceptWallet(wallet)
    hearTransaction(transaction, { hasWallet: true })
    recheckClaims()
  },
  'claims.changed': () => void refreshClaims(),
  'pauses.changed': ({ pauses }) => void acceptPauses(pauses),
  'request.status': ({ request }) => hearRequest(request),

  'standing.changed': () => void refreshSecurity(),
  'notification.new'({ notification: alert }) {
    hearAlert(alert)
    if (alert.kind === 'security') void refreshSecurity()
  },

  'notification.changed': () => void refreshAlerts(),

  'message.new'({ message }) {
    const peerId = isMe(message.senderId) ? message.recipientId : message.senderId
    addToThread(peerId, { messages: [message] })
    noteMessage(peerId, message)
  },
  'message.read'(frame) {
    if (!isMe(frame.readerId)) return addToThread(frame.readerId, { peerReadSeq: frame.upToSeq })
    addToThread(frame.senderId, { readSeq: frame.upToSeq })
    noteOwnRead(frame)
    void refreshAlerts()
  },
}

/** Takes every frame into the data, until the returned function is called. */
export function hearFrames(): () => void {
  const stops = Object.entries(handlers).map(([type, handle]) =>
    onFrame(type as ServerFrame['type'], handle as (frame: ServerFrame) => void),
  )
  return () => {
    for (const stop of stops) stop()
  }
}
