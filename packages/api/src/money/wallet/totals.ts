import { type HistorySearch, type HistoryTotals, isOutgoing } from '@snp/contract'
import { isNotAsMade, transactions } from '@snp/db'
import { type SQL, sql } from 'drizzle-orm'
import type { Deps } from '../../platform/deps'
import { periodOf } from './period'
import { keepRunningTotals, runningTotalStride, totalUpTo } from './running-totals'
import { readFound } from './search'
import type { Selection } from './selection'

type Sums = Record<'count' | 'total' | 'returned' | 'read', number>

/**
 * Sums transactions whatever their status, which needs only an index. `corrections` fixes the
 * result.
 */
function sumAsMade({ ranges, where }: Selection): SQL {
  return sql`select wanted.name, count, total, 0, 0 from ${ranges}, lateral (
    select count(*) as count, coalesce(sum(amount), 0) as total from ${transactions} where ${where}) made`
}

/** The same for a whole period, as the difference between two running totals. */
function sumPeriod({ ranges }: Selection, userId: string, search: HistorySearch): SQL {
  const { first, last } = periodOf(search)
  const upTo = (time: string): SQL => totalUpTo(userId, sql`wanted.name`, time)
  return sql`select wanted.name, greatest(0, closing.count - opening.count),
      greatest(0, closing.total - opening.total), 0, closing.read
    from ${ranges}, lateral ${upTo(last?.toISOString() ?? 'infinity')} closing,
      lateral ${upTo(first ? new Date(first.getTime() - 1).toISOString() : '-infinity')} opening`
}

/** Takes out the few that did not complete, or were reversed. */
function corrections({ ranges, where }: Selection): SQL {
  return sql`select type, -(status <> 'completed')::int,
      -(case status when 'completed' then reversed_amount else amount end), returned_amount, 0
    from ${ranges}, lateral (select * from ${transactions} where ${where} and ${isNotAsMade} offset 0) changed`
}

function sumByType(selections: Selection[], userId: string, search: HistorySearch): SQL {
  const isWholePeriod = !search.q && !search.counterpartyId && !search.postId
  const parts = selections.flatMap((selection) => [
    isWholePeriod ? sumPeriod(selection, userId, search) : sumAsMade(selection),
    corrections(selection),
  ])
  return sql`select type, sum(count)::int as count, sum(total)::float8 as total,
      sum(returned)::float8 as returned, max(read)::int as read
    from (${sql.join(parts, sql` union all `)}) parts(type, count, total, returned, read) group by type`
}

/** The count and sums of what completed, less what support has reversed of it. */
export async function readTotals(
  deps: Deps,
  userId: string,
  search: HistorySearch,
): Promise<HistoryTotals> {
  const { rows: byType, notesSearchedFrom } = await readFound(deps, userId, search, (selections) =>
    deps.db.rows<Sums & { type: string }>(sumByType(selections, userId, search)),
  )
  for (const { type, read } of byType) {
    if (read >= runningTotalStride) await keepRunningTotals(deps.db, userId, type)
  }
  const sum = (rows: Sums[], figure: keyof Sums): number =>
    rows.reduce((total, row) => total + row[figure], 0)
  const incoming = byType.filter((row) => !isOutgoing(row))
  return {
    count: sum(byType, 'count'),
    moneyIn: sum(incoming, 'total'),
    moneyOut: sum(byType.filter(isOutgoing), 'total'),
    sentBack: sum(incoming, 'returned'),
    notesSearchedFrom,
  }
}
