import { Column, IconButton, ProgressBar, Row, showToast, Text } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { type ReactNode, useEffect, useId, useRef, useState } from 'react'
import { create } from 'zustand'
import { useIsInView } from '../../../components/in-view'
import { formatDuration } from '../../../i18n/format'
import { translate, useStrings } from '../../../i18n/strings'
import { playSound } from '../../../services/av/sound'
import { chatStrings } from '../strings'

/** One note plays at a time. */
const usePlaying = create<{ playerId: string | null }>(() => ({ playerId: null }))

export function stopPlaying(): void {
  usePlaying.setState({ playerId: null })
}

interface VoicePlayerProps {
  seconds: number
  /** Called at each play, so nothing is downloaded before. */
  findUri(): Promise<string | null>
}

export function VoicePlayer({ seconds, findUri }: VoicePlayerProps): ReactNode {
  const t = useStrings(chatStrings)
  const id = useId()
  const isPlaying = usePlaying(({ playerId }) => playerId === id)
  const isInView = useIsInView()
  const [position, setPosition] = useState(0)
  const latest = useRef({ position, findUri })
  latest.current = { position, findUri }

  useEffect(() => {
    if (!isPlaying) return
    if (!isInView) return stopPlaying()
    let isWanted = true
    function onError(): void {
      if (!isWanted) return
      stopPlaying()
      showToast({ text: translate(chatStrings, 'playFailed'), icon: CircleAlert, tone: 'danger' })
    }
    function onEnd(): void {
      setPosition(0)
      if (isWanted) stopPlaying()
    }
    async function play(): Promise<(() => void) | undefined> {
      const uri = await latest.current.findUri()
      if (!uri || !isWanted) return void onError()
      return playSound(uri, latest.current.position, { onSeconds: setPosition, onEnd, onError })
    }
    const started = play().catch(onError)
    return () => {
      isWanted = false
      void started.then((stop) => stop?.())
    }
  }, [isPlaying, isInView])

  return (
    <Row gap={6} width={200} flexGrow={1} flexShrink={1} maxWidth='100%'>
      <IconButton
        icon={isPlaying ? Pause : Play}
        tone='accent'
        label={t(isPlaying ? 'pause' : 'play')}
        onPress={() => usePlaying.setState({ playerId: isPlaying ? null : id })}
      />
      <Column flex={1}>
        <ProgressBar value={Math.min(1, position / Math.max(1, seconds))} label={t('voice')} />
      </Column>
      <Text kind='caption' tone='muted'>
        {formatDuration(position || seconds)}
      </Text>
    </Row>
  )
}
