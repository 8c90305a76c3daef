import type { Page } from '@playwright/test'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { message, names, write } from './support/chat'
import { finishSend } from './support/money'
import { restartOffline, savedQueries } from './support/offline'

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
