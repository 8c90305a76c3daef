import {
  type Away,
  definitionOf,
  isPaymentIn,
  type Language,
  maxNamedPayers,
  type Shown,
} from '@snp/contract'
import { type AlertRow, alerts, type Db, users } from '@snp/db'
import { and, between, desc, eq, gt, lte, not, type SQL, sql } from 'drizzle-orm'
import { NIL as lowestId } from 'uuid'
import { type PersonRow, personColumns, toPerson } from '../members/person'
import type { Caller } from '../platform/callers'
import { toAlert } from './view'
import { mayShowActorTo } from './visibility'

/** The search for unshown alerts stops after passing this many alerts that were shown. */
const lookBack = 200
const maxGathered = 5_000

export interface UnshownAlert {
  row: AlertRow
  actor: PersonRow | null
}

/**
 * Selects unshown alerts among the member's newest. An index of unshown alerts would slow every
 * payment.
 */
function isUnshownOf(db: Db, userId: string): SQL | undefined {
  const isOwn = eq(alerts.userId, userId)
  const horizon = db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(isOwn, not(alerts.isUnshown)))
    .orderBy(desc(alerts.id))
    .offset(lookBack)
    .limit(1)
  return and(
    isOwn,
    eq(alerts.isUnshown, true),
    gt(alerts.id, sql`coalesce((${horizon}), ${lowestId})`),
  )
}

/**
 * Leaves out the alert about this session's own sign-in, so that only other devices can mark it as
 * shown.
 */
export function isNotOwnSignIn(sessionId: string): SQL {
  return sql`(${alerts.event} <> 'session.started' or ${alerts.refId} <> ${sessionId})`
}

/** Newest first. */
export function readUnshown(db: Db, userId: string, which: SQL): Promise<UnshownAlert[]> {
  return db
    .select({ row: alerts, actor: personColumns })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.actorId))
    .where(and(isUnshownOf(db, userId), which))
    .orderBy(desc(alerts.id))
    .limit(maxGathered)
}

export function paymentsIn(unshown: UnshownAlert[]): { payments: UnshownAlert[]; total: number } {
  const payments = unshown.filter(({ row }) => isPaymentIn(row.event))
  return { payments, total: payments.reduce((sum, { row }) => sum + (row.amount ?? 0), 0) }
}

/** Leaves out a payment in that a later alert corrects, so that money taken back is not announced. */
export function withoutOutdated(unshown: UnshownAlert[]): UnshownAlert[] {
  const corrections = unshown.filter(({ row }) => !isPaymentIn(row.event))
  const correctedIds = new Set(corrections.map(({ row }) => row.refId))
  return unshown.filter(({ row }) => !isPaymentIn(row.event) || !correctedIds.has(row.refId))
}

/**
 * Among the alerts that are not about money received, the newest security alert, or else the
 * newest.
 */
export function mostPressing(unshown: UnshownAlert[]): UnshownAlert | undefined {
  const others = unshown.filter(({ row }) => !isPaymentIn(row.event))
  return others.find(({ row }) => definitionOf(row.event).kind === 'security') ?? others[0]
}

export async function readAway(db: Db, caller: Caller, language: Language): Promise<Away | null> {
  const isForCaller = sql`${isNotOwnSignIn(caller.sessionId)} and ${mayShowActorTo(caller.id)}`
  const all = await readUnshown(db, caller.id, isForCaller)
  const [newest, oldest] = [all.at(0), all.at(-1)]
  if (!newest || !oldest) return null
  const unshown = withoutOutdated(all)
  const { payments, total } = paymentsIn(unshown)
  const payers = new Map(payments.flatMap(({ actor }) => (actor ? [[actor.id, actor]] : [])))
  const other = mostPressing(unshown)
  return {
    fromId: oldest.row.id,
    upToId: newest.row.id,
    moneyIn: total,
    payers: [...payers.values()].slice(0, maxNamedPayers).map(toPerson),
    payerCount: payers.size,
    receiptId: payments.length === 1 ? (payments[0]?.row.refId ?? null) : null,
    other: other ? toAlert(other.row, other.actor, language) : null,
    otherCount: unshown.length - payments.length,
  }
}

export const shown = { isUnshown: false, textDueAt: null }

export async function markShown(db: Db, caller: Caller, what: Shown): Promise<void> {
  const isMeant =
    'asOf' in what
      ? and(
          isUnshownOf(db, caller.id),
          eq(alerts.refId, what.transactionId),
          lte(alerts.createdAt, new Date(what.asOf)),
        )
      : between(alerts.id, what.fromId, what.upToId)
  await db
    .update(alerts)
    .set(shown)
    .where(
      and(
        eq(alerts.userId, caller.id),
        isMeant,
        eq(alerts.isUnshown, true),
        isNotOwnSignIn(caller.sessionId),
      ),
    )
}
