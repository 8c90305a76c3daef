import { useEffect } from 'react'
import { settleOutgoing } from '../../data/chat-outbox'
import { useConversations } from '../../data/conversations'
import { useFrame } from '../../services/socket'
import { runOutbox } from './outbox/deliver'

/** Sends the outbox whatever screen is open, and loads the list of chats for offline. */
export function useLiveChat(): void {
  useEffect(runOutbox, [])
  useConversations()
  useFrame('message.new', ({ message }) => settleOutgoing([message]))
}
