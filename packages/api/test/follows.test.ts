import { reports, users } from '@snp/db'
import { eq, sql } from 'drizzle-orm'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { forgetSocialTraces } from '../src/people/forget'
import { startServer } from './support'

const server = await startServer()
const members = (count) => Promise.all(Array.from({ length: count }, () => server.member()))
const alertsOf = async (member) =>
  (await member.get('/notifications')).body.items.map(({ event }) => event)

/** Members whose stored counts or friendship marks differ from their follows. */
const miscounted = () =>
  server.db.rows(sql`
    select id from users u where (follower_count, following_count, friend_count) <> (
      (select count(*) from follows where followee_id = u.id),
      (select count(*) from follows where follower_id = u.id),
      (select count(*) from follows a join follows b
        on (a.follower_id, a.followee_id) = (b.followee_id, b.follower_id) where a.follower_id = u.id))
    or friend_count <> (select count(*) from follows where follower_id = u.id and is_mutual)`)

describe('follows', () => {
  it('make a friendship that both members hear of live', async () => {
    const [awa, koffi] = await members(2)
    const [awaLive, koffiLive] = await Promise.all([awa.listen(), koffi.listen()])
    await awa.put(`/users/${koffi.id}/follow`)
    const back = await koffi.put(`/users/${awa.id}/follow`)

    expect(back.body).toMatchObject({
      isFollowing: true,
      followsYou: true,
      version: expect.any(Number),
    })
    for (const [live, other] of [
      [awaLive, koffi],
      [koffiLive, awa],
    ]) {
      await expect
        .poll(() => live.ofType('notification.new').at(-1)?.notification)
        .toMatchObject({ event: 'follow.friends', refId: other.id })
      expect(live.ofType('relation.changed').at(-1)).toMatchObject({
        userId: other.id,
        ...back.body,
      })
    }
  })

  it('alert once however often they are toggled', async () => {
    const [awa, koffi] = await members(2)
    for (const method of ['PUT', 'PUT', 'DELETE', 'DELETE', 'PUT']) {
      expect((await awa.call(method, `/users/${koffi.id}/follow`)).status).toBe(200)
    }
    expect(await alertsOf(koffi)).toEqual(['follow.started'])
  })

  it('leave no alert that is untrue', async () => {
    const [awa, koffi] = await members(2)
    await awa.put(`/users/${koffi.id}/follow`)
    await koffi.put(`/users/${awa.id}/follow`)
    await awa.delete(`/users/${koffi.id}/follow`)
    expect([await alertsOf(koffi), await alertsOf(awa)]).toEqual([[], []])
    expect((await koffi.get('/notifications/unread')).body.count).toBe(0)
  })

  it('can be ended by the member followed', async () => {
    const [awa, koffi] = await members(2)
    await awa.put(`/users/${koffi.id}/follow`)
    await koffi.put(`/users/${awa.id}/follow`)
    const { body } = await koffi.delete(`/me/followers/${awa.id}`)
    expect(body).toMatchObject({
      isFollowing: true,
      followsYou: false,
      version: expect.any(Number),
    })
  })

  it('refuse oneself, a stranger’s id and the 5,001st', async () => {
    const [awa, koffi] = await members(2)
    const setCount = (followingCount) =>
      server.db.update(users).set({ followingCount }).where(eq(users.id, awa.id))
    expect((await awa.put(`/users/${awa.id}/follow`)).body.code).toBe('not_yourself')
    expect((await awa.put(`/users/${crypto.randomUUID()}/follow`)).status).toBe(404)
    await setCount(5_000)
    const refused = await awa.put(`/users/${koffi.id}/follow`)
    await setCount(0)
    expect(refused.body.message).toContain('at most 5,000 people')
    expect(await miscounted()).toEqual([])
  })

  it('keep counts exact, and never outlive a block, under races', async () => {
    const people = await members(4)
    await people[0].put('/me/privacy', { isPrivate: true })
    const who = fc.nat(3)
    const action = fc.constantFrom(
      ...Array(4).fill('PUT /users/ID/follow'),
      'DELETE /users/ID/follow',
      'DELETE /me/followers/ID',
      'PUT /me/follow-requests/ID',
      'DELETE /me/follow-requests/ID',
      'PUT /users/ID/block',
      ...Array(3).fill('DELETE /users/ID/block'),
    )
    const burst = fc.array(fc.tuple(who, action, who), { minLength: 16, maxLength: 16 })
    await fc.assert(
      fc.asyncProperty(burst, async (calls) => {
        const replies = await Promise.all(
          calls.map(([from, call, to]) =>
            people[from].call(...call.replace('ID', people[to].id).split(' ')),
          ),
        )
        expect(replies.filter(({ status }) => status >= 500)).toEqual([])
        expect(await miscounted()).toEqual([])
        expect(
          await server.db.rows(sql`select 1 from (select follower_id, followee_id from follows
            union all select follower_id, followee_id from follow_requests) tie join blocks on (follower_id, followee_id)
            in ((blocker_id, blocked_id), (blocked_id, blocker_id))`),
        ).toEqual([])
      }),
      { seed: 4, numRuns: 8, endOnFailure: true },
    )
  })

  it('leave no trace of a departed member', async () => {
    const [leaver, friend, fan, idol, foe] = await members(5)
    for (const [from, to] of [
      [leaver, friend],
      [friend, leaver],
      [fan, leaver],
      [leaver, idol],
      [fan, idol],
    ]) {
      await from.put(`/users/${to.id}/follow`)
    }
    await foe.put(`/users/${leaver.id}/block`)
    await forgetSocialTraces(server.db, leaver.id)

    const counts = await server.db.rows(sql`select follower_count as n from users
      where id in (${leaver.id}, ${friend.id}, ${idol.id}) order by 1`)
    expect(counts).toEqual([{ n: 0 }, { n: 0 }, { n: 1 }])
    expect(await miscounted()).toEqual([])
    expect((await foe.get('/me/blocks')).body.items).toEqual([])
  })
})

describe('the block list', () => {
  it('pages, and shows only one’s own blocks', async () => {
    const [awa, first, second] = await members(3)
    await awa.put(`/users/${first.id}/block`)
    await server.advance(1)
    await awa.put(`/users/${second.id}/block`)
    const page = (await awa.get('/me/blocks?limit=1')).body
    const next = (await awa.get(`/me/blocks?limit=1&cursor=${page.nextCursor}`)).body
    expect([page.items[0].id, next.items[0].id, next.nextCursor]).toEqual([
      second.id,
      first.id,
      null,
    ])
    expect((await first.get('/me/blocks')).body.items).toEqual([])
  })
})

describe('reports', () => {
  it('are all kept, even against a member who blocked the reporter', async () => {
    const [victim, cheat] = await members(2)
    await cheat.put(`/users/${victim.id}/block`)
    const report = { targetType: 'user', targetId: cheat.id, reason: 'scam' }
    expect((await victim.post('/reports', report)).status).toBe(201)
    await victim.post('/reports', {
      ...report,
      targetId: `@${cheat.handle}`,
      details: 'Never delivered',
    })
    expect(
      await server.db
        .select()
        .from(reports)
        .where(eq(reports.targetId, cheat.id))
        .orderBy(reports.id),
    ).toMatchObject([
      { details: '' },
      { state: 'open', reporterId: victim.id, details: 'Never delivered' },
    ])
  })

  it.each(['user', 'post', 'comment'])('refuse a %s that does not exist', async (targetType) => {
    const report = { targetType, targetId: crypto.randomUUID(), reason: 'spam' }
    expect((await (await server.member()).post('/reports', report)).status).toBe(404)
  })
})
