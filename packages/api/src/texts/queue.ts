import { dayOf } from '@snp/contract'
import { type Db, type QueuedTextRow, queuedTexts, type TextShare } from '@snp/db'
import { and, eq, inArray, lte } from 'drizzle-orm'
import { day, minute, secondsAfter } from '../platform/clock'
import type { Commit } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { newId } from '../platform/random'
import { sendText, type Text } from './send'

export interface QueuedText extends Text {
  /** What `withdrawTexts` finds it by. */
  refId?: string
  /** How long it is worth sending, if the gateway is down or its share is spent. A day by default. */
  lifeSeconds?: number
}

const leaseSeconds = minute
/** Few enough for the slowest gateway to take them within one lease. */
const textsAtOnce = 5

/** The text goes within a second of the commit, and not at all if the commit fails. */
export async function queueText(
  { tx, now, vault }: Commit,
  { refId, lifeSeconds = day, ...text }: QueuedText,
): Promise<void> {
  await tx.insert(queuedTexts).values({
    id: newId(),
    share: text.share,
    sealedContent: vault.seal(JSON.stringify(text)),
    refId,
    dueAt: now,
    expiresAt: secondsAfter(now, lifeSeconds),
  })
}

/** Drops the texts about one thing that have not gone yet. */
export async function withdrawTexts(db: Db, refId: string): Promise<void> {
  await db.delete(queuedTexts).where(eq(queuedTexts.refId, refId))
}

export function countQueuedTexts(db: Db, share: TextShare): Promise<number> {
  return db.$count(queuedTexts, eq(queuedTexts.share, share))
}

async function leaseTexts({ db, clock }: Deps): Promise<QueuedTextRow[]> {
  const now = clock.now()
  const due = db
    .select({ id: queuedTexts.id })
    .from(queuedTexts)
    .where(lte(queuedTexts.dueAt, now))
    .orderBy(queuedTexts.dueAt)
    .limit(textsAtOnce)
    .for('update', { skipLocked: true })
  const leased = await db
    .update(queuedTexts)
    .set({ dueAt: secondsAfter(now, leaseSeconds) })
    .where(inArray(queuedTexts.id, due))
    .returning()
  return leased.sort((first, second) => first.id.localeCompare(second.id))
}

/** Missing a warning about a PIN reset or a change of number is worse than getting it twice. */
function mayArriveTwice({ share }: QueuedTextRow): boolean {
  return share === 'resets'
}

/** False if the text was withdrawn, or another node took it over, while it waited for its turn. */
async function startSending({ db }: Deps, row: QueuedTextRow): Promise<boolean> {
  const started = await db
    .update(queuedTexts)
    // It expires now, so that it is not sent again if this node dies before the gateway answers.
    .set({ expiresAt: mayArriveTwice(row) ? row.expiresAt : new Date(0) })
    .where(and(eq(queuedTexts.id, row.id), eq(queuedTexts.dueAt, row.dueAt)))
    .returning({ id: queuedTexts.id })
  return started.length > 0
}

/** False if the gateway did not take the text, which then comes due again when its lease ends. */
async function sendLeased(deps: Deps, row: QueuedTextRow): Promise<boolean> {
  const { db, vault, clock } = deps
  const { id, expiresAt, sealedContent } = row
  const now = clock.now()
  const isThis = eq(queuedTexts.id, id)
  if (expiresAt >= now) {
    if (!(await startSending(deps, row))) return true
    const outcome = await sendText(deps, JSON.parse(vault.open(sealedContent)) as Text)
    if (outcome === 'failed' || (outcome === 'unanswered' && mayArriveTwice(row))) {
      await db.update(queuedTexts).set({ expiresAt }).where(isThis)
      return false
    }
    if (outcome === 'overBudget') {
      const tomorrow = new Date(dayOf(secondsAfter(now, day)))
      await db.update(queuedTexts).set({ expiresAt, dueAt: tomorrow }).where(isThis)
      return true
    }
  }
  await db.delete(queuedTexts).where(isThis)
  return true
}

export async function sendQueuedTexts(deps: Deps): Promise<void> {
  for (let due = await leaseTexts(deps); due.length > 0; due = await leaseTexts(deps)) {
    const taken: boolean[] = []
    for (const row of due) taken.push(await sendLeased(deps, row))
    if (taken.includes(false)) return
  }
}
