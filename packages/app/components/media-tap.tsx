import type { Media } from '@snp/contract'
import { Column, IconDisc, MediaTag, Touch } from '@snp/ui'
import Play from 'lucide-react-native/icons/play'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatDuration } from '../i18n/format'
import { defineStrings, useStrings } from '../i18n/strings'
import { usePreferences } from '../stores/preferences'

const strings = defineStrings('media-tap', {
  play: { en: 'Play', fr: 'Lire' },
})

interface DataGate {
  /** False while a video or moving picture waits for its tap. */
  mayPlay: boolean
  /** Draw it over the picture. */
  button: ReactNode
}

/** For places that play by themselves, as stories do: with the data saver on, they ask first. */
export function useDataGate(media: Media | undefined): DataGate {
  const t = useStrings(strings)
  const [tappedKey, setTappedKey] = useState('')
  const isSavingData = usePreferences((preferences) => preferences.isSavingData)
  const isHeavy = media?.type === 'video' || media?.isMoving
  if (!isSavingData || !isHeavy || tappedKey === media.key) return { mayPlay: true, button: null }
  const button = (
    <Column
      style={StyleSheet.absoluteFill}
      alignItems='center'
      justifyContent='center'
      pointerEvents='box-none'
    >
      <Touch
        aria-label={t('play')}
        style={{ alignItems: 'center', gap: 8 }}
        onPress={() => setTappedKey(media.key)}
      >
        <IconDisc of={Play} size={56} isFilled />
        {media.durationSec !== null && <MediaTag>{formatDuration(media.durationSec)}</MediaTag>}
      </Touch>
    </Column>
  )
  return { mayPlay: false, button }
}
