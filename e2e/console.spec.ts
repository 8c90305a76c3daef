import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { randomPhone, signIn } from '@snp/api/testing/client'
import { readFixture, upload, uploadPhoto } from '@snp/api/testing/media'
import { test as base, button, expect, expectAccessible, shown } from './support'

const test = base.extend<{ openConsole(name: string, colorScheme?: 'dark'): Promise<Page> }>({
  async openConsole({ browser, server }, use) {
    const pages: Page[] = []
    await use(async (name, colorScheme) => {
      const page = await (await browser.newContext({ locale: 'en-GB', colorScheme })).newPage()
      pages.push(page)
      await page.goto(`${server.url}/console/`)
      await page.getByLabel('Name').fill(name)
      await page.getByLabel('Password').fill('play-money')
      await page.getByLabel('Authenticator code').fill('123 456')
      await expectAccessible(page)
      await button(page, 'Sign in').click()
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
  },
})

const follow = (page: Page, name: string) => page.getByRole('link', { name }).first().click()

test('two operators settle a stuck withdrawal while the member watches', async ({
  member,
  openApp,
  openConsole,
}) => {
  const awa = await member({ balance: 8000 })
  const method = await awa.link()
  await awa.post('/stand-in/provider', { outcome: 'PENDING' })
  const order = { methodId: method.id, amount: 3000, pin: '1234' }
  const { body: withdrawal } = await awa.pay('/withdrawals', order)
  await awa.post('/stand-in/clock', { advanceSeconds: 16 * 60 })
  const phone = await openApp(awa, `transactions/${withdrawal.id}`)
  await expect(shown(phone, /support can see it/)).toBeVisible()

  const first = await openConsole('sample_first')
  await follow(first, withdrawal.reference)
  await button(first, 'Propose: return 3,000 XOF to the wallet').click()
  await expect(first.getByRole('alert')).toHaveText('This is required.')
  await first.getByLabel('Your reason').fill('MTN has no trace of it')
  await button(first, 'Propose: return 3,000 XOF to the wallet').click()
  await expect(shown(first, 'Nothing moves until another operator approves.')).toBeVisible()
  await expect(button(first, 'Approve')).toBeHidden()
  await expectAccessible(first)
  expect(await awa.balance()).toBe(5000)

  const second = await openConsole('sample_second', 'dark')
  await follow(second, 'Search')
  await second.getByLabel('Number, handle').fill(withdrawal.reference.toLowerCase())
  await button(second, 'Find').click()
  await follow(second, withdrawal.reference)
  await expect(button(second, 'Approve')).toBeVisible()
  await expectAccessible(second)
  await button(second, 'Approve').dblclick()

  await expect(shown(phone, 'Withdrawal reversed')).toBeVisible()
  expect(await awa.balance()).toBe(8000)
  await expect(second.getByRole('cell', { name: 'Approved a proposal' })).toHaveCount(1)

  await awa.send(await member(), 7000)
  await awa.post(`/stand-in/transactions/${withdrawal.id}`, { outcome: 'SUCCESSFUL' })
  await expect(shown(phone, /^1,000 XOF was taken back. You owe 2,000 XOF/)).toBeVisible()
  await expect(button(phone, 'Try again')).toHaveCount(0)
  await follow(first, 'Debts')
  await follow(first, withdrawal.reference)
  await first.getByLabel('Your reason').fill('Our mistake')
  await button(first, 'Propose: write off the 2,000 XOF still owed').click()
  await button(second, 'Approve').click()
  await expect(shown(phone, /Support cancelled 2,000 XOF. You owe nothing/)).toBeVisible()
  await button(second, 'Sign out').click()
  await expect(second.getByLabel('Password')).toBeVisible()
})

test('a report shows its media, keeps text as text, and its hiding and suspension are undone', async ({
  member,
  openConsole,
}) => {
  const markup = '<b id="loud">Gagnez</b><img src=x>'
  const [author, awa] = [await member({ displayName: markup }), await member()]
  const video = await upload(author, await readFixture('clip.mp4'))
  for (const key of [await uploadPhoto(author), video.body.key]) {
    const fields = { kind: 'post', caption: markup, mediaKeys: [key] }
    const { body: post } = await author.post('/posts', fields)
    await awa.post('/reports', { targetType: 'post', targetId: post.id, reason: markup })
  }

  const page = await openConsole('sample_first')
  await follow(page, 'Reports')
  const reports = page.getByRole('article').filter({ hasText: author.handle })
  await expect(reports.first().getByText(markup, { exact: true })).toHaveCount(3)
  await expect(page.locator('#loud')).toHaveCount(0)
  await expect(reports.first().getByRole('img')).toHaveJSProperty('naturalWidth', 64)
  await expectAccessible(page)
  await button(page, /Load the video/).click()
  await expect.poll(() => page.locator('video').evaluate((v) => v.videoWidth)).toBeGreaterThan(0)

  await reports.first().getByLabel('Your reason').fill(markup)
  await reports.first().getByRole('button', { name: 'Hide and suspend its author' }).click()
  await expect(reports).toHaveCount(1)
  expect((await author.get('/me')).body.status).toBe('suspended')

  await follow(page, 'Suspended members')
  await page.getByLabel('Your reason').fill('Appeal accepted')
  await button(page, `Lift the suspension of @${author.handle}`).click()
  await expect(shown(page, 'Nobody is suspended.')).toBeVisible()

  await follow(page, 'Hidden content')
  await page.getByLabel('Your reason').fill('Appeal accepted')
  await expectAccessible(page)
  await button(page, 'Reopen the report').click()
  await expect(shown(page, 'Nothing is hidden.')).toBeVisible()
  await follow(page, 'Reports')
  await expect(reports).toHaveCount(2)
  await reports.first().getByLabel('Your reason').fill('It was a joke')
  await button(page, 'Show again').click()
  await expect(reports).toHaveCount(1)
  expect((await awa.get(`/users/${author.id}/posts`)).body.items).toHaveLength(2)

  await follow(page, 'Log')
  await expect(page.getByRole('cell', { name: markup })).toHaveCount(2)
  await expectAccessible(page)
})

test('two operators find a locked-out member by her number and move her to a new one', async ({
  member,
  openConsole,
  server,
}) => {
  const [awa, phone] = [await member({ displayName: 'Awa Koné', balance: 4_000 }), randomPhone()]
  await awa.post('/me/help', { topic: 'locked_out', message: 'Téléphone volé' })
  const first = await openConsole('sample_first')
  await follow(first, 'Search')
  await first.getByLabel('Number, handle').fill(awa.phone.slice(4))
  await button(first, 'Find').click()
  await follow(first, 'Awa Koné')
  await expect(first.getByText('Téléphone volé')).toBeVisible()
  await expectAccessible(first)
  const actions = first.getByRole('region', { name: 'Actions' })
  await actions.getByLabel('Your reason').fill('Demandé au guichet')
  const download = first.waitForEvent('download')
  await button(first, 'Export the statement').click()
  expect(await readFile(await (await download).path(), 'utf8')).toContain('4000')
  await actions.getByLabel('New number').fill(phone)
  await actions.getByLabel('Your reason').fill('Carte d’identité vue')
  await button(first, /move the account/).click()

  const second = await openConsole('sample_second')
  await follow(second, 'Accounts')
  await follow(second, 'Awa Koné')
  await button(second, /^Approve/).click()
  await expect(second.getByText(`Ends in ${phone.slice(-2)}`)).toBeVisible()
  expect((await (await signIn(server.url, phone)).get('/wallet')).body.balance).toBe(4_000)
})

test('two operators credit a top-up that only the statement shows', async ({
  member,
  openConsole,
}) => {
  const awa = await member()
  const [first, second] = await Promise.all(
    ['sample_first', 'sample_second'].map((name) => openConsole(name)),
  )
  const reference = `MP${awa.phone.slice(4)}`
  async function match(amount: string) {
    const buffer = Buffer.from(
      `Relevé\n\nDate;Réf;Montant;Tél\n14 mars 2026;${reference};${amount};${awa.phone}`,
    )
    await first
      .getByLabel('Statements')
      .setInputFiles({ name: 'mtn.csv', mimeType: 'text/csv', buffer })
    await button(first, 'Match to the ledger').click()
  }
  await follow(first, 'Reconcile')
  const headings = {
    Date: 'Date',
    'Transaction id': 'Réf',
    Amount: 'Montant',
    'Phone number': 'Tél',
  }
  for (const [label, heading] of Object.entries(headings))
    await first.getByLabel(label).fill(heading)
  await match('12,5')
  await expect(first.getByRole('alert')).toContainText('Row 4: “12,5” is not a whole amount')
  await match('-900')
  await button(first, 'Book…').click()
  await first.getByLabel('What it is').selectOption('withdrawal')
  await expect(first.getByLabel('What it is')).not.toContainText('Missing top-up')
  await expect(first.getByLabel('Member’s handle')).toHaveValue('')
  await match('12 500')
  await expect(first.getByRole('row', { name: reference })).toContainText(
    /Only on the statement.*12,500/,
  )
  await button(first, 'Book…').click()
  await first.getByLabel('What it is').selectOption('top_up')
  await first.getByLabel('Your reason').fill('Lost in the restore')
  await button(first, 'Propose').click()
  await expect(shown(first, /Another operator must approve it/)).toBeVisible()
  await expectAccessible(first)

  await follow(second, 'Bookings')
  await button(second, 'Approve').click()
  await expect(second.getByRole('row', { name: reference })).toContainText('12,500')
  expect(await awa.balance()).toBe(12_500)
  await follow(second, 'Day and audit')
  await second
    .getByLabel('Day', { exact: true })
    .fill((await awa.get('/wallet')).body.asOf.slice(0, 10))
  const [saved] = await Promise.all([
    second.waitForEvent('download'),
    button(second, 'Save as CSV').click(),
  ])
  expect(await readFile(await saved.path(), 'utf8')).toContain('Owed to members,Closing,12500')
})
