import { haptic, showToast } from '@snp/ui'
import Mic from 'lucide-react-native/icons/mic'
import { useEffect, useRef, useState } from 'react'
import { enqueue, type OutgoingFile } from '../../../data/chat-outbox'
import { translate } from '../../../i18n/strings'
import { startRecording } from '../../../services/av/recorder'
import { dropKeptFile, keepFile } from '../../../services/media/kept-files'
import { mayUse } from '../../../services/media/permissions'
import { createMemberStore } from '../../../stores/member-store'
import { chatStrings } from '../strings'
import { stopPlaying } from './player'

export interface VoiceNote {
  /** Null unless it is recording. */
  seconds: number | null
  /** A recording that was stopped and not sent. */
  clip: OutgoingFile | undefined
  start(): void
  /** Keeps what was said, for the member to send or delete. */
  stop(): void
  stopAndSend(): void
  sendClip(): void
  dropClip(): void
}

/** One press of the button. */
interface Take {
  ending: AbortController
  isToSend: boolean
}

const minSeconds = 1

const useClips = createMemberStore<Record<string, OutgoingFile | undefined>>({}, 'chat-clips')

function hint(key: 'holdHelp' | 'recordFailed'): void {
  showToast({ text: translate(chatStrings, key), icon: Mic })
}

async function record(
  peerId: string,
  take: Take,
  onSeconds: (seconds: number) => void,
): Promise<void> {
  const { signal } = take.ending
  const ended = new Promise((resolve) => signal.addEventListener('abort', resolve))
  if (!(await mayUse('microphone'))) return
  // The button was released before recording began, for the permission prompt or after a short tap.
  if (signal.aborted) return hint('holdHelp')
  stopPlaying()
  haptic('tap')
  let wasCutShort = false
  const stop = await startRecording({
    onSeconds,
    onMustStop() {
      wasCutShort = true
      take.ending.abort()
    },
  })
  await ended
  const recorded = await stop()
  if (!recorded || recorded.seconds < minSeconds) return hint('holdHelp')
  const seconds = Math.round(recorded.seconds)
  const file = { keptId: await keepFile(recorded.uri), type: 'voice', seconds } as const
  const isSent = take.isToSend && !wasCutShort && enqueue(peerId, { file })
  if (!isSent) useClips.setState({ [peerId]: file })
}

/** Only letting go of the button sends. A call, the time limit or a slide keeps the note unsent. */
export function useVoiceNote(peerId: string): VoiceNote {
  const [seconds, setSeconds] = useState<number | null>(null)
  const clip = useClips((clips) => clips[peerId])
  const take = useRef<Take | null>(null)
  useEffect(() => () => take.current?.ending.abort(), [])

  function start(): void {
    if (take.current) return
    take.current = { ending: new AbortController(), isToSend: false }
    record(peerId, take.current, setSeconds)
      .catch(() => hint('recordFailed'))
      .finally(() => {
        take.current = null
        setSeconds(null)
      })
  }

  return {
    seconds,
    clip,
    start,
    stop: () => take.current?.ending.abort(),
    stopAndSend() {
      if (!take.current) return
      take.current.isToSend = true
      take.current.ending.abort()
    },
    sendClip() {
      const file = useClips.getState()[peerId]
      if (file && enqueue(peerId, { file })) useClips.setState({ [peerId]: undefined })
    },
    dropClip() {
      useClips.setState({ [peerId]: undefined })
      if (clip) void dropKeptFile(clip.keptId)
    },
  }
}
