import { timingSafeEqual } from 'node:crypto'
import { mediaPath } from '@snp/contract'
import { type MediaRow, sessions, users } from '@snp/db'
import { and, eq, ne } from 'drizzle-orm'
import { minute } from '../platform/clock'
import type { Deps } from '../platform/deps'

/** An address stays the same for one window, so it can be cached, and works for one more. */
const windowMs = 15 * minute * 1000

function grantFor({ vault }: Deps, key: string, sessionId: string, expiresAtMs: number): string {
  const claim = `${sessionId}.${expiresAtMs}`
  return `${claim}.${vault.digest('media-grant', `${key}.${claim}`)}`
}

/** Names one copy, so that a player's ranges never mix two files when the small one appears. */
export function signAddress(
  deps: Deps,
  { key, variants }: MediaRow,
  sessionId: string,
): { url: string; expiresAt: string } {
  const expiresAtMs = (Math.floor(deps.clock.now().getTime() / windowMs) + 2) * windowMs
  const copy = variants.compact ? 'copy=compact&' : ''
  return {
    url: `${mediaPath(key)}?${copy}grant=${grantFor(deps, key, sessionId, expiresAtMs)}`,
    expiresAt: new Date(expiresAtMs).toISOString(),
  }
}

/** Who a grant was made for, while it and their session last. What they may see is checked after. */
export async function findGrantee(
  deps: Deps,
  key: string,
  grant: string,
): Promise<string | undefined> {
  const [sessionId = '', expiry] = grant.split('.')
  const given = Buffer.from(grant)
  const expected = Buffer.from(grantFor(deps, key, sessionId, Number(expiry)))
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined
  if (Number(expiry) <= deps.clock.now().getTime()) return undefined
  const [member] = await deps.db
    .select({ id: users.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), sessions.isConfirmed, ne(users.status, 'deleted')))
  return member?.id
}
