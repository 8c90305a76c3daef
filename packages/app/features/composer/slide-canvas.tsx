import { canvasSize, handlesIn } from '@snp/contract'
import { Text } from '@snp/ui'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { useIsInView } from '../../components/in-view'
import { PriceFace, Surface, TextFace } from '../../components/posts/canvas'
import { grounds, inks, withSize } from '../../components/posts/canvas-look'
import { readPrice } from '../../components/posts/price'
import { postStrings } from '../../components/posts/strings'
import { useStrings } from '../../i18n/strings'
import { VideoView } from '../../services/av/video'
import { type DraftItem, isBlank } from './draft'
import { changeCanvas } from './drafts'
import { useKeptFile } from './local-preview'
import { Movable } from './movable'
import type { Slide } from './slides'
import { composerStrings } from './strings'
import type { Editing } from './text-editor'

function Picture({ item, fit }: { item: DraftItem; fit: Slide['canvas']['fit'] }): ReactNode {
  const t = useStrings(composerStrings)
  const uri = useKeptFile(item.fileId)
  const isInView = useIsInView()
  if (uri === null) {
    return (
      <Text margin='auto' padding={24} textAlign='center' backgroundColor='$glass'>
        {t('fileGone')}
      </Text>
    )
  }
  if (!uri) return null
  if (item.type === 'video')
    return <VideoView uri={uri} fit={fit} isPlaying={isInView} isLooping isMuted />
  return (
    <Image
      source={uri}
      contentFit={fit}
      accessibilityLabel={item.altText}
      style={StyleSheet.absoluteFill}
    />
  )
}

interface SlideCanvasProps {
  slide: Slide
  width: number
  /** The text that is in the editor, and so not drawn here. */
  hiddenLayer?: number
  onWrite(): void
  onEditText(editing: Editing): void
  onEditPrice(): void
}

/** The slide, drawn by the same parts that its viewers' phones use. */
export function SlideCanvas({
  slide,
  width,
  hiddenLayer,
  onWrite,
  onEditText,
  onEditPrice,
}: SlideCanvasProps): ReactNode {
  const t = useStrings(composerStrings)
  const posts = useStrings(postStrings)
  const {
    canvas,
    items: [item],
  } = slide
  const { price } = readPrice(slide.price)
  const unit = width / canvasSize.width

  const backdrop = (
    <>
      {item && <Picture key={item.fileId} item={item} fit={canvas.fit} />}
      {isBlank(slide) && hiddenLayer === undefined && (
        <Pressable
          role='button'
          style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}
          onPress={onWrite}
        >
          <Text
            kind='title'
            textAlign='center'
            padding={16}
            opacity={0.8}
            style={{ color: inks[grounds[canvas.ground].ink] }}
          >
            {t('tapToWrite')}
          </Text>
        </Pressable>
      )}
    </>
  )
  return (
    <Surface width={width} ground={canvas.ground} picture={backdrop}>
      {[...canvas.texts.entries()].map(
        ([layer, block]) =>
          layer !== hiddenLayer && (
            <Movable
              key={layer}
              place={block}
              unit={unit}
              label={t('editText', { text: block.text })}
              onPress={() => onEditText({ layer, block })}
              onDrop={({ growth, ...place }) => {
                const moved = { ...block, ...place, size: withSize(block.size * growth) }
                changeCanvas({ texts: canvas.texts.map((each) => (each === block ? moved : each)) })
              }}
            >
              {(growth) => (
                <TextFace
                  block={{ ...block, size: withSize(block.size * growth) }}
                  mentions={handlesIn(block.text).map((handle) => ({ id: handle, handle }))}
                  isInert
                />
              )}
            </Movable>
          ),
      )}
      {price !== null && (
        <Movable
          place={canvas.pricePlace}
          unit={unit}
          label={`${posts('changePrice')}, ${posts('inXof', { price })}`}
          onPress={onEditPrice}
          onDrop={({ x, y }) => changeCanvas({ pricePlace: { x, y } })}
        >
          {() => <PriceFace price={price} />}
        </Movable>
      )}
    </Surface>
  )
}
