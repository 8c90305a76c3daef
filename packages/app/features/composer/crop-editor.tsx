import {
  Button,
  ChipChoice,
  Column,
  Cover,
  ErrorText,
  IconButton,
  Row,
  Text,
  useAppWidth,
} from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { Image } from 'expo-image'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { type ReactNode, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Size } from '../../components/posts/canvas-look'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { keepFile } from '../../services/media/kept-files'
import { cropPhoto } from '../../services/media/photo'
import {
  type Crop,
  fitRatio,
  keptPart,
  maxZoom,
  noCrop,
  ratioOf,
  shapes,
  slid,
  turned,
  turnedSize,
  zoomed,
} from './crop-geometry'
import { type DraftItem, dropFile } from './draft'
import { changeItem } from './drafts'
import { useKeptFile } from './local-preview'
import { composerStrings } from './strings'

const zoomStep = 1.25
const barsHeight = 190
const margin = 20
/** Dims what is left out. */
const shadeWidth = 600

export function canCrop({ type, isMoving, width }: DraftItem): boolean {
  return type === 'image' && !isMoving && width > 0
}

async function applyCrop(item: DraftItem, uri: string, crop: Crop): Promise<void> {
  const { fileId, width, height } = item.uncropped ?? item
  const photo = { fileId, width, height }
  const cropped = await cropPhoto(uri, crop.quarterTurns, keptPart(photo, crop))
  changeItem(item.fileId, {
    fileId: await keepFile(cropped.uri),
    width: cropped.width,
    height: cropped.height,
    key: undefined,
    uncropped: { ...photo, crop },
  })
  if (item.uncropped) dropFile(item.fileId)
}

interface FramedProps {
  uri: string
  photo: Size
  crop: Crop
  frame: Size
}

function Framed({ uri, photo, crop, frame }: FramedProps): ReactNode {
  const kept = keptPart(photo, crop)
  const whole = turnedSize(photo, crop)
  const scale = frame.width / kept.width
  const edge = -shadeWidth
  return (
    <View style={frame} pointerEvents='none'>
      <Image
        source={uri}
        accessibilityLabel=''
        style={{
          position: 'absolute',
          width: photo.width * scale,
          height: photo.height * scale,
          left: ((whole.width - photo.width) / 2 - kept.originX) * scale,
          top: ((whole.height - photo.height) / 2 - kept.originY) * scale,
          transform: [{ rotate: `${crop.quarterTurns * 90}deg` }],
        }}
      />
      <View
        style={{
          position: 'absolute',
          top: edge,
          bottom: edge,
          left: edge,
          right: edge,
          borderWidth: shadeWidth,
          borderColor: '#000000A6',
        }}
      />
      <View style={[StyleSheet.absoluteFill, { borderWidth: 2, borderColor: 'white' }]} />
    </View>
  )
}

function CropForm({ item, onClose }: { item: DraftItem; onClose(): void }): ReactNode {
  const t = useStrings(composerStrings)
  const common = useStrings(commonStrings)
  const safe = useSafeAreaInsets()
  const photo = item.uncropped ?? item
  const uri = useKeptFile(photo.fileId)
  const [crop, setCrop] = useState(item.uncropped?.crop ?? noCrop)
  const saving = useMutation({
    mutationFn: (from: string) => applyCrop(item, from, crop),
    onSuccess: onClose,
  })
  const frame = fitRatio(ratioOf(photo, crop), {
    width: useAppWidth() - 2 * margin,
    height: useWindowDimensions().height - safe.top - safe.bottom - barsHeight - margin,
  })
  const isUnchanged = crop === (item.uncropped?.crop ?? noCrop)

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setCrop((last) => slid(photo, last, changeX / frame.width, changeY / frame.height)),
    )
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => setCrop((last) => zoomed(last, scaleChange)))

  return (
    <Column flex={1} paddingTop={safe.top + 4} paddingBottom={safe.bottom + 8}>
      <Row paddingLeft={8} paddingRight={16} gap={8}>
        <IconButton icon={X} label={common('cancel')} onPress={onClose} />
        <Text role='heading' aria-level={2} kind='strong' flex={1} numberOfLines={1}>
          {t('crop')}
        </Text>
        <Button
          label={common('done')}
          isSmall
          isLoading={saving.isPending}
          onPress={() => (uri && !isUnchanged ? saving.mutate(uri) : onClose())}
        />
      </Row>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View
          collapsable={false}
          style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
        >
          {uri && <Framed uri={uri} photo={photo} crop={crop} frame={frame} />}
        </View>
      </GestureDetector>
      <Column paddingHorizontal={16} paddingTop={8}>
        <ErrorText isCentred>
          {uri === null ? t('fileGone') : saving.error && t('cannotKeep')}
        </ErrorText>
        <Row justifyContent='center' gap={24}>
          <IconButton
            icon={ZoomOut}
            label={t('zoomOut')}
            isRepeatable
            isDisabled={crop.zoom === 1}
            onPress={() => setCrop(zoomed(crop, 1 / zoomStep))}
          />
          <IconButton
            icon={RotateCw}
            label={t('turn')}
            isRepeatable
            onPress={() => setCrop(turned(crop))}
          />
          <IconButton
            icon={ZoomIn}
            label={t('zoomIn')}
            isRepeatable
            isDisabled={crop.zoom === maxZoom}
            onPress={() => setCrop(zoomed(crop, zoomStep))}
          />
        </Row>
        <Row justifyContent='center'>
          <ChipChoice
            label={t('shape')}
            options={(Object.keys(shapes) as Crop['shape'][]).map((value) => ({
              value,
              label: value === 'whole' ? t('wholeShape') : value,
            }))}
            chosen={crop.shape}
            onChoose={(shape) => setCrop({ ...crop, shape })}
          />
        </Row>
      </Column>
    </Column>
  )
}

/** The photo moves under a frame of the chosen shape. */
export function CropEditor(props: { item: DraftItem; onClose(): void }): ReactNode {
  const t = useStrings(composerStrings)
  return (
    <Cover label={t('crop')} onClose={props.onClose}>
      <CropForm {...props} />
    </Cover>
  )
}
