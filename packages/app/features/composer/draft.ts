import { type Audience, cleanText, newPostSchema, type PostKind } from '@snp/contract'
import { dropKeptFile } from '../../services/media/kept-files'
import type { LocalMedia } from '../../services/media/prepare'
import { createMemberStore } from '../../stores/member-store'

export interface DraftItem extends Omit<LocalMedia, 'uri'> {
  fileId: string
  altText: string
  /** Set once the server has the file, so that no retry sends it again. */
  key?: string
}

export interface Draft {
  kind: PostKind
  caption: string
  audience: Audience
  items: DraftItem[]
}

interface DraftState {
  draft: Draft
  /** Still true at the next start if Android ended the app while the camera was open. */
  isPicking: boolean
}

export const emptyDraft: Draft = { kind: 'post', caption: '', audience: 'everyone', items: [] }

export const useDraft = createMemberStore<DraftState>(
  { draft: emptyDraft, isPicking: false },
  'draft',
)

export function currentDraft(): Draft {
  return useDraft.getState().draft
}

export function changeDraft(change: Partial<Draft>): void {
  useDraft.setState({ draft: { ...currentDraft(), ...change } })
}

export function isBlank({ caption, items }: Draft): boolean {
  return items.length === 0 && cleanText(caption) === ''
}

export function isReadyToShare(draft: Draft): boolean {
  const altTexts = draft.items.map(({ altText }) => altText)
  return !isBlank(draft) && newPostSchema.safeParse({ ...draft, altTexts }).success
}

/** A file that cannot be removed now goes at sign-out. */
export function dropFiles(items: DraftItem[]): void {
  for (const { fileId } of items) dropKeptFile(fileId).catch(() => undefined)
}

export function discardDraft(): void {
  const { kind, items } = currentDraft()
  changeDraft({ ...emptyDraft, kind })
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

export function withItemChanged(
  items: DraftItem[],
  fileId: string,
  change: Partial<DraftItem>,
): DraftItem[] {
  return items.map((item) => (item.fileId === fileId ? { ...item, ...change } : item))
}
