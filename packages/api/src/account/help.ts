import type { HelpTopic, Rate } from '@snp/contract'
import { type Db, helpRequests } from '@snp/db'
import { and, eq, isNull } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Caller } from '../platform/callers'
import { day } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { spendQuota } from '../platform/quota'

/** For each session, so that a thief's requests cannot silence the owner's. */
const helpRate: Rate = { max: 5, perSeconds: day }

export async function askForHelp(
  deps: Deps,
  { id: userId, sessionId, isConfirmed }: Caller,
  { topic, message }: { topic: HelpTopic; message: string },
): Promise<void> {
  await spendQuota(deps, `help ${sessionId}`, helpRate)
  await deps.db.insert(helpRequests).values({
    id: uuid(),
    userId,
    sessionId,
    wasConfirmed: isConfirmed,
    topic,
    sealedMessage: deps.vault.seal(message),
    createdAt: deps.clock.now(),
  })
}

export async function hasAskedForHelp(
  db: Db,
  { id, sessionId }: Pick<Caller, 'id' | 'sessionId'>,
): Promise<boolean> {
  const isOwn = and(eq(helpRequests.userId, id), eq(helpRequests.sessionId, sessionId))
  return (await db.$count(helpRequests, and(isOwn, isNull(helpRequests.closedAt)))) > 0
}
