import { drawPhoto, uploadPhoto } from '@snp/api/testing/media'
import { canvasWith, publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, shown, test, untilLive } from './support'
import { message } from './support/chat'
import { pick } from './support/picker'
import { follower } from './support/posts'

test('check 9: a story leaves the row after 25 hours', async ({ member, openApp }) => {
  const awa = await member()
  const page = await openApp(awa)
  await button(page, 'Add to your story').click()
  await button(page, 'Tap to write').click()
  await page.getByRole('textbox', { name: 'Text' }).fill('Au marché')
  await button(page, 'Done').click()
  await button(page, 'Share').click()
  await expect(button(page, 'Watch your story')).toBeVisible()

  await awa.post('/stand-in/clock', { advanceSeconds: 25 * 3_600 })
  const fatou = await member({ displayName: 'Fatou Sow' })
  await awa.put(`/users/${fatou.id}/follow`)
  await publish(fatou, { kind: 'story' })
  await page.reload()
  await expect(button(page, 'New story from Fatou Sow')).toBeVisible()
  await expect(button(page, 'Watch your story')).toBeHidden()
})

test('stories answer to time, taps, holds and swipes, and the author sees who watched', async ({
  member,
  openApp,
}) => {
  const fatou = await member({ displayName: 'Fatou Sow' })
  const awa = await member({ displayName: 'Awa Koné' })
  await publish(fatou, { kind: 'story', caption: 'Chez Fatou' })
  for (const caption of ['Un', 'Deux', 'Trois']) await publish(awa, { kind: 'story', caption })
  const page = await openApp(await follower(member, awa, fatou), '', { hasTestClock: true })
  await expect(button(page, 'New story from Awa Koné')).toBeVisible()
  const swipe = async (dx: number, dy: number) => {
    await page.mouse.move(200, 400)
    await page.mouse.down()
    await page.mouse.move(200 + dx, 400 + dy, { steps: 3 })
    await page.mouse.up()
  }
  await untilLive(page)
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

  const own = await openApp(fatou, '', { hasTestClock: true })
  await expect(button(own, 'Watch your story')).toBeVisible()
  await untilLive(own)
  await own.clock.pauseAt(Date.now() + 60_000)
  await button(own, 'Watch your story').click()
  await button(own, 'Pause').click()
  await own.clock.resume()
  await expectAccessible(own)
  await button(own, '1 view').click()
  await expect(shown(own, 'Koffi Yao')).toBeVisible()
  await button(own, 'Back').click()
  await button(own, 'Story options').click()
  await button(own, 'Delete story').click()
  await expect(shown(own, /It goes now/)).toBeVisible()
  await own.getByRole('dialog').getByRole('button', { name: 'Delete story' }).click()
  await expect(button(own, 'Add to your story')).toBeVisible()
  await expect(button(own, 'Watch your story')).toBeHidden()
})

/** Where a text stands on the canvas, and how large it is, in hundredths of the canvas's width. */
async function placeOf(page, text: string | RegExp) {
  const canvas = await page.getByTestId('canvas').filter({ visible: true }).last().boundingBox()
  const { x, y, width, height } = await shown(page, text).boundingBox()
  return [x - canvas.x, y - canvas.y, width, height].map((length) => (100 * length) / canvas.width)
}

const near = (place: number[]) => place.map((length) => expect.closeTo(length, 0))

