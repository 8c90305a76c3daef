import {
  type Audience,
  type Canvas,
  cleanText,
  type NewPost,
  newPostSchema,
  type PostKind,
} from '@snp/contract'
import { readPrice } from '../../components/posts/price'
import { dropKeptFile } from '../../services/media/kept-files'
import type { LocalMedia } from '../../services/media/prepare'
import type { Crop } from './crop-geometry'

export interface DraftItem extends Omit<LocalMedia, 'uri'> {
  fileId: string
  altText: string
  /** Set once the server has the file, so that no retry sends it again. */
  key?: string
  /** The photo as it was picked, so that a crop can be undone. */
  uncropped?: Pick<DraftItem, 'fileId' | 'width' | 'height'> & { crop: Crop }
}

export interface Draft {
  kind: PostKind
  caption: string
  audience: Audience
  items: DraftItem[]
  /** As typed. */
  price?: string
  canvas?: Canvas
}

export const emptyDraft: Draft = { kind: 'post', caption: '', audience: 'everyone', items: [] }

export function isBlank({ caption, items, canvas }: Draft): boolean {
  return items.length === 0 && cleanText(caption) === '' && !canvas?.texts.length
}

export function toNewPost({ kind, caption, audience, items, price, canvas }: Draft): NewPost {
  const mediaKeys = items.flatMap(({ key }) => key ?? [])
  const altTexts = items.map(({ altText }) => altText)
  return { kind, caption, audience, mediaKeys, altTexts, canvas, price: readPrice(price).price }
}

export function isReadyToShare(draft: Draft): boolean {
  return (
    !isBlank(draft) &&
    !readPrice(draft.price).error &&
    newPostSchema.safeParse(toNewPost(draft)).success
  )
}

/** A file that cannot be removed now goes at sign-out. */
export function dropFile(fileId: string): void {
  dropKeptFile(fileId).catch(() => undefined)
}

export function dropFiles(items: DraftItem[]): void {
  for (const { fileId, uncropped } of items) {
    dropFile(fileId)
    if (uncropped) dropFile(uncropped.fileId)
  }
}

export function withItemChanged(
  items: DraftItem[],
  fileId: string,
  change: Partial<DraftItem>,
): DraftItem[] {
  return items.map((item) => (item.fileId === fileId ? { ...item, ...change } : item))
}
