import { randomBytes } from 'node:crypto'
import { request } from 'node:http'
import fc from 'fast-check'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { cleanFileName } from '../src/media/file-name'
import { colourOf, drawPhoto, listFiles, readFixture, signIn, startServer, upload } from './support'

const server = await startServer()
const awa = await server.member()
const megabyte = 1024 * 1024
const photo = await drawPhoto().toBuffer()

describe('pictures', () => {
  test('every size is upright and has no metadata', async () => {
    const original = await drawPhoto(2000, 1000)
      .withExif({ IFD0: { Make: 'Tecno' }, IFD3: { GPSLatitude: '5/1 21/1 36/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer()
    expect(original.includes('Tecno')).toBe(true)
    const { status, body } = await upload(awa, original)
    expect(status).toBe(201)
    expect(body).toMatchObject({ type: 'image', width: 1000, height: 2000 })
    expect(body.placeholder).toMatch(/^data:image\/webp;base64,.{20,400}$/)
    expect((await awa.get(body.url)).bytes.length).toBe(body.sizeBytes)

    for (const [asked, width] of [
      [40, 128],
      [360, 360],
      [361, 720],
      [5000, 1000],
    ]) {
      const { bytes, headers } = await awa.get(`${body.url}?width=${asked}`)
      const served = await sharp(bytes).metadata()
      expect(headers.get('content-type')).toBe('image/webp')
      expect(served).toMatchObject({ width, height: width * 2 })
      expect([served.exif, served.xmp, served.icc].filter(Boolean)).toEqual([])
    }
  })

  test.each([
    ['PNG with transparency', () => drawPhoto().ensureAlpha(0.5).png()],
    ['16-bit PNG', () => drawPhoto().toColourspace('rgb16').png()],
    ['WebP', () => drawPhoto().webp()],
    ['GIF', () => drawPhoto().gif()],
    ['AVIF', () => drawPhoto().avif({ effort: 0 })],
    ['CMYK JPEG', () => drawPhoto().toColourspace('cmyk')],
    ['grey JPEG', () => drawPhoto().toColourspace('b-w')],
    ['one-pixel-high strip', () => drawPhoto(4000, 1)],
    ['long screenshot', () => drawPhoto(100, 20_000)],
  ])('a %s is taken', async (_, draw) => {
    const { body } = await upload(awa, await draw().toBuffer())
    const served = await sharp((await awa.get(body.url)).bytes).metadata()
    expect(served).toMatchObject({ width: body.width, height: body.height })
  })

  test.each([
    ['dark', '#000', 255],
    ['pale', '#fff', 17],
  ])('a %s drawing on nothing gets a ground that shows it', async (_, ink, ground) => {
    const margin = { right: 64, background: '#0000' }
    const logo = await drawPhoto(64, 48, ink).ensureAlpha().extend(margin).png().toBuffer()
    const { bytes } = await awa.get((await upload(awa, logo)).body.url)
    expect((await sharp(bytes).metadata()).hasAlpha).toBe(false)
    const corner = await sharp(bytes).extract({ left: 112, top: 0, width: 8, height: 8 }).toBuffer()
    expect(Math.abs((await colourOf(corner))[0] - ground)).toBeLessThan(4)
  })

  test.each(['gif', 'webp'])(
    'a moving %s moves, and has stills for small places',
    async (format) => {
      const colours = ['red', 'green', 'blue']
      const frames = await Promise.all(colours.map((ink) => drawPhoto(800, 40, ink).toBuffer()))
      const moving = sharp(frames, { join: { animated: true } })[format]({ delay: [100, 200, 300] })
      const { body } = await upload(awa, await moving.toBuffer())
      expect(body).toMatchObject({ type: 'image', isMoving: true, width: 800, height: 40 })
      const { bytes } = await awa.get(body.url)
      expect(bytes).toHaveLength(body.sizeBytes)
      expect(await sharp(bytes).metadata()).toMatchObject({ width: 720, delay: [100, 200, 300] })
      const still = await sharp((await awa.get(`${body.url}?width=360`)).bytes).metadata()
      expect(still.pages).toBeUndefined()
    },
  )
})

describe('recordings', () => {
  test.each([
    ['clip.mp4', '', { type: 'video', width: 160, height: 90, durationSec: 2 }],
    ['rotated-silent.mov', '', { type: 'video', width: 90, height: 160, durationSec: 2 }],
    ['voice.m4a', '?as=voice', { type: 'voice', durationSec: 3 }],
    ['voice.webm', '?as=voice', { type: 'voice', durationSec: 3 }],
    ['voice.ogg', '?as=voice', { type: 'voice', durationSec: 3 }],
  ])('%s starts fast and loses its tags', async (name, query, expected) => {
    const original = await readFixture(name)
    expect(original.includes('Cocody')).toBe(true)
    const { body } = await upload(awa, original, query)
    expect(body).toMatchObject(expected)
    const { bytes } = await awa.get(body.url)
    expect(bytes.indexOf('moov')).toBeGreaterThan(0)
    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'))
    expect(['Cocody', 'loci', '+05.36'].filter((tag) => bytes.includes(tag))).toEqual([])
  })

  test('a player gets the range that it asks for', async () => {
    const { url, sizeBytes } = (await upload(awa, await readFixture('clip.mp4'))).body
    const whole = (await awa.get(url)).bytes
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, sizeBytes - 1],
      ['-10', sizeBytes - 10, sizeBytes - 1],
      ['5-99999999', 5, sizeBytes - 1],
    ]) {
      const { status, headers, bytes } = await awa.get(url, { range: `bytes=${range}` })
      expect([status, headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/${sizeBytes}`,
      ])
      expect(bytes.equals(whole.subarray(start, end + 1))).toBe(true)
    }
    expect((await awa.get(url, { range: `bytes=${sizeBytes}-` })).status).toBe(416)
    expect((await awa.get(url, { range: 'bytes=0-1', 'if-range': '"other"' })).status).toBe(200)
  })
})

describe('files', () => {
  test('a page is downloaded as it is, never shown', async () => {
    const page = Buffer.from('<script>alert(1)</script>')
    const { body } = await upload(awa, page, '?as=file', 'reçu été.html')
    expect(body).toMatchObject({ type: 'file', fileName: 'reçu été.html', sizeBytes: page.length })
    const { headers, bytes } = await awa.get(body.url)
    expect(bytes).toEqual(page)
    expect(headers.get('content-type')).toBe('application/octet-stream')
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename/)
    expect(headers.get('x-content-type-options')).toBe('nosniff')
  })

  test('exactly 25 MB is taken', async () => {
    const { body } = await upload(awa, Buffer.alloc(25 * megabyte), '?as=file&name=plan.pdf')
    expect(body).toMatchObject({ fileName: 'plan.pdf', sizeBytes: 25 * megabyte })
  })

  test('any name becomes one short line without a path', () => {
    const names = fc.string({ unit: 'binary', maxLength: 400, size: 'max' })
    fc.assert(
      fc.property(names, (name) => {
        expect(cleanFileName(`${name}x.pdf`)).toMatch(/^[^\\/\p{Cc}]{0,116}\.pdf$/u)
      }),
      { seed: 1 },
    )
  })
})

describe('refusals', async () => {
  const noise = await sharp(randomBytes(300 * 300 * 3), {
    raw: { width: 300, height: 300, channels: 3 },
  })
    .jpeg()
    .toBuffer()
  const giant = Buffer.from(photo)
  giant.writeUInt32BE(0x4e20_4e20, giant.indexOf(Buffer.from([0xff, 0xc0])) + 5)
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(5000, '\0'), 'latin1')
  const cut = (bytes) => bytes.subarray(0, bytes.length * 0.8)
  const padded = (bytes, size) => Buffer.concat([bytes], size)

  test.each([
    ['an empty file', Buffer.alloc(0), '', 'media_empty'],
    ['text', Buffer.from('hello'), '', 'media_unsupported'],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), '', 'media_unsupported'],
    ['5 MB of nothing', Buffer.alloc(5 * megabyte), '', 'media_unsupported'],
    ['HEIC named .jpg', heic, '', 'media_heic'],
    ['a JPEG cut short', cut(noise), '', 'media_damaged'],
    ['20,000 by 20,000 pixels', giant, '', 'media_too_many_pixels'],
    ['a photo over 25 MB', padded(photo, 25 * megabyte + 1), '', 'media_too_large'],
    ['a file over 25 MB', padded(photo, 26 * megabyte), '?as=file', 'media_too_large'],
    ['a video cut before its index', cut(await readFixture('clip.mp4')), '', 'media_damaged'],
    ['a video cut after it', cut(await readFixture('rotated-silent.mov')), '', 'media_damaged'],
    ['62 seconds of video', await readFixture('too-long.mp4'), '', 'media_too_long'],
    [
      'MPEG-4 Part 2 with no ffmpeg',
      await readFixture('older-phone.mp4'),
      '',
      'media_needs_converting',
    ],
    ['a trimmed video with no ffmpeg', await readFixture('trimmed.mp4'), '', 'media_trimmed'],
    ['sound as a video', await readFixture('voice.webm'), '', 'media_unsupported'],
    ['122 seconds of voice', await readFixture('too-long.m4a'), '?as=voice', 'media_too_long'],
    ['a photo as a voice note', photo, '?as=voice', 'voice_unsupported'],
  ])('%s names the cause and leaves nothing', async (_, bytes, query, code) => {
    const before = await listFiles(server.dataDir)
    const { body } = await upload(awa, bytes, query)
    expect(body.code).toBe(code)
    expect(body.message).not.toMatch(/[{}]| {2}/)
    expect(await listFiles(server.dataDir)).toEqual(before)
  })

  test('a request without the file says which field to use', async () => {
    const form = new FormData()
    form.set('photo', new Blob([photo]))
    for (const body of [form, new FormData(), { file: 'x' }]) {
      expect((await awa.post('/media', body)).body.code).toBe('media_missing')
    }
  })

  test('an upload whose connection drops leaves nothing', async () => {
    const before = await listFiles(server.dataDir)
    const call = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${awa.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    }).on('error', () => {})
    call.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n')
    call.write(noise)
    await expect.poll(() => listFiles(server.dataDir)).toContain('source')
    call.destroy()
    await expect.poll(() => listFiles(server.dataDir)).toEqual(before)
  })

  test('a stranger uploads nothing, and a newcomer only pictures', async () => {
    const newcomer = await signIn(server.url)
    expect((await upload(server.anonymous, photo)).status).toBe(401)
    expect((await upload(newcomer, photo, '?as=file')).body.code).toBe('profile_required')
    expect((await upload(newcomer, photo)).status).toBe(201)
  })
})
