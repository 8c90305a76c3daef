import { type Db, stamps } from '@snp/db'
import { eq } from 'drizzle-orm'

export async function readStamp(db: Db, name: string): Promise<string | undefined> {
  const [stamp] = await db.select().from(stamps).where(eq(stamps.name, name))
  return stamp?.value
}

export async function writeStamp(db: Db, name: string, value: string): Promise<void> {
  await db
    .insert(stamps)
    .values({ name, value })
    .onConflictDoUpdate({ target: stamps.name, set: { value } })
}

/** Sets a stamp unless the database already has one, and tells whether it now holds `value`. */
export async function claimStamp(db: Db, name: string, value: string): Promise<boolean> {
  await db.insert(stamps).values({ name, value }).onConflictDoNothing()
  return (await readStamp(db, name)) === value
}

export async function dropStamp(db: Db, name: string): Promise<void> {
  await db.delete(stamps).where(eq(stamps.name, name))
}
