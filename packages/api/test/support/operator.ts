import { createClient } from './client'

/** Signs one of a demo's two sample operators in. */
export async function signInOperator(url: string, name: 'sample_first' | 'sample_second') {
  const credentials = { name, password: 'play-money', code: '123456' }
  const { body } = await createClient(url).post('/support/sign-in', credentials)
  return createClient(url, body.token)
}
