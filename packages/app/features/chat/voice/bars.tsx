import { Gradient, Icon, IconButton, Pulse, Row, Text, Touch } from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Mic from 'lucide-react-native/icons/mic'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { OutgoingFile } from '../../../data/chat-outbox'
import { commonStrings } from '../../../i18n/common'
import { formatDuration } from '../../../i18n/format'
import { useStrings } from '../../../i18n/strings'
import { openKeptFile } from '../../../services/media/kept-files'
import { chatStrings } from '../strings'
import { VoicePlayer } from './player'
import type { VoiceNote } from './use-voice-note'

/** A finger that slides off ends the press without `onPress`, so nothing is sent. */
export function RecordButton({ voice }: { voice: VoiceNote }): ReactNode {
  const t = useStrings(chatStrings)
  return (
    <Touch
      aria-label={t('holdToRecord')}
      pressRetentionOffset={48}
      style={{ alignItems: 'center' }}
      onPressIn={voice.start}
      onPressOut={voice.stop}
      onPress={voice.stopAndSend}
    >
      <Gradient style={[StyleSheet.absoluteFill, { borderRadius: 22 }]} />
      <Icon of={Mic} size={22} tone='onAccent' />
    </Touch>
  )
}

export function RecordingBar({ seconds }: { seconds: number }): ReactNode {
  const t = useStrings(chatStrings)
  return (
    <Row
      flex={1}
      minHeight={44}
      gap={8}
      paddingHorizontal={14}
      borderRadius={22}
      backgroundColor='$control'
    >
      <Pulse>
        <Icon of={Mic} tone='danger' size={18} />
      </Pulse>
      <Text role='timer' kind='strong'>
        {formatDuration(Math.floor(seconds))}
      </Text>
      <Text kind='caption' tone='muted' flex={1} textAlign='right'>
        {t('slideToStop')}
      </Text>
    </Row>
  )
}

interface ClipBarProps {
  clip: OutgoingFile
  onSend(): void
  onDelete(): void
}

export function ClipBar({ clip, onSend, onDelete }: ClipBarProps): ReactNode {
  const t = useStrings(chatStrings)
  const common = useStrings(commonStrings)
  return (
    <Row gap={4} marginHorizontal={-6}>
      <IconButton icon={Trash} tone='danger' label={common('delete')} onPress={onDelete} />
      <Row flex={1} paddingRight={14} borderRadius={22} backgroundColor='$control'>
        <VoicePlayer seconds={clip.seconds ?? 0} findUri={() => openKeptFile(clip.keptId)} />
      </Row>
      <IconButton icon={ArrowUp} label={t('send')} isPrimary onPress={onSend} />
    </Row>
  )
}
