import type { Page } from '@playwright/test'
import { button, expect, expectAccessible, shown, test } from './support'
import { attach, message, messages, names, say, tapSocket, write } from './support/chat'
import { apiCalls, restartOffline, savedQueries } from './support/offline'
import { onDisk } from './support/picker'

/** The list is drawn upside down, so the page's order is newest first. */
async function expectInOrder(page: Page, texts: string[]) {
  await expect(messages(page)).toHaveText(texts.map((text) => new RegExp(`^${text}`)).reverse())
}

test('acceptance 10: offline messages are queued, then delivered in order and once', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `chats/${bob.id}`)
  await expect(shown(hers, 'Say hello')).toBeVisible()
  await hers.context().setOffline(true)
  await expect(shown(hers, "You're offline")).toBeVisible()
  for (const text of ['one', 'two', 'oops', 'three']) await write(hers, text)
  await button(hers, 'Cancel').nth(1).click()
  await expect(message(hers, 'Queued')).toHaveCount(3)
  expect((await bob.get('/conversations')).body.items).toEqual([])

  await hers.context().setOffline(false)
  await expect(message(hers, 'Sent')).toHaveCount(3)
  await expectInOrder(hers, ['one', 'two', 'three'])
  await expectInOrder(await openApp(bob, `chats/${awa.id}`), ['one', 'two', 'three'])
})

test('the queue survives a lost answer and a restart, with its file', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `chats/${bob.id}`)
  const line = await tapSocket(hers)
  const stored = async () => (await bob.get(`/users/${awa.id}/messages`)).body.items
  line.losesAnswers = true
  await write(hers, 'one')
  await expect.poll(stored).toHaveLength(1)
  line.isCut = true
  await line.cut()
  await attach(hers, /^File/, { name: 'two.txt', mimeType: 'text/plain', buffer: Buffer.from('2') })
  await expect(message(hers, 'two.txt')).toContainText('Queued')
  await write(hers, 'three')
  await hers.getByRole('textbox', { name: 'Message' }).fill('half typed')

  await hers.reload()
  await expect(message(hers, 'three')).toContainText('Queued')
  await expect(hers.getByRole('textbox', { name: 'Message' })).toHaveValue('half typed')
  Object.assign(line, { isCut: false, losesAnswers: false })
  await expect(message(hers, 'Sent')).toHaveCount(3)
  await expectInOrder(hers, ['one', 'two.txt', 'three'])
  expect(await stored()).toHaveLength(3)
})

test('a first message, queued offline, has its row in Chats until it is delivered', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `people/${bob.id}`)
  await expect(button(hers, 'Message')).toBeVisible()
  await hers.context().setOffline(true)
  await button(hers, 'Message').click()
  for (const text of ['one', 'two']) await write(hers, text)
  await button(hers, 'Back').click()
  await button(hers, 'Back').click()
  await button(hers, /^Chats/).click()
  await expect(button(hers, /Bob Kaboré/)).toHaveText([/Queued/])

  await hers.context().setOffline(false)
  await expect(button(hers, /Bob Kaboré/)).toHaveText([/You: two/])
})

test('Chats opens offline although its tab was never shown', async ({ member, openApp }) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa)
  await expect.poll(() => savedQueries(hers)).toContain('conversations')
  await say(bob, awa, 'Tu viens ?')
  await expect.poll(() => savedQueries(hers)).toContain('Tu viens ?')
  await restartOffline(hers)
  await button(hers, /^Chats/).click()
  await expect(button(hers, /Bob Kaboré/)).toHaveText([/Tu viens/])
})

test('a message that is never answered says whose fault that is, and goes once on a retry', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `chats/${bob.id}`, { hasTestClock: true })
  const line = await tapSocket(hers)
  async function runOutOfAttempts() {
    await expect(message(hers, 'rent')).toContainText('Sending')
    // The server may have it by now.
    await expect(button(hers, 'Cancel')).toHaveCount(0)
    await expect(async () => {
      await hers.clock.fastForward(15_000)
      await expect(message(hers, 'rent')).toContainText('Not sent', { timeout: 1_500 })
    }).toPass({ intervals: [0], timeout: 60_000 })
  }
  line.losesMessages = true
  await write(hers, 'rent')
  await runOutOfAttempts()
  await expect(shown(hers, 'The network is too weak.')).toBeVisible()
  line.hasFault = true
  await button(hers, 'Try again').click()
  await runOutOfAttempts()
  await expect(shown(hers, /^Something went wrong on our side/)).toBeVisible()

  line.losesMessages = false
  await button(hers, 'Try again').click()
  await expect(message(hers, 'rent')).toContainText('Sent')
  expect((await bob.get(`/users/${awa.id}/messages`)).body.items).toHaveLength(1)
})

test('a refused message says why, and goes on a retry', async ({ member, openApp }) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `chats/${bob.id}`)
  await write(hers, 'first')
  await expect(message(hers, 'first')).toContainText('Sent')
  await hers.context().setOffline(true)
  await write(hers, 'second')
  await bob.put(`/users/${awa.id}/block`)
  await hers.context().setOffline(false)
  await expect(message(hers, 'second')).toContainText('Not sent')
  await expect(shown(hers, 'You cannot message this member.')).toBeVisible()
  await expect(button(hers, 'Try again')).toHaveCount(0)
  await expectAccessible(hers)
  await hers.goto('/app/chats')
  // The row stays, so that she can copy or delete her text, but it no longer names him.
  await expect(button(hers, 'Chat Not sent')).toBeVisible()
  await bob.delete(`/users/${awa.id}/block`)
  await hers.goto(`/app/chats/${bob.id}`)
  await button(hers, 'Try again').click()
  await expect(message(hers, 'second')).toContainText('Sent')

  await attach(hers, /^File/, await onDisk('big.zip', Buffer.alloc(25 * 2 ** 20 + 1)))
  await expect(shown(hers, 'This file is too large. The limit is 25 MB.')).toBeVisible()

  const json = { code: 'storage_full', message: 'We cannot store files just now.' }
  await hers.route(/\/uploads\?/, (route) => route.fulfill({ status: 503, json }))
  await attach(hers, /^File/, { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('a') })
  await expect(shown(hers, /^We cannot store files just now/)).toBeVisible()

  // What comes later passes it, and its reason follows the language.
  await say(bob, awa, 'third')
  await expectInOrder(hers, ['first', 'second', 'a.txt', 'third'])
  await hers.goto('/app/settings')
  await hers.getByRole('radio', { name: 'Français' }).click()
  await button(hers, 'Retour').click()
  await button(hers, /^Discussions/).click()
  await button(hers, /Bob Kaboré third.*Un message n’a pas été envoyé/).click()
  await expect(shown(hers, /^Nous ne pouvons pas enregistrer de fichier/)).toBeVisible()

  await hers.route(apiCalls, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }))
  await hers.routeWebSocket(/\/ws$/, (socket) => socket.close())
  await hers.reload()
  await expect(shown(hers, /^Notre service est en panne/)).toBeVisible()
})
