import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { createClient } from '@snp/api/testing/client'
import { URI } from 'otpauth'
import { expect, onTestFinished, test } from 'vitest'
import { builtCommand, launch } from './launch'

function snp(args: string[], env = {}) {
  return promisify(execFile)(process.execPath, [builtCommand, ...args], { env })
}

test('an operator made on the command line signs in with what it printed', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'snp-operator-'))
  onTestFinished(() => rm(dataDir, { recursive: true }))
  const { stdout } = await snp(['operator', 'add', 'Adjoa', '--demo', '--data-dir', dataDir])
  const password = /Password: +(\S+)/.exec(stdout)[1]
  const totp = URI.parse(/otpauth:\S+/.exec(stdout)[0])

  const server = await launch(['demo', '--port', '0', '--no-seed', '--data-dir', dataDir])
  onTestFinished(() => server.stop())
  const signIn = (code: string) =>
    createClient(server.url).post('/support/sign-in', { name: 'adjoa', password, code })
  expect((await signIn('123456')).status).toBe(403)
  expect((await signIn(totp.generate())).status).toBe(200)
})

test('without the settings of serve, it names them', async () => {
  await expect(snp(['operator', 'list'])).rejects.toThrow('HASHING_KEY is not set')
})
