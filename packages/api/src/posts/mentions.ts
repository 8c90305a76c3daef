import { handlesIn, type Mention, type Rate, renameMentions } from '@snp/contract'
import { type Db, type Mentioned, users } from '@snp/db'
import { and, inArray, sql } from 'drizzle-orm'
import { type NewAlert, raiseAlert } from '../alerts/raise'
import { isSelfOrVisibleTo } from '../members/visibility'
import { day } from '../platform/clock'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'
import { seekVisiblePost } from './visibility'

const mentionRate: Rate = { max: 1_000, perSeconds: day }

/** Finds the members behind a text's handles, among those whom its writer may see. */
export async function resolveMentions(
  deps: Deps,
  writerId: string,
  text: string,
): Promise<Mentioned | null> {
  const handles = handlesIn(text)
  if (handles.length === 0) return null
  await spendQuota(deps, `mention ${writerId}`, mentionRate, handles.length)
  const members = await deps.db
    .select({ id: users.id, handle: users.handle })
    .from(users)
    .where(and(inArray(users.handle, handles), isSelfOrVisibleTo(writerId)))
  return Object.fromEntries(members.map(({ id, handle }) => [handle, id]))
}

/** When a text is edited, a mention keeps its member even if she has since changed her handle. */
export function keepMentions(
  text: string,
  before: Mentioned | null,
  resolved: Mentioned | null,
): Mentioned | null {
  const handles = handlesIn(text)
  const kept = Object.entries(before ?? {}).filter(([handle]) => handles.includes(handle))
  return resolved && { ...Object.fromEntries(kept), ...resolved }
}

export function idsIn(mentioned: Mentioned | null): string[] {
  return Object.values(mentioned ?? {})
}

/**
 * Each member gets only the first of these alerts that is for her, and only if she may see the
 * post.
 */
export async function alertReaders(commit: Commit, alerts: NewAlert[]): Promise<void> {
  const firsts = alerts.filter(
    (alert) => alert === alerts.find(({ userId }) => userId === alert.userId),
  )
  for (const alert of firsts) {
    const reader = { id: alert.userId, now: commit.now }
    if (await seekVisiblePost(commit.tx, reader, alert.refId)) await raiseAlert(commit, alert)
  }
}

interface ShownMentions {
  mentions: Mention[]
  /** Gives a text of that row with today's handles. */
  rename(text: string): string
}

/** Reads the members that these rows name in one query, and returns how to show any of the rows. */
export async function prepareMentions(
  db: Db,
  viewerId: string,
  all: (Mentioned | null)[],
): Promise<(mentioned: Mentioned | null) => ShownMentions> {
  const ids = [...new Set(all.flatMap(idsIn))]
  const members =
    ids.length === 0
      ? []
      : await db.rows<Mention>(sql`select id, handle from ${users}
          where id = any(${sql.param(ids)}::uuid[]) and ${isSelfOrVisibleTo(viewerId)}`)
  const byId = new Map(members.map((member) => [member.id, member]))
  return (mentioned) => {
    const present = new Map<string, string>()
    const mentions = new Set<Mention>()
    for (const [written, id] of Object.entries(mentioned ?? {})) {
      const member = byId.get(id)
      if (!member) continue
      present.set(written, member.handle)
      mentions.add(member)
    }
    return { mentions: [...mentions], rename: (text) => renameMentions(text, present) }
  }
}
