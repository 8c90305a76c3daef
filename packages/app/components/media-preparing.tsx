import { Column, IconButton, IconDisc, ListRow, Meta, ProgressBar } from '@snp/ui'
import Film from 'lucide-react-native/icons/film'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { defineStrings, useStrings } from '../i18n/strings'
import { usePreparing } from '../services/media/video'

const strings = defineStrings('media-preparing', {
  title: { en: 'Preparing your video', fr: 'Préparation de la vidéo' },
  why: { en: 'It will use much less data', fr: 'Elle consommera bien moins de données' },
  cancel: { en: 'Leave this video out', fr: 'Renoncer à cette vidéo' },
})

/** Takes the place of its children while a video is being compressed. */
export function PreparingVideo({ children }: { children?: ReactNode }): ReactNode {
  const t = useStrings(strings)
  const { video } = usePreparing()
  if (!video) return children
  return (
    <Column paddingBottom={8}>
      <ListRow
        title={t('title')}
        detail={<Meta text={t('why')} lines={2} />}
        leading={<IconDisc of={Film} tone='muted' />}
        action={<IconButton icon={X} tone='muted' label={t('cancel')} onPress={video.cancel} />}
      />
      <ProgressBar label={t('title')} value={video.fraction} />
    </Column>
  )
}
