import type { Page } from '@playwright/test'
import { button } from '.'

/** From the welcome screen, as far as a code takes it. */
export async function signInOnScreen(page: Page, { phone }, { isStaying = false } = {}) {
  await page.getByLabel('Phone number').fill(phone)
  await button(page, 'Continue').click()
  if (isStaying) await page.getByRole('switch', { name: 'Stay signed in' }).click()
  await page.getByLabel('6-digit code').fill('123456')
}
