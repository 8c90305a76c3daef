import type { Route } from '@playwright/test'
import { pin, signIn } from '@snp/api/testing/client'
import { button, expect, expectAccessible, shown, tapDigits, test } from './support'
import { finishSend, startSend, startTransfer } from './support/money'
import { signInOnScreen } from './support/sign-in'

/** Cuts the phone off at its next money request, before or after that reaches the server. */
async function cutAtPayment(page, { isDelivered }) {
  const network = { isCut: false, request: undefined }
  await page.routeWebSocket('**/ws', (socket) => socket.close())
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    async (route) => {
      const request = route.request()
      if (!network.request && request.headers()['idempotency-key']) {
        Object.assign(network, { isCut: true, request })
        if (isDelivered) await route.fetch()
      }
      await (network.isCut ? route.abort() : route.continue())
    },
  )
  await page.reload()
  return network
}

const payments = {
  send: {
    async make(page, to) {
      await startSend(page, to)
      await finishSend(page, '2500')
    },
    end: /has it$/,
    balance: 7_500,
  },
  'top-up': {
    make: (page) => startTransfer(page, 'Top up', '2500'),
    end: 'Top-up complete',
    balance: 12_500,
  },
  withdrawal: {
    make: (page) => startTransfer(page, 'Withdraw', '2500'),
    end: 'Withdrawal complete',
    balance: 7_500,
  },
}

for (const [kind, { make, end, balance }] of Object.entries(payments)) {
  test(`a ${kind} whose reply is lost ends on its receipt after a restart`, async ({
    member,
    openApp,
  }) => {
    const [a, b] = [await member({ balance: 10_000 }), await member()]
    const page = await openApp(a, 'wallet')
    const network = await cutAtPayment(page, { isDelivered: true })
    await make(page, b)
    await expect(shown(page, 'Checking your payment')).toBeVisible()
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/pin\\?":/)

    await page.reload()
    await expect(shown(page, 'Checking your payment')).toBeVisible()
    network.isCut = false
    await expect(shown(page, end)).toBeVisible()
    expect(await a.balance()).toBe(balance)
  })

  test(`a ${kind} that never arrived is retried with the same key`, async ({ member, openApp }) => {
    const [a, b] = [await member({ balance: 10_000 }), await member()]
    const page = await openApp(a, 'wallet')
    const network = await cutAtPayment(page, { isDelivered: false })
    await make(page, b)
    await expect(shown(page, 'Checking your payment')).toBeVisible()
    network.isCut = false
    await button(page, 'Try again').click()
    if (kind !== 'top-up') {
      await tapDigits(page, '0000')
      await expect(shown(page, /Wrong PIN/)).toBeVisible()
      await tapDigits(page, '1234')
    }
    await expect(shown(page, end)).toBeVisible()

    // The first request turns up at last.
    const late = network.request
    const replay = await a.pay(
      new URL(late.url()).pathname,
      late.postDataJSON(),
      late.headers()['idempotency-key'],
    )
    expect([replay.status, await a.balance()]).toEqual([201, balance])
  })
}

test('an unanswered send outlasts a sign-out, holds other payments, and can be cancelled for good', async ({
  member,
  openApp,
  server,
}) => {
  const [a, b] = [await member({ balance: 10_000 }), await member()]
  const page = await openApp({ ...a, token: (await signIn(server.url, a.phone)).token }, 'wallet')
  const network = await cutAtPayment(page, { isDelivered: false })
  await payments.send.make(page, b)
  await expect(shown(page, 'Checking your payment')).toBeVisible()
  network.isCut = false

  await page.goto(`${server.url}/app/settings`)
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await signInOnScreen(page, a)
  await tapDigits(page, pin)
  await button(page, 'Wallet').click()
  await expect(button(page, '2,500 XOF · Checking your payment')).toBeVisible()
  await button(page, 'Send').click()
  await button(page, 'See that payment').click()
  await expect(shown(page, 'We have not received this payment')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Cancel payment').click()
  await expect(shown(page, 'Cancelled. No money moved.')).toBeVisible()

  const late = await a.send(b, 2_500, {}, network.request.headers()['idempotency-key'])
  expect([late.body.code, await a.balance()]).toEqual(['attempt_cancelled', 10_000])
})

test('a double tap tops up once', async ({ member, openApp }) => {
  const a = await member({ balance: 1_000 })
  const page = await openApp(a, 'top-up?amount=2500')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /MTN MoMo ··/ })
    .click()
  await button(page, 'Continue').evaluate((element: HTMLElement) => [
    element.click(),
    element.click(),
  ])
  await expect(shown(page, 'Top-up complete')).toBeVisible()
  expect(await a.balance()).toBe(3_500)
})

test('a payment found after a restart is announced, wherever the app opens', async ({
  member,
  openApp,
  server,
}) => {
  const [a, b] = [await member({ balance: 10_000 }), await member({ displayName: 'Moussa' })]
  const page = await openApp(a, 'wallet')
  const network = await cutAtPayment(page, { isDelivered: true })
  await payments.send.make(page, b)
  await expect(shown(page, 'Checking your payment')).toBeVisible()
  await page.goto(`${server.url}/app/chats`)
  await expect(button(page, '2,500 XOF · Checking your payment')).toBeVisible()
  network.isCut = false
  await expect(page.getByRole('status')).toHaveText('2,500 XOF · Moussa has it')
})

test('a payment in flight cannot be edited, and its refusal reaches a member who has left', async ({
  member,
  openApp,
}) => {
  const [a, b] = [await member({ balance: 10_000 }), await member({ displayName: 'Moussa' })]
  const page = await openApp(a, 'wallet')
  const held = new Promise<Route>((resolve) => page.route('**/sends', resolve))
  await startSend(page, b)
  await finishSend(page, '2500', '0000')
  const request = await held
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Back' })).toHaveCount(0)
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await button(page, '2,500 XOF · Checking your payment').click()
  await request.continue()
  await expect(page.getByRole('status')).toHaveText(
    /^2,500 XOF · Moussa: no money moved. Wrong PIN/,
  )
  await expect(shown(page, 'Refused. No money moved.')).toBeVisible()
  await expect(shown(page, 'Wrong PIN. Tries left: 4.')).toBeVisible()
})

test('a cancel that comes after the payment says so', async ({ member, openApp }) => {
  const [a, b] = [await member({ balance: 10_000 }), await member()]
  const page = await openApp(a, 'wallet')
  const network = await cutAtPayment(page, { isDelivered: false })
  await payments.send.make(page, b)
  await expect(shown(page, 'Checking your payment')).toBeVisible()
  network.isCut = false
  await page.route('**/cancel', async (route) => {
    await a.send(b, 2_500, {}, network.request.headers()['idempotency-key'])
    await route.continue()
  })
  await button(page, 'Cancel payment').click()
  await expect(page.getByRole('status')).toHaveText(/^Too late to cancel/)
  await expect(shown(page, /has it$/)).toBeVisible()
})
