import { randomPhone } from '@snp/api/testing/client'
import { button, expect, expectAccessible, shown, tapDigits, test } from './support'

test('a newcomer signs up, and is told what is wrong on the way', async ({ openApp, member }) => {
  const { handle: takenHandle } = await member()
  const page = await openApp(null)
  await expect(shown(page, 'Demo: the money is not real')).toBeVisible()
  await page.getByLabel('Phone number').fill('07 12 34 56')
  await button(page, 'Continue').click()
  await expect(shown(page, 'Mobile numbers in this country have 10 digits.')).toBeVisible()
  await expectAccessible(page)

  await page.getByLabel('Phone number').fill(randomPhone().replace('+225', ''))
  await button(page, 'Continue').click()
  await page.getByLabel('6-digit code').fill('111111')
  await expect(shown(page, /That code is not right/)).toBeVisible()
  await button(page, /new code/).click()
  await expect(page.getByLabel('6-digit code')).toHaveValue('')
  await expect(page.getByRole('status')).toHaveText(/new code/)
  await page.getByLabel('6-digit code').fill('123 456')

  await page.getByLabel('Name', { exact: true }).fill('Aïcha N’Guessan')
  await page.getByLabel('Handle').fill(takenHandle.toUpperCase())
  await button(page, 'Continue').click()
  await expect(shown(page, 'Pick at least 3 interests.')).toBeVisible()
  for (const name of ['Music', 'Football', 'Tech'])
    await page.getByRole('checkbox', { name }).click()
  await button(page, 'Continue').click()
  await expect(shown(page, 'This handle is taken.')).toBeVisible()
  await expectAccessible(page)
  await page.getByLabel('Handle').fill(`a${takenHandle}`)
  await button(page, 'Continue').click()

  await tapDigits(page, '24681357')
  await expect(shown(page, /The two PINs were different/)).toBeVisible()
  await tapDigits(page, '24682468')
  await button(page, 'Wallet').click()
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Wallet' })).toBeVisible()
})

test('a French phone gets French, and the country list', async ({ openApp }) => {
  const page = await openApp(null, '', { locale: 'fr-SN' })
  await button(page, 'Pays : Sénégal').click()
  await page.getByRole('button', { name: /Bénin/ }).click()
  await page.getByLabel('Numéro de téléphone').fill('97 12 34 56')
  await button(page, 'Continuer').click()
  await expect(shown(page, /\+229\s01\s97\s12\s34\s56/)).toBeVisible()
})
