import type { PendingProposal } from '@snp/contract/support'
import { operators, type ProposalRow, proposals } from '@snp/db'
import { and, eq, type SQL } from 'drizzle-orm'
import type { Deps } from '../platform/deps'

/** `which` picks proposals about transactions or about a member, and so the kind of `Action`. */
export async function readPending<Action extends ProposalRow['action']>(
  { db, vault }: Deps,
  viewerId: string,
  which: SQL,
): Promise<
  (PendingProposal & { action: Action; phone: string | null; bookingId: string | null })[]
> {
  const rows = await db
    .select({ proposal: proposals, proposerName: operators.name })
    .from(proposals)
    .innerJoin(operators, eq(operators.id, proposals.proposerId))
    .where(and(which, eq(proposals.state, 'pending')))
    .orderBy(proposals.id)
  return rows.map(
    ({
      proposal: { id, action, sealedReason, sealedPhone, proposerId, bookingId },
      proposerName,
    }) => ({
      id,
      bookingId,
      action: action as Action,
      reason: vault.open(sealedReason),
      phone: sealedPhone && vault.open(sealedPhone),
      proposerName,
      isOwn: proposerId === viewerId,
    }),
  )
}
