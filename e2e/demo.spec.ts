import { button, expect, shown, tapDigits, test, watchPolicy } from './support'
import { enterAmount } from './support/money'

test.use({ isSeeded: true, viewport: { width: 1280, height: 900 }, locale: 'en-GB' })

test('a newcomer sees a payment land on the second phone, and tries a sample in one tap', async ({
  server,
  page,
}) => {
  const blocked = watchPolicy(page)
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.goto(`${server.url}/stand-in/phones`)
  const [awa, moussa, texts] = ['Phone 1', 'Phone 2', 'Text messages'].map((title) =>
    page.getByTitle(title).contentFrame(),
  )
  await expect(shown(moussa, '20,000')).toBeVisible()
  await button(awa, 'Send').click()
  await awa.getByRole('dialog').getByRole('button', { name: '@sample_moussa' }).click()
  await enterAmount(awa, '2500')
  await button(awa, 'Send 2,500 XOF').click()
  await tapDigits(awa, '1234')
  await expect(shown(moussa, '22,500')).toBeVisible()
  await expect(shown(texts, /^SNP: @sample_koffi sent you 15,000 XOF/)).toBeVisible()

  await page.goto(`${server.url}/app/wallet`)
  await button(page, 'Try as a sample member').click()
  await expect(shown(page, '47,500')).toBeVisible()
  expect(blocked).toEqual([])
})
