import { button, expect, shown, test } from './support'

test('a request is made once through a lost reply, and stops asking when it ends', async ({
  member,
  openApp,
}) => {
  const [awa, issa] = [await member({ displayName: 'Awa' }), await member({ balance: 5_000 })]
  await awa.put(`/users/${issa.id}/follow`)
  await issa.put(`/users/${awa.id}/follow`)
  const asker = await openApp(awa, `request?from=${issa.id}`)
  await asker.route('**/requests', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await asker.getByLabel('Amount').fill('2500')
  await button(asker, 'Send request').click()
  await expect(shown(asker, /^No answer came, so it may have been made/)).toBeVisible()
  await asker.getByLabel('Amount').fill('3000')
  await button(asker, 'Send request').click()
  await expect(asker.getByRole('status')).toHaveText(/already been made/)
  await expect(shown(asker, '2,500')).toBeVisible()

  const payer = await openApp(issa, 'notifications')
  await button(payer, /Awa asks you for 2,500/).click()
  await button(payer, 'Review and pay').click()
  await expect(button(payer, 'Send 2,500 XOF')).toBeVisible()
  await button(asker, 'Cancel request').click()
  await asker.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click()
  await expect(shown(payer, 'There is nothing for you to pay.')).toBeVisible()
  await payer.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await button(payer, 'Back').click()
  await expect(button(payer, /Awa cancelled a request/)).toBeVisible()

  // A block takes away what it has made impossible.
  const { body: request } = await awa.pay('/requests', { payerId: issa.id, amount: 700 })
  const { body: sent } = await issa.send(awa, 500)
  const receipt = await openApp(awa, `transactions/${sent.pairId}`)
  await asker.goto(`/app/requests/${request.id}`)
  const offers = [button(asker, 'Cancel request'), button(receipt, 'Send back')]
  for (const offer of offers) await expect(offer).toBeVisible()
  await issa.put(`/users/${awa.id}/block`)
  for (const offer of offers) await expect(offer).toHaveCount(0)
})
