import { publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, shown, test } from './support'
import { follower } from './support/posts'

test('check 9: a story leaves the row after 25 hours', async ({ member, openApp }) => {
  const awa = await member()
  const page = await openApp(awa)
  await button(page, 'Add to your story').click()
  await page.getByLabel('Caption').fill('Au marché')
  await button(page, /^(Share|Publish)/).click()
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
  await expect(button(own, 'Watch your story')).toBeVisible()
  await own.clock.pauseAt(Date.now() + 60_000)
  await button(own, 'Watch your story').click()
  await button(own, 'Pause').click()
  await own.clock.resume()
  await expectAccessible(own)
  await button(own, '1 view').click()
  await expect(shown(own, 'Koffi Yao')).toBeVisible()
  await button(own, 'Back').click()
  await button(own, 'Delete story').click()
  await own.getByRole('dialog').getByRole('button', { name: 'Delete story' }).click()
  await expect(button(own, 'Add to your story')).toBeVisible()
  await expect(button(own, 'Watch your story')).toBeHidden()
})
