import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createClient, linkOwnNumber, uncommonPin as pin, randomPhone } from '@snp/api/testing'
import { connectPostgres } from '@snp/db'
import { freePorts, startKannel, startMtn } from '@snp/providers/testing'
import { afterAll, inject, vi } from 'vitest'
import { generateKeys, launch } from '../launch'
import { startOwnPostgres } from './own-postgres'
import { startRelay } from './relay'
import { serviceSettings } from './service'

/** `expect.poll` works only inside a test, and a loaded machine needs longer. */
export const patience = { timeout: 60_000, interval: 50 }

/** `serve` nodes under TLS, started together on an empty PostgreSQL, with Kannel and MTN. */
export async function startCluster(settings = {}, { nodeCount = 2, ...database } = {}) {
  const [postgres, kannel, mtn, keys, folder] = await Promise.all([
    startOwnPostgres(database),
    startKannel(),
    startMtn('CI'),
    generateKeys(),
    mkdtemp(join(tmpdir(), 'snp-cluster-')),
  ])
  const relay = await startRelay(postgres.port)
  const db = connectPostgres(postgres.urlOf())
  const nodes: Awaited<ReturnType<typeof launch>>[] = []
  afterAll(async () => {
    await Promise.all(nodes.map((node) => node.stop('SIGKILL')))
    await db.close()
    relay.close()
    await Promise.all([postgres.stop(), kannel.close(), mtn.close()])
    await rm(folder, { recursive: true })
  })

  const ports = await freePorts(nodeCount)
  const urls = ports.map((port) => `https://127.0.0.1:${port}`)
  const env = {
    DATABASE_URL: postgres.urlOf('postgres', relay.port),
    PUBLIC_URL: urls[0],
    METRICS_PORT: '0',
    CONSOLE_PORT: '0',
    ...keys,
    ...serviceSettings,
    ...inject('tls'),
    ...kannel.environment,
    SMS_DAILY_BUDGET: '100000',
    ...mtn.environment('MTN_CI'),
    ...settings,
  }
  async function startNode(index: number) {
    // Without a bucket, the nodes share a disk.
    const dataDir = join(folder, 'S3_URL' in env ? `node-${index}` : 'data')
    nodes[index] = await launch(['serve', '--port', `${ports[index]}`, '--data-dir', dataDir], env)
  }
  await Promise.all(ports.map((_, index) => startNode(index)))

  mtn.firstOutcome = 'succeeded'
  // A callback to a node that is down is lost, as a real one would be.
  mtn.beforeReply = (payment) => mtn.callBack(payment).catch(() => undefined)

  async function signIn(phone: string) {
    const earlier = kannel.messages.length
    await createClient(urls[0]).post('/auth/otp', { phone })
    const sms = await vi.waitUntil(
      () => kannel.messages.slice(earlier).find(({ to }) => to === phone),
      patience,
    )
    const [code] = sms.text.match(/\d{6}/)
    const { token } = (await createClient(urls[0]).post('/auth/verify', { phone, code })).body
    const on = urls.map((url) => createClient(url, token))
    return { token, code, on }
  }

  /** Signs up and tops up on the first node, by SMS and through MTN. */
  async function signUp(balance = 0) {
    const phone = `${randomPhone().slice(0, -1)}1`
    const { token, code, on } = await signIn(phone)
    const profile = { handle: `m${phone.slice(4)}`, displayName: 'Awa' }
    const { id } = (
      await on[0].put('/me/profile', { ...profile, interests: ['music', 'tech', 'art'] })
    ).body
    await on[0].post('/me/pin', { pin })
    const methodId = await linkOwnNumber({ ...on[0], phone })
    if (balance > 0) await on[0].pay('/topups', { methodId, amount: balance })
    await vi.waitUntil(async () => (await on[0].get('/wallet')).body.balance === balance, patience)
    return { id, token, phone, code, methodId, on }
  }

  const sql = (text: string, values = []) => db.run({ name: '', text }, values)
  return {
    urls,
    nodes,
    env,
    folder,
    db,
    sql,
    postgres,
    relay,
    mtn,
    kannel,
    startNode,
    signIn,
    signUp,
  }
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>
