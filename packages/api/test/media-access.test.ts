import { randomUUID } from 'node:crypto'
import { mkdir, utimes, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { blocks, sessions } from '@snp/db'
import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { attachMedia, readMediaOf, releaseMediaOfMember } from '../src/media'
import { day, hour, minute } from '../src/platform/clock'
import { spendQuota } from '../src/platform/quota'
import { drawPhoto, listFiles, readFixture, startServer, upload, uploadPhoto } from './support'

const server = await startServer({ isRateLimited: true })
const [awa, moussa] = [await server.member(), await server.member()]

const statusOf = async (client, path) => (await client.get(path)).status
const filesOf = async (key) => (await listFiles(server.dataDir)).filter((f) => f.startsWith(key))

function saveAvatar(member, avatarKey, handle = member.handle) {
  const interests = ['music', 'football', 'cooking']
  return member.put('/me/profile', { handle, displayName: 'Test', interests, avatarKey })
}

function attach(keys, extra = {}) {
  const owner = { uploaderId: awa.id, ownerType: 'post', ownerId: randomUUID(), types: ['image'] }
  return server.db.atomically((tx) => attachMedia(tx, { ...owner, keys, ...extra }))
}

test('an unattached upload is its uploader’s alone, and is swept after a day', async () => {
  const [key, avatar] = [await uploadPhoto(awa), await uploadPhoto(awa)]
  await saveAvatar(awa, avatar)
  expect(await statusOf(awa, `/media/${key}`)).toBe(200)
  expect(await statusOf(moussa, `/media/${key}`)).toBe(404)
  expect(await statusOf(moussa, `/media/${key}/address`)).toBe(404)
  expect(await statusOf(server.anonymous, `/media/${key}`)).toBe(401)
  await server.advance(day - hour)
  expect(await filesOf(key)).toHaveLength(4)
  await server.advance(2 * hour)
  expect(await filesOf(key)).toEqual([])
  expect((await saveAvatar(awa, key)).body.code).toBe('media_unavailable')
  expect(await statusOf(moussa, `/media/${avatar}`)).toBe(200)
})

test('an avatar stays until it is replaced or removed, and then leaves the disk', async () => {
  const [first, second] = [await uploadPhoto(awa), await uploadPhoto(awa)]
  for (const key of [first, first, undefined]) {
    expect((await saveAvatar(awa, key)).body.avatarUrl).toBe(`/media/${first}`)
  }
  expect((await saveAvatar(awa, second, moussa.handle)).body.code).toBe('handle_taken')
  expect((await saveAvatar(awa, second)).body.avatarUrl).toBe(`/media/${second}`)
  expect(await statusOf(awa, `/media/${first}`)).toBe(404)
  expect((await saveAvatar(awa, null)).body.avatarUrl).toBeNull()
  await server.advance(2 * minute)
  expect([await filesOf(first), await filesOf(second)]).toEqual([[], []])
})

test('an avatar is a picture of one’s own', async () => {
  const video = (await upload(awa, await readFixture('clip.mp4'))).body.key
  expect((await saveAvatar(awa, video)).body.code).toBe('media_wrong_type')
  expect((await saveAvatar(awa, await uploadPhoto(moussa))).body.code).toBe('media_unavailable')
})

test('a block ends access at once, by token, cache check or signed address', async () => {
  const viewer = await server.member()
  const { avatarUrl } = (await saveAvatar(awa, await uploadPhoto(awa))).body
  const { url } = (await viewer.get(`${avatarUrl}/address`)).body
  const { headers } = await viewer.get(avatarUrl)
  const statuses = async () => [
    await statusOf(viewer, avatarUrl),
    (await viewer.get(avatarUrl, { 'if-none-match': headers.get('etag') })).status,
    await statusOf(server.anonymous, url),
  ]
  expect(headers.get('cache-control')).toMatch(/^private, max-age/)
  expect(await statuses()).toEqual([200, 304, 200])
  const createdAt = server.deps.clock.now()
  await server.db.insert(blocks).values({ blockerId: awa.id, blockedId: viewer.id, createdAt })
  expect(await statuses()).toEqual([404, 404, 404])
})

test('a signed address opens one file, for half an hour at most, while its session lasts', async () => {
  const member = await server.member()
  const [key, other] = [await uploadPhoto(member), await uploadPhoto(member)]
  const sign = async () => (await member.get(`/media/${key}/address`)).body.url
  const url = await sign()
  expect(await statusOf(server.anonymous, url.replace(key, other))).toBe(401)
  const prolonged = url.replace(/\.(\d+)\./, (_, expiry) => `.${Number(expiry) + 1}.`)
  expect(await statusOf(server.anonymous, prolonged)).toBe(401)
  await server.advance(14 * minute)
  expect(await statusOf(server.anonymous, url)).toBe(200)
  await server.advance(16 * minute)
  expect(await statusOf(server.anonymous, url)).toBe(401)

  const fresh = await sign()
  await server.db.delete(sessions).where(eq(sessions.userId, member.id))
  expect(await statusOf(server.anonymous, fresh)).toBe(401)
})

test('attached media keep their order and alt texts, and have one owner', async () => {
  const keys = [await uploadPhoto(awa), await uploadPhoto(awa), await uploadPhoto(awa)].reverse()
  await expect(attach([keys[0], keys[0]])).rejects.toThrow('media_unavailable')
  const ownerId = randomUUID()
  const attached = await attach(keys, { ownerId, altTexts: ['', 'Le "marché", {NULL}'] })
  expect(attached.map(({ key }) => key)).toEqual(keys)
  expect(attached.map(({ altText }) => altText)).toEqual(['', 'Le "marché", {NULL}', ''])
  expect((await readMediaOf(server.db, 'post', [ownerId])).get(ownerId)).toEqual(attached)

  const key = await uploadPhoto(awa)
  const race = await Promise.allSettled([attach([key]), attach([key]), attach([key])])
  expect(race.filter(({ status }) => status === 'fulfilled')).toHaveLength(1)
})

test('releasing a member’s media removes all of theirs and nobody else’s', async () => {
  const leaver = await server.member()
  const keys = [await uploadPhoto(leaver), await uploadPhoto(leaver), await uploadPhoto(awa)]
  await saveAvatar(leaver, keys[0])
  await releaseMediaOfMember(server.db, leaver.id)
  await server.advance(2 * minute)
  expect((await Promise.all(keys.map(filesOf))).map(({ length }) => length)).toEqual([0, 0, 4])
})

test('what a killed server left in scratch is swept', async () => {
  const folder = join(server.deps.files.scratchDir, 'media-old')
  await mkdir(folder, { recursive: true })
  await writeFile(join(folder, 'leftover'), 'x')
  await utimes(folder, new Date(0), new Date(0))
  await server.advance(2 * hour)
  expect(await listFiles(server.dataDir)).not.toContain('leftover')
})

test.each([
  ['uploads', 300, hour],
  ['upload-megabytes', 3000, day],
])('a member’s quota of %s is %i', async (subject, max, perSeconds) => {
  const member = await server.member()
  const photo = await drawPhoto().toBuffer()
  await spendQuota(server.deps, `${subject}:${member.id}`, { max, perSeconds }, max - 1)
  expect((await upload(member, photo)).status).toBe(201)
  expect((await upload(member, photo)).body.code).toBe('rate_limited')
  await server.advance(perSeconds)
  expect((await upload(member, photo)).status).toBe(201)
})
