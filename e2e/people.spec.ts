import { drawPhoto } from '@snp/api/testing/media'
import { befriend } from '@snp/api/testing/people'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { holdBack } from './support/hold-back'

test('a newcomer finds someone by interest, becomes their friend and pays them', async ({
  member,
  openApp,
}) => {
  const farmer = await member({ displayName: 'Issa Zongo', interests: ['farming', 'art', 'news'] })
  await member({ displayName: 'Lamine Sarr' })
  const newcomer = await member({ displayName: 'Rokia Yeo', balance: 10_000 })
  const page = await openApp(newcomer, 'discover')
  const farmerPage = await openApp(farmer, `people/${newcomer.id}`)
  await expect(button(farmerPage, 'Follow: Rokia Yeo')).toBeVisible()

  await button(page, 'Farming').click()
  await button(page, 'Follow: Issa Zongo').click()
  await expect(button(page, 'Following: Issa Zongo')).toBeVisible()
  await expect(page.getByText('Lamine Sarr').filter({ visible: true })).toHaveCount(0)
  await expectAccessible(page)

  await Promise.all([untilLive(page), untilLive(farmerPage)])
  await button(farmerPage, 'Follow back: Rokia Yeo').click()
  await expect(shown(page, 'You and Issa Zongo are now friends')).toBeVisible()
  await expect(button(page, 'Friends: Issa Zongo')).toBeVisible()

  await shown(page, 'Issa Zongo').click()
  await expect(button(page, '1 Friend')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Send money').click()
  await button(page, '2,500').click()
  await button(page, 'Continue').click()
  await button(page, /^Send 2,500/).click()
  await tapDigits(page, '1234')
  await expect(shown(farmerPage, 'Rokia Yeo sent you 2,500 XOF')).toBeVisible()
  expect([await newcomer.balance(), await farmer.balance()]).toEqual([7_500, 2_500])
})

test('suggestions whose order has lapsed are ranked again', async ({ member, openApp }) => {
  const interests = ['fashion', 'cooking', 'travel']
  const me = await member({ interests })
  await member({ interests, displayName: 'Second Sample' })
  await member({ interests, displayName: 'First Sample' })
  const page = await openApp(me, 'wallet')
  const lapsed = Buffer.from(JSON.stringify([crypto.randomUUID(), 1])).toString('base64url')
  let hasLapsed = false
  await page.route(/\/discover(\?|$)/, (route) => {
    const url = new URL(route.request().url())
    if (!hasLapsed) url.searchParams.set('limit', '1')
    if (!hasLapsed && url.searchParams.has('cursor')) {
      url.searchParams.set('cursor', lapsed)
      hasLapsed = true
    }
    return route.continue({ url: url.href })
  })
  const refused = page.waitForResponse((reply) => reply.status() === 422)
  await button(page, 'Discover').click()
  expect((await (await refused).json()).code).toBe('suggestions_expired')
  await expect(button(page, 'Follow: Second Sample')).toBeVisible()
})

test('the last tap on Follow wins, and a refusal rolls back', async ({ member, openApp }) => {
  const [me, other] = [await member(), await member({ displayName: 'Khady Faye' })]
  const page = await openApp(me, `people/@${other.handle}`)
  const isFollowed = async () => (await me.get(`/users/${other.id}`)).body.isFollowing
  const release = await holdBack(page, /\/follow$/)
  for (const label of ['Follow', 'Following', 'Follow', 'Following', 'Follow']) {
    await button(page, `${label}: Khady Faye`).click()
  }
  await expect(button(page, '1 Follower')).toBeVisible()
  await button(page, 'Following: Khady Faye').click()
  const undone = page.waitForResponse((reply) => reply.request().method() === 'DELETE')
  release()
  await undone
  await expect(button(page, '0 Followers')).toBeVisible()
  expect(await isFollowed()).toBe(false)

  const releaseAgain = await holdBack(page, /\/follow$/)
  await button(page, 'Follow: Khady Faye').click()
  await expect(button(page, 'Following: Khady Faye')).toBeVisible()
  await other.put(`/users/${me.id}/block`)
  releaseAgain()
  await expect(shown(page, 'This is not available.')).toBeVisible()
  await expect(button(page, 'Following: Khady Faye')).toHaveCount(0)
})

test('search keeps the newest reply, and remembers what was opened', async ({
  member,
  openApp,
}) => {
  const interests = ['gaming', 'comedy', 'dance']
  await member({ displayName: 'Edwige Dossou', interests })
  await member({ displayName: 'Mawuli Lawson' })
  const page = await openApp(await member({ interests }), 'discover')
  const release = await holdBack(page, /discover\?q=edwige/)
  const asked = page.waitForRequest(/discover\?q=edwige/)
  await page.getByLabel('Name, word or #tag').fill('edwige')
  await asked
  await page.getByLabel('Name, word or #tag').fill('lawsno')
  await expect(shown(page, 'Mawuli Lawson')).toBeVisible()
  release()
  await shown(page, 'Mawuli Lawson').click()
  await button(page, 'Back').click()
  await expect(page.getByText('Edwige Dossou')).toHaveCount(0)

  await page.reload()
  await button(page, 'Stop suggesting Edwige Dossou').click()
  await expect(button(page, 'Follow: Edwige Dossou')).toHaveCount(0)
  await button(page, 'Undo').click()
  await expect(button(page, 'Follow: Edwige Dossou')).toBeVisible()
  await page.getByLabel('Name, word or #tag').click()
  await expect(button(page, 'lawsno')).toBeVisible()
})

test('a follower is removed, and another is reported and blocked', async ({ member, openApp }) => {
  const me = await member()
  for (const displayName of ['Modibo Sylla', 'Hamidou Agbo']) {
    await (await member({ displayName })).put(`/users/${me.id}/follow`)
  }
  const page = await openApp(me, `people/${me.id}`)
  await button(page, '2 Followers').click()
  await expect(shown(page, 'Modibo Sylla')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Remove follower: Modibo Sylla').click()
  await button(page, 'Remove follower').click()
  await expect(page.getByText('Modibo Sylla').filter({ visible: true })).toHaveCount(0)

  await shown(page, 'Hamidou Agbo').click()
  await button(page, 'More about Hamidou Agbo').click()
  await button(page, 'Report').click()
  await page.getByRole('radio', { name: 'Scam or fraud' }).click()
  await expectAccessible(page)
  await button(page, 'Send report').click()
  await expect(shown(page, 'Thank you. Support will review it.')).toBeVisible()

  // No list is read again, so the row can only have been taken out on the phone.
  await holdBack(page, /\/(followers|discover)/)
  await button(page, 'More about Hamidou Agbo').click()
  await button(page, 'Block').click()
  await expect(shown(page, /will no longer see/)).toBeVisible()
  await button(page, 'Block').click()
  await expect(shown(page, 'Nobody here yet')).toBeVisible()
})

test('a profile gets a photo and a free handle, and asks before losing edits', async ({
  member,
  openApp,
}) => {
  const [me, other] = [await member(), await member()]
  const page = await openApp(me, `people/${me.id}`)
  await button(page, 'Edit').click()
  await page.getByLabel('Handle', { exact: true }).fill(other.handle)
  await expect(shown(page, 'This handle is taken.')).toBeVisible()
  await page.getByLabel('Handle', { exact: true }).fill(`new${me.handle}`)
  await expect(shown(page, 'This handle is free.')).toBeVisible()
  await button(page, 'Back').click()
  await expect(shown(page, 'Your changes have not been saved.')).toBeVisible()
  await button(page, 'Cancel').click()

  await button(page, 'Add a photo').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose from gallery').click()
  const buffer = await drawPhoto(900, 600).toBuffer()
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer })
  await expect(button(page, 'Change photo')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Save').click()
  await expect(shown(page, `@new${me.handle}`)).toBeVisible()
  expect((await other.get(`/users/${me.id}`)).body.avatarUrl).toMatch(/^\/media\//)
})

test('friends follow a request live, paid or declined', async ({ member, openApp }) => {
  const asker = await member({ displayName: 'Coumba Diop' })
  const payer = await member({ displayName: 'Amadou Keïta', balance: 10_000 })
  await befriend(asker, payer)
  const payerPage = await openApp(payer, 'wallet')
  const page = await openApp(asker, 'wallet')
  await button(page, 'Requests').click()
  await button(page, 'Request money').click()
  await shown(page, 'Amadou Keïta').click()
  await expect(shown(page, 'From 100 to 500,000 XOF')).toBeVisible()
  await button(page, '5,000').click()
  await page.getByLabel('Add a note').fill('Rent')
  await button(page, 'Send request').click()
  await expect(button(page, 'Cancel request')).toBeVisible()
  await expectAccessible(page)

  await shown(payerPage, 'Asks you to pay').click()
  await button(payerPage, 'Review and pay').click()
  await button(payerPage, /^Send 5,000/).click()
  await tapDigits(payerPage, '1234')
  await expect(button(page, 'See the receipt')).toBeVisible()
  expect([await asker.balance(), await payer.balance()]).toEqual([5_000, 5_000])

  await Promise.all([untilLive(page), untilLive(payerPage)])
  await payer.pay('/requests', { payerId: asker.id, amount: 1_000 })
  await shown(page, 'Amadou Keïta asks you for 1,000 XOF').click()
  await button(page, 'Decline').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click()
  await expect(shown(payerPage, 'Coumba Diop declined your request for 1,000 XOF')).toBeVisible()
})
