import { chartDays, moneyLimits } from '@snp/contract'

/**
 * Each query lists the ids that break one rule. They restate the rules in SQL and share no logic
 * with the ledger, so that a fault in one cannot hide in the other.
 */
export const checks = {
  zero_sum: `
    select movement_id as id
    from ledger_entries e left join transactions t on t.id = e.transaction_id
    group by 1 having sum(delta) <> 0 or bool_or(t.id is null)`,

  balances: `
    select user_id as id from wallets
    full join (select wallet_id as user_id, sum(delta) as total from ledger_entries
               where wallet_id is not null group by 1) e using (user_id)
    where balance is distinct from coalesce(total, 0) or balance < 0`,

  balance_chains: `
    select transaction_id as id
    from (select transaction_id, balance_after,
            sum(delta) over (partition by wallet_id order by id) as running
          from ledger_entries where wallet_id is not null) e
    where balance_after is distinct from running or running < 0`,

  pairs: `
    select t.id from transactions t left join transactions p on p.id = t.pair_id
    where t.type in ('send', 'receipt')
      and (p.pair_id = t.id and p.type in ('send', 'receipt') and p.type <> t.type
        and p.user_id = t.counterparty_id and p.user_id <> t.user_id and p.amount = t.amount
        and p.status = t.status and p.is_refunded = t.is_refunded) is not true`,

  refunds: `
    select r.id from transactions r left join transactions back on back.refund_of_id = r.id
    where r.type = 'receipt'
      and ((back.id is not null)::int + (r.status = 'reversed')::int <> r.is_refunded::int
        or (back.user_id, back.counterparty_id, back.amount) <> (r.user_id, r.counterparty_id, r.amount))`,

  statuses: `
    select t.id from transactions t
    left join (values
      ('send', 'completed', -1, 1), ('send', 'reversed', 0, 2),
      ('receipt', 'completed', 1, 1), ('receipt', 'reversed', 0, 2),
      ('deposit', 'pending', 0, 0), ('deposit', 'failed', 0, 0), ('deposit', 'completed', 1, 1),
      ('withdrawal', 'processing', -1, 1), ('withdrawal', 'completed', -1, 1),
      ('withdrawal', 'reversed', 0, 2)) as rule(type, status, sign, entries) using (type, status)
    left join (select transaction_id as id, wallet_id as user_id, sum(delta) as total, count(*) as entries
               from ledger_entries where wallet_id is not null group by 1, 2) e using (id, user_id)
    where (coalesce(e.total, 0) = rule.sign * t.amount and coalesce(e.entries, 0) = rule.entries) is not true`,

  provider_verdicts: `
    select f.transaction_id as id from transfers f
    left join transactions t on t.id = f.transaction_id
    left join (select transaction_id,
                 sum(delta) filter (where house_account = 'suspense') as suspense,
                 sum(delta) filter (where house_account = 'adjustments') as adjusted,
                 sum(delta) filter (where house_account like 'clearing:%') as cleared
               from ledger_entries where house_account is not null group by 1) e using (transaction_id)
    where t.id is null or f.suspense <> coalesce(e.suspense, 0) or f.adjusted <> coalesce(e.adjusted, 0)
      or case f.verdict
        when 'succeeded' then e.cleared is distinct from case t.type when 'deposit' then -t.amount else t.amount end
        when 'failed' then coalesce(e.cleared, 0) <> 0
        else f.suspense <> 0 or f.adjusted <> 0
          or (t.status in ('pending', 'processing')) <> (f.closed_at is null)
          or (t.status in ('completed', 'reversed') and not f.is_closed_by_hand) end`,

  forgotten_transfers: `
    select t.id from transactions t left join transfers f on f.transaction_id = t.id
    where t.type in ('deposit', 'withdrawal') and t.status in ('pending', 'processing')
      and (f.due_at is null or f.verdict is not null)`,

  reserved_room: `
    select user_id as id from wallets
    left join (select user_id, sum(amount) as total from transactions
               where status in ('pending', 'processing') group by 1) t using (user_id)
    where reserved <> coalesce(total, 0)`,

  // A wallet keeps the chart's days as of its last change, and forgets older ones when it likes.
  day_totals: `
    with kept as (
      select user_id, 'completed' as status, key::date as day, value::bigint as total
      from wallets, json_each_text(spent_by_day)
      union all
      select user_id, 'processing', key::date, value::bigint from wallets, json_each_text(leaving_by_day)
    ), made as (
      select user_id, status, (created_at at time zone 'UTC')::date as day, sum(amount) as total
      from transactions where type in ('send', 'withdrawal') and status in ('completed', 'processing')
      group by 1, 2, 3)
    select user_id as id from kept full join made using (user_id, status, day) join wallets using (user_id)
    where day > (updated_at at time zone 'UTC')::date - ${chartDays} and kept.total is distinct from made.total
    union
    select user_id from made group by user_id, day having sum(total) > ${moneyLimits.maxDailyOutgoing}`,
} as const

export type CheckName = keyof typeof checks
