import { bytesPerMegabyte, type Media, type MediaType } from '@snp/contract'
import { Column, IconDisc, Meta, Row, Text, Touch } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import Play from 'lucide-react-native/icons/play'
import { type ComponentType, type ReactNode, useState } from 'react'
import { Linking, useWindowDimensions } from 'react-native'
import { useIsInView } from '../../../components/in-view'
import { MediaImage } from '../../../components/media-image'
import { MediaVideo } from '../../../components/media-video'
import { signedAddress } from '../../../data/media'
import { formatDuration } from '../../../i18n/format'
import { translate, useStrings } from '../../../i18n/strings'
import { showFailure } from '../../../services/toasts'
import { chatStrings } from '../strings'
import { VoicePlayer } from '../voice/player'
import { PhotoViewer } from './photo-viewer'

interface AttachmentProps {
  media: Media
}

function formatSize(bytes: number): string {
  return bytes < bytesPerMegabyte
    ? translate(chatStrings, 'kilobytes', { count: Math.ceil(bytes / 1024) })
    : translate(chatStrings, 'megabytes', { count: Math.round(bytes / bytesPerMegabyte) })
}

/** Very tall and very wide pictures are cropped in the list. */
function usePictureFrame({ width: wide, height: high }: Media): {
  width: number
  height: number
  radius: number
} {
  const width = Math.min(260, Math.round(useWindowDimensions().width * 0.62))
  return { width, height: width * Math.min(1.4, Math.max(0.5, high / wide)), radius: 10 }
}

function Photo({ media }: AttachmentProps): ReactNode {
  const t = useStrings(chatStrings)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Touch aria-label={t('image')} onPress={() => setIsOpen(true)}>
        <MediaImage media={media} {...usePictureFrame(media)} />
      </Touch>
      {isOpen && <PhotoViewer media={media} onClose={() => setIsOpen(false)} />}
    </>
  )
}

function Clip({ media }: AttachmentProps): ReactNode {
  const t = useStrings(chatStrings)
  const frame = usePictureFrame(media)
  const isInView = useIsInView()
  const [isPlaying, setIsPlaying] = useState(false)
  if (isPlaying && !isInView) setIsPlaying(false)
  return (
    <>
      {isPlaying ? (
        <MediaVideo
          media={media}
          {...frame}
          fit='contain'
          isPlaying
          hasControls
          onEnd={() => setIsPlaying(false)}
        />
      ) : (
        <Touch aria-label={t('playVideo')} onPress={() => setIsPlaying(true)}>
          <MediaImage media={media} {...frame}>
            <Column position='relative'>
              <IconDisc of={Play} isFilled />
            </Column>
          </MediaImage>
        </Touch>
      )}
      <Meta text={`${formatDuration(media.durationSec ?? 0)} · ${formatSize(media.sizeBytes)}`} />
    </>
  )
}

function Voice({ media }: AttachmentProps): ReactNode {
  return <VoicePlayer seconds={media.durationSec ?? 0} findUri={() => signedAddress(media.key)} />
}

/** The browser saves it, since it can resume a download that a weak network cuts. */
function SavedFile({ media }: AttachmentProps): ReactNode {
  const t = useStrings(chatStrings)
  const name = media.fileName ?? t('file')
  const download = useMutation({
    mutationFn: async () => Linking.openURL(await signedAddress(media.key)),
    onError: showFailure,
  })
  return (
    <Touch
      aria-label={t('download', { name })}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    >
      <Row gap={10}>
        <IconDisc of={Download} tone='accent' size={40} />
        <Column flexShrink={1}>
          <Text kind='strong' numberOfLines={2}>
            {name}
          </Text>
          <Meta text={formatSize(media.sizeBytes)} />
        </Column>
      </Row>
    </Touch>
  )
}

const views: Record<MediaType, ComponentType<AttachmentProps>> = {
  image: Photo,
  video: Clip,
  voice: Voice,
  file: SavedFile,
}

export function Attachment({ media }: AttachmentProps): ReactNode {
  const View = views[media.type]
  return <View media={media} />
}
