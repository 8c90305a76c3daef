import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { auditBooks, buildServer } from '@snp/api'
import { createDemoDeps, grantPlayMoney } from '@snp/api/demo'
import { openTestDatabase, pin, signUp } from '@snp/api/testing'
import { channelHealth, pauses } from '@snp/db'
import { createOperators, operatorSettings } from '@snp/providers/real'
import { freePorts } from '@snp/providers/testing'
import { pino } from 'pino'
import { afterAll, afterEach, expect } from 'vitest'
import { z } from 'zod'
import { readEnvironment } from '../../src/serve/environment'
import { startOperators } from './operators'

const numberPrefixes = {
  'mtn-ci': '+2250505',
  'mtn-bj': '+2290197',
  'orange-ci': '+2250707',
  'orange-ml': '+22376',
  'orange-sn': '+221771',
  'moov-bj': '+2290195',
  'moov-bf': '+22670',
  'moov-ml': '+22366',
  'orange-bf': '+22676',
}
let numbersGiven = 0
const postponePolls = {
  text: `update transfers set due_at = '2200-01-01' where due_at is not null`,
}

// Each member starts with 10,000 XOF and moves 3,000.
export const topUp = {
  name: 'top-up',
  path: '/topups',
  open: ['pending', 10_000],
  done: ['completed', 13_000],
  undone: ['failed', 10_000],
}
export const withdrawal = {
  name: 'withdrawal',
  path: '/withdrawals',
  open: ['processing', 7_000],
  done: ['completed', 7_000],
  undone: ['reversed', 10_000],
}

export function freshNumber(providerId: string, lastDigits = '11') {
  return `${numberPrefixes[providerId]}${String(++numbersGiven).padStart(4, '0')}${lastDigits}`
}

/** The real server, with every real adapter set up through its settings to reach a simulator. */
export async function startConformanceServer() {
  const { simulators, environment } = await startOperators()
  const db = await openTestDatabase()
  const dataDir = await mkdtemp(join(tmpdir(), 'snp-conformance-'))
  const [port] = await freePorts(1)
  const url = `http://127.0.0.1:${port}`
  const logLines: string[] = []
  const log = pino({ level: 'debug' }, { write: (line) => logLines.push(line) })

  // Deadlines pass when a test says so, so a busy machine times nothing out.
  let deadline = new AbortController()
  const providers = createOperators(readEnvironment(z.object(operatorSettings), environment), {
    log,
    publicUrl: url,
    startDeadline: () => AbortSignal.any([deadline.signal]),
  })
  const deps = {
    ...(await createDemoDeps({ db, log, dataDir, isRateLimited: false })),
    mode: 'serve' as const,
    publicUrl: url,
    providers,
  }
  const api = await buildServer(deps)
  await api.app.listen({ host: '127.0.0.1', port })
  afterAll(async () => {
    deadline.abort()
    await api.app.close()
    // The ledger only grows, so one audit finds a fault that any test left.
    const { faults } = await auditBooks(db)
    await db.close()
    await rm(dataDir, { recursive: true })
    expect(faults).toEqual([])
  })

  afterEach(async () => {
    for (const simulator of Object.values(simulators)) {
      expect(simulator.violations.splice(0)).toEqual([])
      simulator.recover()
    }
    // One test's mishaps must not add up to a pause in the next.
    await db.delete(pauses)
    await db.delete(channelHealth)
    // What a test left open would be polled in every later one.
    await db.run(postponePolls, [])
  })

  /** Moves the clock, and waits until the workers have nothing left to do. */
  async function advance(seconds = 0) {
    deps.clock.advance(seconds)
    await api.scheduler.runDue()
  }

  /** A member with 10,000 XOF and a number linked at this provider. */
  async function customerOf(providerId: string) {
    const member = await signUp(url)
    await grantPlayMoney(deps, member.id, 10_000)
    const msisdn = freshNumber(providerId)
    const [kind] = providerId.split('-')
    const { lookupId, holderName } = (await member.post('/methods/lookup', { kind, msisdn })).body
    const typed = holderName ? {} : { holderName: 'Typed Name' }
    const { body: method } = await member.post('/methods', { lookupId, ...typed })

    /** Orders 3,000 XOF, and gives a function that reads the transaction. */
    async function order(path: string) {
      const { body } = await member.pay(path, { methodId: method.id, amount: 3_000, pin })
      return async () => (await member.get(`/transactions/${body.id}`)).body
    }
    return { ...member, msisdn, method, order }
  }

  function timeOutCalls() {
    deadline.abort()
    deadline = new AbortController()
  }

  /** Starts a transfer, and waits until the operator has been told. */
  async function begin(id: string, { path }, simulator = simulators[id]) {
    const member = await customerOf(id)
    const known = simulator.payments.length
    simulator.events.once('silence', timeOutCalls)
    const read = await member.order(path)
    await advance()
    simulator.events.removeAllListeners()
    return {
      member,
      read,
      /** Without the page that a probe of Orange opens, which calls back to no operator's address. */
      payments: () => simulator.payments.slice(known).filter((each) => each.callbackUrl !== url),
      standing: async () => [(await read()).status, await member.balance()],
      /** The operator ends it, and the next poll comes. */
      async end(outcome, pollSeconds = 10) {
        simulator.payments[known].outcome = outcome
        await advance(pollSeconds)
      },
    }
  }

  return {
    url,
    db,
    deps,
    begin,
    simulators,
    logLines,
    advance,
    customerOf,
    timeOutCalls,
  }
}
