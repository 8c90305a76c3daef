import { drawPhoto, readFixture } from '@snp/api/testing/media'
import { button, expect, expectAccessible, shown, test } from './support'
import { pick } from './support/picker'

const isUpload = (url) => url.pathname === '/uploads'
const isNewPost = (url) => url.pathname === '/posts'

/** Each is as wide as its number says, so that the order can be read back from the server. */
function photos(count) {
  return Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawPhoto(101 + index, 100).toBuffer(),
    })),
  )
}

async function video(name) {
  return { name, mimeType: 'video/mp4', buffer: await readFixture(name) }
}

async function postsOf(member) {
  return (await member.get(`/users/${member.id}/posts`)).body.items
}

test('ten photos go out in order, and only the one that failed is sent again', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa)
  let uploads = 0
  const diskFull = { status: 503, json: { code: 'storage_full', message: 'No room' } }
  await page.route(isUpload, (route) =>
    ++uploads === 4 ? route.fulfill(diskFull) : route.continue(),
  )
  await button(page, 'New').click()
  await button(page, 'Post').click()
  await expect(button(page, 'Share')).toBeDisabled()
  await pick(page, await photos(11))
  await expect(shown(page, /You can share 10 photos at a time/)).toBeVisible()

  await button(page, 'Move later').click()
  await button(page, 'Describe').click()
  await page.getByLabel('Description').fill('Le marché')
  await button(page, 'Done').click()
  await page.getByLabel('Caption').fill('Samedi à Cocody 🌞')
  await page.getByRole('radio', { name: 'Friends' }).click()
  await expectAccessible(page)
  await button(page, 'Share').click()

  await expect(shown(page, 'Your post is not shared yet')).toBeVisible()
  await expectAccessible(page)
  expect(await postsOf(awa)).toEqual([])
  await button(page, 'Try again').click()
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  await expect(shown(page, /Samedi à Cocody/)).toBeVisible()

  const [post, ...others] = await postsOf(awa)
  expect([uploads, others]).toEqual([11, []])
  expect(post).toMatchObject({ caption: 'Samedi à Cocody 🌞', audience: 'friends' })
  expect(post.media.map(({ width }) => width - 100)).toEqual([2, 1, 3, 4, 5, 6, 7, 8, 9, 10])
  expect(post.media[1].altText).toBe('Le marché')
})

test('a video that is too long is refused at once, and a short one plays', async ({
  member,
  openApp,
}) => {
  const page = await openApp(await member(), 'new/post')
  await expectAccessible(page)
  await pick(page, [await video('too-long.mp4')])
  await expect(shown(page, 'This recording is too long. The limit is 60 seconds.')).toBeVisible()
  await pick(page, [await video('clip.mp4')])
  await button(page, 'Share').click()
  await expect(shown(page, 'Your post is shared')).toBeVisible()

  // A browser does not say whether its data is free, so the feed waits for a tap.
  await button(page, /^Play/).click()
  const player = page.locator('video[src*="grant="]')
  await expect.poll(() => player.evaluate((video) => video.currentTime)).toBeGreaterThan(0.5)
})

test('a story’s draft survives a restart, and its photo is compressed', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'new/story')
  const buffer = await drawPhoto(3000, 2000).withMetadata({ orientation: 6 }).toBuffer()
  await pick(page, [{ name: 'camera.jpg', mimeType: 'image/jpeg', buffer }], 'Take a photo')
  await expect(page.getByRole('radio', { name: 'Photo 1 of 1' })).toBeVisible()
  await page.getByLabel('Caption').fill('a'.repeat(2201))
  await expect(shown(page, 'Use at most 2,200 characters.')).toBeVisible()
  await expect(button(page, 'Share')).toBeDisabled()
  await page.getByLabel('Caption').fill('Bonjour')

  await page.reload()
  await expect(page.getByLabel('Caption')).toHaveValue('Bonjour')
  await button(page, 'Share').click()
  await expect(shown(page, 'Your story is shared')).toBeVisible()
  expect((await awa.get('/stories')).body.items[0].stories).toMatchObject([
    { caption: 'Bonjour', media: [{ width: 1440, height: 2160 }] },
  ])
})

test('a post whose reply was lost is made once, also after a restart', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'new/post')
  await page.route(isNewPost, async (route) => {
    await route.fetch()
    await route.abort('connectionreset')
  })
  await pick(page, await photos(1))
  await button(page, 'Share').click()
  await expect(shown(page, 'Waiting for confirmation')).toBeVisible()
  await expect(button(page, 'Edit')).toBeHidden()

  await page.unrouteAll({ behavior: 'wait' })
  await page.reload()
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  expect(await postsOf(awa)).toHaveLength(1)
})

test('a stopped post can be edited, and files that expired meanwhile are sent again', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'new/post')
  let uploads = 0
  await page.route(isUpload, (route) => (++uploads === 2 ? undefined : route.continue()))
  await pick(page, await photos(3))
  await button(page, 'Share').click()
  await expect(shown(page, '1 of 3 sent')).toBeVisible()
  await expect.poll(() => uploads).toBe(2)
  await button(page, 'Stop sending').click()
  await awa.post('/stand-in/clock', { advanceSeconds: 25 * 3600 })

  await button(page, 'Edit').click()
  await page.getByRole('radio', { name: 'Photo 2 of 3' }).click()
  await button(page, 'Remove').click()
  await button(page, 'Share').click()
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  expect(await postsOf(awa)).toMatchObject([{ media: [{ width: 101 }, { width: 103 }] }])
})
