import { button, expect, expectAccessible, shown, tapDigits, test } from './support'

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

test('a receipt is split with a friend, a follower and a customer, and followed live', async ({
  member,
  openApp,
}) => {
  const [awa, issa, fanta, yao, maquis] = await Promise.all(
    ['Awa', 'Issa', 'Fanta', 'Yao', 'Maquis'].map((displayName) =>
      member({ displayName, balance: 20_000 }),
    ),
  )
  await awa.put(`/users/${issa.id}/follow`)
  for (const follower of [issa, fanta]) await follower.put(`/users/${awa.id}/follow`)
  await yao.send(awa, 500)
  const { body: dinner } = await awa.send(maquis, 10_001, { note: 'Poulet braisé' })
  const [hers, his] = await Promise.all([
    openApp(awa, `transactions/${dinner.id}`),
    openApp(issa, 'notifications'),
  ])

  await button(hers, 'Split').click()
  await expect(hers.getByRole('checkbox')).toHaveText([/Issa/, /Yao/, /Fanta/])
  for (const name of [/Issa/, /Yao/, /Fanta/]) await hers.getByRole('checkbox', { name }).click()
  await button(hers, 'Continue with 3 people').click()
  await expect(button(hers, 'Ask for 7,500 XOF')).toBeEnabled()
  await expect(shown(hers, '2,501 XOF')).toBeVisible()
  await hers.getByRole('radio', { name: 'Choose amounts' }).click()
  await hers.getByRole('textbox', { name: /^Issa/ }).fill('6000')
  await expect(shown(hers, 'The shares are 999 XOF more than the bill.')).toBeVisible()
  await hers.getByRole('textbox', { name: /^Issa/ }).fill('4 000 F')
  await expectAccessible(hers)
  await button(hers, 'Ask for 9,000 XOF').dblclick()
  await expect(shown(hers, '0 of 3 have paid')).toBeVisible()
  expect((await awa.get('/splits')).body.items).toMatchObject([
    { ownShare: 1_001, note: 'Poulet braisé' },
  ])

  await button(hers, 'Send a reminder').click()
  await expect(shown(hers, /^Remind again from/)).toBeVisible()
  await expect(button(hers, 'Send a reminder')).toHaveCount(0)
  await expect(
    button(his, /Awa asks you for 4,000/).filter({ hasNotText: 'Reminder' }),
  ).toHaveCount(0)
  await button(his, /Reminder: Awa asks you for 4,000/)
    .first()
    .click()
  await expect(shown(his, 'Your share of a bill')).toBeVisible()
  await button(his, 'Review and pay').click()
  await button(his, 'Send 4,000 XOF').click()
  await tapDigits(his, '1234')
  await expect(shown(hers, '1 of 3 has paid')).toBeVisible()

  const [share] = (await yao.get('/requests')).body.items
  await yao.pay(`/requests/${share.id}/pay`, { pin: '1234' })
  await expect(shown(hers, '2 of 3 have paid')).toBeVisible()
  await expect(shown(hers, '6,500 of 9,000 XOF received')).toBeVisible()
  await expectAccessible(hers)
  await button(hers, 'Cancel unpaid shares').click()
  await hers.getByRole('dialog').getByRole('button', { name: 'Cancel unpaid shares' }).click()
  await expect(button(hers, /Fanta.*Cancelled/)).toBeVisible()
})
