import { randomUUID } from 'node:crypto'
import { interestIds, toInterestMask } from '@snp/contract'
import { blocks, follows, posts, users } from '@snp/db'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { refreshPopularPosts } from '../src/posts/feed/ranking'
import { readAll, startServer } from './support'

const now = new Date('2030-01-01T09:00:00Z')
const server = await startServer({ clock: { now: () => now, advance: () => 0 } })
const reader = await server.member()
const others = await Promise.all(Array.from({ length: 8 }, () => server.member()))

const rarely = fc.integer({ min: 0, max: 7 }).map((roll) => roll === 7)
const interests = fc.subarray([...interestIds.slice(0, 4), ...interestIds.slice(-2)])
const worldsOf = (maxPosts: number) =>
  fc.record({
    interests,
    hasFreshPool: fc.boolean(),
    pageSize: fc.integer({ min: 5, max: 40 }),
    authors: fc.array(
      fc.record({
        interests,
        isFollowed: fc.boolean(),
        followsBack: fc.boolean(),
        isSuspended: rarely,
        isBlocked: rarely,
        hasBlocked: rarely,
      }),
      { minLength: others.length, maxLength: others.length },
    ),
    posts: fc.array(
      fc.record({
        author: fc.nat(others.length - 1),
        // Whole hours and few likes make ties common.
        minutesOld: fc.oneof(
          fc.nat(8 * 24 * 60),
          fc.constantFrom(0, 120, 360, 7 * 24 * 60, 7 * 24 * 60 + 1),
        ),
        likeCount: fc.oneof(fc.constantFrom(0, 2, 4, 8), fc.nat(600)),
        isForFriends: rarely,
        isHidden: rarely,
        isStory: rarely,
      }),
      { minLength: 1, maxLength: maxPosts, size: 'max' },
    ),
  })

/** The feed as the rules state it, with no SQL and none of the server's code. */
function expectedFeed(world) {
  const scored = world.posts.flatMap((post) => {
    const author = world.authors[post.author]
    const isFriend = author.isFollowed && author.followsBack
    const shared = author.interests.filter((interest) => world.interests.includes(interest)).length
    const hours = post.minutesOld / 60
    if (author.isSuspended || author.isBlocked || author.hasBlocked) return []
    if (post.isHidden || post.isStory || hours > 7 * 24) return []
    if ((post.isForFriends && !isFriend) || (!author.isFollowed && shared === 0)) return []
    const score =
      3 * isFriend + author.isFollowed + 2 * Math.min(shared, 3) + post.likeCount / (hours + 2)
    return { id: post.id, isSuggested: !author.isFollowed, score, hours }
  })
  scored.sort((a, b) => b.score - a.score || a.hours - b.hours || (a.id < b.id ? 1 : -1))
  let suggestions = 0
  const feed = scored.filter(({ isSuggested }) => !isSuggested || ++suggestions <= 20)
  return world.authors.some(({ isFollowed }) => isFollowed) ? feed : []
}

async function build(world) {
  const { db } = server
  for (const table of [posts, follows, blocks]) await db.delete(table)
  const describe = (id, { interests, isSuspended }) =>
    db
      .update(users)
      .set({
        interestMask: toInterestMask(interests),
        status: isSuspended ? 'suspended' : 'active',
      })
      .where(eq(users.id, id))
  const follow = (followerId, followeeId, isMutual) =>
    db.insert(follows).values({ followerId, followeeId, isMutual, createdAt: now })
  const block = (blockerId, blockedId) =>
    db.insert(blocks).values({ blockerId, blockedId, createdAt: now })

  await describe(reader.id, world)
  for (const [index, author] of world.authors.entries()) {
    const { id } = others[index]
    await describe(id, author)
    if (author.isFollowed) await follow(reader.id, id, author.followsBack)
    if (author.followsBack) await follow(id, reader.id, author.isFollowed)
    if (author.isBlocked) await block(reader.id, id)
    if (author.hasBlocked) await block(id, reader.id)
  }
  await db.insert(posts).values(
    world.posts.map((post) => ({
      id: post.id,
      authorId: others[post.author].id,
      kind: post.isStory ? 'story' : 'post',
      audience: post.isForFriends ? 'friends' : 'everyone',
      status: post.isHidden ? 'hidden' : 'visible',
      likeCount: post.likeCount,
      createdAt: new Date(now.getTime() - post.minutesOld * 60_000),
      expiresAt: post.isStory ? new Date(now.getTime() + 60_000) : null,
    })),
  )
  if (world.hasFreshPool) await refreshPopularPosts(db, now)
}

test('the feed’s order, across pages, matches an independent model', async () => {
  let cappedFeeds = 0
  let longFeeds = 0
  await fc.assert(
    fc.asyncProperty(
      fc.oneof({ arbitrary: worldsOf(150), weight: 5 }, worldsOf(1_200)),
      async (drawn) => {
        const world = {
          ...drawn,
          posts: drawn.posts.map((post) => ({ ...post, id: randomUUID() })),
        }
        await build(world)
        const feed = await readAll(reader, `/feed?limit=${world.pageSize}`)
        const brief = ({ id, isSuggested }) => ({ id, isSuggested })
        expect(feed.map(brief)).toEqual(expectedFeed(world).map(brief))
        if (feed.filter(({ isSuggested }) => isSuggested).length === 20) cappedFeeds++
        if (feed.length > 150) longFeeds++
      },
    ),
    { seed: 5, numRuns: 60 },
  )
  expect(cappedFeeds).toBeGreaterThan(0)
  expect(longFeeds).toBeGreaterThan(0)
})
