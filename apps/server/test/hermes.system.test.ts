import { befriend, startServer } from '@snp/api/testing'
import { publish } from '@snp/api/testing/posts'
import { alertRoutes, chatRoutes, feedRoutes, memberRoutes, walletRoutes } from '@snp/contract'
import { expect, test } from 'vitest'
import { applyRules } from '../../../packages/app/test/hermes/rules'
import { runOnHermes } from '../../../packages/app/test/hermes/vm'

const server = await startServer()

/** What the server tells a member who opens the app and is then paid. */
async function record() {
  const me = await server.member()
  const awa = await server.member({ displayName: 'Awa Koné', balance: 9_000 })
  await befriend(me, awa)
  await publish(awa, { caption: 'Pagne tissé 🧵' })
  const [mine, hers] = [await me.listen(), await awa.listen()]
  hers.send({
    type: 'message.send',
    id: crypto.randomUUID(),
    recipientId: me.id,
    text: 'Ça arrive',
  })
  await expect.poll(() => mine.ofType('message.new')).toHaveLength(1)
  await awa.send(me, 1_000)
  await expect.poll(() => mine.ofType('txn.status')).toHaveLength(1)

  const replies = {}
  const { wallet, history } = walletRoutes
  for (const { path } of [
    memberRoutes.me,
    wallet,
    history,
    feedRoutes.read,
    alertRoutes.list,
    chatRoutes.conversations,
  ])
    replies[path] = (await me.get(path)).body
  mine.frames.length = 0
  await awa.send(me, 2_500)
  await expect.poll(() => mine.ofType('txn.status')).toHaveLength(1)
  return { replies, frames: mine.frames, now: Date.now() }
}

test('on Hermes, the rules answer as on Node, and a payment that arrives is shown and saved', async () => {
  const recorded = await record()
  const output = await runOnHermes(recorded)
  expect(output).toMatch(/^\{.*\}\n$/)

  const { rules, data } = JSON.parse(output)
  expect(rules).toEqual(JSON.parse(JSON.stringify(applyRules(recorded))))
  const rest = { post: 'Pagne tissé 🧵', chat: 'Ça arrive', alert: 'receipt.completed' }
  expect(data).toEqual({
    before: { ...rest, balance: 1_000, payment: '1000 Awa Koné' },
    after: { ...rest, balance: 3_500, payment: '2500 Awa Koné' },
    saved: expect.stringContaining('"balance":3500'),
  })
})
