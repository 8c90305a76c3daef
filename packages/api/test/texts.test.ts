import { alertCatalog, countSmsParts, mustBeShown } from '@snp/contract'
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { allowSignInsAfterRestore } from '../src/account/sign-in/code-limits'
import { sendDueTexts } from '../src/alerts/texts'
import { inCommit } from '../src/platform/commit'
import { readTodaysBudget } from '../src/texts/budget'
import { queueText, sendQueuedTexts } from '../src/texts/queue'
import { writeOut } from '../src/texts/send'
import { randomPhone, startServer } from './support'
import { confirmedDevice, resetPin } from './support/devices'

const server = await startServer({ isRateLimited: true })
const { deps } = server
const reader = await server.member()

async function textsTo({ phone }) {
  const { body } = await reader.get(`/stand-in/sms?phone=${phone}`)
  return body.items.map(({ text }) => text).filter((text) => !text.includes('123456'))
}
const awayOf = async (member) => (await member.get('/notifications/away')).body.away

function setPolicy(change) {
  const before = { ...deps.smsPolicy }
  Object.assign(deps.smsPolicy, change)
  onTestFinished(() => void Object.assign(deps.smsPolicy, before))
}

/** The gateway takes each text, and then answers like this. */
function afterGatewayTakes(answer, gateway = deps.sms) {
  const { send } = gateway
  return vi.spyOn(gateway, 'send').mockImplementation((...text) => send(...text).then(answer))
}

let addressCount = 0
/** The refusal's code, or 204. Each call comes from a new address unless it names one. */
async function askForCode(phone, remoteAddress = `192.0.2.${++addressCount}`) {
  const request = { method: 'POST', url: '/auth/otp', payload: { phone }, remoteAddress }
  const reply = await server.api.app.inject(request)
  return reply.statusCode === 204 ? 204 : reply.json().code
}
const askMany = (count, ask) => Promise.all(Array.from({ length: count }, ask))
const tally = (list) =>
  Object.fromEntries(list.map((item) => [item, list.filter((other) => other === item).length]))

beforeEach(async () => {
  await server.advance(61)
  server.startNewDay()
})

describe('money never arrives in silence', () => {
  test('a closed app gets one SMS after a minute, in its language, with no note or name', async () => {
    const yao = await server.member({ balance: 90_000, displayName: 'Yao Kouassi' })
    const awa = await server.member()
    await awa.put('/me/preferences', { language: 'fr', theme: 'system' })
    await yao.send(awa, 25_000, { note: 'loyer' })
    await server.advance(30)
    expect(await textsTo(awa)).toEqual([])
    deps.clock.advance(31)
    await Promise.all([sendDueTexts(deps), sendDueTexts(deps), sendDueTexts(deps)])
    await server.advance(3_600)
    expect(await textsTo(awa)).toEqual([`SNP : @${yao.handle} vous a envoyé 25 000 F CFA.`])
    expect(await awayOf(awa)).toMatchObject({ moneyIn: 25_000, payers: [{ id: yao.id }] })
  })

  test('what an app has shown is not texted, and what it missed still is', async () => {
    const [yao, awa] = [await server.member({ balance: 9_000 }), await server.member()]
    await yao.send(awa, 1_000)
    await yao.send(awa, 2_000)
    const { upToId } = await awayOf(awa)
    await awa.put('/notifications/shown', { fromId: upToId, upToId })
    await server.advance(61)
    expect(await textsTo(awa)).toEqual([`SNP: @${yao.handle} sent you 1,000 XOF.`])
    await awa.put('/notifications/read', { upToId })
    expect(await awayOf(awa)).toBeNull()
  })

  test('a burst is one text, and a new device cannot hide its own sign-in', async () => {
    const [yao, awa] = [await server.member({ balance: 9_000 }), await server.member()]
    const thief = await confirmedDevice(server, awa)
    const span = await awayOf(awa)
    await thief.put('/notifications/shown', span)
    await thief.put('/notifications/read', span)
    for (const amount of [1_000, 2_000, 3_000]) await yao.send(awa, amount)
    await server.advance(61)
    expect(await textsTo(awa)).toEqual([
      'SNP: You received 6,000 XOF in 3 payments. A new device signed in to your account. If it was not you, sign it out.',
    ])
  })

  test('after five texts in a day, a member gets one every two hours', async () => {
    const [yao, awa] = [await server.member({ balance: 9_000 }), await server.member()]
    for (let round = 0; round < 9; round++) {
      await yao.send(awa, 100)
      await server.advance(61)
    }
    expect(await textsTo(awa)).toHaveLength(6)
    await server.advance(7_200)
    const [last, ...earlier] = await textsTo(awa)
    expect([last, earlier.length]).toEqual(['SNP: You received 300 XOF in 3 payments.', 6])
  })

  test('a text waits out a gateway that is down, and is paid for once', async () => {
    const awa = await server.member({ balance: 500 })
    const outage = vi.spyOn(deps.sms, 'send').mockRejectedValue(new Error('gateway down'))
    for (let round = 0; round < 3; round++) await server.advance(61)
    outage.mockRestore()
    await server.advance(61)
    expect(await textsTo(awa)).toEqual(['SNP: 500 XOF was added to your wallet.'])
    expect(await readTodaysBudget(deps)).toContainEqual(
      expect.objectContaining({ share: 'alerts', sent: 1, failed: 3 }),
    )
  })

  test('a text that the gateway took without answering is paid for, and not sent again', async () => {
    const awa = await server.member({ balance: 500 })
    const silence = afterGatewayTakes(async () => 'unanswered')
    for (let round = 0; round < 3; round++) await server.advance(61)
    expect(await textsTo(awa)).toHaveLength(1)
    expect(await readTodaysBudget(deps)).toContainEqual(
      expect.objectContaining({ share: 'alerts', sent: 1 }),
    )

    // The code that may have gone works, and the warning about the reset is repeated.
    await resetPin(awa)
    await server.advance(0)
    silence.mockRestore()
    await server.advance(61)
    expect((await textsTo(awa)).filter((text) => text.includes('was asked for. No'))).toHaveLength(
      2,
    )
  })

  test('a text whose node dies before the gateway answers is not sent by the next', async () => {
    const awa = await server.member()
    const dying = { ...deps, sms: { ...deps.sms } }
    afterGatewayTakes(() => new Promise(() => {}), dying.sms)
    const text = { phone: awa.phone, share: 'alerts', language: 'en', wording: { en: 'Once' } }
    await inCommit(dying, (commit) => queueText(commit, text))
    void sendQueuedTexts(dying)
    await expect.poll(() => textsTo(awa)).toEqual(['Once'])
    await server.advance(7_200)
    expect(await textsTo(awa)).toEqual(['Once'])
  })

  test('a receipt that an app showed without its socket is not texted, and a later change is', async () => {
    const [yao, awa] = [await server.member({ balance: 9_000 }), await server.member()]
    await yao.put('/notifications/shown', await awayOf(yao))
    const { body: sent } = await yao.send(awa, 1_000)
    const report = (asOf) => yao.put('/notifications/shown', { transactionId: sent.id, asOf })
    await report(new Date(Date.parse(sent.completedAt) - 1).toISOString())
    expect(await awayOf(yao)).toMatchObject({ otherCount: 1 })
    await report(sent.completedAt)
    await server.advance(61)
    expect([await awayOf(yao), await textsTo(yao)]).toEqual([null, []])
    expect(await textsTo(awa)).toHaveLength(1)
  })

  test('each alert fits in one SMS', () => {
    const values = { name: `@${'h'.repeat(20)}`, amount: 1_000_000 }
    const texts = Object.entries(alertCatalog)
      .filter(([event]) => mustBeShown(event))
      .flatMap(([, wording]) =>
        ['en', 'fr'].map((language) => writeOut(deps, { wording, language, values })),
      )
    expect(texts.filter((text) => countSmsParts(`${'N'.repeat(20)} : ${text}.`) > 1)).toEqual([])
  })
})

