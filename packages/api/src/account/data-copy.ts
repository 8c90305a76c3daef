import { maxPageSize, type Page, type PageQuery } from '@snp/contract'
import {
  blocks,
  comments,
  disputes,
  follows,
  helpRequests,
  inboxRows,
  likes,
  messages,
  moneyRequests,
  posts,
  reports,
  users,
} from '@snp/db'
import { and, eq, gt, inArray, ne, or, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import { prepareViews } from '../chat/views'
import { readMediaOf } from '../media'
import { readMe } from '../members/profile'
import { toWallet } from '../money/ledger/views'
import { readMethods, viewMethod } from '../money/methods/store'
import { listSplits } from '../money/splits/read'
import { readHistory } from '../money/wallet/history'
import type { Deps } from '../platform/deps'
import { listSessions } from './devices'
import { readWalletRow } from './standing'

type Pages = AsyncIterable<unknown[]>

const rowsAtOnce = 200

async function* pagesOf(read: (query: PageQuery) => Promise<Page<unknown>>): Pages {
  let cursor: string | null | undefined
  do {
    const page: Page<unknown> = await read({ cursor: cursor ?? undefined, limit: maxPageSize })
    yield page.items
    cursor = page.nextCursor
  } while (cursor)
}

function listsOf(deps: Deps, userId: string): Record<string, Pages> {
  const { db, vault } = deps
  const open = (sealed: string | null): string | null => sealed && vault.open(sealed)

  /** Walks a table by a column that is unique among the rows that match. */
  async function* walk<Table extends PgTable>(
    table: Table,
    key: PgColumn,
    which: SQL | undefined,
    show: (rows: Table['$inferSelect'][]) => unknown[] | Promise<unknown[]>,
  ): Pages {
    for (let after: unknown; ; ) {
      const rows = await db
        .select({ row: table as PgTable, key })
        .from(table as PgTable)
        .where(and(which, after === undefined ? undefined : gt(key, after)))
        .orderBy(key)
        .limit(rowsAtOnce)
      yield await show(rows.map(({ row }) => row))
      if (rows.length < rowsAtOnce) return
      after = rows.at(-1)?.key
    }
  }

  function people(table: PgTable, own: PgColumn, other: PgColumn): Pages {
    const ids: SQLWrapper = db.select({ id: other }).from(table).where(eq(own, userId))
    return walk(users, users.id, inArray(users.id, ids), (rows) =>
      rows.map(({ id, handle }) => ({ id, handle })),
    )
  }

  async function* conversations(): Pages {
    for (const { conversationId } of await db
      .select()
      .from(inboxRows)
      .where(eq(inboxRows.userId, userId))) {
      yield* walk(
        messages,
        messages.seq,
        eq(messages.conversationId, conversationId),
        async (rows) => rows.map(await prepareViews(db, vault, rows)),
      )
    }
  }

  const isParty = or(eq(moneyRequests.requesterId, userId), eq(moneyRequests.payerId, userId))
  const isOwnPost = and(eq(posts.authorId, userId), ne(posts.status, 'deleted'))
  return {
    transactions: pagesOf((query) => readHistory(deps, userId, query)),
    moneyRequests: walk(moneyRequests, moneyRequests.id, isParty, (rows) =>
      rows.map(({ id, requesterId, payerId, amount, status, createdAt, sealedNote }) => ({
        ...{ id, requesterId, payerId, amount, status, createdAt },
        note: open(sealedNote),
      })),
    ),
    splits: pagesOf((query) => listSplits(deps, userId, query)),
    posts: walk(posts, posts.id, isOwnPost, async (rows) => {
      const media = await readMediaOf(
        db,
        'post',
        rows.map(({ id }) => id),
      )
      return rows.map((post) => ({ ...post, media: media.get(post.id) }))
    }),
    comments: walk(comments, comments.id, eq(comments.authorId, userId), (rows) => rows),
    likes: walk(likes, likes.postId, eq(likes.userId, userId), (rows) => rows),
    following: people(follows, follows.followerId, follows.followeeId),
    followers: people(follows, follows.followeeId, follows.followerId),
    blocked: people(blocks, blocks.blockerId, blocks.blockedId),
    messages: conversations(),
    reports: walk(reports, reports.id, eq(reports.reporterId, userId), (rows) =>
      rows.map(({ targetType, targetId, reason, details, createdAt }) => ({
        targetType,
        targetId,
        reason,
        details,
        createdAt,
      })),
    ),
    disputes: walk(disputes, disputes.id, eq(disputes.userId, userId), (rows) =>
      rows.map(({ sealedMessage, ...dispute }) => ({ ...dispute, message: open(sealedMessage) })),
    ),
    // Requests from unconfirmed sessions are left out, since a stranger may have written them.
    helpRequests: walk(
      helpRequests,
      helpRequests.id,
      and(eq(helpRequests.userId, userId), eq(helpRequests.wasConfirmed, true)),
      (rows) =>
        rows.map(({ topic, createdAt, sealedMessage }) => ({
          topic,
          createdAt,
          message: open(sealedMessage),
        })),
    ),
  }
}

/** One JSON object, written a page at a time, so that a long history costs no more memory. */
export function streamDataCopy(deps: Deps, userId: string): AsyncIterable<string> {
  const { db, clock } = deps
  async function* chunks(): AsyncGenerator<string> {
    const methods = await readMethods(db, userId)
    const head = {
      madeAt: clock.now(),
      profile: await readMe(db, userId),
      wallet: toWallet(await readWalletRow(db, userId), clock.now()),
      devices: await listSessions(db, userId),
      linkedMethods: await Promise.all(methods.map((method) => viewMethod(deps, method))),
    }
    yield JSON.stringify(head, null, 1).slice(0, -2)
    for (const [name, pages] of Object.entries(listsOf(deps, userId))) {
      yield `,\n "${name}": [`
      let separator = ''
      for await (const items of pages) {
        if (items.length === 0) continue
        yield separator + items.map((item) => `\n  ${JSON.stringify(item)}`).join(',')
        separator = ','
      }
      yield '\n ]'
    }
    yield '\n}\n'
  }
  return chunks()
}
