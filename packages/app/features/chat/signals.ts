import { useEffect, useRef, useState } from 'react'
import { sendFrame, useFrame } from '../../services/socket'

const typingEveryMs = 3_000
const typingShownMs = 5_000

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
