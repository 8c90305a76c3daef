import type { Media } from '@snp/contract'
import { Column, metrics } from '@snp/ui'
import type { ReactNode } from 'react'
import { Modal, useWindowDimensions } from 'react-native'
import { MediaImage } from '../../../components/media-image'
import { Page } from '../../../components/page'
import { useStrings } from '../../../i18n/strings'
import { chatStrings } from '../strings'

/** The whole photo, as wide as the screen. A tall one scrolls. */
export function PhotoViewer({ media, onClose }: { media: Media; onClose(): void }): ReactNode {
  const t = useStrings(chatStrings)
  const width = useWindowDimensions().width - 2 * metrics.gutter
  return (
    <Modal
      aria-label={t('image')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Page title={t('image')} isModal onBack={onClose}>
        <Column flexGrow={1} justifyContent='center'>
          <MediaImage media={media} width={width} label={t('image')} isOpened />
        </Column>
      </Page>
    </Modal>
  )
}
