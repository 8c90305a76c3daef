import type { Page } from '@playwright/test'
import { button, tapDigits } from '.'

/** From the Wallet tab to the amount step. */
export async function startSend(page: Page, to: { handle: string }) {
  await button(page, 'Send').click()
  await page.getByLabel('Name or @handle').filter({ visible: true }).fill(`@${to.handle}`)
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `@${to.handle}` })
    .click()
}

export async function enterAmount(page: Page, amount: string) {
  await page.getByLabel('Amount', { exact: true }).fill(amount)
  await button(page, 'Continue').click()
}

/** From the amount step, through the review, to the last digit of the PIN. */
export async function finishSend(page: Page, amount: string, pin = '1234') {
  await enterAmount(page, amount)
  await button(page, /^Send [\d,]+ XOF$/).click()
  await tapDigits(page, pin)
}

/** From the Wallet tab, with the member's one linked method. */
export async function startTransfer(page: Page, kind: 'Top up' | 'Withdraw', amount: string) {
  await button(page, kind).click()
  await page.getByRole('dialog').getByRole('button', { name: /··\d+/ }).first().click()
  await enterAmount(page, amount)
  if (kind === 'Withdraw') await tapDigits(page, '1234')
}

export function rows(page: Page) {
  return page.getByRole('button', { name: /[+−][\d,]+$/ })
}

/** In the month that the open calendar shows. */
export function pickDay(page: Page, day: number) {
  return page.getByRole('radio', { name: new RegExp(`^${day} `) }).click()
}
