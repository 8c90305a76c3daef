import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { buildServer } from '@snp/api'
import { createDemoDeps, grantPlayMoney } from '@snp/api/demo'
import { openTestDatabase, pin, signUp } from '@snp/api/testing'
import { createOperators, operatorSettings } from '@snp/providers/real'
import { freePorts, sonatelCode } from '@snp/providers/testing'
import { pino } from 'pino'
import { afterAll } from 'vitest'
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
}
let numbersGiven = 0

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
    await db.close()
    await rm(dataDir, { recursive: true })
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
    async function order(path: string, code = sonatelCode) {
      const { body } = await member.pay(path, { methodId: method.id, amount: 3_000, pin })
      if (body.nextStep?.kind === 'code')
        await member.post(`/transactions/${body.id}/code`, { code })
      return async () => (await member.get(`/transactions/${body.id}`)).body
    }
    return { ...member, msisdn, method, order }
  }

  return {
    url,
    db,
    simulators,
    logLines,
    advance,
    customerOf,
    timeOutCalls() {
      deadline.abort()
      deadline = new AbortController()
    },
  }
}
