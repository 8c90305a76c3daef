import type { StoryGroup } from '@snp/contract'
import { Stage } from '@snp/ui'
import { type ReactNode, useEffect, useState } from 'react'
import { useStories } from '../../data/stories'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { firstOf, framesOf } from './frames'
import { Reel } from './reel'

/** Plays the row from one author on. Opened at one story, as from a chat, it ends with its author. */
export function StoriesScreen({ route: { params } }: RouteProps<'Stories'>): ReactNode {
  const { groups, list } = useStories()
  const [authorId, setAuthorId] = useState(params.authorId)

  // Watching reorders the row, so the authors keep the order in which they were first met.
  const [order] = useState(() => new Set<string>())
  if (!params.storyId) for (const { author } of groups) order.add(author.id)
  const groupOf = (id?: string): StoryGroup | undefined =>
    groups.find(({ author }) => author.id === id)
  const queue = [...order].filter((id) => id === authorId || groupOf(id))
  const place = queue.indexOf(authorId)
  const neighbour = (by: number): string | undefined => (place < 0 ? undefined : queue[place + by])

  const wantsMore =
    place >= 0 &&
    place >= queue.length - 2 &&
    list.more === 'ready' &&
    !list.isReading &&
    !list.error
  useEffect(() => {
    if (wantsMore) list.readMore()
  }, [wantsMore])

  function skip(by: number): void {
    const target = neighbour(by)
    if (target) setAuthorId(target)
    else if (by > 0) goBack()
  }

  return (
    <Stage>
      <Reel
        key={authorId}
        authorId={authorId}
        storyId={params.storyId}
        following={firstOf(framesOf(groupOf(neighbour(1))?.stories ?? []))}
        onSkip={skip}
      />
    </Stage>
  )
}
