import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import { button } from '.'

export const messages = (page: Page) => page.getByTestId('message')
export const message = (page: Page, text: string | RegExp) =>
  messages(page).filter({ hasText: text })

export async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await button(page, 'Send').click()
}

/** Sends texts as `from`, on a socket of its own, and waits until the server has them all. */
export async function say(from, to: { id: string }, ...texts: string[]) {
  const live = await from.listen()
  for (const text of texts)
    live.send({ type: 'message.send', id: randomUUID(), recipientId: to.id, text })
  await expect.poll(() => live.ofType('message.new').length).toBe(texts.length)
  live.close()
}
