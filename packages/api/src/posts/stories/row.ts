import {
  idSchema,
  type Page,
  type StoriesQuery,
  type Story,
  type StoryGroup,
  storyPageLimits,
} from '@snp/contract'
import type { Db } from '@snp/db'
import { z } from 'zod'
import type { Viewer } from '../../platform/callers'
import { readCursor, writeCursor } from '../../platform/paging'
import { readPosts } from '../read'
import { readMarks, type StoryMark } from './order'

const milliseconds = z.int().min(0).max(1e14)
/** When the first page was read, and the position of the last story that was given. */
const cursorSchema = z.tuple([
  milliseconds,
  z.tuple([z.int().min(0).max(2), milliseconds, idSchema, milliseconds, idSchema]),
])

/** Counts the author twice, since the story may start a group, which repeats its author. */
function bytesOf(story: Story): number {
  return Buffer.byteLength(JSON.stringify([story, story.author]))
}

/** Drops the picture descriptions of a story too large for a page. `GET /posts/:id` still has them. */
function fitOnePage(story: Story): Story {
  if (bytesOf(story) <= storyPageLimits.bytes) return story
  return { ...story, media: story.media.map((media) => ({ ...media, altText: '' })) }
}

function withinLimits(marks: StoryMark[], maxAuthors: number): StoryMark[] {
  const authorIds = [...new Set(marks.map(({ authorId }) => authorId))].slice(0, maxAuthors)
  return marks
    .slice(0, storyPageLimits.stories)
    .filter(({ authorId }) => authorIds.includes(authorId))
}

export async function readStoriesRow(
  db: Db,
  viewer: Viewer,
  query: StoriesQuery,
): Promise<Page<StoryGroup>> {
  const [asOfMs = viewer.now.getTime(), after] = readCursor(cursorSchema, query.cursor) ?? []
  const marks = await readMarks(db, viewer, query, new Date(asOfMs), after)
  const wanted = withinLimits(marks, query.limit)
  // This applies the whole rule, so a suspended author's stories drop out here.
  const visible = await readPosts(
    db,
    viewer,
    wanted.map(({ id }) => id),
  )
  const postById = new Map(visible.map((post) => [post.id, post]))

  const groups = new Map<string, StoryGroup>()
  let bytes = 0
  let last: StoryMark | undefined
  for (const mark of wanted) {
    const { id, authorId, isSeen, viewCount, storyCount } = mark
    const post = postById.get(id)
    if (post) {
      const story = fitOnePage({ ...post, isSeen, viewCount })
      bytes += bytesOf(story)
      if (bytes > storyPageLimits.bytes && groups.size > 0) break
      const stories = [...(groups.get(authorId)?.stories ?? []), story]
      groups.set(authorId, { author: post.author, stories, storyCount })
    }
    last = mark
  }
  return {
    items: [...groups.values()],
    nextCursor: last && last !== marks.at(-1) ? writeCursor([asOfMs, last.position]) : null,
  }
}
