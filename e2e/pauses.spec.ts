import { button, expect, expectAccessible, shown, test, untilLive } from './support'

test('a pause from the console shows before a member starts, and keeps what she typed', async ({
  member,
  openApp,
}) => {
  const awa = await member({ balance: 8_000 })
  const phone = await openApp(awa, 'wallet')
  await untilLive(phone)
  const desk = await openApp(null)
  await desk.goto('/console/providers')
  await desk.getByLabel('Name').fill('sample_first')
  await desk.getByLabel('Password').fill('play-money')
  await desk.getByLabel('Authenticator code').fill('123456')
  await button(desk, 'Sign in').click()

  async function change(name: string, action: 'Pause' | 'Reopen') {
    const card = desk.getByRole('article', { name })
    if (action === 'Pause') await card.getByText('Pause or reopen').click()
    await card.getByLabel('Your reason').fill('Outage')
    await card.getByRole('button', { name: action }).click()
    await expect(
      card.getByText(action === 'Pause' ? 'Paused' : 'Open', { exact: true }),
    ).toBeVisible()
    await expect(card.getByLabel('Your reason')).toHaveValue('')
  }

  await change('All money', 'Pause')
  await expect(desk.getByRole('alert')).toHaveText(/^All money is paused/)
  await expectAccessible(desk)
  await expect(shown(phone, 'Payments are paused for now. Your balance is kept.')).toBeVisible()
  await expect(button(phone, 'Send')).toBeDisabled()
  await change('All money', 'Reopen')

  await button(phone, 'Top up').click()
  const mtn = phone.getByRole('dialog').getByRole('button', { name: /MTN MoMo ··/ })
  await mtn.click()
  const amount = phone.getByLabel('Amount', { exact: true })
  await amount.fill('4500')
  await change('stand-in-mtn · top-ups', 'Pause')
  await expect(shown(phone, 'Paused for now')).toBeVisible()
  await expect(button(phone, 'Continue')).toBeHidden()
  await expectAccessible(phone)

  const other = await openApp(awa, 'wallet')
  await expect(shown(other, 'MTN MoMo: top-ups are paused for now.')).toBeVisible()
  await button(other, 'Top up').click()
  await expect(shown(other, 'Paused')).toBeVisible()

  await change('stand-in-mtn · top-ups', 'Reopen')
  await expect(amount).toHaveValue('4,500')
  await button(phone, 'Continue').click()
  await expect.poll(awa.balance).toBe(12_500)
})