test('a story is made on a canvas, looks the same on a small phone, and is answered', async ({
  member,
  openApp,
}) => {
  const awa = await member({ displayName: 'Awa Koné' })
  const ami = await member({ displayName: 'Aminata Touré', handle: 'aminata_st' })
  await awa.put(`/users/${ami.id}/follow`)
  const koffi = await follower(member, awa)
  const page = await openApp(awa, 'new/story')
  await expectAccessible(page)
  await pick(page, [
    { name: 'wax.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto(900, 1600).toBuffer() },
  ])

  await expect(button(page, 'Share')).toBeEnabled()

  const words = 'Nouveau pagne tissé à la main, arrivé ce matin'
  await button(page, 'Add text').click()
  await page.getByRole('textbox', { name: 'Text' }).fill(words)
  await button(page, 'Larger').click()
  await page.getByRole('radio', { name: 'Yellow' }).click()
  await expectAccessible(page)
  await button(page, 'Done').click()
  const [, yBefore] = await placeOf(page, words)
  await shown(page, words).hover()
  await page.mouse.down()
  await page.mouse.move(195, 260, { steps: 8 })
  await page.mouse.up()
  await button(page, 'Mention someone').click()
  await button(page, 'Mention Aminata Touré, @aminata_st').click()
  await button(page, 'Done').click()
  await button(page, 'Add a price').click()
  await page.getByLabel('Price in XOF').fill('12500')
  await button(page, 'Done').click()
  const made = await placeOf(page, words)
  expect(made[1]).toBeLessThan(yBefore - 30)
  await button(page, 'Share').click()
  await expect(shown(page, 'Your story is shared')).toBeVisible()
  const [story] = (await awa.get('/stories')).body.items[0].stories
  expect(story).toMatchObject({
    price: 12_500,
    caption: `${words}\n@aminata_st`,
    canvas: { fit: 'cover', texts: [{ ink: 'yellow', size: 43 }, {}] },
  })

  const small = await openApp(koffi, '', { viewport: { width: 320, height: 568 } })
  await button(small, 'New story from Awa Koné').click()
  await button(small, 'Pause').click()
  await expect.poll(() => placeOf(small, words)).toEqual(near(made))
  await expectAccessible(small)
  await small.getByRole('link', { name: '@aminata_st' }).click()
  await expect(small).toHaveURL(new RegExp(`people/${ami.id}`))
  await button(small, 'Back').click()
  await button(small, 'Reply').click()
  await small.getByRole('textbox', { name: 'Reply to Awa Koné' }).fill('Il en reste ?')
  await expectAccessible(small)
  await button(small, 'Send the reply').click()
  await expect(shown(small, 'Sent to Awa Koné')).toBeVisible()
  await button(small, 'React with ❤️').click()
  await button(small, 'Pay 12,500').click()
  await expect(small).toHaveURL(new RegExp(`postId=${story.id}.*amount=12500`))

  await page.goto(`/app/chats/${koffi.id}`)
  for (const text of ['Il en reste ?', '❤️']) await expect(message(page, text)).toContainText(words)
  await message(page, '❤️').getByRole('button', { name: 'Your story' }).click()
  await button(page, 'Pause').click()
  await button(page, 'Mark as sold').click()
  await small.goBack()
  await expect(shown(small, 'Sold')).toBeVisible()
  await expect(button(small, 'Pay 12,500')).toBeHidden()

  // Aminata follows nobody, and reaches it by her alert.
  const mentioned = await openApp(ami, 'notifications')
  await button(mentioned, /Awa Koné mentioned you in a story/).click()
  await expect(button(mentioned, 'Story options')).toBeVisible()

  await awa.post('/stand-in/clock', { advanceSeconds: 25 * 3_600 })
  await page.goto(`/app/chats/${koffi.id}`)
  await expect(message(page, 'Il en reste ?')).toContainText('This story has ended')
  await expect(page.getByText(words)).toHaveCount(0)
})

test('the viewer says what is wrong, cuts nothing off, and skips nothing', async ({
  member,
  openApp,
}) => {
  const awa = await member({ displayName: 'Awa Koné' })
  const tell = (fields) => publish(awa, { kind: 'story', caption: '', ...fields })
  const mediaKeys = [await uploadPhoto(awa), await uploadPhoto(awa), await uploadPhoto(awa)]
  await tell({ mediaKeys })
  const lines = Array.from({ length: 22 }, (_, index) => `Ligne ${index + 1}`).join('\n')
  await tell({ caption: lines })
  const removed = await tell({ canvas: canvasWith('Retirée') })
  for (const number of [6, 7, 8, 9]) await tell({ canvas: canvasWith(`Story ${number}`) })
  const page = await openApp(await follower(member, awa), '', {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  })
  await untilLive(page)
  const bar = (position) => page.getByRole('progressbar', { name: `Story ${position} of 9` })
  const next = () => button(page, 'Next').press('Enter')
  await page.route(new RegExp(mediaKeys[2]), (route) => route.abort())

  await button(page, 'New story from Awa Koné').click()
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).match(/seen-stories.*/)?.[0]))
    .toContain(mediaKeys[0])
  await button(page, 'Pause').click()
  for (const colorScheme of ['light', 'dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('body')).toHaveClass(`t_${colorScheme}`)
    await expect(shown(page, 'Awa Koné')).toHaveCSS('color', 'rgb(255, 255, 255)')
  }
  await button(page, 'Close').click()
  await button(page, 'New story from Awa Koné').click()
  await expect(bar(2)).toBeVisible()

  await next()
  await expect(shown(page, 'This story did not load')).toBeVisible()
  await page.context().setOffline(true)
  await expect(shown(page, "You're offline")).toBeVisible()
  await page.unrouteAll()
  await page.context().setOffline(false)
  await expect(button(page, 'Next story')).toBeHidden()

  await next()
  await expect(bar(4)).toBeVisible()
  await expect
    .poll(async () => (await placeOf(page, /^Ligne 1.*Ligne 22$/s))[1])
    .toBeGreaterThan(20)
  const [, top, , height] = await placeOf(page, /^Ligne 1.*Ligne 22$/s)
  expect(top + height).toBeLessThan((100 * 16) / 9)

  await next()
  await button(page, 'Pause').click()
  await awa.delete(`/posts/${removed.id}`)
  await expect(shown(page, 'This story has ended')).toBeVisible()
  await button(page, 'Next story').click()
  // The row holds five of her stories, and the viewer has read the others.
  for (const number of [6, 7, 8, 9]) {
    await expect(shown(page, `Story ${number}`)).toBeVisible()
    await next()
  }
  await expect(button(page, 'Add to your story')).toBeVisible()
})
