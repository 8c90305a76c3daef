import { useEffect } from 'react'
import { useConversations } from '../../data/conversations'
import { useFrame } from '../../services/socket'
import { runOutbox } from './outbox/deliver'
import { settleOutgoing } from './outbox/store'

/** Sends the outbox whatever screen is open, and loads the list of chats for offline. */
export function useLiveChat(): void {
  useEffect(runOutbox, [])
  useConversations()
  useFrame('message.new', ({ message }) => settleOutgoing([message]))
}
