import type { Media, Story } from '@snp/contract'
import { wasSeenHere } from '../../data/stories'

/** One screenful of a story: a photo, its video, or its words alone. */
export interface Frame {
  key: string
  story: Story
  media?: Media
}

export function framesOf(stories: Story[]): Frame[] {
  return stories.flatMap((story): Frame[] =>
    story.media.length > 0
      ? story.media.map((media) => ({ key: media.key, story, media }))
      : [{ key: story.id, story }],
  )
}

/** Where an author's stories start: at the first frame not yet seen, or else at the beginning. */
export function firstOf(frames: Frame[]): Frame | undefined {
  return frames.find(({ key, story }) => !story.isSeen && !wasSeenHere(key)) ?? frames[0]
}
