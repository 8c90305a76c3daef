import { mediaLimits, type PostKind } from '@snp/contract'
import { Column, hues, IconDisc, type MenuItem, Row, showMenu, Text, Tile, Touch } from '@snp/ui'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Video from 'lucide-react-native/icons/video'
import type { ReactNode } from 'react'
import { translate, useStrings } from '../../i18n/strings'
import type { PickOptions } from '../../services/media/pick'
import { addMedia } from './add-media'
import { composerStrings } from './strings'

export function sourcesOf(kind: PostKind, types: PickOptions['types']): MenuItem[] {
  const gallery = {
    label: translate(composerStrings, 'gallery'),
    icon: Images,
    onPress: () => addMedia(kind, { from: 'gallery', types }),
  }
  const cameras = types.map((type) => ({
    label: translate(composerStrings, type === 'images' ? 'takePhoto' : 'recordVideo'),
    icon: type === 'images' ? Camera : Video,
    onPress: () => addMedia(kind, { from: 'camera', types: [type] }),
  }))
  return [gallery, ...cameras]
}

export function offerMorePhotos(): void {
  showMenu(translate(composerStrings, 'addPhotos'), sourcesOf('post', ['images']))
}

const sourceHues = [hues.indigo, hues.lagoon, hues.hibiscus]

/** What a draft without media shows in their place. */
export function Sources({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const t = useStrings(composerStrings)
  return (
    <Column gap={8}>
      <Row gap={8} alignItems='stretch'>
        {sourcesOf('post', ['images', 'videos']).map(({ label, icon, onPress }, place) => (
          <Touch key={label} disabled={isDisabled} onPress={() => onPress()} style={{ flex: 1 }}>
            <Tile label={label}>
              <IconDisc of={icon} size={52} color={sourceHues[place]} />
            </Tile>
          </Touch>
        ))}
      </Row>
      <Text kind='caption' tone='muted'>
        {t('mediaHint', { photos: mediaLimits.photosPerPost, seconds: mediaLimits.seconds.video })}
      </Text>
    </Column>
  )
}
