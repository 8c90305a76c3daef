import type { Size } from '../../components/posts/canvas-look'

/** Width over height. `whole` is the photo's own. */
export const shapes = { whole: null, '1:1': 1, '4:5': 4 / 5, '16:9': 16 / 9, '9:16': 9 / 16 }

export interface Crop {
  /** Clockwise. */
  quarterTurns: number
  shape: keyof typeof shapes
  zoom: number
  /** The middle of what is kept, from 0 to 1 across the turned photo. */
  x: number
  y: number
}

export const noCrop: Crop = { quarterTurns: 0, shape: 'whole', zoom: 1, x: 0.5, y: 0.5 }
export const maxZoom = 4

function within(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most)
}

export function turnedSize({ width, height }: Size, { quarterTurns }: Crop): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width }
}

export function ratioOf(photo: Size, crop: Crop): number {
  const { width, height } = turnedSize(photo, crop)
  return shapes[crop.shape] ?? width / height
}

/** The largest size of this ratio that the room holds. */
export function fitRatio(ratio: number, room: Size): Size {
  const width = Math.min(room.width, room.height * ratio)
  return { width, height: width / ratio }
}

/** What is kept, in whole pixels of the turned photo, and always inside it. */
export function keptPart(photo: Size, crop: Crop): Size & { originX: number; originY: number } {
  const whole = turnedSize(photo, crop)
  const widest = fitRatio(ratioOf(photo, crop), whole)
  const width = within(Math.round(widest.width / crop.zoom), 1, whole.width)
  const height = within(Math.round(widest.height / crop.zoom), 1, whole.height)
  return {
    width,
    height,
    originX: within(Math.round(crop.x * whole.width - width / 2), 0, whole.width - width),
    originY: within(Math.round(crop.y * whole.height - height / 2), 0, whole.height - height),
  }
}

/** Slides the photo under the frame by a share of the frame's size. It stops at the photo's edges. */
export function slid(photo: Size, crop: Crop, byX: number, byY: number): Crop {
  const whole = turnedSize(photo, crop)
  const kept = keptPart(photo, crop)
  const moved = (middle: number, by: number, share: number): number =>
    within(within(middle, share / 2, 1 - share / 2) - by * share, share / 2, 1 - share / 2)
  return {
    ...crop,
    x: moved(crop.x, byX, kept.width / whole.width),
    y: moved(crop.y, byY, kept.height / whole.height),
  }
}

export function zoomed(crop: Crop, by: number): Crop {
  return { ...crop, zoom: within(crop.zoom * by, 1, maxZoom) }
}

/** The same point of the photo stays in the middle. */
export function turned(crop: Crop): Crop {
  return { ...crop, quarterTurns: (crop.quarterTurns + 1) % 4, x: 1 - crop.y, y: crop.x }
}
