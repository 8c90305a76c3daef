import type { Page } from '@playwright/test'
import { drawDetailedPhoto, upload } from '@snp/api/testing/media'
import { publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, saveSession, shown, test, untilLive } from './support'
import { holdBack } from './support/hold-back'
import { apiCalls, restartOffline, savedQueries } from './support/offline'
import { follower } from './support/posts'

function scrollUntil(page: Page, by: number, isDone: () => boolean | Promise<boolean>) {
  return expect.poll(() => page.mouse.wheel(0, by).then(isDone), { intervals: [100] }).toBe(true)
}

test('check 8: a new member’s feed is empty and leads to Discover, until they follow', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  await publish(awa, { caption: 'Premier jour' })
  const newcomer = await member()
  const page = await openApp(newcomer)
  await expect(shown(page, 'Follow people to fill your feed')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Discover people').click()
  await expect(page).toHaveURL(/discover/)

  await newcomer.put(`/users/${awa.id}/follow`)
  await page.getByLabel('Feed', { exact: true }).click()
  await expect(shown(page, 'Premier jour')).toBeVisible()
})

test('offline, the feed stays, without a blocked author or an ended story', async ({
  member,
  openApp,
}) => {
  const awa = await member({ displayName: 'Awa Koné' })
  const pest = await member({ displayName: 'Pest' })
  for (const author of [awa, pest]) {
    await publish(author, { caption: `Par ${author.displayName}` })
    await publish(author, { kind: 'story' })
  }
  const page = await openApp(await follower(member, awa, pest), '', { hasTestClock: true })
  await expect.poll(() => savedQueries(page)).toContain('Par Pest')
  await page.getByLabel('Post by Pest').getByLabel('Post options').click()
  await button(page, 'Block Pest').click()
  await button(page, 'Block').click()
  await expect(shown(page, 'Par Pest')).toBeHidden()
  await expect.poll(() => savedQueries(page)).not.toContain(pest.id)

  await restartOffline(page)
  await expect(shown(page, 'Par Awa Koné')).toBeVisible()
  await expect(button(page, 'New story from Awa Koné')).toBeVisible()
  await expect(page.getByText('Pest')).toHaveCount(0)

  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000)
  await page.reload()
  await expect(shown(page, 'Par Awa Koné')).toBeVisible()
  await expect(button(page, 'New story from Awa Koné')).toBeHidden()
})

test('the feed pages to its end, and starts again when its order has lapsed', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  for (let number = 1; number <= 25; number++) await publish(awa, { caption: `Note ${number}` })
  const page = await openApp(await follower(member, awa))
  await shown(page, 'Note 25').hover()
  await scrollUntil(page, 700, () => shown(page, 'Note 1').isVisible())

  await publish(awa, { caption: 'Note 26' })
  await page.reload()
  await shown(page, 'Note 26').hover()
  await awa.post('/stand-in/clock', { advanceSeconds: 7 * 3_600 })
  let hasLapsed = false
  page.on('response', (response) => {
    hasLapsed ||= response.status() === 410
  })
  await scrollUntil(page, 700, () => hasLapsed)
  await scrollUntil(page, 700, () => shown(page, 'Note 1').isVisible())
})

test('reaching the end of a saved feed does not cancel its refresh', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  for (let number = 1; number <= 35; number++) await publish(awa, { caption: `Note ${number}` })
  const page = await openApp(await follower(member, awa))
  await expect.poll(() => savedQueries(page)).toContain('Note 35')
  await publish(awa, { caption: 'Note 36' })
  const release = await holdBack(page, /\/feed\?limit=\d+$/)
  await page.reload()
  await shown(page, 'Note 35').hover()
  await scrollUntil(page, 3_000, () => shown(page, 'Note 26').isVisible())
  release()
  await scrollUntil(page, -3_000, () => shown(page, 'Note 36').isVisible())
})

