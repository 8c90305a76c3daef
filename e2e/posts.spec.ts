import type { Page } from '@playwright/test'
import { drawDetailedPhoto, readFixture, upload, uploadPhoto } from '@snp/api/testing/media'
import { publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, shown, test } from './support'
import { holdBack } from './support/hold-back'

/** Interests that no other test's members have, so that nothing of theirs is suggested. */
const loner = { interests: ['heritage', 'languages', 'nature'] }

const apiCalls = /^http:\/\/[^/]+\/(?!app\b)/

async function follower(member, ...authors) {
  const reader = await member({ ...loner, displayName: 'Koffi Yao' })
  for (const { id } of authors) await reader.put(`/users/${id}/follow`)
  return reader
}

function scrollUntil(page: Page, by: number, isDone: () => boolean | Promise<boolean>) {
  return expect.poll(() => page.mouse.wheel(0, by).then(isDone), { intervals: [100] }).toBe(true)
}

function savedQueries(page: Page) {
  return page.evaluate(
    () => localStorage[Object.keys(localStorage).find((key) => key.endsWith('/queries'))] ?? '',
  )
}

/** Starts the app again with the server out of reach, as a phone without a network would. */
async function restartOffline(page: Page) {
  await page.route(apiCalls, (route) => route.abort())
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close())
  await page.reload()
  await expect(shown(page, "You're offline")).toBeVisible()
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

test('check 9: a story leaves the row after 25 hours', async ({ member, openApp }) => {
  const awa = await member()
  const page = await openApp(awa)
  await button(page, 'Add to your story').click()
  await page.getByLabel('Caption').fill('Au marché')
  await button(page, /^(Share|Publish)/).click()
  await expect(button(page, 'Watch your story')).toBeVisible()

  await awa.post('/stand-in/clock', { advanceSeconds: 25 * 3_600 })
  await Promise.all([page.waitForResponse('**/stories?*'), page.reload()])
  await expect(shown(page, 'Follow people to fill your feed')).toBeVisible()
  await expect(button(page, 'Watch your story')).toBeHidden()
})

test('a like shows the same on every screen, and the last tap wins', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const post = await publish(awa, { mediaKeys: [await uploadPhoto(awa)] })
  await awa.put(`/posts/${post.id}/like`)
  const reader = await follower(member, awa)
  const page = await openApp(reader)
  await button(page, 'Photo 1 of 1').dblclick()
  await expect(button(page, 'Unlike, 2 likes')).toBeVisible()
  await expectAccessible(page)

  await button(page, '0 comments').click()
  await button(page, '2 likes').click()
  await expect(shown(page, `@${awa.handle}`)).toBeVisible()
  await button(page, 'Back').click()

  let release: () => void
  const slowNetwork = new Promise<void>((resolve) => {
    release = resolve
  })
  await page.route('**/like', (route) => slowNetwork.then(() => route.continue()))
  await button(page, /^(Unl|L)ike, /).click({ clickCount: 5 })
  await expect(button(page, 'Like, 1 like')).toBeVisible()
  release()
  await expect.poll(async () => (await reader.get(`/posts/${post.id}`)).body.likeCount).toBe(1)
  await button(page, 'Back').click()
  await expect(button(page, 'Like, 1 like')).toBeVisible()
})

test('a comment whose reply is lost is kept, and sent once', async ({ member, openApp }) => {
  const awa = await member()
  const post = await publish(awa)
  const page = await openApp(await follower(member, awa))
  await button(page, '0 comments').click()
  const box = page.getByLabel('Add a comment')
  await box.fill('a'.repeat(501))
  await expect(shown(page, 'Use at most 500 characters.')).toBeVisible()
  await expect(button(page, 'Send comment')).toBeDisabled()

  await box.fill('Très beau <b>!</b>')
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Send comment').click()
  await expect(page.getByRole('alert')).toHaveText("You're offline")
  await button(page, 'Send comment').click()
  await expect(box).toHaveValue('')
  await expect(shown(page, 'Très beau <b>!</b>')).toBeVisible()
  expect((await awa.get(`/posts/${post.id}/comments`)).body.items).toHaveLength(1)
  await expectAccessible(page)

  await button(page, 'Back').click()
  await button(page, '1 comment').click()
  await button(page, 'Options for Koffi Yao’s comment').click()
  await button(page, 'Delete comment').click()
  await expect(shown(page, 'No comments yet. Write the first one.')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, '0 comments')).toBeVisible()
})

