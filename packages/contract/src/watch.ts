import { z } from 'zod'
import { idSchema, versionSchema } from './core/route'
import { knownPersonSchema } from './people'
import { postSchema } from './posts'

export const watchLimits = { perFrame: 100, perSocket: 500 } as const

/** A member or a post, and the version of it that the phone holds. */
const heldSchema = z.object({ id: idSchema, version: versionSchema })

export const watchFrame = z.object({
  type: z.literal('watch'),
  held: z.array(heldSchema).max(watchLimits.perFrame),
  /** Ends this socket's earlier watches first. */
  isAfresh: z.boolean().optional(),
})

export const watchAnswers = [
  /** Answers a `watch`, unless everything in it is as the phone holds it. */
  z.object({
    type: z.literal('watch.news'),
    members: z.array(knownPersonSchema),
    posts: z.array(postSchema),
    /** Blocked, suspended, hidden and deleted all look the same. */
    gone: z.array(heldSchema),
  }),
  /** It ends that watch. Watch again to learn what changed. */
  z.object({ type: z.literal('watch.changed'), id: idSchema }),
] as const
