import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createClient } from '@snp/api/testing/client'
import { URI } from 'otpauth'
import { expect, onTestFinished, test } from 'vitest'
import { launch, runCommand } from './launch'

test('an operator made on the command line signs in with what it printed', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'snp-operator-'))
  onTestFinished(() => rm(dataDir, { recursive: true }))
  const { output } = await runCommand(['operator', 'add', 'Adjoa', '--demo', '--data-dir', dataDir])
  const password = /Password: +(\S+)/.exec(output)[1]
  const totp = URI.parse(/otpauth:\S+/.exec(output)[0])

  const server = await launch(['demo', '--port', '0', '--no-seed', '--data-dir', dataDir])
  onTestFinished(() => server.stop())
  const signIn = (code: string) =>
    createClient(server.url).post('/support/sign-in', { name: 'adjoa', password, code })
  expect((await signIn('123456')).status).toBe(403)
  expect((await signIn(totp.generate())).status).toBe(200)
})

test('without the settings of serve, it names them', async () => {
  expect((await runCommand(['operator', 'list'])).output).toContain('HASHING_KEY is not set')
})
