import { maxPageSize } from '@snp/contract'
import type { AccountAction, AccountFile, Safeguard } from '@snp/contract/support'
import { helpRequests, operatorLog, proposals, reports, users } from '@snp/db'
import { and, desc, eq, gt, or } from 'drizzle-orm'
import { NIL as noSession } from 'uuid'
import { listSessions } from '../../account/devices'
import { readSealedRecord } from '../../account/sealed-record'
import { readStanding, readWalletRow } from '../../account/standing'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { found } from '../../platform/refusal'
import { logView, readLog } from '../log'
import { toMemberFile } from '../members'
import { readPending } from '../pending'
import { listDisputed } from '../queues'
import { listFiles } from '../reports/files'
import { accountActionsFor } from './actions'

async function hasUnsealed(
  { db, clock }: Deps,
  operatorId: string,
  userId: string,
): Promise<boolean> {
  const isTheirs = and(
    eq(proposals.memberId, userId),
    eq(proposals.action, 'unseal'),
    eq(proposals.state, 'approved'),
    gt(proposals.decidedAt, secondsAfter(clock.now(), -day)),
    or(eq(proposals.proposerId, operatorId), eq(proposals.deciderId, operatorId)),
  )
  return (await db.$count(proposals, isTheirs)) > 0
}

async function readHelpRequests(
  { db, vault }: Deps,
  userId: string,
): Promise<AccountFile['helpRequests']> {
  const rows = await db
    .select()
    .from(helpRequests)
    .where(eq(helpRequests.userId, userId))
    .orderBy(desc(helpRequests.id))
    .limit(maxPageSize)
  return rows.map(({ id, topic, wasConfirmed, sealedMessage, closedAt, createdAt }) => ({
    id,
    topic,
    wasConfirmed,
    message: vault.open(sealedMessage),
    isOpen: closedAt === null,
    createdAt: createdAt.toISOString(),
  }))
}

export async function readAccountFile(
  deps: Deps,
  operatorId: string,
  id: string,
): Promise<AccountFile> {
  const { db, vault } = deps
  const user = found((await db.select().from(users).where(eq(users.id, id)))[0])
  await logView(deps, operatorId, 'member.viewed', id)
  const isUnsealed = await hasUnsealed(deps, operatorId, id)
  const { balance, pinReset } = await readWalletRow(db, id)
  const standing = await readStanding(deps, { id, sessionId: noSession, isConfirmed: false })
  const devices = await listSessions(db, id)
  const help = await readHelpRequests(deps, id)
  const isAbout = eq(reports.targetUserId, id)
  const isNeeded: Record<Safeguard, boolean> = {
    sign_out: devices.length > 0,
    cancel_reset: pinReset !== null,
    cancel_number_change: standing.numberChange !== null,
    close_help: help.some(({ isOpen }) => isOpen),
  }
  return {
    member: toMemberFile(user),
    lastDigits: user.phone?.slice(-2) ?? null,
    createdAt: user.createdAt.toISOString(),
    balance,
    standing,
    devices,
    helpRequests: help,
    reports: (await listFiles(deps, isAbout, [desc(reports.createdAt)], maxPageSize, isUnsealed))
      .items,
    disputes: await listDisputed(db, id),
    safeguards: (Object.keys(isNeeded) as Safeguard[]).filter((name) => isNeeded[name]),
    actions: await accountActionsFor(db, id),
    proposals: await readPending<AccountAction>(deps, operatorId, eq(proposals.memberId, id)),
    unsealed: isUnsealed ? await readSealedRecord(db, vault, id) : null,
    log: await readLog(deps, eq(operatorLog.targetId, id), maxPageSize),
  }
}
