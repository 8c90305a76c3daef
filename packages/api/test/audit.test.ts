import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { addSampleOperators } from '../src/demo/operators'
import { auditBooks } from '../src/money/audit/audit'
import { checks } from '../src/money/audit/checks'
import { continueAudit } from '../src/money/audit/routine'
import { scheduleAudits } from '../src/ops/audits'
import { createLogger } from '../src/platform/log'
import { pin, randomPhone, startServer } from './support'
import { signInOperator } from './support/operator'
import { payer } from './support/payer'

const server = await startServer()
const a = await payer(server, { outcome: 'PENDING' }, 10_000)
await continueAudit(server.db, server.deps.clock.now())
await a.send(await server.member(), 2_500)
await a.settle((await a.topUp(1_000)).body, 'SUCCESSFUL')
await a.withdraw(3_000)
await a.pay('/sends', { phone: randomPhone(), amount: 700, pin })
await server.advance(0)

test('sound books are clean, and their accounts sum to zero', async () => {
  expect(await auditBooks(server.db)).toEqual({
    isClean: true,
    faults: [],
    wallets: 2,
    transactions: 6,
    accounts: {
      wallets: 7_300,
      held: 700,
      'clearing:play-money': -10_000,
      'clearing:stand-in-mtn': 2_000,
    },
  })
})

const damages = {
  zero_sum: 'update ledger_entries set movement_id = transaction_id where delta = 2500',
  balances: 'update wallets set balance = balance + 1',
  balance_chains: 'update ledger_entries set balance_after = 1 where delta = 2500',
  pairs: "update transactions set counterparty_id = user_id where type = 'receipt'",
  refunds: "update transactions set returned_amount = 1 where type in ('send', 'receipt')",
  statuses: "update transactions set status = 'failed' where amount = 1000",
  provider_verdicts: "update transfers set verdict = 'failed' where verdict = 'succeeded'",
  debts: `update transactions set debt = '{"owed":0,"recovered":1000,"writtenOff":0}' where amount = 1000`,
  bookings: `insert into bookings (id, provider_id, kind, amount, day, reference, match_key, booked_at)
    select id, 'mtn', 'fee', 5, now(), 'A', 'A', now() from transactions where type = 'receipt'`,
  owed: 'update wallets set owed = 1',
  forgotten_transfers: 'update transfers set due_at = null',
  held_payments: 'update held_payments set due_at = null',
  reserved_room: 'update wallets set reserved = 0',
  day_totals: "update wallets set leaving_by_day = '{}'",
}

test.each(Object.keys(checks))(
  'damage to %s is found by both audits, and named alone',
  async (check) => {
    const damaged = server.db.atomically(async (tx) => {
      await tx.rows(sql`set transaction isolation level repeatable read`)
      // Turns off the triggers that would refuse the damage.
      await tx.rows(sql`set local session_replication_role = replica`)
      await tx.rows(sql.raw(damages[check]))
      // Thrown, so that the damage is rolled back.
      const inside = Object.create(tx, { atomically: { value: (work) => work(tx) } })
      throw [await continueAudit(inside, server.deps.clock.now()), await auditBooks(inside)]
    })
    await expect(damaged).rejects.toMatchObject([
      { isFull: false, faults: [{ check }] },
      { isClean: false, faults: [{ check }] },
    ])
  },
)

test('the console asks for a full audit, whose fault in an old entry stays until it is repaired', async () => {
  scheduleAudits({ ...server.api, deps: { ...server.deps, log: createLogger('fatal') } }, server.db)
  await addSampleOperators(server.deps)
  const operator = await signInOperator(server.url, 'sample_first')
  async function auditAfter(seconds) {
    await server.advance(seconds)
    return (await operator.get('/support/books')).body.audit
  }
  const shift = (by) =>
    server.db.atomically(async (tx) => {
      await tx.rows(sql`set local session_replication_role = replica`)
      await tx.rows(
        sql`update ledger_entries set delta = delta + ${by} where house_account = 'clearing:play-money'`,
      )
    })
  await shift(1)
  expect(await auditAfter(3_600)).toMatchObject({ isFull: false, faults: [] })
  await operator.post('/support/books/audit')
  expect(await auditAfter(5)).toMatchObject({ isFull: true, faults: [{ check: 'zero_sum' }] })
  expect((await auditAfter(3_600)).faults).toHaveLength(1)
  await shift(-1)
  expect((await auditAfter(3_600)).faults).toEqual([])
})
