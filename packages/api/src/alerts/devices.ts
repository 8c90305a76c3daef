import type { Device } from '@snp/contract'
import { devices, sessions } from '@snp/db'
import { and, eq, ne } from 'drizzle-orm'
import type { Deps } from '../platform/deps'

/** A token names one phone, so it moves to whichever session registered it last. */
export async function saveDevice(
  { db, clock }: Deps,
  sessionId: string,
  device: Device,
): Promise<void> {
  const row = { ...device, sessionId, createdAt: clock.now() }
  await db.atomically(async (tx) => {
    // A phone that registers twice at once takes turns, since a session has one device.
    await tx.select().from(sessions).where(eq(sessions.id, sessionId)).for('no key update')
    await tx
      .delete(devices)
      .where(and(eq(devices.sessionId, sessionId), ne(devices.token, device.token)))
    await tx.insert(devices).values(row).onConflictDoUpdate({ target: devices.token, set: row })
  })
}
