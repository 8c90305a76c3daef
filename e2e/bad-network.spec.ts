import { randomPhone, signInByCode } from '@snp/api/testing/client'
import { publish } from '@snp/api/testing/posts'
import { test as base, button, expect, shown, tapDigits } from './support'
import { openBadNetwork } from './support/bad-network'
import { message, write } from './support/chat'
import { finishSend, startSend, startTransfer } from './support/money'

const test = base.extend<{ network: Awaited<ReturnType<typeof openBadNetwork>> }>({
  async network({ server }, use) {
    const network = await openBadNetwork(server.url)
    await use(network)
    network.close()
  },
})

test('a newcomer signs up although every first reply is lost', async ({
  network,
  openApp,
  server,
}) => {
  const phone = randomPhone()
  const page = await openApp(null, '', { baseURL: network.url })
  await page.getByLabel('Phone number').fill(phone)
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toHaveText(/^No answer came, so it may or may not be done/)
  await button(page, 'Continue').click()

  await page.getByLabel('6-digit code').fill('123456')
  await button(page, 'Try again').click()

  await page.getByLabel('Name', { exact: true }).fill('Rokia Yeo')
  await page.getByLabel('Handle').fill(`r${phone.slice(4)}`)
  for (const name of ['Music', 'Football', 'Tech'])
    await page.getByRole('checkbox', { name }).click()
  // The profile was saved, which the app learns by itself when it catches up.
  await button(page, 'Continue').click()
  await tapDigits(page, '24682468')
  await expect(shown(page, 'Follow people to fill your feed')).toBeVisible()

  const elsewhere = await signInByCode(server.url, phone)
  await elsewhere.post('/auth/confirm', { pin: '2468' })
  expect((await elsewhere.get('/me')).body).toMatchObject({
    displayName: 'Rokia Yeo',
    hasPin: true,
  })
  expect((await elsewhere.get('/me/sessions')).body.items).toHaveLength(2)
  expect(network.lost).toEqual(expect.arrayContaining(['PUT /me/profile', 'POST /me/pin']))
})

test('a top-up and a send each happen once, and end on their receipts', async ({
  member,
  network,
  openApp,
}) => {
  const [awa, moussa] = [await member({ balance: 1_000 }), await member()]
  const page = await openApp(awa, 'wallet', { baseURL: network.url })
  await startTransfer(page, 'Top up', '9000')
  await expect(shown(page, 'Top-up complete')).toBeVisible()
  await button(page, 'Done').click()
  await startSend(page, moussa)
  await finishSend(page, '2500')
  await expect(shown(page, /has it$/)).toBeVisible()
  await button(page, 'Done').click()

  await expect(shown(page, '7,500')).toBeVisible()
  expect([await awa.balance(), await moussa.balance()]).toEqual([7_500, 2_500])
  expect(network.lost).toEqual(expect.arrayContaining(['POST /topups', 'POST /sends']))
})

test('a follow, a like, a comment, a message and a post each arrive once', async ({
  member,
  network,
  openApp,
}) => {
  const [awa, moussa] = [await member(), await member({ displayName: 'Moussa Diallo' })]
  const { id } = await publish(moussa)
  const read = async (path: string) => (await moussa.get(path)).body
  const page = await openApp(awa, `people/${moussa.id}`, { baseURL: network.url })
  await button(page, 'Follow: Moussa Diallo').click()
  await button(page, 'Post, Bonjour').click()
  await button(page, 'Like, 0 likes').click()
  await page.getByLabel('Add a comment').fill('Bravo')
  await button(page, 'Send comment').click()
  await expect(page.getByRole('alert')).toHaveText(/^No answer came, so it may or may not be done/)
  await button(page, 'Send comment').click()
  await expect(page.getByLabel('Add a comment')).toHaveValue('')
  await expect(button(page, 'Unlike, 1 like')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Following: Moussa Diallo')).toBeVisible()

  await button(page, 'Message').click()
  await write(page, 'Tu es là ?')
  network.cutSockets()
  await expect(message(page, 'Tu es là ?')).toContainText('Sent')
  await button(page, 'Back').click()
  await button(page, 'Back').click()

  await button(page, 'New').click()
  await button(page, 'Post').click()
  await page.getByLabel('Caption').fill('Jour de marché')
  await button(page, 'Share').click()
  await expect(shown(page, 'Your post is shared')).toBeVisible()

  expect(await read(`/posts/${id}`)).toMatchObject({ likeCount: 1, commentCount: 1 })
  expect((await read(`/users/${awa.id}/posts`)).items).toHaveLength(1)
  expect((await read('/conversations')).items).toMatchObject([{ unreadCount: 1 }])
  expect(await read(`/users/${awa.id}`)).toMatchObject({ followsYou: true })
})
