import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import { button } from '.'

export const names = [{ displayName: 'Awa Koné' }, { displayName: 'Bob Kaboré' }]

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

export async function attach(page: Page, choice: RegExp, file) {
  await button(page, 'Attach').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, choice).click()
  await (await chooser).setFiles(file)
}

/** Stands between a phone and its socket. The page is loaded again so that it takes effect. */
export async function tapSocket(page: Page) {
  const line = {
    isCut: false,
    losesMessages: false,
    losesAnswers: false,
    hasFault: false,
    cut: async () => {},
  }
  await page.routeWebSocket(/\/ws$/, (phone) => {
    if (line.isCut) return phone.close()
    const server = phone.connectToServer()
    phone.onMessage((frame) => {
      if (!(line.losesMessages && String(frame).includes('message.send'))) server.send(frame)
      else if (line.hasFault) phone.send(JSON.stringify({ type: 'error', code: 'internal' }))
    })
    server.onMessage((frame) => {
      if (!(line.losesAnswers && String(frame).includes('message.new'))) phone.send(frame)
    })
    line.cut = () => phone.close()
  })
  await page.reload()
  return line
}
