import { randomBytes } from 'node:crypto'
import { request } from 'node:http'
import { uploads } from '@snp/db'
import { eq } from 'drizzle-orm'
import { Upload } from 'tus-js-client'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { buildDemoServer } from '../src/demo/server'
import { releaseMediaOfMember } from '../src/media'
import { inMembersTurn } from '../src/media/convert/turns'
import { addPart } from '../src/media/resumable/parts'
import { day, hour, minute } from '../src/platform/clock'
import {
  createClient,
  drawPhoto,
  listFiles,
  readFixture,
  signIn,
  startServer,
  startUpload,
} from './support'

const server = await startServer({ isRateLimited: true })
const otherNode = await buildDemoServer(server.deps)
const otherUrl = await otherNode.app.listen({ host: '127.0.0.1', port: 0 })
afterAll(() => otherNode.app.close())
const [awa, moussa] = [await server.member(), await server.member()]

const megabyte = 1024 * 1024
const tus = { 'tus-resumable': '1.0.0' }
const partHeaders = (member, offset) => ({
  ...tus,
  authorization: `Bearer ${member.token}`,
  'content-type': 'application/offset+octet-stream',
  'upload-offset': String(offset),
})
async function append(member, path, offset, body, url = server.url) {
  const reply = await fetch(url + path, {
    method: 'PATCH',
    headers: partHeaders(member, offset),
    body,
  })
  return reply.ok ? Number(reply.headers.get('upload-offset')) : (await reply.json()).code
}
const head = (member, path) => member.call('HEAD', path, undefined, tus)
const offsetOf = async (path) => Number((await head(awa, path)).headers.get('upload-offset'))
/** Asks again while it is being converted, as the app does. Each call waits on the server. */
async function finish(member, path) {
  const { body } = await member.post(`${path}/finish`)
  return body.media === null ? finish(member, path) : body
}
const partsOf = async (id) =>
  (await listFiles(server.dataDir)).filter((name) => name.startsWith(id))

/** Promises the whole file, sends its start, and waits for the server to be reading it. */
async function sendStart(path, bytes, length) {
  const headers = { ...partHeaders(awa, 0), 'content-length': bytes.length }
  const call = request(server.url + path, { method: 'PATCH', headers }).on('error', () => {})
  onTestFinished(() => call.destroy())
  call.write(bytes.subarray(0, length))
  await expect.poll(() => listFiles(server.dataDir)).toContain('part')
  return call
}

test('the tus project’s own client uploads a video, and finishing twice gives the same media', async () => {
  const clip = await readFixture('clip.mp4')
  const url = await new Promise((resolve, onError) => {
    const sending = new Upload(clip, {
      endpoint: `${server.url}/uploads`,
      headers: { authorization: `Bearer ${awa.token}` },
      chunkSize: 3000,
      onError,
      onSuccess: () => resolve(sending.url),
    })
    sending.start()
  })
  const path = new URL(url).pathname
  const replies = await Promise.all([finish(awa, path), finish(awa, path)])
  expect(replies[0].media).toMatchObject({ type: 'video', width: 160, durationSec: 2 })
  expect([replies[1], await finish(awa, path)]).toEqual([replies[0], replies[0]])
  expect(await partsOf(path.split('/').at(-1))).toEqual([])
})

test.each([
  ['breaks', (call) => call.destroy()],
  ['hangs', () => {}],
])(
  'when the connection %s, what arrived is kept and another node takes the rest',
  async (_, cut) => {
    const bytes = randomBytes(megabyte)
    const { path } = await startUpload(awa, bytes.length, '?as=file&name=ba%00il.pdf')
    cut(await sendStart(path, bytes, 700_000))
    await expect.poll(() => offsetOf(path)).toBeGreaterThan(0)
    const offset = await offsetOf(path)
    expect(await finish(awa, path)).toMatchObject({
      code: 'upload_out_of_step',
      details: { receivedBytes: offset },
    })
    expect(await append(awa, path, 0, bytes, otherUrl)).toBe('upload_out_of_step')
    expect(await append(awa, path, offset, bytes.subarray(offset), otherUrl)).toBe(bytes.length)

    const { media } = await finish(createClient(otherUrl, awa.token), path)
    expect(media).toMatchObject({ type: 'file', fileName: 'bail.pdf' })
    expect((await awa.get(media.url)).bytes.equals(bytes)).toBe(true)
  },
)

