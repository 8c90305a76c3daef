import type { Person } from '@snp/contract'
import { v4 as uuid } from 'uuid'
import { createMemberStore } from '../../stores/member-store'

export interface CommentDraft {
  text: string
  /** Lasts as long as the text, so that sending it again never comments twice. */
  clientId: string
  answerTo?: { id: string; authorId: string }
}

/** By post, so that leaving the screen or the app loses nothing typed. */
export const useCommentDrafts = createMemberStore<Record<string, CommentDraft | undefined>>(
  {},
  'comment-drafts',
)

export function changeDraft(postId: string, change: Partial<Omit<CommentDraft, 'clientId'>>): void {
  const before = useCommentDrafts.getState()[postId]
  const draft = { text: '', clientId: uuid(), ...before, ...change }
  if (draft.text !== before?.text) draft.clientId = uuid()
  useCommentDrafts.setState({ [postId]: draft.text || draft.answerTo ? draft : undefined })
}

/** Inside a thread, the handle shows which of its writers is meant. */
export function startAnswer(postId: string, id: string, author: Person, isInThread: boolean): void {
  const typed = (useCommentDrafts.getState()[postId]?.text ?? '').replace(/^@\w+ $/, '')
  const text = isInThread && typed === '' ? `@${author.handle} ` : typed
  changeDraft(postId, { text, answerTo: { id, authorId: author.id } })
}
