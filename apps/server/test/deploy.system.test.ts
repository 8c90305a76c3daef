import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { afterAll, expect, test } from 'vitest'

const run = promisify(execFile)
const deployed = (name) => fileURLToPath(new URL(`../../../deploy/${name}`, import.meta.url))
const home = await mkdtemp(join(tmpdir(), 'snp-deploy-'))
afterAll(() => rm(home, { recursive: true }))

test('systemd finds nothing wrong with the unit, and would make its user', async () => {
  const { stderr } = await run('systemd-analyze', ['verify', deployed('snp.service')])
  expect(stderr).not.toContain('snp.service')
  const unit = await readFile(deployed('snp.service'), 'utf8')
  expect(unit).toMatch(/^StartLimitIntervalSec=0$/m)
  const users = await run('systemd-sysusers', [
    '--dry-run',
    '--root',
    home,
    deployed('snp.sysusers'),
  ])
  expect(users.stderr).toContain(`Creating user '${/^User=(.+)$/m.exec(unit)[1]}'`)
})

test('Caddy takes the Caddyfile', async () => {
  const env = { PATH: process.env.PATH, HOME: home, PUBLIC_URL: 'https://wallet.example' }
  const { stdout } = await run('caddy', ['validate', '--config', deployed('Caddyfile')], { env })
  expect(stdout).toContain('Valid configuration')
})
