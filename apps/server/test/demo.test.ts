import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createClient, signUp } from '@snp/api/testing/client'
import { expect, onTestFinished, test } from 'vitest'
import { launch } from './launch'

test('the demo guards its port and folder, and restarts whole after kill -9', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'snp-demo-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  const start = async (dataDir, port = '0') => {
    const server = await launch([
      'demo',
      '--no-seed',
      '--port',
      port,
      '--data-dir',
      join(folder, dataDir),
    ])
    onTestFinished(() => server.stop())
    return server
  }

  const first = await start('a')
  expect(first.url).toMatch(/^http:\/\/127\.0\.0\.1:/)
  const member = await signUp(first.url)
  await expect(start('a')).rejects.toThrow(/^\S+ is in use by another server\. [^\n]+\n$/)
  await expect(start('b', new URL(first.url).port)).rejects.toThrow(
    /^Port \d+ is in use\. [^\n]+\n$/,
  )

  await first.stop('SIGKILL')
  const second = await start('a')
  expect((await createClient(second.url, member.token).get('/me')).body.handle).toBe(member.handle)
})