test('an author opens a post from their grid, edits it, looks closer and deletes it', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const mediaKeys = [await uploadPhoto(awa), await uploadPhoto(awa)]
  const post = await publish(awa, { caption: 'Avant', mediaKeys })
  const page = await openApp(awa, `people/${awa.id}`)
  await button(page, 'Post, Avant').click()
  await button(page, 'Post options').click()
  await button(page, 'Edit caption').click()
  await page.getByRole('textbox', { name: 'Caption' }).fill('Après')
  await button(page, 'Save').click()
  await expect(shown(page, 'now · edited')).toBeVisible()

  await button(page, '1/2, next photo').click()
  await expect(button(page, '2/2, next photo')).toBeVisible()
  await button(page, 'Photo 2 of 2').click()
  await expect(page).toHaveURL(/media\/1$/)
  await expect(button(page, '2/2, next photo')).toBeVisible()
  const sharper = page.waitForRequest(`**/media/${mediaKeys[1]}?width=1440`)
  await page.mouse.dblclick(195, 420)
  await sharper
  await button(page, 'Close').click()

  await button(page, 'Back').click()
  await button(page, 'Post, Après').click()
  await button(page, 'Post options').click()
  await button(page, 'Delete post').click()
  await expect(shown(page, /cannot be undone/)).toBeVisible()
  await button(page, 'Delete post').click()
  await expect(shown(page, 'No posts yet')).toBeVisible()
  expect((await awa.get(`/posts/${post.id}`)).status).toBe(404)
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
  const page = await openApp(await follower(member, awa, pest))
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

test('a video waits for a tap unless data is free, then plays muted', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const { body: clip } = await upload(awa, await readFixture('clip.mp4'))
  await publish(awa, { mediaKeys: [clip.key] })
  const page = await openApp(await follower(member, awa))
  const isPlayingMuted = () =>
    page
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.currentTime > 0 && video.muted)
  await expect(button(page, 'Play the video')).toBeVisible()
  await expect(page.locator('video')).toHaveCount(0)
  await button(page, 'Play the video').click()
  await expect.poll(isPlayingMuted).toBe(true)

  await page.addInitScript(() =>
    Object.defineProperty(NetworkInformation.prototype, 'type', { value: 'wifi' }),
  )
  await page.reload()
  await expect.poll(isPlayingMuted).toBe(true)
  await button(page, '0 comments').click()
  await expect(page.locator('video').first()).toHaveJSProperty('paused', true)
})

