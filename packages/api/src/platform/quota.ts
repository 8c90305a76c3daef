import type { Rate } from '@snp/contract'
import { type Db, quotas } from '@snp/db'
import { lte, sql } from 'drizzle-orm'
import { secondsAfter } from './clock'
import type { Deps } from './deps'
import { refuse } from './refusal'

/** Counts against a limit that all nodes share, and refuses past it. Subjects are stored hashed. */
export async function spendQuota(
  { db, clock, vault, isRateLimited }: Omit<Deps, 'db'> & { db: Db },
  subject: string,
  rate: Rate,
  cost = 1,
): Promise<void> {
  if (!isRateLimited) return
  const now = clock.now()
  const hasLapsed = lte(quotas.resetsAt, now)
  const [quota] = await db
    .insert(quotas)
    .values({
      key: vault.digest('quota', subject),
      used: cost,
      resetsAt: secondsAfter(now, rate.perSeconds),
    })
    .onConflictDoUpdate({
      target: quotas.key,
      set: {
        used: sql`case when ${hasLapsed} then 0 else least(${quotas.used}, ${rate.max}) end + excluded.used`,
        resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else ${quotas.resetsAt} end`,
      },
    })
    .returning()
  if (quota && quota.used > rate.max) {
    throw refuse('rate_limited', { retryAt: quota.resetsAt.toISOString() })
  }
}

export async function sweepQuotas({ db, clock }: Deps): Promise<void> {
  await db.delete(quotas).where(lte(quotas.resetsAt, clock.now()))
}
