import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { createPostgresDatabase } from '@snp/api/testing'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import shipped from '../../../package.json' with { type: 'json' }
import { loadDatabase, loadFiles } from '../../../packages/api/test/upgrade/load'
import { readRecording } from '../../../packages/api/test/upgrade/recording'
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

test('a backup of 0.1.0, which is not encrypted, restores whole and frozen', async () => {
  const recording = await readRecording('1')
  const [old, target] = await Promise.all([loadDatabase(recording), createPostgresDatabase()])
  onTestFinished(async () => void (await Promise.all([old.close(), target.drop()])))
  // It was recorded from a demo, whose database `serve` refuses.
  const text =
    "update stamps set value = 'serve' where name = 'mode' returning current_database() as name"
  const [{ name }] = await old.run({ name: '', text }, [])
  const [saved, keysFile, dataDir] = ['old', 'old.env', 'data'].map((each) => join(folder, each))
  await loadFiles(recording, saved)
  const dump = [
    '--format=custom',
    `--file=${saved}/database.dump`,
    target.url.replace(target.name, name),
  ]
  await promisify(execFile)('pg_dump', dump)
  const files = Object.entries(recording.files)
  await writeFile(
    join(saved, 'backup.json'),
    JSON.stringify({ takenAt: new Date(), files: files.length }),
  )
  await writeFile(keysFile, (await runCommand(['keys'])).output)

  const restore = ['restore', saved, '--keys', keysFile, '--data-dir', dataDir]
  expect(await runCommand(restore, { DATABASE_URL: target.url })).toEqual({
    code: 0,
    output: expect.stringMatching(/the books add up.*money is frozen/s),
  })
  for (const [path, bytes] of files)
    expect(await readFile(join(dataDir, path), 'base64')).toBe(bytes)
})
