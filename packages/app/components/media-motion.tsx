import { bytesPerMegabyte, type Media } from '@snp/contract'
import { Column, MediaTag } from '@snp/ui'
import { Image } from 'expo-image'
import Play from 'lucide-react-native/icons/play'
import { type ReactNode, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { requestHeaders, serverUrl } from '../services/http'
import { usePreferences } from '../stores/preferences'
import { useIsDataFree } from './in-view'

interface MotionProps {
  media: Media
  width: number
  fit: 'cover' | 'contain'
  isOpened: boolean
}

/** In points. A narrower frame is a thumbnail. */
const movesFromWidth = 160

/** A moving picture, over its still. Until it is opened, it moves only where that costs little. */
export function Motion({ media, width, fit, isOpened }: MotionProps): ReactNode {
  const { key, url, sizeBytes } = media
  const source = useMemo(() => ({ uri: serverUrl + url, headers: requestHeaders() }), [url])
  const isSavingData = usePreferences((preferences) => preferences.isSavingData)
  const isCheap = useIsDataFree() || (!isSavingData && sizeBytes <= bytesPerMegabyte)
  const movesUnasked = !useReducedMotion() && isCheap && width >= movesFromWidth
  if (isOpened || movesUnasked) {
    return (
      <Image
        style={StyleSheet.absoluteFill}
        contentFit={fit}
        recyclingKey={key}
        source={source}
        accessibilityLabel=''
      />
    )
  }
  return (
    <Column position='absolute' left={8} bottom={8} pointerEvents='none'>
      <MediaTag icon={Play}>GIF</MediaTag>
    </Column>
  )
}