test('the first screen of a feed of detailed photos costs under 300 kB', async ({
  member,
  openApp,
}) => {
  const photo = await drawDetailedPhoto(1_080, 1_350)
  const keyOf = async (author) => (await upload(author, photo)).body.key
  const authors = await Promise.all([1, 2, 3, 4].map(() => member()))
  const made = await Promise.all(
    authors.map(async (author) => {
      const { handle, displayName, interests } = (await author.get('/me')).body
      await author.put('/me/profile', {
        handle,
        displayName,
        interests,
        avatarKey: await keyOf(author),
      })
      await publish(author, { kind: 'story', mediaKeys: [await keyOf(author)] })
      for (const _ of [1, 2]) await publish(author)
      return [await keyOf(author), await keyOf(author)]
    }),
  )
  for (const [index, mediaKeys] of made.entries()) await publish(authors[index], { mediaKeys })
  const reader = await follower(member, ...authors)
  expect((await reader.get(`/media/${made[0][0]}?width=720`)).bytes.length).toBeGreaterThan(80_000)

  const page = await openApp(null, '', { deviceScaleFactor: 3 })
  await saveSession(page, reader)
  const sizes: Promise<number>[] = []
  page.on('request', (request) => {
    if (!apiCalls.test(request.url())) return
    const size = request.sizes().then((got) => got.responseBodySize + got.responseHeadersSize)
    // A request that the app gave up has no size.
    sizes.push(size.catch(() => 0))
  })
  const total = async () => (await Promise.all(sizes)).reduce((sum, size) => sum + size, 0)
  await page.reload()
  await expect.poll(total).toBeGreaterThan(160_000)
  await expect(button(page, 'New story from Test Member')).toHaveCount(4)
  const bytes = await total()
  test.info().annotations.push({ type: 'bytes', description: String(bytes) })
  expect(bytes).toBeLessThan(300_000)
})

test('a post that the member may no longer see leaves their feed', async ({ member, openApp }) => {
  const awa = await member()
  const reader = await follower(member, awa)
  await awa.put(`/users/${reader.id}/follow`)
  await publish(awa, { caption: 'Pour tous' })
  await publish(awa, { caption: 'Entre amis', audience: 'friends' })
  const deleted = await publish(awa, { caption: 'Aimée' })
  const page = await openApp(reader)
  await expect(shown(page, 'Aimée')).toBeVisible()
  await untilLive(page)

  await awa.delete(`/posts/${deleted.id}`)
  await expect(shown(page, 'Aimée')).toBeHidden()
  await expect(shown(page, 'Entre amis')).toBeVisible()

  await awa.delete(`/users/${reader.id}/follow`)
  await expect(shown(page, 'Entre amis')).toBeHidden()
  await expect(shown(page, 'Pour tous')).toBeVisible()
  await awa.put(`/users/${reader.id}/block`)
  await expect(shown(page, 'Pour tous')).toBeHidden()
  await expect.poll(() => savedQueries(page)).not.toContain('Pour tous')
})

test('a quiet week says so, and a suggestion stops being one at the tap', async ({
  member,
  openApp,
}) => {
  const interests = ['savings', 'wrestling', 'motors']
  const [quiet, stranger, me] = await Promise.all([
    member(),
    member({ interests }),
    member({ interests }),
  ])
  await me.put(`/users/${quiet.id}/follow`)
  const page = await openApp(me)
  await expect(shown(page, 'Nothing new this week')).toBeVisible()

  await publish(stranger)
  await page.reload()
  await expect(shown(page, /^Suggested/)).toBeVisible()
  await holdBack(page, /\/follow$/)
  await button(page, /^Follow\b/).click()
  await expect(button(page, /^Following/)).toBeVisible()
  await expect(shown(page, /^Suggested/)).toBeHidden()
})

test('the feed stays under the reader’s eyes when her own post goes out', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  for (let number = 1; number <= 10; number++)
    await publish(awa, { caption: `Note ${number}\n.\n.\n.` })
  const me = await follower(member, awa)
  const page = await openApp(me, 'new/post')
  const release = await holdBack(page, /\d\/posts$/)
  await page.getByLabel('Caption').fill('La mienne')
  await button(page, 'Share').click()
  await shown(page, /^Note 10/).hover()
  await page.mouse.wheel(0, 1_200)
  const topOf = async () => Math.round((await shown(page, /^Note 5/).boundingBox()).y)
  await expect.poll(topOf).toBeLessThan(600)
  const before = await topOf()
  release()
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  await expect.poll(topOf).toBe(before)
  await scrollUntil(page, -700, () => shown(page, 'La mienne').isVisible())
})
