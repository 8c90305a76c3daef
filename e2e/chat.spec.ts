import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import type { Page } from '@playwright/test'
import { button, expect, expectAccessible, shown, test } from './support'
import { message, messages, say, write } from './support/chat'
import { restartOffline, savedQueries } from './support/offline'

const fixture = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url))
const names = [{ displayName: 'Awa Koné' }, { displayName: 'Bob Kaboré' }]

async function attach(page: Page, choice: RegExp, file) {
  await button(page, 'Attach').click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, choice).click()
  await (await chooser).setFiles(file)
}

/** The list is drawn upside down, so the page's order is newest first. */
async function expectInOrder(page: Page, texts: string[]) {
  await expect(messages(page)).toHaveText(texts.map((text) => new RegExp(`^${text}`)).reverse())
}

/** Stands between a phone and its socket. The page is loaded again so that it takes effect. */
async function tapSocket(page: Page) {
  const line = { isCut: false, losesMessages: false, losesAnswers: false, cut: async () => {} }
  await page.routeWebSocket(/\/ws$/, (phone) => {
    if (line.isCut) return phone.close()
    const server = phone.connectToServer()
    phone.onMessage((frame) => {
      if (!(line.losesMessages && String(frame).includes('message.send'))) server.send(frame)
    })
    server.onMessage((frame) => {
      if (!(line.losesAnswers && String(frame).includes('message.new'))) phone.send(frame)
    })
    line.cut = () => phone.close()
  })
  await page.reload()
  return line
}

test('two members chat with text, emoji, a photo, a video, a file and a voice note', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const [hers, his] = await Promise.all([openApp(awa, `people/${bob.id}`), openApp(bob, 'chats')])
  await expect(shown(his, 'No chats yet')).toBeVisible()
  await button(hers, 'Message').click()
  await write(hers, '<b>Bonjour</b>')
  await expect(message(hers, '<b>Bonjour</b>')).toContainText('Sent')
  await expect(button(his, /^Chats/)).toHaveText('1')
  await expect(his.getByLabel('1 unread message')).toBeVisible()
  await expectAccessible(his)
  await button(his, /^(AK )?Awa Koné.*Bonjour/).click()
  await expect(message(hers, 'Bonjour')).toContainText('Read')

  await button(his, 'Emoji').click()
  await button(his, '🙏').click()
  await expect(shown(hers, 'typing…')).toBeVisible()
  await button(his, 'Send').click()
  await expect(message(hers, '🙏')).toBeVisible()

  await attach(hers, /^Photo or video/, fixture('apps/expo/assets/icon.png'))
  await button(his, 'Photo').click()
  await expect(his.getByRole('img', { name: 'Photo' })).toHaveJSProperty('complete', true)
  await button(his, 'Close').click()

  // Too long for a post, but not for a chat.
  await attach(hers, /^Photo or video/, fixture('packages/api/test/fixtures/too-long.mp4'))
  await button(his, 'Play video').click()
  await his.waitForFunction(() => document.querySelector('video')?.currentTime)

  const page = '<script>document.title = "ran"</script>'
  await attach(hers, /^File/, {
    name: 'reçu.html',
    mimeType: 'text/html',
    buffer: Buffer.from(page),
  })
  const saved = his.waitForEvent('download')
  await button(his, 'Download reçu.html').click()
  expect((await saved).suggestedFilename()).toBe('reçu.html')
  expect(await readFile(await (await saved).path(), 'utf8')).toBe(page)

  await button(hers, 'Hold to record').hover()
  await hers.mouse.down()
  await expect(hers.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-9])/)
  await hers.mouse.up()
  await button(his, 'Play voice note').click()
  await expect(his.getByRole('progressbar', { name: 'Voice note' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  )
  await expectAccessible(his)

  await button(his, 'Back').click()
  await expect(button(his, /^Chats/)).toHaveText('')
})

test('acceptance 10: offline messages are queued, then delivered in order and once', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `chats/${bob.id}`)
  await expect(shown(hers, 'Say hello')).toBeVisible()
  await hers.context().setOffline(true)
  await expect(shown(hers, "You're offline")).toBeVisible()
  for (const text of ['one', 'two', 'three']) await write(hers, text)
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

test('a message that is never answered ends as not sent, and goes once on a retry', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  const hers = await openApp(awa, `chats/${bob.id}`)
  await hers.clock.install()
  const line = await tapSocket(hers)
  line.losesMessages = true
  await write(hers, 'rent')
  await expect(message(hers, 'rent')).toContainText('Sending')
  await expect(async () => {
    await hers.clock.fastForward(15_000)
    await expect(message(hers, 'rent')).toContainText('Not sent', { timeout: 1_500 })
  }).toPass({ intervals: [0], timeout: 60_000 })
  await expect(shown(hers, 'The network is too weak.')).toBeVisible()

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
  await expectAccessible(hers)
  await hers.goto('/app/chats')
  // The row stays, so that she can copy or delete her text, but it no longer names him.
  await expect(button(hers, 'Chat Not sent')).toBeVisible()
  await bob.delete(`/users/${awa.id}/block`)
  await hers.goto(`/app/chats/${bob.id}`)
  await button(hers, 'Try again').click()
  await expect(message(hers, 'second')).toContainText('Sent')

  await attach(hers, /^File/, {
    name: 'big.zip',
    mimeType: 'application/zip',
    buffer: Buffer.alloc(25 * 2 ** 20 + 1),
  })
  await expect(shown(hers, 'This file is too large. The limit is 25 MB.')).toBeVisible()

  const json = { code: 'storage_full', message: 'We cannot store files just now.' }
  await hers.route(/\/uploads\?/, (route) => route.fulfill({ status: 503, json }))
  await attach(hers, /^File/, { name: 'a.txt', mimeType: 'text/plain', buffer: Buffer.from('a') })
  await expect(shown(hers, json.message)).toBeVisible()
})

test('120 messages that arrive while the member is away can all be reached', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  await say(bob, awa, 'n0.')
  const hers = await openApp(awa, `chats/${bob.id}`, { viewport: { width: 390, height: 1600 } })
  const line = await tapSocket(hers)
  await write(hers, 'bye')
  await expect(message(hers, 'bye')).toContainText('Sent')
  line.isCut = true
  await line.cut()
  const texts = Array.from({ length: 120 }, (_, index) => `n${index + 1}.`)
  await say(bob, awa, ...texts)
  line.isCut = false
  await expect(message(hers, 'n120.')).toBeVisible()

  const seen = new Set()
  await expect(async () => {
    for (const text of await messages(hers).allTextContents()) seen.add(/^n\d+\./.exec(text)?.[0])
    await messages(hers)
      .last()
      .evaluate((oldest) => oldest.scrollIntoView())
    expect(['n0.', ...texts].filter((text) => !seen.has(text))).toEqual([])
  }).toPass({ intervals: [50], timeout: 60_000 })
})
