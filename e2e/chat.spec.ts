import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { button, expect, expectAccessible, shown, test } from './support'
import { attach, message, names, write } from './support/chat'

const fixture = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url))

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
