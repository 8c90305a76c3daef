import { type Media, pictureWidthFor } from '@snp/contract'
import { Image, type ImageSource } from 'expo-image'
import { PixelRatio, Platform } from 'react-native'
import { usePreferences } from '../../stores/preferences'
import { requestHeaders, serverUrl } from '../http'

/** Sharper than this is hard to see, and costs the member twice the data. */
const maxPixelsPerPoint = 1.7
/** A picture across a whole phone then comes at 360 pixels, for about a third of the bytes. */
const savingPixelsPerPoint = 0.83

/** A picture or poster for this many points across. The address is stable, so caches keep it. */
export function pictureSource(url: string, points: number): ImageSource & { uri: string } {
  const { isSavingData } = usePreferences.getState()
  const density = isSavingData
    ? savingPixelsPerPoint
    : Math.min(PixelRatio.get(), maxPixelsPerPoint)
  const width = pictureWidthFor(points * density)
  return { uri: `${serverUrl}${url}?width=${width}`, headers: requestHeaders() }
}

/** Fetches ahead what a `MediaImage` of this width will show. */
export function preloadPicture(media: Media, points: number): void {
  if (!media.placeholder || usePreferences.getState().isSavingData) return
  const { uri, headers } = pictureSource(media.url, points)
  // On the web, `prefetch` drops the headers.
  const loading =
    Platform.OS === 'web'
      ? fetch(uri, { headers }).then((reply) => reply.blob())
      : Image.prefetch(uri, { headers })
  loading.catch(() => undefined)
}
