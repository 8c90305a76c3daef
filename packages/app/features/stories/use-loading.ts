import { useEffect, useState } from 'react'
import { readPost } from '../../data/posts'
import { useIsOffline } from '../../stores/connection'
import type { Frame } from './frames'

const patienceMs = 15_000

export interface FrameLoading {
  phase: 'loading' | 'shown' | 'failed'
  /** Rises at each new try. As a key, it starts the picture or video afresh. */
  attempt: number
  onLoad(): void
  onError(): void
  retry(): void
}

/** A frame never just waits: it shows, or it says that it did not. */
export function useLoading({ story, media }: Frame, isWanted: boolean): FrameLoading {
  const isOffline = useIsOffline()
  const [phase, setPhase] = useState<FrameLoading['phase']>(media ? 'loading' : 'shown')
  const [attempt, setAttempt] = useState(0)

  function retry(): void {
    setPhase('loading')
    setAttempt(attempt + 1)
  }

  useEffect(() => {
    if (phase !== 'loading' || !isWanted) return
    const timer = setTimeout(() => setPhase('failed'), patienceMs)
    return () => clearTimeout(timer)
  }, [phase, isWanted])

  useEffect(() => {
    if (!isOffline && phase === 'failed') retry()
  }, [isOffline])

  // The file may have failed to load because the story was deleted, so ask the server.
  useEffect(() => {
    if (phase === 'failed') readPost(story.id).catch(() => undefined)
  }, [phase, story.id])

  return {
    phase,
    attempt,
    retry,
    onLoad: () => setPhase('shown'),
    onError: () => setPhase('failed'),
  }
}
