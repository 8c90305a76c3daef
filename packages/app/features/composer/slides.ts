import type { Canvas } from '@snp/contract'
import { blankCanvas, newText } from '../../components/posts/canvas-look'
import { type Draft, type DraftItem, emptyDraft } from './draft'

/** One story in the making. Several are shared together, each as a story of its own. */
export interface Slide extends Draft {
  canvas: Canvas
}

export const maxSlides = 10

export const blankSlide: Slide = { ...emptyDraft, kind: 'story', canvas: blankCanvas }

/** A picture that is nearly as tall as the canvas fills it. Any other is shown whole. */
const fillsFromHeightPerWidth = 1.6

export function withPicture(slide: Slide, item: DraftItem): Slide {
  const fit = item.height > item.width * fillsFromHeightPerWidth ? 'cover' : 'contain'
  const ground = slide.canvas.texts.length > 0 ? slide.canvas.ground : 'night'
  return { ...slide, items: [item], canvas: { ...slide.canvas, fit, ground } }
}

/** Release 0.1.0 made a story of a caption and up to ten photos. The caption goes on the first. */
export function toSlides({ canvas, caption, items, ...draft }: Draft): Slide[] {
  if (canvas) return [{ ...draft, caption, items, canvas }]
  const blank = { ...blankSlide, audience: draft.audience }
  const [first = blank, ...others] = items.map((item) => withPicture(blank, item))
  const texts = caption.trim() ? [newText(caption, first.canvas.ground, items.length > 0)] : []
  return [{ ...first, canvas: { ...first.canvas, texts } }, ...others]
}
