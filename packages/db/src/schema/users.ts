import type { AlertKind, Circle, Language, Me, ThemeChoice } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time, version } from './columns'

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    /** Null once the account is deleted, or support has detached the number. */
    phone: text().unique(),
    /** When a confirmed session last proved the number with a code. Null if support set it. */
    phoneProvedAt: time(),
    /** Null until the profile is made, and once the account is deleted. */
    handle: text().unique(),
    displayName: text().notNull().default(''),
    /** The display name as search compares it. */
    foldedName: text().notNull().default(''),
    /** When the handle or the display name last changed, after the first. */
    renamedAt: time(),
    bio: text().notNull().default(''),
    avatarKey: uuid(),
    interestMask: integer().notNull().default(0),
    status: text().$type<Me['status']>().notNull().default('active'),
    theme: text().$type<ThemeChoice>().notNull().default('system'),
    language: text().$type<Language>().notNull().default('en'),
    mutedKinds: text().array().$type<AlertKind[]>().notNull().default([]),
    isPrivate: boolean().notNull().default(false),
    /** Null until the member has been asked. */
    isFoundByNumber: boolean(),
    whoMayMessage: text().$type<Circle>().notNull().default('everyone'),
    whoMayComment: text().$type<Circle>().notNull().default('everyone'),
    /** The version of the owner's terms and privacy notice that they last accepted. */
    termsVersion: text(),
    termsAcceptedAt: time(),
    followerCount: integer().notNull().default(0),
    followingCount: integer().notNull().default(0),
    friendCount: integer().notNull().default(0),
    /** When they last opened the app or saved their profile, to the hour. */
    activeAt: time().notNull().default(sql`'epoch'`),
    createdAt: time().notNull(),
    version: version(),
  },
  (table) => [
    index('users_recently_active').on(table.activeAt, table.id, table.interestMask),
    index('users_suspended').on(table.id).where(sql`${table.status} = 'suspended'`),
    check('users_handle_format', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
  ],
)

export type UserRow = typeof users.$inferSelect
