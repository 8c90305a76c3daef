import { createClient } from './client'

/** Signs one of a demo's two sample operators in. */
export async function signInOperator(url: string, name: 'sample_first' | 'sample_second') {
  const credentials = { name, password: 'play-money', code: '123456' }
  const { body } = await createClient(url).post('/support/sign-in', credentials)
  return createClient(url, body.token)
}

/** Both sample operators of a test server, acting on members. They sign in again when they must. */
export function supportDesk({ url, deps }) {
  const reason = 'Checked at the counter'
  const sessions = new Map()
  function as(name) {
    const key = `${name} ${Math.floor(deps.clock.now() / (7 * 3_600_000))}`
    if (!sessions.has(key)) sessions.set(key, signInOperator(url, name))
    return sessions.get(key)
  }
  const first = () => as('sample_first')
  const post = async ({ id }, path, body = {}) =>
    (await first()).post(`/support/members/${id}/${path}`, { ...body, reason })
  const propose = (member, action, phone?) => post(member, 'proposals', { action, phone })
  const approve = async ({ id }) =>
    (await as('sample_second')).post(`/support/proposals/${id}/approval`)
  return {
    first,
    post,
    propose,
    approve,
    together: async (member, action, phone?) =>
      approve((await propose(member, action, phone)).body),
    safeguard: (member, safeguard) => post(member, 'safeguards', { safeguard }),
    setStatus: async ({ id }, status) =>
      (await first()).put(`/support/members/${id}/status`, { status, reason }),
    read: async ({ id }) => (await (await first()).get(`/support/members/${id}`)).body,
  }
}
