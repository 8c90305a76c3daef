import { pin, randomPhone } from '@snp/api/testing/client'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { rows } from './support/money'
import { signInOnScreen } from './support/sign-in'

const inPairs = (phone: string) => phone.slice(4).replace(/\d\d(?=\d)/g, '$& ')

/** From the Wallet tab to Review. */
async function reviewPaymentTo(page, phone: string) {
  await button(page, 'Send').click()
  await page.getByLabel('Number, name or @handle').click()
  await page.keyboard.insertText(inPairs(phone))
  await page
    .getByRole('dialog')
    .getByRole('button', { name: inPairs(phone) })
    .click()
  await tapDigits(page, '5000')
  await button(page, 'Continue').click()
}

test('five taps pay a stranger, who signs up from the text while the sender watches', async ({
  member,
  openApp,
}) => {
  const [yao, phone] = [
    await member({ displayName: 'Yao Kouassi', balance: 10_000 }),
    randomPhone(),
  ]
  const sender = await openApp(yao, 'wallet')
  await sender.evaluate(() => {
    window.taps = 0
    const count = ({ target }) => /^\d$/.test(target.textContent) || window.taps++
    document.addEventListener('pointerdown', count, true)
  })
  await reviewPaymentTo(sender, phone)
  await expect(shown(sender, /If nobody accepts, it comes back on/)).toBeVisible()
  await button(sender, 'Send 5,000 XOF').click()
  await tapDigits(sender, pin)
  await expect(shown(sender, 'Waiting to be accepted')).toBeVisible()
  expect(await sender.evaluate(() => window.taps)).toBe(5)
  await expect(button(sender, 'Share the receipt')).toBeHidden()

  const texts = async () =>
    (await yao.get(`/stand-in/sms?phone=${encodeURIComponent(phone)}`)).body.items
  await expect.poll(texts).toHaveLength(1)
  const [link] = (await texts())[0].text.match(/\/c\/\w+/)
  const stranger = await openApp(null, `..${link}`)
  await expect(stranger.getByRole('main')).toContainText(/5,000 XOF.*From Yao,.*not yours until/)
  await stranger.getByRole('link', { name: 'Continue to accept it' }).click()
  await expect(shown(stranger, /the number that the money was sent to/)).toBeVisible()
  await signInOnScreen(stranger, { phone })
  await stranger.getByLabel('Name', { exact: true }).fill('Awa Koné')
  await stranger.getByLabel('Handle').fill(`awa${phone.slice(-8)}`)
  for (const name of ['Music', 'Football', 'Tech'])
    await stranger.getByRole('checkbox', { name }).click()
  await button(stranger, 'Continue').click()
  await tapDigits(stranger, '24682468')
  await expect(shown(stranger, 'Yao Kouassi')).toBeVisible()
  await expectAccessible(stranger)
  const loseReply = (route) => route.fetch().then(() => route.abort())
  await stranger.route('**/accept', loseReply, { times: 1 })
  await button(stranger, 'Accept 5,000 XOF').dblclick()

  await expect(shown(stranger, 'From Yao Kouassi')).toBeVisible()
  await expect(shown(sender, 'Awa Koné has it')).toBeVisible()
  await expect(sender.getByRole('listitem')).toHaveText([
    /Requested/,
    /Left your wallet/,
    /Accepted by Awa Koné/,
    /Delivered/,
  ])
})

test('a cancel and an expiry bring the money back, live on both phones', async ({
  member,
  openApp,
}) => {
  const [yao, awa] = await Promise.all([member({ balance: 10_000 }), member()])
  await yao.pay('/sends', { phone: awa.phone, amount: 3_000, pin })
  await yao.pay('/sends', { phone: awa.phone, amount: 2_000, pin })
  const [sender, recipient] = await Promise.all([openApp(yao, 'wallet'), openApp(awa, 'wallet')])
  await button(recipient, /Several payments are waiting/).click()
  await expect(button(recipient, /^Accept/)).toHaveCount(2)
  await Promise.all([untilLive(sender), untilLive(recipient)])

  await rows(sender).first().click()
  await button(sender, 'Cancel payment').click()
  await button(sender, 'Take it back').click()
  await expect(shown(sender, 'You cancelled it')).toBeVisible()
  await expect(button(recipient, 'Accept 2,000 XOF')).toBeHidden()

  await button(sender, 'Done').click()
  await rows(sender).filter({ hasText: 'Waiting' }).click()
  await expect(shown(sender, 'Not accepted yet')).toBeVisible()
  await yao.post('/stand-in/clock', { advanceSeconds: 7 * 86_400 })
  await expect(shown(sender, 'Not accepted in 7 days')).toBeVisible()
  await expect(shown(recipient, 'No money is waiting')).toBeVisible()
  expect([await yao.balance(), await awa.balance()]).toEqual([10_000, 0])
})

test('a mobile money account is paid after its holder’s name is confirmed', async ({
  member,
  openApp,
}) => {
  const [yao, phone] = [await member({ balance: 10_000 }), randomPhone()]
  const { holderName } = (await yao.post('/methods/lookup', { kind: 'mtn', msisdn: phone })).body
  const page = await openApp(yao, 'wallet')
  await reviewPaymentTo(page, phone)
  await button(page, 'Pay into MTN MoMo instead').click()
  await expect(shown(page, holderName)).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Send 5,000 XOF').click()
  await tapDigits(page, pin)
  await expect(shown(page, `${holderName} has it`)).toBeVisible()
  await expect(shown(page, `+225 ${inPairs(phone)}`)).toBeVisible()

  await button(page, 'Done').click()
  await button(page, 'Send').click()
  await page.getByRole('dialog').getByRole('button', { name: holderName }).click()
  await button(page, '5,000').click()
  await button(page, 'Continue').click()
  await button(page, 'Send 5,000 XOF').click()
  await expect(shown(page, /less than two minutes ago/)).toBeVisible()
  expect(await yao.balance()).toBe(5_000)
})
