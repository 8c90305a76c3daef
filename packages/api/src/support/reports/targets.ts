import type { ReportTargetType } from '@snp/contract'
import { findMemberId } from '../../members/lookups'
import type { Deps } from '../../platform/deps'
import { findVisibleComment } from '../../posts/comment-threads'
import { findVisiblePost } from '../../posts/visibility'

/** Gives the member who answers for the target, or nothing if the reporter may not see it. */
type FindAuthor = (deps: Deps, reporterId: string, targetId: string) => Promise<string | undefined>

/** Each domain adds the things of its own that can be reported. */
export const reportTargets: Partial<Record<ReportTargetType, FindAuthor>> = {
  // Not subject to blocks: a cheat must not escape a report by blocking their victim.
  user: ({ db }, _, targetId) => findMemberId(db, targetId),
  post: async ({ db, clock }, id, targetId) =>
    (await findVisiblePost(db, { id, now: clock.now() }, targetId)).authorId,
  comment: async ({ db, clock }, id, targetId) =>
    (await findVisibleComment(db, { id, now: clock.now() }, targetId)).authorId,
}
