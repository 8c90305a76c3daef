import { useEffect } from 'react'
import { useFrame } from '../../services/socket'
import { refreshAlerts } from '../alerts/queries'
import { useMe } from '../profile/me'
import { noteMessage, noteOwnRead, useKeptConversations } from './conversations'
import { runOutbox } from './outbox/deliver'
import { settleOutgoing } from './outbox/store'
import { addToThread } from './thread'

/** Sends the outbox and keeps every chat current, whatever screen is open. */
export function useLiveChat(): void {
  const me = useMe()
  useEffect(runOutbox, [])
  useKeptConversations()

  useFrame('message.new', ({ message }) => {
    const peerId = message.senderId === me.id ? message.recipientId : message.senderId
    addToThread(peerId, { messages: [message] })
    noteMessage(peerId, message)
    settleOutgoing([message])
  })

  useFrame('message.read', (frame) => {
    if (frame.readerId !== me.id) return addToThread(frame.readerId, { peerReadSeq: frame.upToSeq })
    noteOwnRead(frame)
    void refreshAlerts()
  })
}
