import { idSchema, type Rate } from '@snp/contract'
import { transfers } from '@snp/db'
import { and, eq, or, sql } from 'drizzle-orm'
import { minute } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { spendQuota } from '../../platform/quota'
import { aliasDigestOf } from './read'
import { dueAtOnce } from './schedule'

/** Anyone who knows a reference can send a callback, and each one costs a call to the provider. */
const hintsPerTransfer: Rate = { max: 30, perSeconds: minute }

/**
 * Makes a transfer due now because a callback named it. The callback's content is never trusted.
 * Returns the provider to ask, or null if no such transfer could have news.
 */
export async function noteHint(deps: Deps, name: string, from?: string): Promise<string | null> {
  const { db, vault } = deps
  const reference = idSchema.safeParse(name).data
  const isNamed = or(
    reference ? eq(transfers.reference, reference) : sql`false`,
    from ? eq(transfers.aliasDigest, aliasDigestOf(vault, from, name)) : undefined,
  )
  const [transfer] = await db
    .select({ id: transfers.transactionId, providerId: transfers.providerId })
    .from(transfers)
    .where(and(isNamed, sql`${transfers.verdict} is distinct from 'succeeded'`))
  if (!transfer || (from && from !== transfer.providerId)) return null

  await spendQuota(deps, `hint ${transfer.id}`, hintsPerTransfer)
  await db
    .update(transfers)
    .set({ dueAt: dueAtOnce, isHinted: true })
    .where(eq(transfers.transactionId, transfer.id))
  return transfer.providerId
}