test('a part that hung on another node adds nothing after a later one', async () => {
  const { id, path } = await startUpload(awa, 6, '?as=file')
  async function* late() {
    expect(await append(awa, path, 0, 'abc')).toBe(3)
    yield Buffer.from('xx')
  }
  const hung = addPart(server.deps, awa, { id, offset: 0, chunks: late() })
  await expect(hung).rejects.toMatchObject({ refusal: 'upload_out_of_step' })
  await append(awa, path, 3, 'def')
  expect(String((await awa.get((await finish(awa, path)).media.url)).bytes)).toBe('abcdef')
})

test('a file that could never be taken is refused at the start, or at its first part', async () => {
  const photo = Buffer.concat([await drawPhoto().toBuffer()], 5000)
  const clip = await readFixture('clip.mp4')
  const newcomer = await signIn(server.url)
  expect((await startUpload(awa, 0)).body.code).toBe('media_empty')
  expect((await startUpload(awa, 201 * megabyte)).body.code).toBe('media_too_large')
  expect((await startUpload(awa, 26 * megabyte, '?as=file')).body.code).toBe('media_too_large')
  for (const [member, size, part, code] of [
    [awa, megabyte, Buffer.alloc(5000), 'media_unsupported'],
    [awa, 26 * megabyte, photo, 'media_too_large'],
    [awa, 100, photo, 'upload_malformed'],
    [newcomer, megabyte, clip, 'profile_required'],
  ]) {
    const { id, path } = await startUpload(member, size)
    expect(await append(member, path, 0, part)).toBe(code)
    expect(await partsOf(id)).toEqual([])
  }
  expect((await awa.post('/uploads')).body.message).toContain('Tus-Resumable Required')
})

test('a verdict on the file is remembered, but a busy server costs the member no bytes', async () => {
  const [long, photo] = [await readFixture('too-long.mp4'), await drawPhoto().toBuffer()]
  const [first, second] = [
    await startUpload(awa, long.length),
    await startUpload(awa, photo.length),
  ]
  await append(awa, first.path, 0, long)
  await append(awa, second.path, 0, photo)
  const tooLong = { code: 'media_too_long', details: { seconds: 60 } }
  expect([await finish(awa, first.path), await finish(awa, first.path)]).toMatchObject([
    tooLong,
    tooLong,
  ])

  let release = () => {}
  const held = new Promise((resolve) => (release = resolve))
  const waiting = Array.from({ length: 30 }, () => inMembersTurn(awa.id, () => held))
  expect((await finish(awa, second.path)).code).toBe('busy')
  release()
  await Promise.all(waiting)
  expect((await finish(awa, second.path)).media).toMatchObject({ width: 64 })
})

test('an upload is its uploader’s alone', async () => {
  const { path } = await startUpload(awa, 10, '?as=file')
  expect((await head(server.anonymous, path)).status).toBe(401)
  expect((await head(moussa, path)).status).toBe(404)
  expect(await append(moussa, path, 0, 'abc')).toBe('not_found')
  expect((await moussa.call('DELETE', path, undefined, tus)).status).toBe(404)
  expect((await head(awa, path)).headers.get('upload-offset')).toBe('0')
})

test('parts leave the disk when given up, when their member goes, or a day after the last', async () => {
  const leaver = await server.member()
  const [cancelled, left, orphaned] = await Promise.all(
    [awa, awa, leaver].map(async (member) => {
      const started = await startUpload(member, 10, '?as=file')
      await append(member, started.path, 0, 'abc')
      return started
    }),
  )
  expect((await awa.call('DELETE', cancelled.path, undefined, tus)).status).toBe(204)
  await releaseMediaOfMember(server.db, leaver.id)
  await server.advance(day - hour)
  expect([await partsOf(cancelled.id), await partsOf(orphaned.id)]).toEqual([[], []])
  expect(await append(awa, left.path, 3, 'def')).toBe(6)
  await server.advance(day - hour)
  expect(await partsOf(left.id)).toHaveLength(2)
  await server.advance(hour + minute)
  expect(await partsOf(left.id)).toEqual([])
  expect((await head(awa, left.path)).status).toBe(404)
})

test('promised bytes count toward the day’s megabytes, and parts are limited too', async () => {
  const member = await server.member()
  const started = []
  for (let count = 0; count < 16; count++) started.push(await startUpload(member, 200 * megabyte))
  expect(started.map(({ status }) => status)).toEqual([...Array(15).fill(201), 429])
  await server.db.update(uploads).set({ lastPart: 3200 }).where(eq(uploads.id, started[0].id))
  expect(await append(member, started[0].path, 0, 'a')).toBe('upload_too_many_parts')
})
