import { countryOf, dayOf } from '@snp/contract'
import { type TextShare, textCounts } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import type { Deps } from '../platform/deps'

type Counts = Pick<typeof textCounts.$inferSelect, 'sent' | 'overBudget' | 'failed'>

/** One share of the SMS budget, on one day. */
export interface Purse {
  day: string
  share: TextShare
}

/** No share borrows from another, so a flood of sign-ups cannot stop a member's code or warning. */
const percentages: Record<TextShare, number | null> = {
  newcomers: 25,
  members: 20,
  resets: 10,
  alerts: 35,
  invitations: 10,
  restore: null,
}

/** How many SMS a share has each day, or null if nothing limits it. */
function allowanceOf({ smsPolicy, isRateLimited }: Deps, share: TextShare): number | null {
  const percentage = percentages[share]
  if (percentage === null || !isRateLimited) return null
  return Math.floor((smsPolicy.dailyBudget * percentage) / 100)
}

/** Whether a number that is not a member's may be texted. Members are, whatever their country. */
export function isServed({ smsPolicy }: Deps, phone: string): boolean {
  return smsPolicy.countries.some((country) => country === countryOf(phone))
}

/** One statement checks and counts, so nodes that race cannot pass `maxSent` together. */
async function addToCounts(
  { db }: Deps,
  purse: Purse,
  change: Partial<Counts>,
  maxSent: number | null = null,
): Promise<boolean> {
  const sent = sql`${textCounts.sent} + excluded.sent`
  const counted = await db
    .insert(textCounts)
    .values({ ...purse, ...change })
    .onConflictDoUpdate({
      target: [textCounts.day, textCounts.share],
      set: {
        sent,
        overBudget: sql`${textCounts.overBudget} + excluded.over_budget`,
        failed: sql`${textCounts.failed} + excluded.failed`,
      },
      setWhere: maxSent === null ? undefined : sql`${sent} <= ${maxSent}`,
    })
    .returning({ day: textCounts.day })
  return counted.length > 0
}

/** False if the share has no room left for so many SMS. */
export async function spendBudget(deps: Deps, purse: Purse, parts: number): Promise<boolean> {
  if (await addToCounts(deps, purse, { sent: parts }, allowanceOf(deps, purse.share))) return true
  await addToCounts(deps, purse, { overBudget: parts })
  return false
}

/** For a text that the gateway did not take: an outage must not use the budget up. */
export async function refundBudget(deps: Deps, purse: Purse, parts: number): Promise<void> {
  await addToCounts(deps, purse, { sent: -parts, failed: parts })
}

export async function readTodaysBudget(
  deps: Deps,
): Promise<(Counts & { share: TextShare; allowance: number | null })[]> {
  const isToday = eq(textCounts.day, dayOf(deps.clock.now()))
  const rows = await deps.db.select().from(textCounts).where(isToday)
  return (Object.keys(percentages) as TextShare[]).map((share) => {
    const { sent = 0, overBudget = 0, failed = 0 } = rows.find((row) => row.share === share) ?? {}
    return { share, sent, overBudget, failed, allowance: allowanceOf(deps, share) }
  })
}
