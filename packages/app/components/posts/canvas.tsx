import {
  type Canvas,
  type CanvasText,
  canvasSize,
  type Ground,
  type Place,
  type Post,
} from '@snp/contract'
import { brand, fontFamilies, Gradient, useAppWidth } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStrings } from '../../i18n/strings'
import { fitInArea, grounds, inks, maxStickerWidth, type Size, styleOf } from './canvas-look'
import { postStrings } from './strings'
import { Words } from './words'

export function sizeOfCanvas(width: number): Size {
  return { width, height: (width * canvasSize.height) / canvasSize.width }
}

/** The largest canvas that this screen holds whole, with `reserved` points left under it. */
export function useCanvasSize(reserved: number): Size {
  const safe = useSafeAreaInsets()
  const room = useWindowDimensions().height - safe.top - safe.bottom - reserved
  return sizeOfCanvas(Math.min(useAppWidth(), (room * canvasSize.width) / canvasSize.height))
}

interface SurfaceProps {
  width: number
  ground: Ground
  picture?: ReactNode
  /** Stickers. They are laid out at one size and scaled together, so lines break alike everywhere. */
  children?: ReactNode
}

export function Surface({ width, ground, picture, children }: SurfaceProps): ReactNode {
  const size = sizeOfCanvas(width)
  return (
    <View
      testID='canvas'
      style={{ ...size, borderRadius: Math.min(16, width / 8), overflow: 'hidden' }}
    >
      <Gradient colors={grounds[ground].colors} style={StyleSheet.absoluteFill} />
      {picture}
      <View
        pointerEvents='box-none'
        style={{
          ...canvasSize,
          position: 'absolute',
          left: (size.width - canvasSize.width) / 2,
          top: (size.height - canvasSize.height) / 2,
          transform: [{ scale: width / canvasSize.width }],
        }}
      >
        {children}
      </View>
    </View>
  )
}

interface StickerProps {
  place: Place
  /** Is told where the sticker really stands. */
  children(shownAt: Place): ReactNode
}

export function Sticker({ place, children }: StickerProps): ReactNode {
  const [size, setSize] = useState<Size>()
  const { scale, ...shownAt } = size ? fitInArea(place, size) : { ...place, scale: 1 }
  return (
    <View
      pointerEvents='box-none'
      style={{
        position: 'absolute',
        width: maxStickerWidth,
        left: shownAt.x - maxStickerWidth / 2,
        top: shownAt.y - (size?.height ?? 0) / 2,
        alignItems: 'center',
        opacity: size ? 1 : 0,
        transform: [{ scale }],
      }}
    >
      <View
        style={{ maxWidth: maxStickerWidth }}
        // A screen that is covered measures 0.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      >
        {children(shownAt)}
      </View>
    </View>
  )
}

type WordsProps = Omit<Parameters<typeof Words>[0], 'text'>

export function TextFace({ block, ...words }: { block: CanvasText } & WordsProps): ReactNode {
  const { type, plate } = styleOf(block)
  return (
    <View style={plate}>
      <Text allowFontScaling={false} style={type}>
        <Words {...words} text={block.text} isOnCanvas />
      </Text>
    </View>
  )
}

export function PriceFace({ price, isSold }: { price: number; isSold?: boolean }): ReactNode {
  const t = useStrings(postStrings)
  const type = { fontFamily: fontFamilies.heading, fontSize: 40, lineHeight: 50 }
  return (
    <View
      style={{
        flexDirection: 'row',
        gap: 14,
        paddingHorizontal: 28,
        paddingVertical: 14,
        borderRadius: 40,
        backgroundColor: isSold ? inks.black : inks.white,
        boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
      }}
    >
      <Text
        allowFontScaling={false}
        style={[
          type,
          isSold ? { color: inks.white, textDecorationLine: 'line-through' } : { color: brand.ink },
        ]}
      >
        {t('inXof', { price })}
      </Text>
      {isSold && (
        <Text allowFontScaling={false} style={[type, { color: inks.lime }]}>
          {t('sold')}
        </Text>
      )}
    </View>
  )
}

interface StickersProps extends Omit<WordsProps, 'mentions'> {
  story: Post
  canvas: Canvas
}

/** What a published story has over its picture. */
export function Stickers({
  story: { mentions, price, isSold },
  canvas,
  ...words
}: StickersProps): ReactNode {
  return (
    <>
      {[...canvas.texts.entries()].map(([layer, block]) => (
        <Sticker key={layer} place={block}>
          {() => <TextFace block={block} mentions={mentions} {...words} />}
        </Sticker>
      ))}
      {price !== null && (
        <Sticker place={canvas.pricePlace}>
          {() => <PriceFace price={price} isSold={isSold} />}
        </Sticker>
      )}
    </>
  )
}
