import { type Db, type TextShare, users } from '@snp/db'
import { and, eq, isNotNull } from 'drizzle-orm'
import { day, hour, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { spendQuota } from '../../platform/quota'
import { keepRefusal, refuse } from '../../platform/refusal'
import { readStamp, writeStamp } from '../../platform/stamps'
import { isServed } from '../../texts/budget'

/** A code works only for the purpose that it was sent for. */
export interface CodeSubject {
  purpose: 'signIn' | 'resetPin' | 'changeNumber'
  phone: string
}

const restoreStamp = 'restore-codes-until'
const restoreCodes = { max: 3, perSeconds: 7 * day }
/**
 * A whole mobile carrier can share one IP address, and after a restore all its members sign in
 * again.
 */
const addressRateAfterRestore = { max: 2_000, perSeconds: hour }
const numberRates = [
  { max: 10, perSeconds: hour },
  { max: 20, perSeconds: day },
]
/** How much of the daily SMS budget one IP address may spend. It is too little to empty any share. */
const addressParts = [
  { part: 1 / 20, perSeconds: hour },
  { part: 1 / 12, perSeconds: day },
]

/** A restore signs everyone out. For a week, each member then has a few codes outside the budget. */
export function allowSignInsAfterRestore(db: Db, now: Date): Promise<void> {
  return writeStamp(db, restoreStamp, secondsAfter(now, restoreCodes.perSeconds).toISOString())
}

/**
 * Each purpose has its own count, so a stranger who asks for sign-in codes cannot block a PIN
 * reset.
 */
export async function countForNumber(
  deps: Deps,
  { purpose, phone }: CodeSubject,
  codes: 1 | -1,
): Promise<void> {
  for (const rate of numberRates) {
    await spendQuota(deps, `codes ${rate.perSeconds} ${purpose} ${phone}`, rate, codes)
  }
}

/** The end of the week after a restore, while that week lasts. */
async function readRestoreWeek({ db, clock }: Deps): Promise<string | null> {
  const until = await readStamp(db, restoreStamp)
  return until && new Date(until) > clock.now() ? until : null
}

/**
 * Counts members' numbers and unknown ones alike, so that the limit does not reveal who is a
 * member.
 */
export async function countForAddress(deps: Deps, address: string, codes: 1 | -1): Promise<void> {
  const rates = (await readRestoreWeek(deps))
    ? [addressRateAfterRestore]
    : addressParts.map(({ part, perSeconds }) => ({
        max: Math.round(deps.smsPolicy.dailyBudget * part),
        perSeconds,
      }))
  for (const rate of rates) {
    await spendQuota(deps, `codes-from ${rate.perSeconds} ${address}`, rate, codes)
  }
}

/** The share that pays for a code. It refuses a new number in a country that is not served. */
export async function chooseShare(deps: Deps, { purpose, phone }: CodeSubject): Promise<TextShare> {
  if (purpose === 'resetPin') return 'resets'
  const isMember = and(eq(users.phone, phone), isNotNull(users.handle))
  if (purpose === 'changeNumber' || (await deps.db.$count(users, isMember)) === 0) {
    if (!isServed(deps, phone)) throw refuse('country_not_served')
    return 'newcomers'
  }
  const week = await readRestoreWeek(deps)
  if (!week) return 'members'
  const subject = `restore-codes ${week} ${phone}`
  const refusal = await spendQuota(deps, subject, restoreCodes).catch(keepRefusal)
  return refusal ? 'members' : 'restore'
}
