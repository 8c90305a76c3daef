import { type Media, pictureWidthFor } from '@snp/contract'
import { Image, type ImageSource } from 'expo-image'
import { PixelRatio, Platform } from 'react-native'
import { requestHeaders, serverUrl } from '../http'

/** Sharper than this is hard to see, and costs the member twice the data. */
const maxPixelsPerPoint = 1.7

/** A picture or poster for this many points across. The address is stable, so caches keep it. */
export function pictureSource(url: string, points: number): ImageSource & { uri: string } {
  const width = pictureWidthFor(points * Math.min(PixelRatio.get(), maxPixelsPerPoint))
  return { uri: `${serverUrl}${url}?width=${width}`, headers: requestHeaders() }
}

/** Fetches ahead what a `MediaImage` of this width will show. */
export function preloadPicture(media: Media, points: number): void {
  if (!media.placeholder) return
  const { uri, headers } = pictureSource(media.url, points)
  // On the web, `prefetch` drops the headers.
  const loading =
    Platform.OS === 'web'
      ? fetch(uri, { headers }).then((reply) => reply.blob())
      : Image.prefetch(uri, { headers })
  loading.catch(() => undefined)
}
