import { chartDays } from '@snp/contract'
import type { Db } from '@snp/db'
import { sql } from 'drizzle-orm'
import type { CheckName } from './checks'

// An audit of recent entries runs the same checks as a full one. It only substitutes smaller tables
// that have the same names as the real ones.

/**
 * Each wallet to check, from 10 minutes before its oldest new transaction, since nodes' clocks
 * differ.
 */
const owners = `(select user_id, min(created_at) - interval '10 minutes' as since
  from recent_transactions group by 1) owner`

/** `offset 0` keeps each look-up on its index, where a join could read the whole table. */
const addTransactions = (ids: string): string => `
  insert into recent_transactions
  select t.* from (${ids} except select id from recent_transactions) wanted(id),
    lateral (select * from transactions where id = wanted.id offset 0) t`

/** Listing the types lets the history's index find a wallet's transactions by time. */
const addRefunds = `
  insert into recent_transactions
  select t.* from ${owners}, lateral (
    select * from transactions where user_id = owner.user_id and created_at >= since
      and type in ('send', 'receipt', 'recovery') and refund_of_id is not null offset 0) t
  where exists (select from recent_transactions where id = t.refund_of_id)
    and not exists (select from recent_transactions where id = t.id)`

const create = (table: string, query: string): string[] => [
  `create temporary table ${table} on commit drop as ${query}`,
  `analyze ${table}`,
]

/** Gathers each transaction with an entry after the mark, its other half, its refunds, and all their entries. */
export async function gatherRecent(tx: Db, mark: number): Promise<void> {
  const steps = [
    ...create('new_entries', `select * from ledger_entries where id > ${mark}`),
    ...create('recent_transactions', 'table transactions limit 0'),
    addTransactions('select transaction_id from new_entries'),
    'analyze recent_transactions (id, user_id, pair_id, refund_of_id, type, status)',
    addTransactions('select refund_of_id from recent_transactions'),
    addTransactions('select pair_id from recent_transactions'),
    addRefunds,
    ...create(
      'recent_entries',
      `table new_entries
       union all
       select e.* from ${owners}, lateral (select * from ledger_entries
         where wallet_id = owner.user_id and created_at >= since offset 0) e
       where e.id <= ${mark} and exists (select from recent_transactions where id = e.transaction_id)
       union all
       select e.* from recent_transactions t, lateral (select * from ledger_entries
         where transaction_id = t.id and house_account is not null offset 0) e
       where e.id <= ${mark}`,
    ),
  ]
  for (const step of steps) await tx.rows(sql.raw(step))
}

const ofTransactions = `with
  transactions as not materialized (table recent_transactions),
  ledger_entries as not materialized (table recent_entries),
  transfers as (select * from transfers where transaction_id in (select id from recent_transactions)),
  bookings as (select * from bookings where id in (select transaction_id from new_entries))`

/** Every wallet is still checked, with its last audited balance in place of its earlier entries. */
const ofBalances = `with ledger_entries as (
  select id, transaction_id, wallet_id, delta, balance_after from new_entries
  union all select 0, wallet_id, wallet_id, balance, balance from audited_balances)`

const ofDays = `with
  wallets as (select * from wallets where user_id in (select wallet_id from new_entries)),
  transactions as (select t.* from wallets w, lateral (
    select * from transactions where user_id = w.user_id and type in ('send', 'withdrawal')
      and created_at >= w.updated_at - interval '${chartDays + 1} days' offset 0) t)`

/** These read only what is under way or owed, through small indexes. */
const asItIs = ''

/** What goes before each check, after `gatherRecent`. */
export const recentTables: Record<CheckName, string> = {
  zero_sum: ofTransactions,
  balances: ofBalances,
  balance_chains: ofBalances,
  pairs: ofTransactions,
  refunds: ofTransactions,
  statuses: ofTransactions,
  provider_verdicts: ofTransactions,
  debts: ofTransactions,
  bookings: ofTransactions,
  held_payments: ofTransactions,
  owed: asItIs,
  forgotten_transfers: asItIs,
  reserved_room: asItIs,
  day_totals: ofDays,
}
