import type { ReportFile } from '@snp/contract/support'
import { comments, type Db, posts, type ReportRow, reportedMedia, reports, users } from '@snp/db'
import { and, eq, exists, isNull, lt, ne } from 'drizzle-orm'
import { readMediaOf } from '../../media'
import { day, secondsAfter } from '../../platform/clock'
import { type Commit, inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import type { Vault } from '../../platform/vault'

/** Long enough to reopen a decision. The words are kept as long as the report. */
const mediaKeptAfterClosingSeconds = 30 * day

export type Evidence = NonNullable<ReportFile['content']>
type Target = Pick<ReportRow, 'targetType' | 'targetId' | 'targetUserId'>

/** What a report is about, as it is now. Null when it is gone. */
export async function gatherEvidence(db: Db, target: Target): Promise<Evidence | null> {
  const { targetType, targetId, targetUserId } = target
  const [row] = await db
    .select({ author: users, post: posts.caption, comment: comments.text })
    .from(users)
    .leftJoin(posts, and(eq(posts.id, targetId), ne(posts.status, 'deleted')))
    .leftJoin(comments, eq(comments.id, targetId))
    .where(and(eq(users.id, targetUserId), ne(users.status, 'deleted')))
  const text = row && { ...row, user: row.author.bio }[targetType]
  if (!row || typeof text !== 'string') return null
  const media = await readMediaOf(db, targetType === 'user' ? 'avatar' : 'post', [targetId])
  const { displayName, handle } = row.author
  return { byline: `${displayName} (@${handle})`, text, media: media.get(targetId) ?? [] }
}

export async function keepEvidence(
  { tx, vault }: Commit,
  reportId: string,
  evidence: Evidence,
): Promise<void> {
  const sealedEvidence = vault.seal(JSON.stringify(evidence))
  await tx.update(reports).set({ sealedEvidence }).where(eq(reports.id, reportId))
  const files = evidence.media.map(({ key }) => ({ reportId, key }))
  if (files.length > 0) await tx.insert(reportedMedia).values(files).onConflictDoNothing()
}

export function openEvidence(vault: Vault, { sealedEvidence }: ReportRow): Evidence | null {
  return sealedEvidence ? JSON.parse(vault.open(sealedEvidence)) : null
}

/**
 * Releases the files of old reports, and saves evidence for open reports made by an earlier
 * release.
 */
export async function tendEvidence(deps: Deps): Promise<void> {
  const { db, clock } = deps
  const isOld = lt(reports.closedAt, secondsAfter(clock.now(), -mediaKeptAfterClosingSeconds))
  const oldReport = db
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportedMedia.reportId), isOld))
  await db.delete(reportedMedia).where(exists(oldReport))

  const isBare = and(eq(reports.state, 'open'), isNull(reports.sealedEvidence))
  for (const report of await db.select().from(reports).where(isBare)) {
    const evidence = await gatherEvidence(db, report)
    if (evidence) await inCommit(deps, (commit) => keepEvidence(commit, report.id, evidence))
  }
}
