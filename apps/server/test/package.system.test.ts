import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { createClient, signUp, uploadPhoto } from '@snp/api/testing'
import { readFixture, upload } from '@snp/api/testing/media'
import { expect, onTestFinished, test } from 'vitest'
import { launch } from './launch'

const checkout = fileURLToPath(new URL('../../..', import.meta.url))

test('the tarball installs with plain npm, and its demo carries a send', {
  timeout: 600_000,
}, async () => {
  const folder = await mkdtemp(join(tmpdir(), 'snp-package-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  const npm = (...args) => promisify(execFile)('npm', args, { cwd: folder })
  // `npm run test:system` has just built it, and other tests are running that build.
  const [{ filename }] = JSON.parse(
    (await npm('pack', checkout, '--ignore-scripts', '--json')).stdout,
  )
  await npm('install', '--prefix', '.', '--prefer-offline', '--no-audit', `./${filename}`)

  const flags = ['--port', '0', '--no-seed', '--data-dir', join(folder, 'data')]
  const server = await launch(['demo', ...flags], {}, join(folder, 'node_modules/.bin/snp'))
  onTestFinished(async () => void (await server.stop()))

  const [awa, kofi] = await Promise.all([
    signUp(server.url, { balance: 5_000 }),
    signUp(server.url),
  ])
  const { ofType } = await kofi.listen()
  await awa.send(kofi, 2_500)
  await expect.poll(() => ofType('txn.status')[0]?.wallet.balance).toBe(2_500)
  expect((await awa.get(`/media/${await uploadPhoto(awa)}`)).status).toBe(200)
  expect((await upload(awa, await readFixture('clip.mp4'))).body.type).toBe('video')

  const browser = createClient(server.url)
  for (const page of ['/app/', '/console/']) {
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(String((await browser.get(page)).bytes))
    const { headers } = await browser.get(script, { 'accept-encoding': 'br' })
    expect(headers.get('content-type')).toContain('javascript')
    expect(headers.get('content-encoding')).toBe('br')
    // Compressed on the way out, it would have no length.
    expect(Number(headers.get('content-length'))).toBeGreaterThan(0)
    expect((await browser.get(script.replace('.js', '-of-another-release.js'))).status).toBe(404)
    expect((await browser.get(`${page}people/@awa.js`)).status).toBe(200)
  }
  expect((await browser.get('/docs/static/swagger-ui-bundle.js')).status).toBe(200)
})
