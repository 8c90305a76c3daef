import type { MoneyRequest, Page, PageQuery } from '@snp/contract'
import { type Db, type MoneyRequestRow, moneyRequests, users } from '@snp/db'
import { type AnyColumn, and, desc, eq, gt, type SQL, type SQLWrapper, sql } from 'drizzle-orm'
import { personColumns } from '../../members/person'
import { isVisibleTo } from '../../members/visibility'
import type { Deps } from '../../platform/deps'
import { isPast, toPage } from '../../platform/paging'
import { found } from '../../platform/refusal'
import { toMoneyRequest } from './view'

const { requesterId, payerId, createdAt } = moneyRequests

export function isOpenAt(now: Date): SQL | undefined {
  return and(eq(moneyRequests.status, 'open'), gt(moneyRequests.expiresAt, now))
}

/** Paying, declining and cancelling all take this lock, so only the first of them happens. */
export async function lockRequest(tx: Db, id: string): Promise<MoneyRequestRow> {
  const [row] = await tx.select().from(moneyRequests).where(eq(moneyRequests.id, id)).for('update')
  return found(row)
}

async function selectRequests(
  { db, clock, vault }: Deps,
  memberId: string,
  which: SQL | undefined,
  limit: number,
): Promise<MoneyRequest[]> {
  const newestFirst = [desc(createdAt), desc(moneyRequests.id)]
  // Each direction is read from its own index, so a long history costs no more.
  const newestOf = (own: AnyColumn, other: AnyColumn): SQLWrapper =>
    db
      .select({ id: moneyRequests.id })
      .from(moneyRequests)
      .innerJoin(users, eq(users.id, other))
      .where(and(eq(own, memberId), isVisibleTo(memberId), which))
      .orderBy(...newestFirst)
      .limit(limit)
  const ids = sql`array(${newestOf(requesterId, payerId)} union all ${newestOf(payerId, requesterId)})`
  const otherId = sql`case when ${payerId} = ${memberId} then ${requesterId} else ${payerId} end`
  const rows = await db
    .select({ row: moneyRequests, other: personColumns })
    .from(moneyRequests)
    .innerJoin(users, eq(users.id, otherId))
    .where(sql`${moneyRequests.id} = any(${ids})`)
    .orderBy(...newestFirst)
    .limit(limit)
  return rows.map(({ row, other }) => toMoneyRequest(vault, clock.now(), row, other))
}

export async function readRequest(deps: Deps, memberId: string, id: string): Promise<MoneyRequest> {
  const [request] = await selectRequests(deps, memberId, eq(moneyRequests.id, id), 1)
  return found(request)
}

export async function listRequests(
  deps: Deps,
  memberId: string,
  {
    status,
    counterpartyId,
    cursor,
    limit,
  }: PageQuery & { status?: 'open'; counterpartyId?: string },
): Promise<Page<MoneyRequest>> {
  const which = and(
    status && isOpenAt(deps.clock.now()),
    counterpartyId ? eq(users.id, counterpartyId) : undefined,
    isPast(cursor, createdAt, moneyRequests.id),
  )
  const requests = await selectRequests(deps, memberId, which, limit + 1)
  return toPage(
    requests,
    limit,
    (request) => [request.createdAt, request.id],
    (request) => request,
  )
}
