import type { Media, Story, StoryGroup } from '@snp/contract'

/** One screenful of a story: a photo, its video, or its words alone. */
export interface Frame {
  key: string
  story: Story
  media?: Media
}

export function framesOf({ stories }: StoryGroup): Frame[] {
  return stories.flatMap((story): Frame[] =>
    story.media.length > 0
      ? story.media.map((media) => ({ key: media.key, story, media }))
      : [{ key: story.id, story }],
  )
}

/** Where an author's stories start: at the first one not yet seen, or else at the beginning. */
export function firstFrameOf(group: StoryGroup | undefined): Frame | undefined {
  const frames = group ? framesOf(group) : []
  return frames.find(({ story }) => !story.isSeen) ?? frames[0]
}
