import { colourOf, drawPhoto, readFixture } from '@snp/api/testing/media'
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

test('a story’s draft survives a restart, never becomes a post’s, and its photos are compressed', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'new/story')
  const buffer = await drawPhoto(3000, 2000).withMetadata({ orientation: 6 }).toBuffer()
  await pick(page, [...(await photos(1)), { name: 'camera.jpg', mimeType: 'image/jpeg', buffer }])
  await expect(page.getByRole('radio', { name: 'Story 2 of 2' })).toBeChecked()
  await button(page, 'Add text').click()
  const text = page.getByRole('textbox', { name: 'Text' })
  await text.fill('a'.repeat(2201))
  await expect(shown(page, 'Use at most 2,200 characters.')).toBeVisible()
  await expect(button(page, 'Done')).toBeDisabled()
  await text.fill('Bonjour')

  await page.goto('/app/new/post')
  await expect(page.getByLabel('Caption')).toHaveValue('')
  await expect(button(page, 'Share')).toBeDisabled()
  await page.goto('/app/new/story')
  await button(page, 'Share 2').click()
  await expect
    .poll(async () => (await awa.get('/stories')).body.items[0]?.stories)
    .toMatchObject([
      { caption: '', media: [{ width: 101 }] },
      { caption: 'Bonjour', media: [{ width: 1440, height: 2160 }] },
    ])
})

test('a story’s draft and a waiting story that 0.1.0 saved are both sent', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'wallet')
  const story = { kind: 'story', audience: 'friends', items: [] }
  const waiting = {
    ...story,
    caption: 'En attente',
    clientId: crypto.randomUUID(),
    isInDoubt: false,
    halt: { cause: 'interrupted' },
  }
  const saved = {
    draft: { draft: { ...story, caption: 'Brouillon' }, isPicking: false },
    'post-outbox': { outgoing: [waiting] },
  }
  await page.goto('/health')
  for (const [name, state] of Object.entries(saved)) {
    await page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [`member/${awa.id}/store/${name}`, JSON.stringify({ state, version: 0 })],
    )
  }
  await page.goto('/app/new/story')
  await expect(shown(page, 'Brouillon')).toBeVisible()
  await expect(shown(page, 'Your story is shared')).toBeVisible()
  await button(page, 'Share').click()
  await expect
    .poll(async () => (await awa.get('/stories')).body.items[0].stories)
    .toMatchObject(['En attente', 'Brouillon'].map((caption) => ({ caption, audience: 'friends' })))
})

test('a photo is turned and cropped as its frame showed', async ({ member, openApp }) => {
  const awa = await member()
  const page = await openApp(awa, 'new/post')
  const blueLeft = { input: await drawPhoto(400, 400, '#0000ff').toBuffer(), gravity: 'west' }
  const buffer = await drawPhoto(800, 400, '#ff0000').composite([blueLeft]).toBuffer()
  await pick(page, [{ name: 'wide.jpg', mimeType: 'image/jpeg', buffer }])
  await button(page, 'Crop and turn').click()
  await button(page, 'Turn').click()
  await page.getByRole('radio', { name: '1:1' }).click()
  await expectAccessible(page)
  // The blue half is now on top, and dragging down brings it into the frame.
  await page.mouse.move(195, 200)
  await page.mouse.down()
  await page.mouse.move(195, 600, { steps: 8 })
  await page.mouse.up()
  await button(page, 'Done').click()
  await button(page, 'Share').click()
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  const [{ media }] = await postsOf(awa)
  expect(media).toMatchObject([{ width: 400, height: 400 }])
  const [red, , blue] = await colourOf((await awa.get(media[0].url)).bytes)
  expect([red < 15, blue > 240]).toEqual([true, true])
})

test('words shared offline can be edited, outlast a look at the bin, and go by themselves', async ({
  member,
  openApp,
}) => {
  const awa = await member()
  const page = await openApp(awa, 'new/post')
  await page.getByLabel('Caption').fill('Bonjor')
  await page.context().setOffline(true)
  await button(page, 'Share').click()
  await button(page, 'Edit').click()
  await page.getByLabel('Caption').fill('Bonjour')
  await button(page, 'Share').click()
  await button(page, 'Discard').click()
  await expect(page.getByText(/may have been shared/)).toHaveCount(0)
  await button(page, 'Cancel').click()
  await page.context().setOffline(false)
  await expect(shown(page, 'Your post is shared')).toBeVisible()
  expect(await postsOf(awa)).toMatchObject([{ caption: 'Bonjour' }])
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
