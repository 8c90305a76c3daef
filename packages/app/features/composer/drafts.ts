import type { Audience, PostKind } from '@snp/contract'
import { createMemberStore } from '../../stores/member-store'
import {
  type Draft,
  type DraftItem,
  dropFiles,
  emptyDraft,
  isBlank,
  withItemChanged,
} from './draft'
import { blankSlide, type Slide, toSlides } from './slides'

/** A post and a story each have a draft of their own, so that neither can turn into the other. */
interface Drafts {
  draft: Draft
  slides: Slide[]
  /** The place of the slide that is on the canvas. */
  slideIndex: number
  /** Still set at the next start if Android ended the app while the camera was open. */
  pickingFor: PostKind | null
}

const noDrafts: Drafts = {
  draft: emptyDraft,
  slides: [blankSlide],
  slideIndex: 0,
  pickingFor: null,
}

/** Release 0.1.0 kept one draft, of either kind. */
function partByKind({ draft, isPicking }: { draft: Draft; isPicking: boolean }): Drafts {
  const kept = draft.kind === 'story' ? { slides: toSlides(draft) } : { draft }
  return { ...noDrafts, ...kept, pickingFor: isPicking ? draft.kind : null }
}

export const useDrafts = createMemberStore(noDrafts, 'draft', [partByKind])

export function currentDraft(): Draft {
  return useDrafts.getState().draft
}

export function changeDraft(change: Partial<Draft>): void {
  useDrafts.setState({ draft: { ...currentDraft(), ...change } })
}

export function replaceDraft(draft: Draft): void {
  const { items } = currentDraft()
  useDrafts.setState({ draft })
  dropFiles(items)
}

export function removeItem(item: DraftItem): void {
  changeDraft({ items: currentDraft().items.filter(({ fileId }) => fileId !== item.fileId) })
  dropFiles([item])
}

export function moveItem(item: DraftItem, to: number): void {
  const items = currentDraft().items.filter(({ fileId }) => fileId !== item.fileId)
  items.splice(to, 0, item)
  changeDraft({ items })
}

/** In whichever draft holds it. */
export function changeItem(fileId: string, change: Partial<DraftItem>): void {
  const changed = <Holder extends Draft>(holder: Holder): Holder => ({
    ...holder,
    items: withItemChanged(holder.items, fileId, change),
  })
  useDrafts.setState(({ draft, slides }) => ({
    draft: changed(draft),
    slides: slides.map(changed),
  }))
}

export function currentSlide({ slides, slideIndex } = useDrafts.getState()): Slide {
  return slides[slideIndex] ?? blankSlide
}

export function changeSlide(change: Partial<Slide>): void {
  useDrafts.setState(({ slides, slideIndex }) => ({
    slides: slides.map((slide, index) => (index === slideIndex ? { ...slide, ...change } : slide)),
  }))
}

export function changeCanvas(change: Partial<Slide['canvas']>): void {
  changeSlide({ canvas: { ...currentSlide().canvas, ...change } })
}

export function setStoryAudience(audience: Audience): void {
  useDrafts.setState(({ slides }) => ({ slides: slides.map((slide) => ({ ...slide, audience })) }))
}

/** Puts the first of them on the canvas. All slides share one audience, which this never widens. */
export function addSlides(added: Slide[]): void {
  const { slides: before } = useDrafts.getState()
  const kept = before.filter((slide) => !isBlank(slide) || slide.price)
  useDrafts.setState({ slides: [...kept, ...added], slideIndex: kept.length })
  if ([...before, ...added].some(({ audience }) => audience === 'friends'))
    setStoryAudience('friends')
}

/** The audience stays as it was chosen. */
export function setSlides(slides: Slide[]): void {
  const { audience } = currentSlide()
  useDrafts.setState(({ slideIndex }) => ({
    slides: slides.length > 0 ? slides : [{ ...blankSlide, audience }],
    slideIndex: Math.max(0, Math.min(slideIndex, slides.length - 1)),
  }))
}

export function discardSlide(): void {
  const slide = currentSlide()
  setSlides(useDrafts.getState().slides.filter((other) => other !== slide))
  dropFiles(slide.items)
}
