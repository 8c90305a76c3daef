import type { PayLinkOwner } from '@snp/contract'
import { type Db, users } from '@snp/db'
import { and, eq, isNotNull } from 'drizzle-orm'
import { found } from '../platform/refusal'
import { personColumns, toPerson } from './person'

/** Only the name: whoever holds the link was given it, and an id cannot be guessed. */
export async function readPayLinkOwner(db: Db, id: string): Promise<PayLinkOwner> {
  const [row] = await db
    .select(personColumns)
    .from(users)
    .where(and(eq(users.id, id), eq(users.status, 'active'), isNotNull(users.handle)))
  const { handle, displayName } = toPerson(found(row))
  return { id, handle, displayName }
}