describe('the budget', () => {
  test('a flood of new numbers spends its own share and no other', async () => {
    const awa = await server.member()
    setPolicy({ dailyBudget: 100 })
    const replies = await askMany(30, () => askForCode(randomPhone()))
    expect(tally(replies)).toEqual({ 204: 24, sms_budget_spent: 6 })
    expect(await askForCode(awa.phone)).toBe(204)
    await resetPin(awa)
    expect(await textsTo(awa)).toEqual([expect.stringContaining('a new PIN was asked for')])
    server.startNewDay()
    expect(await askForCode(randomPhone())).toBe(204)
  })

  test('one address gets a twentieth of it in an hour', async () => {
    setPolicy({ dailyBudget: 100 })
    const replies = await askMany(8, () => askForCode(randomPhone(), '198.51.100.1'))
    expect(tally(replies)).toEqual({ 204: 5, rate_limited: 3 })
  })

  test('an alert that its share cannot pay for goes the next day', async () => {
    const members = [await server.member({ balance: 100 }), await server.member({ balance: 100 })]
    const countTexts = async () => (await Promise.all(members.map(textsTo))).flat().length
    setPolicy({ dailyBudget: 3 })
    await server.advance(61)
    await server.advance(3_600)
    expect(await countTexts()).toBe(1)
    await server.advance(22 * 3_600)
    expect(await countTexts()).toBe(2)
  })

  test('a country that is not served gets no code, but its members keep their accounts', async () => {
    setPolicy({ countries: ['SN'] })
    expect(await askForCode(randomPhone())).toBe('country_not_served')
    expect([await askForCode(reader.phone), await askForCode('+221771234567')]).toEqual([204, 204])
  })

  test('after a restore, each member has three codes outside the budget', async () => {
    await allowSignInsAfterRestore(deps.db, deps.clock.now())
    setPolicy({ dailyBudget: 5 })
    const replies = await askMany(5, () => askForCode(reader.phone, '198.51.100.2'))
    expect(tally(replies)).toEqual({ 204: 4, sms_budget_spent: 1 })
    const spent = (await readTodaysBudget(deps)).filter(({ sent }) => sent > 0)
    expect(spent).toMatchObject([
      { share: 'members', sent: 1 },
      { share: 'restore', sent: 3 },
    ])
  })
})
