import { createHash, randomBytes } from 'node:crypto'
import { arrayAt, type Db, type SessionRow, type Statement, sessions } from '@snp/db'
import DataLoader from 'dataloader'
import { eq, type SQL } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Caller, FindCaller } from '../platform/callers'
import type { Commit } from '../platform/commit'
import { found, refuse } from '../platform/refusal'

const findCallers: Statement = {
  name: 'find_callers',
  text: `select s.token_hash as "tokenHash", s.id as "sessionId", u.id, u.status, u.language,
           u.handle is not null as "hasProfile"
         from sessions s join users u on u.id = s.user_id
         where s.token_hash = any(${arrayAt(1, 'text')}) and u.status <> 'deleted'`,
}

export function createToken(): string {
  return randomBytes(32).toString('base64url')
}

/** A token is 256 bits that nobody can guess, so a fast hash with no key is enough. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url')
}

/** Requests that arrive together share one query. Nothing is cached, so revoking is immediate. */
export function createCallerFinder(db: Db): FindCaller {
  const loader = new DataLoader<string, Caller | null>(
    async (hashes) => {
      const rows = await db.run<Caller & { tokenHash: string }>(findCallers, [hashes])
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]))
      return hashes.map((hash) => byHash.get(hash) ?? null)
    },
    { cache: false, batchScheduleFn: setImmediate },
  )
  return async (token) => (token ? loader.load(hashToken(token)) : null)
}

/** Returns the session's id. A token that is already a session's keeps that one. */
export async function startSession(
  db: Db,
  now: Date,
  { userId, token, device }: Record<'userId' | 'token' | 'device', string>,
): Promise<string> {
  const [session] = await db
    .insert(sessions)
    .values({ id: uuid(), userId, tokenHash: hashToken(token), device, createdAt: now })
    .onConflictDoUpdate({ target: sessions.tokenHash, set: { device } })
    .returning({ id: sessions.id })
  return found(session).id
}

/** Read again under the wallet's lock, it also tells of a revocation of a moment ago. */
export async function readOwnSession(db: Db, caller: Caller): Promise<SessionRow> {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, caller.sessionId))
  if (!session) throw refuse('unauthenticated')
  return session
}

/** Deletes the matching sessions, and closes their sockets after the commit. */
export async function endSessions({ tx, events }: Commit, which: SQL): Promise<void> {
  const ended = await tx.delete(sessions).where(which).returning()
  events.push(...ended.map(({ id, userId }) => ({ memberId: userId, endedSessionId: id })))
}
