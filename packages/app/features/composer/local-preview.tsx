import { Column, Icon, Text } from '@snp/ui'
import { Image } from 'expo-image'
import Film from 'lucide-react-native/icons/film'
import ImageOff from 'lucide-react-native/icons/image-off'
import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStrings } from '../../i18n/strings'
import { VideoView } from '../../services/av/video'
import { openKeptFile } from '../../services/media/kept-files'
import type { DraftItem } from './draft'
import { composerStrings } from './strings'

/** Undefined while it opens, and null if the file is gone. */
export function useKeptFile(fileId: string): string | null | undefined {
  const [opened, setOpened] = useState<{ fileId: string; uri: string | null }>()
  useEffect(() => {
    let isWanted = true
    void openKeptFile(fileId)
      .catch(() => null)
      .then((uri) => isWanted && setOpened({ fileId, uri }))
    return () => {
      isWanted = false
    }
  }, [fileId])
  return opened?.fileId === fileId ? opened.uri : undefined
}

const frame = {
  overflow: 'hidden',
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: '$control',
} as const

export function Thumbnail({ item, size }: { item: DraftItem; size: number }): ReactNode {
  const uri = useKeptFile(item.fileId)
  return (
    <Column {...frame} width={size} height={size} borderRadius={10}>
      {item.type === 'video' && <Icon of={Film} tone='muted' />}
      {item.type === 'image' && uri === null && <Icon of={ImageOff} tone='muted' />}
      {item.type === 'image' && uri && (
        <Image source={uri} accessibilityLabel='' style={StyleSheet.absoluteFill} />
      )}
    </Column>
  )
}

export function Preview({ item, height }: { item: DraftItem; height: number }): ReactNode {
  const t = useStrings(composerStrings)
  const uri = useKeptFile(item.fileId)
  return (
    <Column {...frame} height={height} borderRadius={16}>
      {uri === null && (
        <Text tone='muted' textAlign='center' padding={16}>
          {t('fileGone')}
        </Text>
      )}
      {uri && item.type === 'video' && (
        <VideoView uri={uri} fit='contain' isPlaying={false} hasControls />
      )}
      {uri && item.type === 'image' && (
        <Image
          source={uri}
          contentFit='contain'
          accessibilityLabel={item.altText}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  )
}
