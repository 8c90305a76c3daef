import type { Message } from '@snp/contract'
import { useEffect, useRef, useState } from 'react'
import { useIsInView } from '../../components/in-view'
import { sendFrame, useFrame } from '../../services/socket'
import { useConnection } from '../../stores/connection'

const typingEveryMs = 3_000
const typingShownMs = 5_000

/** Marks messages as read only while the member can really see them. */
export function useReadMark(peerId: string, messages: Message[]): void {
  const isLive = useConnection((connection) => connection.isLive)
  const isSeen = useIsInView()
  // The first page may hold only the member's own messages, with unread ones before them.
  const upToSeq = (messages.find(({ senderId }) => senderId === peerId) ?? messages.at(-1))?.seq
  useEffect(() => {
    if (isLive && isSeen && upToSeq) sendFrame({ type: 'read', senderId: peerId, upToSeq })
  }, [isLive, isSeen, peerId, upToSeq])
}

/** Returns what to call at each keystroke. */
export function useTypingSignal(peerId: string): () => void {
  const lastSentAt = useRef(0)
  return () => {
    if (Date.now() - lastSentAt.current < typingEveryMs) return
    lastSentAt.current = Date.now()
    sendFrame({ type: 'typing', recipientId: peerId })
  }
}

export function useIsPeerTyping(peerId: string): boolean {
  const [heardAt, setHeardAt] = useState<number | null>(null)
  useFrame('typing', ({ senderId }) => senderId === peerId && setHeardAt(Date.now()))
  useFrame('message.new', ({ message }) => message.senderId === peerId && setHeardAt(null))
  useEffect(() => {
    if (!heardAt) return
    const timer = setTimeout(() => setHeardAt(null), typingShownMs)
    return () => clearTimeout(timer)
  }, [heardAt])
  return heardAt !== null
}
