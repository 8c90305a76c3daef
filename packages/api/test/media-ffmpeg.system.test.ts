import { execFileSync } from 'node:child_process'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { hour } from '../src/platform/clock'
import { listFiles, readFixture, startServer, upload } from './support'

const server = await startServer({ hasFfmpeg: true })
const awa = await server.member()

function record(name, size, options) {
  const path = join(server.dataDir, name)
  const sources = `-f lavfi -i testsrc2=s=${size}:r=10:d=0.5 -f lavfi -i sine=d=0.5`
  execFileSync('ffmpeg', [...`-v error ${sources} ${options}`.split(' '), path])
  return readFile(path)
}

async function whatPlays(key) {
  const { url } = (await awa.get(`/media/${key}/address`)).body
  const { bytes } = await server.anonymous.get(url)
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) })
  const video = await input.getPrimaryVideoTrack()
  return {
    isCompact: url.includes('copy=compact'),
    codecs: await Promise.all((await input.getTracks()).map((track) => track.getCodec())),
    size: video && [await video.getDisplayWidth(), await video.getDisplayHeight()],
    startsFast: bytes.indexOf('moov') < bytes.indexOf('mdat'),
  }
}

test.each([
  ['full-hd.mp4', '1920x1080', '-c:v libx264 -preset ultrafast', [1280, 720]],
  ['iphone.mov', '1080x1920', '-c:v libx265 -tag:v hvc1 -x265-params log-level=none', [720, 1280]],
  ['odd.webm', '322x182', '-vf scale=321:181 -c:v libvpx -c:a libopus', [318, 180]],
])('%s plays at once, then as H.264 of 720p at most', async (name, size, options, compactSize) => {
  const { key } = (await upload(awa, await record(name, size, options))).body
  expect(await whatPlays(key)).toMatchObject({ isCompact: false, startsFast: true })
  await server.advance(0)
  expect(await whatPlays(key)).toEqual({
    isCompact: true,
    codecs: ['avc', 'aac'],
    size: compactSize,
    startsFast: true,
  })
})

test('a rotated, silent video has an upright poster and copy', async () => {
  const { body } = await upload(awa, await readFixture('rotated-silent.mov'))
  expect(body.placeholder).toMatch(/^data:image\/webp/)
  const poster = await awa.get(`${body.url}?width=360`)
  expect(await sharp(poster.bytes).metadata()).toMatchObject({ width: 90, height: 160 })
  await server.advance(0)
  expect(await whatPlays(body.key)).toMatchObject({ codecs: ['avc'], size: [90, 160] })
})

test('a browser’s voice note gets an AAC copy, which an iPhone plays', async () => {
  const { key } = (await upload(awa, await readFixture('voice.webm'), '?as=voice')).body
  await server.advance(0)
  expect(await whatPlays(key)).toMatchObject({ isCompact: true, codecs: ['aac'] })
})

test('a video whose frames cannot be decoded is refused', async () => {
  const bytes = await readFixture('rotated-silent.mov')
  const before = await listFiles(server.dataDir)
  const { body } = await upload(awa, bytes.fill(0x55, bytes.indexOf('mdat') + 4))
  expect(body.code).toBe('media_damaged')
  expect(await listFiles(server.dataDir)).toEqual(before)
})

test('a copy that fails is tried again later', async () => {
  const { key } = (await upload(awa, await readFixture('clip.mp4'))).body
  const { files } = server.deps
  server.deps.files = { ...files, put: () => Promise.reject(new Error('The disk is full')) }
  await server.advance(0)
  server.deps.files = files
  expect((await whatPlays(key)).isCompact).toBe(false)
  await server.advance(hour)
  expect((await whatPlays(key)).isCompact).toBe(true)
})
