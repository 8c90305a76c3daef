import {
  type Canvas,
  type CanvasText,
  canvasLimits,
  canvasSize,
  type Ground,
  type Ink,
  type Place,
  type Post,
} from '@snp/contract'
import { brand, fontFamilies } from '@snp/ui'
import type { TextStyle, ViewStyle } from 'react-native'

export const grounds: Record<Ground, { colors: readonly [string, string]; ink: Ink }> = {
  mint: { colors: [brand.lime, brand.cyan], ink: 'black' },
  sunset: { colors: ['#C2410C', '#9D174D'], ink: 'white' },
  ocean: { colors: ['#0E7490', '#1E3A8A'], ink: 'white' },
  plum: { colors: ['#86198F', '#3B0764'], ink: 'white' },
  forest: { colors: ['#15803D', '#064E3B'], ink: 'white' },
  night: { colors: ['#27272A', '#09090B'], ink: 'white' },
}

export const inks: Record<Ink, string> = {
  white: '#FFFFFF',
  black: '#111111',
  lime: brand.lime,
  cyan: brand.cyan,
  yellow: '#FFD83D',
  orange: '#FF9F45',
  pink: '#FF8FB8',
}

/** Where things may stand. The top is left to the author's name, which covers it on a small phone. */
const area = { left: 20, top: 130, width: 500, height: 800 }
export const maxStickerWidth = area.width

export const centre: Place = { x: canvasSize.width / 2, y: canvasSize.height / 2 }

export const blankCanvas: Canvas = {
  ground: 'mint',
  fit: 'contain',
  texts: [],
  pricePlace: { x: centre.x, y: 820 },
}

export interface Size {
  width: number
  height: number
}

/** Shrinks and moves a thing until all of it is in the area, so that nothing is ever cut off. */
export function fitInArea({ x, y }: Place, { width, height }: Size): Place & { scale: number } {
  const scale = Math.min(1, area.height / height)
  const within = (middle: number, length: number, from: number, room: number): number =>
    Math.min(Math.max(middle, from + length / 2), from + room - length / 2)
  return {
    x: within(x, width * scale, area.left, area.width),
    y: within(y, height * scale, area.top, area.height),
    scale,
  }
}

/** About how much of a square of the type's size one character takes, with its line's spacing. */
const characterArea = 0.8

/** `unit` is the points that one unit of the canvas takes, where the surface itself is not scaled. */
export function styleOf(
  { text, size, ink, hasPlate }: CanvasText,
  unit = 1,
): { type: TextStyle; plate: ViewStyle } {
  const roomiest = Math.sqrt((area.width * area.height) / (characterArea * text.length))
  const fontSize = Math.min(size, roomiest) * unit
  const onPlate = ink === 'black' ? inks.white : inks.black
  const hasShadow = !hasPlate && ink !== 'black'
  return {
    type: {
      fontFamily: fontFamilies.heading,
      fontSize,
      lineHeight: fontSize * 1.25,
      textAlign: 'center',
      color: hasPlate ? onPlate : inks[ink],
      ...(hasShadow && {
        textShadowColor: '#00000080',
        textShadowOffset: { width: 0, height: unit },
        textShadowRadius: 6 * unit,
      }),
    },
    plate: {
      paddingHorizontal: fontSize * 0.35,
      paddingVertical: fontSize * 0.2,
      borderRadius: fontSize * 0.35,
      backgroundColor: hasPlate ? inks[ink] : 'transparent',
    },
  }
}

export function withSize(size: number): number {
  return Math.round(Math.min(Math.max(size, canvasLimits.minTextSize), canvasLimits.maxTextSize))
}

/** Over a picture it gets a plate, so that it can be read whatever is behind. */
export function newText(text: string, ground: Ground, hasPicture: boolean): CanvasText {
  const look = hasPicture
    ? ({ ink: 'white', hasPlate: true } as const)
    : { ink: grounds[ground].ink, hasPlate: false }
  return { ...centre, ...look, text, size: hasPicture ? 36 : 46 }
}

/** Longer words than this go in a box that scrolls. */
const maxPosterCharacters = 280

/** A story with no canvas, as 0.1.0 and other programs make them, is drawn on this one. */
export function canvasOf({ canvas, caption, media }: Post): Canvas {
  if (canvas) return canvas
  if (media.length > 0 || caption.length > maxPosterCharacters) {
    return { ...blankCanvas, ground: 'night', pricePlace: { x: centre.x, y: 0 } }
  }
  return { ...blankCanvas, texts: [{ ...newText(caption, blankCanvas.ground, false), size: 36 }] }
}
