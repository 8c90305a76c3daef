import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createPostgresDatabase } from '@snp/api/testing'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import shipped from '../../../package.json' with { type: 'json' }
import { generateKeys, runCommand } from './launch'

const empty = await createPostgresDatabase()
const keys = await generateKeys()
const folder = await mkdtemp(join(tmpdir(), 'snp-commands-'))
afterAll(() => Promise.all([empty.drop(), rm(folder, { recursive: true })]))

const backupTo = (keysFile: string) => ['backup', join(folder, 'backup'), '--keys', keysFile]
const backup = backupTo(join(folder, 'keys.env'))

async function expectOneLine(args: string[], databaseUrl: string, cause: string) {
  const { code, output } = await runCommand(args, { ...keys, DATABASE_URL: databaseUrl })
  expect(output.trim().split('\n')).toEqual([expect.stringContaining(cause)])
  expect(code).toBe(1)
}

test.for([['migrate'], ['audit'], ['operator', 'list'], ['demo'], backup])(
  '%s names what is wrong with DATABASE_URL',
  async (args) => {
    await expectOneLine(args, `${empty.url}_typo`, `"${empty.name}_typo" does not exist`)
    const missing = join(folder, 'missing.pem')
    await expectOneLine(args, `${empty.url}?sslmode=verify-full&sslrootcert=${missing}`, missing)
  },
)

test.for([['audit'], backup])('%s says that the database is empty', (args) =>
  expectOneLine(args, empty.url, 'This database is empty'),
)

test('backup names a keys file that cannot be written', async () => {
  const { url, drop } = await createPostgresDatabase()
  onTestFinished(drop)
  await runCommand(['migrate'], { DATABASE_URL: url })
  const keysFile = join(folder, 'not-mounted', 'keys.env')
  await expectOneLine(backupTo(keysFile), url, `Cannot write ${keysFile}: there is no folder`)
})

test('--version prints the release', async () => {
  expect(await runCommand(['--version'])).toEqual({ code: 0, output: `${shipped.version}\n` })
})
