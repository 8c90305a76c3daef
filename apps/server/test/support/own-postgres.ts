import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { freePorts } from '@snp/providers/testing'
import { vi } from 'vitest'

const run = promisify(execFile)
const password = 'p@ss/word secret'
const nobody = 65_534

/** A PostgreSQL that a test may crash. It refuses to run as root, so root lends it to nobody. */
export async function startOwnPostgres() {
  const binDir = await run('pg_config', ['--bindir']).then(
    ({ stdout }) => stdout.trim(),
    () => '',
  )
  const cwd = await mkdtemp(join(tmpdir(), 'snp-postgres-'))
  const isRoot = process.getuid() === 0
  const options = { cwd, ...(isRoot && { uid: nobody, gid: nobody }) }
  if (isRoot) await chown(cwd, nobody, nobody)
  await writeFile(join(cwd, 'password'), password, { mode: 0o644 })
  const setup = '-D data -U snp -A scram-sha-256 --pwfile password -E UTF8 --locale C --no-sync'
  await run(join(binDir, 'initdb'), setup.split(' '), options)
  const [port] = await freePorts(1)

  async function start() {
    const flags = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', '', '-F']
    const server = spawn(join(binDir, 'postgres'), flags, { ...options, stdio: 'ignore' })
    const exited = once(server, 'exit')
    const probe = ['-h', '127.0.0.1', '-p', String(port), '-U', 'snp']
    await vi.waitFor(() => run(join(binDir, 'pg_isready'), probe), {
      timeout: 60_000,
      interval: 200,
    })
    // No checkpoint and no goodbye: the next start has to recover from the log.
    return () => server.kill('SIGQUIT') && exited
  }

  let crash = await start()
  return {
    port,
    urlOf: (database = 'postgres', through = port) =>
      `postgres://snp:${encodeURIComponent(password)}@127.0.0.1:${through}/${database}`,
    async whileDown(work: () => Promise<unknown>) {
      await crash()
      try {
        await work()
      } finally {
        crash = await start()
      }
    },
    async stop() {
      await crash()
      await rm(cwd, { recursive: true })
    },
  }
}
