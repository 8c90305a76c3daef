import { colourOf, drawDetailedPhoto, drawPhoto, readFixture, upload } from '@snp/api/testing/media'
import sharp from 'sharp'
import { button, expect, expectAccessible, shown, test, untilLive } from './support'
import { openMeteredLine } from './support/metered-line'
import { onDisk, pick } from './support/picker'

const megabyte = 1024 * 1024

async function lastPostOf(member) {
  return (await member.get(`/users/${member.id}/posts`)).body.items[0]
}

async function drawMoving() {
  const frames = await Promise.all(['red', 'blue'].map((ink) => drawPhoto(96, 72, ink).toBuffer()))
  return sharp(frames, { join: { animated: true } })
    .gif({ delay: 200 })
    .toBuffer()
}

test('a 20 MB video goes up over five cuts and a reload, for at most 1.2 times its size', async ({
  member,
  openApp,
  server,
}) => {
  // A `free` box is padding that every MP4 reader skips.
  const padding = Buffer.alloc(20 * megabyte).fill('free', 4, 8)
  padding.writeUInt32BE(padding.length)
  const buffer = Buffer.concat([await readFixture('clip.mp4'), padding])
  const cutsAt = [2.2, 5.7, 9.4, 14.8, 18.1].map((megabytes) => megabytes * megabyte)
  const line = await openMeteredLine(server.url, (sentBytes, cut) => {
    if (!(sentBytes > cutsAt[0])) return
    cutsAt.shift()
    // With only the upload's connection cut, the socket stays up and gives no cue to try again.
    if (cutsAt.length % 2 === 0) cut.one()
    else cut.all()
  })
  const awa = await member()
  const page = await openApp(awa, 'new/post', { baseURL: line.url })
  await untilLive(page)
  await pick(page, await onDisk('film.mp4', buffer))

  const isPastHalf = (request) => Number(request.headers()['upload-offset']) > 11 * megabyte
  const halfWay = page.waitForRequest(isPastHalf, { timeout: 60_000 })
  await button(page, 'Share').click()
  await halfWay
  await page.reload()
  await expect(shown(page, 'Your post is shared')).toBeVisible({ timeout: 60_000 })
  line.close()

  expect(cutsAt).toEqual([])
  expect(line.sentBytes() / buffer.length).toBeGreaterThan(1)
  expect(line.sentBytes() / buffer.length).toBeLessThanOrEqual(1.2)
  expect((await lastPostOf(awa)).media).toMatchObject([{ type: 'video', durationSec: 2 }])
})

test('a dark logo on nothing stays visible, a GIF moves, and an older phone’s video plays', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'new/post', { reducedMotion: 'no-preference' })
  const logo = drawPhoto(100, 100, 'black')
    .ensureAlpha()
    .extend({ right: 100, background: '#0000' })
  await pick(page, [
    { name: 'moving.gif', mimeType: 'image/gif', buffer: await drawMoving() },
    { name: 'logo.png', mimeType: 'image/png', buffer: await logo.png().toBuffer() },
  ])
  const moving = page.waitForResponse((reply) => /\/media\/[\w-]+$/.test(reply.url()))
  await expect(page.getByRole('radio', { name: 'Photo 2 of 2' })).toBeVisible()
  await button(page, 'Share').click()
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  const [gif, drawing] = (await lastPostOf(awa)).media
  expect((await moving).url()).toContain(gif.url)
  expect(await sharp((await awa.get(gif.url)).bytes).metadata()).toMatchObject({ pages: 2 })
  const [halfWhite] = await colourOf((await awa.get(drawing.url)).bytes)
  expect(Math.abs(halfWhite - 128)).toBeLessThan(10)

  await page.goto('/app/new/post')
  const buffer = await readFixture('older-phone.mp4')
  await pick(page, [{ name: 'old.mp4', mimeType: 'video/mp4', buffer }])
  await button(page, 'Share').click()
  await button(page, /^Play/).click()
  const player = page.locator('video[src*="grant="]')
  await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0)
})

test('the data saver fetches small pictures, and nothing heavy without a tap', async ({
  member,
  openApp,
}) => {
  const [awa, kofi] = await Promise.all([member(), member({ displayName: 'Kofi' })])
  await awa.put(`/users/${kofi.id}/follow`)
  async function share(kind, bytes) {
    const { key, url } = (await upload(kofi, bytes)).body
    await kofi.post('/posts', { kind, caption: '', mediaKeys: [key] })
    return url
  }
  const photo = await share('post', await drawDetailedPhoto(1440, 720))
  const gif = await share('post', await drawMoving())
  const video = await share('story', await readFixture('clip.mp4'))

  const page = await openApp(awa, 'settings', {
    deviceScaleFactor: 2,
    reducedMotion: 'no-preference',
  })
  await page.getByRole('switch', { name: /Data saver/ }).click()
  const asked = new Set()
  page.on('request', (request) => asked.add(request.url().replace(/^.*?\/media\//, '/media/')))
  await page.goto('/app/')
  await expect(shown(page, 'GIF')).toBeVisible()
  await expect.poll(() => asked).toContain(`${photo}?width=360`)
  await page.getByRole('button', { name: /Kofi.*stor|stor.*Kofi/i }).click()
  await expect(button(page, 'Play')).toBeVisible()
  await expectAccessible(page)
  const heavy = [...asked].filter(
    (path) => path.startsWith('/media/') && !/width=(128|360)$/.test(path),
  )
  expect(heavy).toEqual([])

  await button(page, 'Play').click()
  await expect.poll(() => [...asked].join()).toContain(`${video}/address`)
  await page.goto('/app/')
  await button(page, 'Photo 1 of 1').first().click()
  await expect.poll(() => asked).toContain(gif)
})
