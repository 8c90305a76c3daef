import { createClient, randomPhone } from '@snp/api/testing/client'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { signInOnScreen } from './support/sign-in'

test('money for a closed app goes by SMS and greets its return, and an open app gets no SMS', async ({
  member,
  openApp,
}) => {
  const [yao, awa] = await Promise.all([member({ displayName: 'Yao', balance: 90_000 }), member()])
  async function textsAfterAMinute() {
    await yao.post('/stand-in/clock', { advanceSeconds: 61 })
    const { items } = (await yao.get(`/stand-in/sms?phone=${awa.phone}`)).body
    return items.map(({ text }) => text).filter((text) => !text.includes('code'))
  }
  await yao.send(awa, 25_000)
  const texts = [`SNP: @${yao.handle} sent you 25,000 XOF.`]
  expect(await textsAfterAMinute()).toEqual(texts)

  const page = await openApp(awa)
  const mark = page.getByLabel('Money has come in')
  await expect(shown(page, 'While you were away: +25,000 from Yao')).toBeVisible()
  await expect(mark).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Wallet').click()
  await expect(mark).toHaveCount(0)
  await button(page, 'Feed').click()

  await untilLive(page)
  const reported = page.waitForResponse(/notifications\/shown/)
  await yao.send(awa, 1_000)
  await reported
  await expect(mark).toBeVisible()
  await expect.poll(async () => (await awa.get('/notifications/away')).body.away).toBeNull()
  expect(await textsAfterAMinute()).toEqual(texts)
  await expect(page.getByText('While you were away')).toHaveCount(0)
})

test('a pay link survives sign-up, and a short balance ends in a delivered payment', async ({
  server,
  member,
  openApp,
}) => {
  const yao = await member({ displayName: 'Yao Kouassi' })
  const page = await openApp(null, `send?to=${yao.id}&amount=7500`)
  await expect(shown(page, 'Pay Yao Kouassi')).toBeVisible()
  await expect(shown(page, '7,500')).toBeVisible()
  await signInOnScreen(page, { phone: randomPhone().replace('+22505', '+22507') })
  await page.getByLabel('Name', { exact: true }).fill('Adjoua Brou')
  await expect(page.getByLabel('Handle')).toHaveValue(/^adjoua/)
  for (const name of ['Music', 'Languages', 'Wrestling'])
    await page.getByRole('checkbox', { name }).click()
  await button(page, 'Continue').click()
  await tapDigits(page, '24682468')

  await expect(shown(page, /^Insufficient balance/)).toBeVisible()
  const { token } = JSON.parse(await page.evaluate(() => sessionStorage.getItem('session')))
  const adjoua = createClient(server.url, token)
  await adjoua.post('/stand-in/provider', { outcome: 'PENDING' })
  async function settle(outcome) {
    await expect(
      shown(page, /^Once this arrives, you will review your send of 7,500/),
    ).toBeVisible()
    const id = page.url().split('/').at(-1)
    // The app is closed before the money comes.
    if (outcome === 'SUCCESSFUL') await page.goto('/health')
    await adjoua.post(`/stand-in/transactions/${id}`, { outcome })
  }
  await page.getByLabel('Add a note').fill('Pagne')
  await button(page, '7,500 short: top up and send').click()
  await expect(shown(page, 'Orange Money')).toBeVisible()
  await expectAccessible(page)
  let links = 0
  await page.route('**/methods', (route) =>
    route.request().method() === 'POST' && ++links === 1
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  )
  await button(page, 'Link and top up 7,500 XOF').click()
  await settle('FAILED')
  await button(page, 'Try again').click()
  await button(page, 'Top up 7,500 XOF').click()
  await settle('SUCCESSFUL')

  await page.goto('/app/')
  await expect(shown(page, 'Pagne')).toBeVisible()
  await button(page, 'Send 7,500 XOF').click()
  expect(await yao.balance()).toBe(0)
  await tapDigits(page, '2468')
  await expect(shown(page, 'Yao Kouassi has it')).toBeVisible()
  expect(await yao.balance()).toBe(7_500)
})
