import type { Page } from '@playwright/test'
import { uploadPhoto } from '@snp/api/testing/media'
import { button, expect, shown, tapDigits, test, untilLive } from './support'
import { rows } from './support/money'

const group = (page: Page, name: string) => page.getByRole('group', { name })
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click()

async function confirmSend(page: Page) {
  await button(page, /^Send [\d,]+ XOF$/).click()
  await tapDigits(page, '1234')
}

test('a stall shows each payment, even through a dropped socket, and History finds it', async ({
  member,
  openApp,
}) => {
  const koffi = await member({ balance: 50_000, displayName: 'Koffi Yao' })
  const fatou = await member({ displayName: 'Fatou Sow' })
  await koffi.send(fatou, 9_000, { note: 'Loyer' })
  const now = new Date((await koffi.wallet()).asOf)
  const nextMonth = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 2, 9)
  await koffi.post('/stand-in/clock', { advanceSeconds: (nextMonth - +now) / 1000 })

  const seller = await openApp(fatou, '../health', {
    hasTestClock: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  let dropSocket = () => {}
  let isDropped = false
  await seller.routeWebSocket(/\/ws$/, (socket) => {
    if (isDropped) return socket.close()
    socket.connectToServer()
    dropSocket = () => socket.close()
  })
  await seller.addInitScript(() => {
    HTMLMediaElement.prototype.play = async () => {
      sessionStorage.chimes = Number(sessionStorage.chimes ?? 0) + 1
    }
  })
  await seller.goto('/app/get-paid')
  await button(seller, 'Amount and label').click()
  await seller.getByLabel('Amount in XOF (optional)').fill('1 200')
  await seller.getByLabel('Label (optional)').fill('Attiéké & thon (table 2).')
  await button(seller, 'Done').click()
  await button(seller, 'Share my pay link').click()
  await expect(shown(seller, 'Link copied')).toBeVisible()
  const link = await seller.evaluate(() => navigator.clipboard.readText())
  await expect(group(seller, 'Received today')).toHaveText(/Live0XOF0 payments/)

  const buyer = await openApp(koffi, 'scan')
  await buyer.getByLabel('Pay link').fill('https://elsewhere.example/app/send?to=1')
  await expect(shown(buyer, 'This is not a pay code of this app.')).toBeVisible()
  await buyer.getByLabel('Pay link').fill(`Pay me here («${link}»), thanks.`)
  await expect(shown(buyer, 'Fatou Sow')).toBeVisible()
  await expect(buyer.getByLabel('Amount')).toHaveValue('1,200')
  await button(buyer, 'Continue').click()
  await confirmSend(buyer)
  await expect(rows(seller)).toHaveText([/Koffi Yao.*Attiéké & thon \(table 2\)\.\+1,200/])

  isDropped = true
  dropSocket()
  await koffi.send(fatou, 500)
  await expect(group(seller, 'Received today')).toHaveText(/1,700XOF2 paymentsChecking every/)
  await expect(rows(seller)).toHaveCount(2)
  await expect.poll(() => seller.evaluate(() => sessionStorage.chimes)).toBe('2')
  isDropped = false
  await button(seller, 'Poster').click()
  const saved = seller.waitForEvent('download')
  await button(seller, 'Save the poster').click()
  expect((await saved).suggestedFilename()).toBe('poster.png')

  await expect(shown(buyer, `Koffi Yao (@${koffi.handle})`)).toBeVisible()
  await expect(shown(buyer, (await koffi.get('/service')).body.name)).toBeVisible()
  const reference = await shown(buyer, /^\w{4}-\w{4}$/).innerText()
  await seller.goto('/app/history')
  await choose(seller, 'Receipts')
  await expect(group(seller, 'Totals')).toHaveText('Money in10,700 XOF3 completed transactions')
  await expect(seller.getByRole('heading', { name: 'Today' })).toBeVisible()
  await seller.getByLabel('Name, amount, reference, note').fill(reference.toLowerCase())
  await expect(rows(seller)).toHaveText([/\+1,200/])

  await button(buyer, /^To Fatou Sow/).click()
  await button(buyer, /^Between you You sent 10,700 XOF/).click()
  await choose(buyer, 'Last month')
  await expect(rows(buyer)).toHaveText([/Loyer−9,000/])
  await choose(buyer, 'Any time')
  await button(buyer, 'With Fatou Sow').click()
  const chart = buyer.getByRole('img', { name: 'Chart of daily spending' })
  await chart.click({ position: { x: (await chart.boundingBox()).width - 4, y: 30 } })
  await expect(shown(buyer, /^1,700 XOF spent on 2 /)).toBeVisible()
  await expect(rows(buyer)).toHaveCount(2)
  await untilLive(buyer)
  await fatou.send(koffi, 300)
  await expect(group(buyer, 'Totals')).toHaveText(/in300 XOF.*out1,700 XOF3 completed/)

  // Midnight passes while her History is open.
  await seller.getByLabel('Name, amount, reference, note').fill('')
  await choose(seller, 'This month')
  await expect(rows(seller)).toHaveCount(2)
  await koffi.post('/stand-in/clock', { advanceSeconds: 86_400 })
  await seller.clock.setSystemTime(Date.now() + 86_400_000)
  await expect(seller.getByRole('heading', { name: 'Yesterday' })).toBeVisible()
  await koffi.send(fatou, 800)
  await expect(rows(seller)).toHaveCount(3)
})

test('a post is paid at its present price, and its author sees who paid', async ({
  member,
  openApp,
}) => {
  const koffi = await member({ balance: 50_000, displayName: 'Koffi Yao' })
  const fatou = await member()
  const draft = { kind: 'post', caption: 'Pagne wax', price: 12_500 }
  const { body: post } = await fatou.post('/posts', {
    ...draft,
    mediaKeys: [await uploadPhoto(fatou)],
  })
  const [buyer, seller] = await Promise.all(
    [koffi, fatou].map((each) => openApp(each, `posts/${post.id}`)),
  )
  await button(buyer, /^Pay 12,500/).click()
  await fatou.patch(`/posts/${post.id}`, { price: 14_000 })
  await expect(shown(buyer, 'The price is now 14,000 XOF. Nothing was paid.')).toBeVisible()
  await buyer.getByRole('dialog').getByRole('button', { name: 'Pay 14,000' }).click()
  await button(buyer, 'Send 14,000 XOF').click()
  await tapDigits(buyer, '12')
  await fatou.patch(`/posts/${post.id}`, { isSold: true })
  await expect(shown(buyer, 'This has been sold. Nothing was paid.')).toBeVisible()
  await fatou.patch(`/posts/${post.id}`, { isSold: false })
  await tapDigits(buyer, '1234')
  await button(seller, '14,000 XOF · 1 payment').click()
  await fatou.patch(`/posts/${post.id}`, { caption: 'Vendu' })
  await expect(rows(seller)).toHaveText([/Koffi Yao.*Pagne wax\+14,000/])
  await button(seller, 'Mark as sold').click()
  await rows(seller).click()
  for (const page of [buyer, seller]) {
    await expect(button(page, /^Picture of the post For this post Pagne wax$/)).toBeVisible()
  }
  await button(seller, 'Message').click()
  await expect(seller).toHaveURL(new RegExp(`chats/${koffi.id}`))
  await expect(seller.getByTestId('money-card')).toContainText('Pagne wax')
  await button(buyer, 'Send again').click()
  await button(buyer, 'Continue').click()
  await expect(shown(buyer, 'This has been sold. Nothing was paid.')).toBeVisible()
  await fatou.delete(`/posts/${post.id}`)
  await expect(shown(buyer, 'This post is no longer available. Nothing was paid.')).toBeVisible()
})
