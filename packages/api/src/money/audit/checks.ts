import { chartDays, moneyLimits } from '@snp/contract'

/**
 * Each query lists the ids that break one rule. They restate the rules in SQL and share no logic
 * with the ledger, so that a fault in one cannot hide in the other.
 */
export const checks = {
  zero_sum: `
    select movement_id as id
    from ledger_entries e left join transactions t on t.id = e.transaction_id
    left join bookings b on b.id = e.transaction_id and e.wallet_id is null
    group by 1 having sum(delta) <> 0 or bool_or(t.id is null and b.id is null)`,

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
      and not (t.type = 'send' and t.status <> 'completed' and t.pair_id is null and t.counterparty_id is null)
      and (p.pair_id = t.id and p.type in ('send', 'receipt') and p.type <> t.type
        and p.user_id = t.counterparty_id and p.user_id <> t.user_id and p.amount = t.amount
        and p.status = t.status and (p.refund_of_id is null) = (t.refund_of_id is null)
        and (p.reversed_amount, p.returned_amount) = (t.reversed_amount, t.returned_amount)) is not true`,

  refunds: `
    select t.id from transactions t
    left join (select refund_of_id as id, user_id, counterparty_id, sum(amount - reversed_amount) as total
               from transactions where type in ('send', 'receipt') and refund_of_id is not null
               group by 1, 2, 3) back using (id, user_id, counterparty_id)
    where t.returned_amount <> coalesce(back.total, 0) or t.reversed_amount < 0
      or t.reversed_amount + t.returned_amount > t.amount
      or case when t.type in ('send', 'receipt') then (t.status = 'reversed') <> (t.reversed_amount = t.amount)
           else t.reversed_amount <> 0 end`,

  statuses: `
    select t.id from transactions t
    left join (values
      ('send', 'pending', -1, 1), ('send', 'completed', -1, 1), ('send', 'reversed', 0, 2),
      ('receipt', 'completed', 1, 1), ('receipt', 'reversed', 0, 2),
      ('deposit', 'pending', 0, 0), ('deposit', 'failed', 0, 0), ('deposit', 'completed', 1, 1),
      ('withdrawal', 'processing', -1, 1), ('withdrawal', 'completed', -1, 1),
      ('withdrawal', 'reversed', 0, 2),
      ('recovery', 'completed', -1, 1), ('recovery', 'reversed', 0, 2)) as rule(type, status, sign, entries) using (type, status)
    left join (select transaction_id as id, wallet_id as user_id, sum(delta) as total, count(*) as entries
               from ledger_entries where wallet_id is not null group by 1, 2) e using (id, user_id)
    where (coalesce(e.total, 0) = rule.sign * (t.amount - t.reversed_amount)
      and case t.reversed_amount when 0 then coalesce(e.entries, 0) = rule.entries else e.entries > 1 end
    ) is not true`,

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
        else f.suspense <> 0 or f.adjusted <> 0 or t.debt is not null
          or (t.status in ('pending', 'processing')) <> (f.closed_at is null)
          or (t.status in ('completed', 'reversed') and not f.is_closed_by_hand) end`,

  // Compares each debt's figures with its recoveries, and with the `debts` and `write-offs`
  // accounts.
  debts: `
    with debts as (
      select id, user_id, type, status, amount, (debt->>'owed')::int as owed,
        (debt->>'recovered')::int as recovered, (debt->>'writtenOff')::int as written_off
      from transactions where debt is not null
    ), recovered as (
      select refund_of_id as id, user_id, sum(amount) as total from transactions
      where type = 'recovery' and status = 'completed' group by 1, 2
    ), booked as (
      select case t.type when 'recovery' then t.refund_of_id else t.id end as id, t.user_id,
        coalesce(-sum(delta) filter (where house_account = 'debts'), 0) as owed,
        coalesce(-sum(delta) filter (where house_account = 'write-offs'), 0) as written_off
      from ledger_entries e join transactions t on t.id = e.transaction_id
      where house_account in ('debts', 'write-offs') group by 1, 2)
    select id from debts d full join recovered r using (id, user_id) full join booked b using (id, user_id)
    where (coalesce(d.owed, 0), coalesce(d.recovered, 0), coalesce(d.written_off, 0))
        <> (coalesce(b.owed, 0), coalesce(r.total, 0), coalesce(b.written_off, 0))
      or d.owed + d.recovered + d.written_off <> d.amount or least(d.owed, d.recovered, d.written_off) < 0
      or (d.type, d.status) not in (('deposit', 'completed'), ('withdrawal', 'reversed'))`,

  bookings: `
    select b.id from bookings b
    left join (select transaction_id as id,
                 sum(delta) filter (where house_account = 'suspense') as suspense,
                 sum(delta) filter (where house_account like 'clearing:%') as cleared
               from ledger_entries where house_account is not null group by 1) e using (id)
    where b.suspense <> coalesce(e.suspense, 0) or coalesce(e.cleared, 0) <> case
      when b.booked_at is null or b.kind = 'settlement' then 0
      when b.kind in ('top_up', 'funding') then -b.amount else b.amount end`,

  owed: `
    select user_id as id from wallets
    left join (select user_id, sum((debt->>'owed')::int) as total from transactions
               where debt is not null group by 1) t using (user_id)
    where owed <> coalesce(total, 0) or (owed > 0 and balance > 0)`,

  forgotten_transfers: `
    select t.id from transactions t left join transfers f on f.transaction_id = t.id
    where t.type in ('deposit', 'withdrawal') and t.status in ('pending', 'processing')
      and (f.due_at is null or f.verdict is not null)`,

  // Each waiting send has its whole amount in the held account, and a job to end it. Nothing else
  // is there.
  held_payments: `
    select id from (select id, amount from transactions where type = 'send' and status = 'pending') t
    full join (select transaction_id as id, sum(delta) as total from ledger_entries
               where house_account = 'held' group by 1) e using (id)
    left join held_payments h on h.transaction_id = id
    where coalesce(t.amount, 0) <> coalesce(e.total, 0) or (t.amount is not null and h.due_at is null)`,

  reserved_room: `
    select user_id as id from wallets
    left join (select user_id, sum(amount) as total from transactions
               where status in ('pending', 'processing') group by 1) t using (user_id)
    where reserved <> coalesce(total, 0)`,

  // A wallet must have the totals of the 30 days before its last change. It may have dropped older
  // days.
  day_totals: `
    with kept as (
      select user_id, 'completed' as status, key::date as day, value::bigint as total
      from wallets, json_each_text(spent_by_day)
      union all
      select user_id, 'processing', key::date, value::bigint from wallets, json_each_text(leaving_by_day)
    ), made as (
      select user_id, case status when 'pending' then 'processing' else status end as status,
        (created_at at time zone 'UTC')::date as day,
        sum(amount - reversed_amount) as total,
        sum(amount - reversed_amount) filter (where id not in (select id from bookings)) as asked
      from transactions where type in ('send', 'withdrawal') and status <> 'reversed'
      group by 1, 2, 3)
    select user_id as id from kept full join made using (user_id, status, day) join wallets using (user_id)
    where day > (updated_at at time zone 'UTC')::date - ${chartDays} and kept.total is distinct from made.total
    union
    select user_id from made group by user_id, day having sum(asked) > ${moneyLimits.maxDailyOutgoing}`,
} as const

export type CheckName = keyof typeof checks
