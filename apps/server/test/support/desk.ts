import { createClient } from '@snp/api/testing'
import { TOTP } from 'otpauth'
import { runCommand } from '../launch'

/** Runs `snp operator add` or `reset`, and gives what signs in with the credentials that it printed. */
export async function issueOperator(verb: 'add' | 'reset', name: string, env) {
  const { output } = await runCommand(['operator', verb, name], env)
  const [password, secret] = [/Password: +(\S+)/, /key: +(\S+)/].map((line) => line.exec(output)[1])
  return async ({ consoleUrl }) => {
    const code = new TOTP({ secret }).generate()
    const { body } = await createClient(consoleUrl).post('/support/sign-in', {
      name,
      password,
      code,
    })
    return { ...createClient(consoleUrl, body.token), refusal: body.code }
  }
}
