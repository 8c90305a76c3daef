import type { ErrorCode, ErrorDetails, MediaType, PictureWidth, UploadQuery } from '@snp/contract'
import { sql } from 'drizzle-orm'
import { check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { time } from './columns'
import { users } from './users'

export type MediaOwnerType = 'avatar' | 'post' | 'message'

/** One stored file of an upload: a picture at some width, the recording or file, or its small copy. */
export type MediaVariant = `w${PictureWidth}` | 'main' | 'compact'

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<MediaType>().notNull(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationSec: integer(),
    sizeBytes: integer().notNull(),
    /** The size in bytes of each variant in the file store. */
    variants: jsonb().$type<Partial<Record<MediaVariant, number>>>().notNull(),
    placeholder: text(),
    altText: text().notNull().default(''),
    fileName: text(),
    /** Null until it is attached, and again once it is released. */
    ownerType: text().$type<MediaOwnerType>(),
    ownerId: uuid(),
    position: integer().notNull().default(0),
    /** When the sweep removes it. Null while it has an owner. */
    purgeAt: time(),
    /** When a worker may next try to make the small copy. Null when there is nothing to do. */
    compactAt: time(),
    compactAttempts: integer().notNull().default(0),
    createdAt: time().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.position),
    index().on(table.uploaderId),
    index().on(table.purgeAt).where(sql`${table.purgeAt} is not null`),
    index().on(table.compactAt).where(sql`${table.compactAt} is not null`),
    check('media_owned_or_swept', sql`(${table.ownerId} is null) <> (${table.purgeAt} is null)`),
  ],
)

export type MediaRow = typeof media.$inferSelect

export type UploadOutcome = { key: string } | { refusal: ErrorCode; details?: ErrorDetails }

/** A file that arrives in parts. Once it is whole and converted, it is a row of `media`. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    options: jsonb().$type<UploadQuery>().notNull(),
    sizeBytes: integer().notNull(),
    receivedBytes: integer().notNull().default(0),
    /** Each request that brings bytes takes the next number, and only the latest may add its part. */
    lastPart: integer().notNull().default(0),
    /** The numbers of the parts that make up the file, in order. */
    parts: integer().array().notNull().default([]),
    outcome: jsonb().$type<UploadOutcome>(),
    purgeAt: time().notNull(),
  },
  (table) => [index().on(table.uploaderId), index().on(table.purgeAt)],
)

export type UploadRow = typeof uploads.$inferSelect
