import { readFixture, upload, uploadPhoto } from '@snp/api/testing/media'
import { publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, shown, test } from './support'
import { holdBack } from './support/hold-back'
import { follower } from './support/posts'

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

  const release = await holdBack(page, /\/like$/)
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
  let isLost = false
  await page.route('**/comments', (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback()
    isLost = true
    return route.fetch().then(() => route.abort())
  })
  await button(page, 'Send comment').click()
  await expect(page.getByRole('alert')).toHaveText(/^No answer came, so it may or may not be done/)
  await button(page, 'Send comment').click()
  await expect(box).toHaveValue('')
  await expect(shown(page, 'Très beau <b>!</b>')).toBeVisible()
  expect((await awa.get(`/posts/${post.id}/comments`)).body.items).toHaveLength(1)
  await expectAccessible(page)

  await button(page, 'Back').click()
  await button(page, '1 comment').click()
  await button(page, 'Options for Koffi Yao’s comment').click()
  await button(page, 'Delete comment').click()
  await expect(shown(page, /cannot be undone/)).toBeVisible()
  expect((await awa.get(`/posts/${post.id}/comments`)).body.items).toHaveLength(1)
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
  // The field follows another device until she types, and then keeps her words.
  const field = page.getByRole('textbox', { name: 'Caption' })
  await expect(field).toHaveValue('Avant')
  await awa.patch(`/posts/${post.id}`, { caption: 'Ailleurs' })
  await expect(field).toHaveValue('Ailleurs')
  await field.fill('Après')
  await awa.patch(`/posts/${post.id}`, { caption: 'Encore ailleurs' })
  await expect(page.getByText('Encore ailleurs')).toBeAttached()
  await expect(field).toHaveValue('Après')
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

test('a profile opened by its handle shows its posts', async ({ member, openApp }) => {
  const awa = await member()
  await publish(awa, { caption: 'Au port' })
  const page = await openApp(await member(), `people/@${awa.handle}`)
  await expect(button(page, 'Post, Au port')).toBeVisible()
})
