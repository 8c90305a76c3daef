import type { PauseCause } from '@snp/contract/support'
import { type ChannelHealthRow, channelHealth, type Db, pauses } from '@snp/db'
import type { Failure, Report, Silence } from '@snp/providers'
import { and, eq, gt, sql } from 'drizzle-orm'
import { minute, secondsAfter } from '../../platform/clock'
import { inCommit } from '../../platform/commit'
import type { Deps } from '../../platform/deps'
import { found } from '../../platform/refusal'
import { claimTurn } from '../../platform/scheduler'
import { askProvider } from '../providers'
import { type Channel, channelsOf } from './channels'
import { addPause, announcePauses, liftPauses } from './pauses'

const failuresBeforePause = 3
/** If a float below this refuses one withdrawal, payouts pause at once. */
const dryFloat = 10_000
/** How long a pause that ends by itself lasts before the provider is tried again. */
const restSeconds: Partial<Record<PauseCause, number>> = { failing: 2 * minute, float: 15 * minute }

async function save(db: Db, scope: string, set: Partial<ChannelHealthRow>): Promise<void> {
  await db
    .insert(channelHealth)
    .values({ scope, ...set })
    .onConflictDoUpdate({ target: channelHealth.scope, set })
}

async function pause(deps: Deps, { scope }: Channel, cause: PauseCause): Promise<void> {
  if (!(await inCommit(deps, (commit) => addPause(commit, scope, cause)))) return
  deps.log.warn({ scope, cause }, 'transfers are paused')
  await announcePauses(deps)
}

async function reopen(deps: Deps, { scope }: Channel, cause: PauseCause): Promise<void> {
  if (!(await deps.db.atomically((tx) => liftPauses(tx, scope, cause)))) return
  deps.log.info({ scope, cause }, 'a pause has ended')
  await announcePauses(deps)
}

/** Pauses a channel whose provider does not even answer a question. Gives true if it does answer. */
async function examine(deps: Deps, channel: Channel): Promise<boolean> {
  const { provider, direction, scope } = channel
  const answer = await askProvider(deps, async () => provider.probe?.(direction))
  if (answer?.state !== 'unknown') return true
  await save(deps.db, scope, { cause: answer.cause, isFloat: false, failedAt: deps.clock.now() })
  await pause(deps, channel, 'failing')
  return false
}

/** Stores our balance at the provider, if it reports one. A rise ends a pause for lack of funds. */
async function refreshBalance(deps: Deps, channel: Channel): Promise<number | undefined> {
  const { provider, direction, scope } = channel
  const answer = await askProvider(deps, async () => provider.balances?.[direction]?.())
  // Some contracts exclude the balance call, so probe the provider before deciding that it is down.
  if (answer?.state === 'unknown') await examine(deps, channel)
  if (answer?.state !== 'known') return undefined
  const [before] = await deps.db.select().from(channelHealth).where(eq(channelHealth.scope, scope))
  await save(deps.db, scope, { balance: answer.amount, balanceAt: deps.clock.now() })
  const isFunded = answer.amount >= dryFloat && answer.amount > (before?.balance ?? answer.amount)
  if (isFunded) await reopen(deps, channel, 'float')
  return answer.amount
}

/** One member's failures in a row count once, since the cause may be her own account. */
async function countFailure(
  { db, clock }: Deps,
  { scope }: Channel,
  memberId: string,
  report: Failure | Silence,
): Promise<number> {
  const isFloat = report.state === 'failed' && report.ourFault === 'float'
  const last = { memberId, isFloat, cause: report.cause ?? '', failedAt: clock.now() }
  const failures = sql`${channelHealth.failures} + (${channelHealth.memberId} is distinct from ${memberId})::int`
  const [row] = await db
    .insert(channelHealth)
    .values({ scope, failures: 1, ...last })
    .onConflictDoUpdate({ target: channelHealth.scope, set: { failures, ...last } })
    .returning()
  return found(row).failures
}

/** Learns from the answer to an order, or from its final status, how the provider is doing. */
export async function noteAnswer(
  deps: Deps,
  channel: Channel,
  memberId: string,
  report: Report,
): Promise<void> {
  // Without a probe nothing could end a pause, so such a provider is paused only by hand.
  if (!channel.provider.probe || report.state === 'pending') return
  const isSound =
    report.state === 'succeeded' ||
    (report.state === 'failed' && report.reason !== 'provider_error')
  if (isSound) {
    await deps.db
      .update(channelHealth)
      .set({ failures: 0, memberId: null })
      .where(and(eq(channelHealth.scope, channel.scope), gt(channelHealth.failures, 0)))
    return
  }
  const ourFault = report.state === 'failed' && report.ourFault
  if (ourFault === 'pin') await pause(deps, channel, 'pin')
  const keepsFailing = (await countFailure(deps, channel, memberId, report)) >= failuresBeforePause
  if (ourFault === 'float') {
    const balance = (await refreshBalance(deps, channel)) ?? dryFloat
    if (keepsFailing || balance < dryFloat) await pause(deps, channel, 'float')
  } else if (!ourFault) {
    await (keepsFailing ? pause(deps, channel, 'failing') : examine(deps, channel))
  }
}

/** An operator may take orders and give no status, which would leave each new member waiting. */
export async function noteUnknownStatus(deps: Deps, channel: Channel): Promise<void> {
  if (!channel.provider.probe) return
  const now = deps.clock.now()
  const isDue = await claimTurn(deps.db, `probe:${channel.scope}`, now, secondsAfter(now, minute))
  if (isDue) await examine(deps, channel)
}

export async function refreshBalances(deps: Deps): Promise<void> {
  await Promise.all(channelsOf(deps.providers).map((channel) => refreshBalance(deps, channel)))
}

/** The count of failures stays, so one more pauses the channel again. */
export async function reopenRecovered(deps: Deps): Promise<void> {
  const channels = channelsOf(deps.providers)
  const rows = await deps.db.select().from(pauses)
  const tries = rows.map(async ({ scope, cause, since }) => {
    const channel = channels.find((each) => each.scope === scope)
    const rest = restSeconds[cause]
    if (!channel || !rest) return
    if (cause === 'float') await refreshBalance(deps, channel)
    const hasRested = deps.clock.now() >= secondsAfter(since, rest)
    if (hasRested && (await examine(deps, channel))) await reopen(deps, channel, cause)
  })
  await Promise.all(tries)
}