test('stories answer to time, taps, holds and swipes, and the author sees who watched', async ({
  member,
  openApp,
}) => {
  const fatou = await member({ displayName: 'Fatou Sow' })
  const awa = await member({ displayName: 'Awa Koné' })
  await publish(fatou, { kind: 'story', caption: 'Chez Fatou' })
  for (const caption of ['Un', 'Deux', 'Trois']) await publish(awa, { kind: 'story', caption })
  const page = await openApp(await follower(member, awa, fatou))
  await expect(button(page, 'New story from Awa Koné')).toBeVisible()
  const swipe = async (dx: number, dy: number) => {
    await page.mouse.move(200, 400)
    await page.mouse.down()
    await page.mouse.move(200 + dx, 400 + dy, { steps: 3 })
    await page.mouse.up()
  }
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 60_000)
  await button(page, 'New story from Awa Koné').click()
  await expect(shown(page, 'Un')).toBeVisible()
  await page.clock.fastForward(5_100)
  await expect(shown(page, 'Deux')).toBeVisible()

  await page.mouse.move(300, 400)
  await page.mouse.down()
  await page.clock.fastForward(20_000)
  await expect(shown(page, 'Deux')).toBeVisible()
  await page.mouse.move(100, 400)
  await page.mouse.up()
  await expect(shown(page, 'Chez Fatou')).toBeVisible()
  await page.mouse.click(40, 400)
  await expect(shown(page, 'Trois')).toBeVisible()
  await swipe(0, 200)
  await page.clock.resume()
  await expect(button(page, 'Seen story from Awa Koné')).toBeVisible()

  const own = await openApp(fatou)
  await button(own, 'Watch your story').click()
  await button(own, 'Pause').click()
  await expectAccessible(own)
  await button(own, '1 view').click()
  await expect(shown(own, 'Koffi Yao')).toBeVisible()
  await button(own, 'Back').click()
  await button(own, 'Delete story').click()
  await own.getByRole('dialog').getByRole('button', { name: 'Delete story' }).click()
  await expect(button(own, 'Add to your story')).toBeVisible()
  await expect(button(own, 'Watch your story')).toBeHidden()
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
  const session = JSON.stringify({ token: reader.token, memberId: reader.id })
  await page.evaluate((value) => sessionStorage.setItem('session', value), session)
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

test('a profile opened by its handle shows its posts', async ({ member, openApp }) => {
  const awa = await member()
  await publish(awa, { caption: 'Au port' })
  const page = await openApp(await member(), `people/@${awa.handle}`)
  await expect(button(page, 'Post, Au port')).toBeVisible()
})

test('a block holds with no socket, while the feed’s next page is on its way', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const pest = await member({ displayName: 'Pest' })
  for (let number = 1; number <= 11; number++) await publish(awa, { caption: `Note ${number}` })
  await publish(pest, { caption: 'Par Pest' })
  const reader = await follower(member, awa, pest)
  await pest.put(`/users/${reader.id}/follow`)
  const page = await openApp(reader)
  await page.routeWebSocket(/\/ws$/, () => {})
  let release: () => void
  const slowNetwork = new Promise<void>((resolve) => {
    release = resolve
  })
  let isPaging = false
  await page.route(/\/feed\?.*cursor=/, async (route) => {
    isPaging = true
    await slowNetwork
    await route.continue().catch(() => {})
  })
  await page.reload()
  await shown(page, 'Par Pest').hover()
  await scrollUntil(page, 700, () => isPaging)
  await scrollUntil(page, -5_000, () => shown(page, 'Par Pest').isVisible())
  await page.getByLabel('Post by Pest').getByLabel('Post options').click()
  await button(page, 'Block Pest').click()
  await button(page, 'Block').click()
  await expect(shown(page, 'Par Pest')).toBeHidden()

  release()
  await shown(page, 'Note 11').hover()
  await scrollUntil(page, 700, () => shown(page, 'Note 1').isVisible())
  await expect.poll(() => savedQueries(page)).toContain('"Note 1"')
  expect(await savedQueries(page)).not.toContain(pest.id)
})

test('a post that the member may no longer see leaves their feed', async ({ member, openApp }) => {
  const awa = await member()
  const reader = await follower(member, awa)
  await awa.put(`/users/${reader.id}/follow`)
  await publish(awa, { caption: 'Pour tous' })
  await publish(awa, { caption: 'Entre amis', audience: 'friends' })
  const opened = await publish(awa, { caption: 'Ouverte' })
  const liked = await publish(awa, { caption: 'Aimée' })
  const page = await openApp(reader)
  await expect(shown(page, 'Aimée')).toBeVisible()

  for (const { id } of [opened, liked]) await awa.delete(`/posts/${id}`)
  await button(page, 'Like, 0 likes').first().click()
  await expect(shown(page, 'Aimée')).toBeHidden()
  await page.getByRole('article').filter({ hasText: 'Ouverte' }).getByLabel('0 comments').click()
  await button(page, 'Back').click()
  await expect(shown(page, 'Entre amis')).toBeVisible()
  await expect(shown(page, 'Ouverte')).toBeHidden()

  await awa.delete(`/users/${reader.id}/follow`)
  await expect(shown(page, 'Entre amis')).toBeHidden()
  await expect(shown(page, 'Pour tous')).toBeVisible()
  await awa.put(`/users/${reader.id}/block`)
  await expect(shown(page, 'Pour tous')).toBeHidden()
  await expect.poll(() => savedQueries(page)).not.toContain('Pour tous')
})
