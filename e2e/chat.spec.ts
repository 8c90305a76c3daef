import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import type { Page } from '@playwright/test'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { message, messages, say, write } from './support/chat'
import { finishSend } from './support/money'
import { apiCalls, restartOffline, savedQueries } from './support/offline'
import { onDisk } from './support/picker'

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
  const photo = his.getByRole('img', { name: 'Photo' }).last()
  await his.mouse.dblclick(195, 420, { delay: 30 })
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900)
  const savedPhoto = his.waitForEvent('download')
  await button(his, 'Save').click()
  expect(await readFile(await (await savedPhoto).path(), 'latin1')).toMatch(/^RIFF.{4}WEBP/s)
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
  const hers = await openApp(awa, `chats/${bob.id}`)
  await hers.clock.install()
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
  await expect(message(hers, 'n1.')).toBeInViewport()
  await expect(shown(hers, 'New messages')).toBeInViewport()
  expect((await awa.get('/conversations')).body.items[0].unreadCount).toBeGreaterThan(90)

  const seen = new Set()
  await expect(async () => {
    for (const text of await messages(hers).allTextContents()) seen.add(/^n\d+\./.exec(text)?.[0])
    await messages(hers)
      .filter({
        hasText: texts.findLast((_, at) => texts.slice(0, at + 1).every((text) => seen.has(text))),
      })
      .evaluate((reached) => reached.scrollIntoView())
    expect(['n0.', ...texts].filter((text) => !seen.has(text))).toEqual([])
  }).toPass({ intervals: [50], timeout: 60_000 })
})

test('a chat starts from the friends, and only what was shown is marked as read', async ({
  member,
  openApp,
}) => {
  const [awa, bob] = await Promise.all(names.map(member))
  await awa.put(`/users/${bob.id}/follow`)
  await bob.put(`/users/${awa.id}/follow`)
  const his = await openApp(bob, 'chats')
  await button(his, 'New chat').click()
  await button(his, /Awa Koné/).click()
  await say(bob, awa, ...Array.from({ length: 20 }, (_, index) => `n${index + 1}.`))
  const unreadCount = async () => (await awa.get('/conversations')).body.items[0].unreadCount

  const hers = await openApp(awa, `chats/${bob.id}`)
  await expect(shown(hers, 'New messages')).toBeInViewport()
  await expect(message(his, 'n8.')).toContainText('Read')
  await expect(message(his, 'n20.')).toContainText('Sent')
  await message(hers, 'n20.').scrollIntoViewIfNeeded()
  await expect(message(his, 'n20.')).toContainText('Read')

  await message(hers, 'n1.').scrollIntoViewIfNeeded()
  await expectAccessible(hers)
  await write(his, 'Le loyer ?')
  await expect(button(hers, '1 new message')).toBeVisible()
  // Her frames are handled in order, so a mark of reading would have come before this one.
  await hers.getByRole('textbox', { name: 'Message' }).fill('a')
  await expect(shown(his, 'typing…')).toBeVisible()
  expect(await unreadCount()).toBe(1)
  await expect(message(hers, 'n1.')).toBeInViewport()
  await button(hers, '1 new message').click()
  await expect(shown(hers, 'New messages')).toBeInViewport()
  await expect(message(his, 'Le loyer')).toContainText('Read')
  await expect(button(hers, '1 new message')).toHaveCount(0)
})

test('payments and requests are live cards in the chat, and a stranger’s starts no chat', async ({
  member,
  openApp,
}) => {
  const [awa, bob, stranger] = await Promise.all(
    [...names, { displayName: 'Yao' }].map((name) => member({ ...name, balance: 50_000 })),
  )
  await awa.put(`/users/${bob.id}/follow`)
  await bob.put(`/users/${awa.id}/follow`)
  const [hers, his] = await Promise.all([openApp(awa, `chats/${bob.id}`), openApp(bob, 'chats')])
  const thread = (page: Page) => page.getByTestId(/^(message|money-card)$/)
  await untilLive(his)
  await stranger.send(bob, 700)
  await button(hers, 'Send money').click()
  await finishSend(hers, '45000')
  await button(hers, 'Done').click()
  await expect(button(his, /XOF · Completed/)).toHaveText([/Awa Koné\+45,000 XOF/])
  await button(his, /XOF · Completed/).click()

  await write(hers, 'Payment received +9,000 XOF')
  await expect(message(hers, '9,000')).toContainText('Read')
  await button(hers, 'Request').click()
  await hers.getByLabel('Amount', { exact: true }).fill('6250')
  await button(hers, 'Send request').click()
  await expect(button(hers, 'Cancel request')).toBeVisible()
  await button(hers, 'Back').click()
  await button(his, 'Pay 6,250 XOF').click()
  await button(his, 'Send 6,250 XOF').click()
  await tapDigits(his, '1234')
  await button(his, 'Done').click()

  const [receipt] = (await bob.get(`/transactions?type=receipt&counterpartyId=${awa.id}`)).body
    .items
  await bob.pay(`/transactions/${receipt.id}/send-back`, { pin: '1234' })
  const { body: request } = await awa.pay('/requests', { payerId: bob.id, amount: 500 })
  await expect(button(his, 'Pay 500 XOF')).toBeVisible()
  await expectAccessible(his)
  await bob.post(`/requests/${request.id}/decline`)
  const hisThread = [
    /^Request to you.*500 XOFDeclined/,
    /^Payment sent.*−45,000 XOFRefund/,
    /^Payment sent.*−6,250 XOFCompleted/,
    /^Request to you.*6,250 XOFYou paid it$/,
    /9,000/,
    /^Payment received.*45,000 XOFSent back/,
  ]
  await expect(thread(his)).toHaveText(hisThread)
  await expect(thread(hers)).toHaveText([
    /Declined/,
    /\+45,000/,
    /\+6,250/,
    /Paid to you/,
    /9,000/,
    /Sent back/,
  ])
  await button(hers, /Sent back/).click()
  await expect(shown(hers, 'Bob Kaboré sent it back')).toBeVisible()

  await expect.poll(() => savedQueries(his)).toContain('"status":"declined"')
  await restartOffline(his)
  await expect(thread(his)).toHaveText(hisThread)
})
