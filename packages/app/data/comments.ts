import { type CommentThread, commentRoutes, type NewComment, type PostComment } from '@snp/contract'
import { call, isRefusedWith } from '../services/http'
import { createMemberStore } from '../stores/member-store'
import { isShown, type List, useList } from './core/lists'
import { type Entry, showInList } from './core/overlays'
import { askAbout, markGone } from './core/presence'
import { useRead } from './core/reads'
import { markStale } from './core/stale'
import { useStored } from './core/tables'
import { acceptMember } from './members'
import { acceptPost } from './posts'

/** A comment never changes, so it is stored in its list and needs no table. */
export type CommentEntry = Entry & Omit<PostComment, 'author'>

/** With its latest answers. */
export type ThreadEntry = CommentEntry & { answers: CommentEntry[]; hasEarlier: boolean }

/** The threads whose answers are read in full, by their first comment. */
const useOpenThreads = createMemberStore<Record<string, boolean>>({})

function keyOf(postId: string, ...rest: string[]): string[] {
  return ['posts', 'about', postId, 'comments', ...rest]
}

function acceptComment({ author, ...comment }: PostComment): CommentEntry {
  return { ...comment, needs: [comment.id, acceptMember(author).id] }
}

function acceptThread({ answers, ...comment }: CommentThread): ThreadEntry {
  return {
    ...acceptComment(comment),
    answers: answers.items.map(acceptComment),
    hasEarlier: answers.nextCursor !== null,
  }
}

/** With `leadId`, as from an alert, that comment's thread comes first however old it is. */
export function useComments(id: string, leadId = ''): List<ThreadEntry> {
  const lead = useRead({
    key: keyOf(id, 'thread', leadId),
    async read() {
      const thread = acceptThread(await call(commentRoutes.thread, { params: { id: leadId } }))
      if (thread.hasEarlier) openThread(thread.id)
      return thread
    },
    isEnabled: leadId !== '',
    freshMs: 0,
  })
  const first = isRefusedWith(lead.error, 'not_found') ? undefined : lead.data
  return useList({
    key: keyOf(id),
    read: (cursor) =>
      askAbout(id, () => call(commentRoutes.list, { params: { id }, query: { cursor } })),
    accept: acceptThread,
    arrange: (threads) =>
      first?.postId === id && isShown(first)
        ? [first, ...threads.filter((thread) => thread.id !== first.id)]
        : threads,
    freshMs: 0,
  })
}

function openThread(id: string): void {
  useOpenThreads.setState({ [id]: true })
}

interface Answers extends Pick<List<CommentEntry>, 'more' | 'readMore'> {
  /** Oldest first. */
  items: CommentEntry[]
}

export function useAnswers({ id, postId, answers, hasEarlier }: ThreadEntry): Answers {
  const isOpen = useOpenThreads((open) => open[id] === true)
  const list = useList({
    key: keyOf(postId, 'answers', id),
    read: (cursor) => call(commentRoutes.answers, { params: { id }, query: { cursor } }),
    accept: acceptComment,
    isEnabled: isOpen,
    freshMs: 0,
  })
  const items = useStored(() =>
    [...new Map([...answers, ...list.items].map((answer) => [answer.id, answer])).values()]
      .filter(isShown)
      .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt)),
  )
  if (list.data) return { items, more: list.more, readMore: list.readMore }
  if (!isOpen) return { items, more: hasEarlier ? 'ready' : 'none', readMore: () => openThread(id) }
  const waiting = list.error ? 'failed' : 'reading'
  return { items, more: hasEarlier ? waiting : 'none', readMore: () => void list.refresh() }
}

export async function addComment(id: string, body: NewComment): Promise<void> {
  const { post, commentCount, ...comment } = await askAbout(id, () =>
    call(commentRoutes.add, { params: { id }, body }),
  )
  if (post) acceptPost(post)
  const entry = acceptComment(comment)
  if (comment.parentId) {
    showInList(keyOf(id, 'answers', comment.parentId), entry)
    openThread(comment.parentId)
  } else {
    showInList(keyOf(id), { ...entry, answers: [], hasEarlier: false })
  }
  void markStale(keyOf(id))
}

export async function deleteComment({ id, postId }: CommentEntry): Promise<void> {
  try {
    const { post } = await call(commentRoutes.remove, { params: { id } })
    if (post) acceptPost(post)
  } catch (error) {
    if (!isRefusedWith(error, 'not_found')) throw error
    void markStale(['posts', 'one', postId])
  }
  markGone(id)
}
