import { hash, randomBytes } from 'node:crypto'
import type { SessionEnding } from '@snp/contract'
import { arrayAt, type Db, endedSessions, type SessionRow, type Statement, sessions } from '@snp/db'
import DataLoader from 'dataloader'
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm'
import { v7 as uuid } from 'uuid'
import type { Caller, FindCaller } from '../platform/callers'
import { day, hour, secondsAfter } from '../platform/clock'
import { type Commit, tell } from '../platform/commit'
import type { Deps } from '../platform/deps'
import { found, type Refusal, refuse } from '../platform/refusal'

/** Longer than `dormantSeconds`, since ended sessions show when an account was last used. */
const endedKeptSeconds = 90 * day

const findCallers: Statement = {
  name: 'find_callers',
  text: `select s.token_hash as "tokenHash", s.id as "sessionId", s.is_confirmed as "isConfirmed",
           s.used_at < $2 as "isUseUnnoted", u.id, u.status, u.language,
           u.handle is not null as "hasProfile"
         from sessions s join users u on u.id = s.user_id
         where s.token_hash = any(${arrayAt(1, 'text')}) and u.status <> 'deleted'`,
}

const moveToEnded = (name: string, which: string): Statement => ({
  name,
  text: `with ended as (delete from sessions where ${which} returning *)
         insert into ended_sessions (token_hash, user_id, ending, used_at, ended_at)
         select token_hash, user_id, ($1::text[])[1], case when is_confirmed then used_at end,
           ($2::timestamptz[])[1]
         from ended on conflict do nothing`,
})
const endSome = moveToEnded('end_sessions', 'id = any($3::uuid[])')
const endAll = moveToEnded('end_all_sessions', 'true')

export function createToken(): string {
  return randomBytes(32).toString('base64url')
}

/** A token is 256 bits that nobody can guess, so a fast hash with no key is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url')
}

/** Records that the session was used. No request waits for it, and it skips a row that is locked. */
function noteUse({ db, clock, log }: Deps, ids: string[]): void {
  const free = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.id, ids))
    .for('no key update', { skipLocked: true })
  db.update(sessions)
    .set({ usedAt: clock.now() })
    .where(inArray(sessions.id, free))
    .catch((error: unknown) => log.warn({ err: error }, 'use of sessions not noted'))
}

/** Requests that arrive together share one query. Nothing is cached, so revoking is immediate. */
export function createSessionFinder(deps: Deps): FindCaller {
  type Row = Caller & { tokenHash: string; isUseUnnoted: boolean }
  const loader = new DataLoader<string, Caller | null>(
    async (hashes) => {
      const anHourAgo = secondsAfter(deps.clock.now(), -hour).toISOString()
      const rows = await deps.db.pools.sessions.run<Row>(findCallers, [hashes, anHourAgo])
      const unnoted = rows.filter((row) => row.isUseUnnoted).map((row) => row.sessionId)
      if (unnoted.length > 0) noteUse(deps, unnoted)
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]))
      return hashes.map((each) => byHash.get(each) ?? null)
    },
    { cache: false, batchScheduleFn: setImmediate },
  )
  return async (token) => (token ? loader.load(hashToken(token)) : null)
}

export async function explainToken(db: Db, token: string | undefined): Promise<Refusal> {
  const [ended] = token
    ? await db
        .select()
        .from(endedSessions)
        .where(eq(endedSessions.tokenHash, hashToken(token)))
    : []
  return refuse('unauthenticated', ended && { reason: ended.ending })
}

/** A token that is already a session's keeps that one. */
export async function startSession(
  { tx, now }: Commit,
  { token, ...session }: Pick<SessionRow, 'userId' | 'device' | 'isConfirmed'> & { token: string },
): Promise<SessionRow> {
  const [started] = await tx
    .insert(sessions)
    .values({ ...session, id: uuid(), tokenHash: hashToken(token), createdAt: now, usedAt: now })
    .onConflictDoUpdate({ target: sessions.tokenHash, set: { device: session.device } })
    .returning()
  return found(started)
}

/**
 * Refuses a session that has ended. Call it under the wallet's lock to catch a very recent
 * sign-out.
 */
export async function readOwnSession(db: Db, caller: Caller): Promise<SessionRow> {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, caller.sessionId))
  if (!session) throw refuse('unauthenticated')
  return session
}

/** Tells every session of the member, confirmed or not, to read `/me/standing` again. */
export function tellStanding(commit: Commit, userId: string): void {
  tell(commit, userId, { type: 'standing.changed' })
}

/** Opens the account to the matching sessions and their sockets, or closes it. Returns them. */
export async function setConfirmed(
  commit: Commit,
  userId: string,
  which: SQL,
  isConfirmed: boolean,
): Promise<SessionRow[]> {
  const changed = await commit.tx
    .update(sessions)
    .set({ isConfirmed, ...(isConfirmed && { usedAt: commit.now }) })
    .where(and(eq(sessions.userId, userId), eq(sessions.isConfirmed, !isConfirmed), which))
    .returning()
  commit.events.push(...changed.map(({ id }) => ({ memberId: userId, sessionId: id, isConfirmed })))
  if (changed.length > 0) tellStanding(commit, userId)
  return changed
}

/** Ends these sessions with the commit, and then closes their sockets. No I/O. */
export function dropSessions(
  { now, events, lastWrites }: Commit,
  memberId: string,
  ids: string[],
  ending: SessionEnding,
): void {
  if (ids.length === 0) return
  lastWrites.push([endSome, [[ending], [now.toISOString()], ids]])
  events.push(...ids.map((endedSessionId) => ({ memberId, endedSessionId, ending })))
}

/** Ends a member's sessions: all of them, or those that match. */
export async function endSessions(
  commit: Commit,
  userId: string,
  ending: SessionEnding,
  which?: SQL,
): Promise<void> {
  const rows = await commit.tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), which))
  dropSessions(
    commit,
    userId,
    rows.map(({ id }) => id),
    ending,
  )
}

/** For when no node runs: it closes no socket. */
export async function endAllSessions(db: Db, now: Date, ending: SessionEnding): Promise<void> {
  await db.run(endAll, [[ending], [now.toISOString()]])
}

export async function sweepEndedSessions({ db, clock }: Deps): Promise<void> {
  const oldest = secondsAfter(clock.now(), -endedKeptSeconds)
  await db.delete(endedSessions).where(lte(endedSessions.endedAt, oldest))
}
