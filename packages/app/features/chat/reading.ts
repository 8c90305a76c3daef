import type { Message } from '@snp/contract'
import { useEffect, useState } from 'react'
import { useIsInView } from '../../components/in-view'
import { sendFrame } from '../../services/socket'
import { useConnection } from '../../stores/connection'

/** How far back a conversation is loaded to find its first unread message. */
const maxBacklog = 300

interface View {
  peerId: string
  /** Those in the list, newest first. */
  messages: Message[]
  /** Undefined until the server has said how far the member had read. */
  readSeq: number | undefined
  visibleIds: string[]
  isAtEnd: boolean
}

interface Reading {
  /** Not yet shown, newest first. */
  unread: Message[]
  /** The "New messages" line stands over this message. */
  lineId: string | undefined
  /** The list must bring this message on screen, and until then nothing counts as read. */
  soughtId: string | undefined
  /** The first unread message may be on an earlier page, which the list must load. */
  needsEarlier: boolean
}

type Phase = 'opening' | 'caughtUp' | 'seeking' | 'reading'

/** Marks messages as read only as the member reaches them on screen. */
export function useReading({ peerId, messages, readSeq, visibleIds, isAtEnd }: View): Reading {
  const isLive = useConnection((connection) => connection.isLive)
  const isInView = useIsInView()
  const [phase, setPhase] = useState<Phase>('opening')
  const [shownSeq, setShownSeq] = useState(0)
  const [lineAfterSeq, setLineAfterSeq] = useState(Number.POSITIVE_INFINITY)
  const seenSeq = Math.max(readSeq ?? Number.POSITIVE_INFINITY, shownSeq)
  const theirsAfter = (afterSeq: number): Message[] =>
    messages.filter(({ senderId, seq }) => senderId === peerId && seq > afterSeq)
  const isShown = ({ id }: Message): boolean => isInView && visibleIds.includes(id)
  const unread = theirsAfter(seenSeq)
  const first = unread.at(-1)
  const reached = unread.find(isShown)
  const isBetweenRuns = phase === 'opening' || phase === 'caughtUp'
  const needsEarlier =
    isBetweenRuns &&
    first !== undefined &&
    messages.length < maxBacklog &&
    messages.every(({ seq }) => seq > seenSeq + 1)

  if (!first) {
    if (readSeq !== undefined && phase !== 'caughtUp') setPhase('caughtUp')
  } else if (isBetweenRuns && !needsEarlier) {
    const isWatchedArriving = phase === 'caughtUp' && isAtEnd && isInView && unread.length === 1
    if (!isWatchedArriving) setLineAfterSeq(seenSeq)
    setPhase(isAtEnd ? 'seeking' : 'reading')
  } else if (phase === 'seeking') {
    if (isShown(first)) setPhase('reading')
  } else if (phase === 'reading' && reached) {
    setShownSeq(reached.seq)
  }

  const isUntold = shownSeq > (readSeq ?? 0)
  useEffect(() => {
    if (isLive && isUntold) sendFrame({ type: 'read', senderId: peerId, upToSeq: shownSeq })
  }, [isLive, isUntold, peerId, shownSeq])

  return {
    unread,
    needsEarlier,
    lineId: theirsAfter(lineAfterSeq).at(-1)?.id,
    soughtId: phase === 'seeking' ? first?.id : undefined,
  }
}
