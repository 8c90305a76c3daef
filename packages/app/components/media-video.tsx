import { Column, Notice, Spinner } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactNode, useEffect, useState } from 'react'
import { signedAddress } from '../data/media'
import { defineStrings, useStrings } from '../i18n/strings'
import { type PlaybackProps, VideoView } from '../services/av/video'
import { useIsOffline } from '../stores/connection'
import { type MediaFrameProps, MediaImage } from './media-image'

const strings = defineStrings('media-video', {
  failed: { en: 'This video did not load', fr: 'La vidéo ne s’est pas chargée' },
})

interface MediaVideoProps extends MediaFrameProps, PlaybackProps {
  /** As for a picture. */
  onError?(): void
}

function Playback({ media, onError, ...playback }: MediaVideoProps): ReactNode {
  const t = useStrings(strings)
  const { isPlaying } = playback
  const isOffline = useIsOffline()
  const [uri, setUri] = useState<string | null>(null)
  const [phase, setPhase] = useState<'loading' | 'ready' | 'failed'>('loading')

  // After a failure, the next play or the network's return tries again with a fresh address.
  useEffect(() => {
    if (!isPlaying) return
    if (isOffline) return setPhase((last) => (last === 'loading' ? 'failed' : last))
    setPhase((last) => (last === 'failed' ? 'loading' : last))
  }, [isPlaying, isOffline])

  useEffect(() => {
    if (phase === 'failed') setUri(null)
    if (phase !== 'loading' || !isPlaying || uri) return
    signedAddress(media.key).then(setUri, () => setPhase('failed'))
  }, [phase, isPlaying, uri, media.key])

  useEffect(() => {
    if (phase === 'failed') onError?.()
  }, [phase])

  return (
    <>
      {uri && (
        <VideoView
          {...playback}
          uri={uri}
          onReady={() => setPhase('ready')}
          onError={() => setPhase('failed')}
        />
      )}
      {isPlaying && phase !== 'ready' && (
        <Column width='80%' pointerEvents='none'>
          {phase === 'failed' ? (
            !onError && <Notice icon={CircleAlert} text={t('failed')} />
          ) : (
            <Spinner tone='onMedia' />
          )}
        </Column>
      )}
    </>
  )
}

/** A video over its poster. It downloads nothing but the poster until it is first told to play. */
export function MediaVideo(props: MediaVideoProps): ReactNode {
  const { media, width, height, fit, radius } = props
  return (
    <MediaImage media={media} width={width} height={height} fit={fit} radius={radius}>
      <Playback key={media.key} {...props} />
    </MediaImage>
  )
}
