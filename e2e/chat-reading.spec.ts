import { button, expect, expectAccessible, shown, test } from './support'
import { message, messages, names, say, tapSocket, write } from './support/chat'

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
