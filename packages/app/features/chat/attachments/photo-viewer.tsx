import type { Media } from '@snp/contract'
import { Button, Column, IconButton, Notice, Row, Stage, useAppWidth } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Download from 'lucide-react-native/icons/download'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { Modal, useWindowDimensions } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ZoomablePhoto } from '../../../components/zoomable-photo'
import { signedAddress } from '../../../data/media'
import { commonStrings } from '../../../i18n/common'
import { useStrings } from '../../../i18n/strings'
import { sharePhoto } from '../../../services/share'
import { chatStrings } from '../strings'

export function PhotoViewer({ media, onClose }: { media: Media; onClose(): void }): ReactNode {
  const t = useStrings(chatStrings)
  const common = useStrings(commonStrings)
  const safe = useSafeAreaInsets()
  const [isZoomed, setIsZoomed] = useState(false)
  const saving = useMutation({
    mutationFn: async () =>
      sharePhoto(await signedAddress(media.key), `photo-${media.key.slice(-8)}.webp`),
  })
  return (
    <Modal
      aria-label={t('image')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gestures and toasts do not reach. */}
      <GestureHandlerRootView>
        <Stage>
          <Column alignItems='center'>
            <ZoomablePhoto
              photo={media}
              label={t('image')}
              width={useAppWidth()}
              height={useWindowDimensions().height - safe.top - safe.bottom}
              isZoomed={isZoomed}
              onZoom={setIsZoomed}
            />
          </Column>
          <Column position='absolute' top={safe.top + 4} left={8} right={8} gap={8}>
            <Row justifyContent='space-between'>
              <Row borderRadius={22} backgroundColor='$glass'>
                <IconButton icon={X} label={common('close')} onPress={onClose} />
              </Row>
              <Button
                label={common('save')}
                icon={Download}
                kind='secondary'
                isSmall
                isLoading={saving.isPending}
                onPress={() => saving.mutate()}
              />
            </Row>
            {saving.error && (
              <Notice icon={CircleAlert} tone='danger' text={common('loadFailed')} />
            )}
          </Column>
        </Stage>
      </GestureHandlerRootView>
    </Modal>
  )
}
