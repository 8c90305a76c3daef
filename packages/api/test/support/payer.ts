import { pin } from './client'

export const stepsOf = (transaction) => transaction.timeline.map(({ step }) => step)

/** A member with a linked MTN number, whom the stand-in provider treats as `script` says. */
export async function payer(server, script = {}, balance = 0) {
  const member = await server.member({ balance })
  const method = await member.link()
  await member.post('/stand-in/provider', script)
  const order =
    (path: string) =>
    (amount: number, extra = {}, key?: string) =>
      member.pay(path, { methodId: method.id, amount, pin, ...extra }, key)
  return {
    ...member,
    method,
    topUp: order('/topups'),
    withdraw: order('/withdrawals'),
    read: async ({ id }) => (await member.get(`/transactions/${id}`)).body,
    settle: ({ id }, outcome: string) => member.post(`/stand-in/transactions/${id}`, { outcome }),
  }
}
