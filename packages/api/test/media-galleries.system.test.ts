import { execFileSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { copyFile, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { media } from '@snp/db'
import { eq } from 'drizzle-orm'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { storedName } from '../src/media/variants'
import { colourOf, listFiles, readFixture, startServer, upload } from './support'

const server = await startServer({ hasFfmpeg: true })
const awa = await server.member()

const ffmpeg = (options, ...paths) =>
  execFileSync('ffmpeg', ['-v', 'error', ...options.split(/\s+/), ...paths])

function film(name, options) {
  const path = join(server.dataDir, name)
  ffmpeg(options, path)
  return readFile(path)
}

async function save(bytes) {
  const path = join(server.dataDir, randomUUID())
  await writeFile(path, bytes)
  return path
}

async function streamsOf(bytes) {
  const options = ['-v', 'error', '-show_streams', '-of', 'json', await save(bytes)]
  return JSON.parse(execFileSync('ffprobe', options)).streams
}

/** The average colour of every frame that a file holds, whether or not it is played. */
async function framesOf(bytes) {
  const output = '-vf scale=1:1 -fps_mode passthrough -pix_fmt rgb24 -f rawvideo -'
  const pixels = ffmpeg(`-ignore_editlist 1 -i ${await save(bytes)} ${output}`)
  return Array.from({ length: pixels.length / 3 }, (_, at) => [
    ...pixels.subarray(at * 3, at * 3 + 3),
  ])
}

const bytesOf = async (path) => (await awa.get(path)).bytes
const played = async ({ url }) => bytesOf((await awa.get(`${url}/address`)).body.url)
const isRed = ([red, green]) => red > green
const pattern = (seconds = 1) =>
  `-f lavfi -i testsrc2=s=176x144:r=10:d=${seconds} -f lavfi -i sine=r=8000:d=${seconds}`

test.each([
  ['older-phone.mp4', '-c:v mpeg4', [176, 144]],
  ['feature-phone.3gp', '-vf setsar=12/11 -c:v h263 -c:a aac', [192, 144]],
  ['feature-phone.avi', '-c:v mjpeg -c:a pcm_u8', [176, 144]],
  ['screen-recorder.mkv', '-c:v libx264 -c:a libopus', [176, 144]],
])('%s plays as H.264 with its sound', async (name, options, [width, height]) => {
  const { body } = await upload(awa, await film(name, `${pattern()} ${options}`))
  expect(body).toMatchObject({ type: 'video', width, height, durationSec: 1 })
  expect(body.placeholder).toMatch(/^data:/)
  expect(await bytesOf(body.url)).toHaveLength(body.sizeBytes)
  await server.advance(0)
  const streams = await streamsOf(await played(body))
  expect(streams.map(({ codec_name }) => codec_name)).toEqual(['h264', 'aac'])
})

test.each([
  ['long.avi', `${pattern(62)} -s 32x32 -c:v mjpeg -an`, 'media_too_long'],
  ['other-codec.avi', `${pattern()} -c:v ffv1 -an`, 'media_unsupported'],
  ['other-codec.mov', `${pattern()} -c:v qtrle -an`, 'media_unsupported'],
])('%s is refused for its real cause', async (name, options, code) => {
  expect((await upload(awa, await film(name, options))).body.code).toBe(code)
})

test.each(['arib-std-b67', 'smpte2084'])('HDR (%s) keeps its colour', async (transfer) => {
  const toHdr = `zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:npl=203`
  const options = `-f lavfi -i color=0xc83232:s=64x48:r=5:d=1,format=gbrp -vf ${toHdr},format=yuv420p10le
    -color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc
    -c:v libx265 -x265-params log-level=none -tag:v hvc1`
  const { body } = await upload(awa, await film(`${transfer}.mp4`, options))
  await server.advance(0)
  const copy = await played(body)
  expect(await streamsOf(copy)).toMatchObject([{ pix_fmt: 'yuv420p', color_transfer: 'bt709' }])
  const poster = await colourOf(await bytesOf(`${body.url}?width=360`))
  for (const colour of [poster, (await framesOf(copy))[0]]) {
    const gaps = [200, 50, 50].map((level, channel) => Math.abs(level - colour[channel]))
    expect(Math.max(...gaps), `${colour}`).toBeLessThan(10)
  }
})

/** Shortens the edit list, as a gallery does to cut off the end. */
function playOnly(bytes, milliseconds) {
  bytes.writeUInt32BE(milliseconds, bytes.indexOf('elst') + 12)
  return bytes
}
const greenThenRed = (greenSeconds, redSeconds) =>
  `-filter_complex color=green:s=64x48:r=10:d=${greenSeconds}[a];color=red:s=64x48:r=10:d=${redSeconds}[b];[a][b]concat`

test.each([
  ['start', () => readFixture('trimmed.mp4')],
  ['end', async () => playOnly(await film('end.mp4', greenThenRed(1, 0.1)), 1000)],
  ['long end', async () => playOnly(await film('long.mp4', greenThenRed(1, 70)), 1000)],
])('no copy holds what was trimmed off the %s', async (_, make) => {
  const original = await make()
  expect((await framesOf(original)).some(isRed)).toBe(true)
  const { body } = await upload(awa, original)
  expect(body.durationSec).toBe(1)
  for (const copy of [await bytesOf(body.url), await played(body)]) {
    expect((await framesOf(copy)).map(isRed)).toEqual(Array(10).fill(false))
  }
  expect(isRed(await colourOf(await bytesOf(`${body.url}?width=360`)))).toBe(false)
})

test('a trimmed video that 0.1.0 stored loses the cut footage, and a whole one is left as it is', async () => {
  const clip = await readFixture('clip.mp4')
  const [trimmed, whole] = [(await upload(awa, clip)).body, (await upload(awa, clip)).body]
  const before = await bytesOf(whole.url)
  const stored = join(server.dataDir, 'media', storedName(trimmed.key, 'main'))
  await copyFile(new URL('fixtures/trimmed.mp4', import.meta.url), stored)
  await server.advance(0)
  // The migration to this release makes the job look at each video again.
  await server.db
    .update(media)
    .set({ compactAt: new Date(0) })
    .where(eq(media.type, 'video'))
  await server.advance(0)

  expect((await framesOf(await bytesOf(trimmed.url))).map(isRed)).toEqual(Array(10).fill(false))
  expect(await listFiles(server.dataDir)).not.toContain(`${trimmed.key}.main`)
  expect((await bytesOf(whole.url)).equals(before)).toBe(true)
})

test('a photo of 108 megapixels, saved in the costliest usual way, is taken beside a small one', async () => {
  const create = { width: 12_000, height: 9_000, channels: 3, background: '#c86432' }
  const giant = await sharp({ create }).jpeg({ progressive: true }).toBuffer()
  const small = await sharp({ create: { ...create, width: 64, height: 48 } })
    .jpeg()
    .toBuffer()
  const before = process.memoryUsage.rss()
  let peak = before
  const meter = setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 10)
  const replies = await Promise.all([giant, giant, small].map((bytes) => upload(awa, bytes)))
  clearInterval(meter)
  expect(replies.map(({ body }) => body.width)).toEqual([1440, 1440, 64])
  expect(peak - before).toBeLessThan(150 * 1024 * 1024)
})
