import { createClient, signUp } from '../support/client'
import { signInOperator } from '../support/operator'

/** The body of a reply that must not be a refusal. */
export async function ok(request) {
  const { status, body } = await request
  if (status >= 400) throw new Error(`Refused: ${JSON.stringify(body)}`)
  return body
}

export const reason = 'Vérifié auprès de l’opérateur'

/** A demo server, driven over HTTP, and what the recording should keep of what is done to it. */
export async function openStage(url: string) {
  const tokens: Record<string, string> = {}
  const ids: Record<string, string> = {}
  /** Paths worth reading besides each member's own lists, with who reads them. */
  const views: [reader: string, path: string][] = []
  const caseIds: string[] = []

  async function member(name: string, displayName: string, balance = 0) {
    const joined = await signUp(url, { handle: `sample_${name}`, displayName, balance })
    tokens[name] = joined.token
    ids[name] = joined.id
    return joined
  }

  async function advance(advanceSeconds: number) {
    return ok(createClient(url, tokens.awa).post('/stand-in/clock', { advanceSeconds }))
  }

  async function signInSupport() {
    const first = await signInOperator(url, 'sample_first')
    const second = await signInOperator(url, 'sample_second')
    for (const name of ['sample_first', 'sample_second']) {
      const credentials = { name, password: 'play-money', code: '123456' }
      tokens[name] = (await ok(first.post('/support/sign-in', credentials))).token
    }
    function propose({ id }, action: string) {
      if (!caseIds.includes(id)) caseIds.push(id)
      return ok(first.post(`/support/transactions/${id}/proposals`, { action, reason }))
    }
    const carryOut = async (transaction, action: string) =>
      ok(second.post(`/support/proposals/${(await propose(transaction, action)).id}/approval`))
    return { ...first, propose, carryOut }
  }

  return { url, tokens, ids, views, caseIds, member, advance, signInSupport }
}
