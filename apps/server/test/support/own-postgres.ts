import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { appendFile, chown, cp, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { freePorts } from '@snp/providers/testing'
import { vi } from 'vitest'

const run = promisify(execFile)
const password = 'p@ss/word secret'
const nobody = 65_534

/** A PostgreSQL that a test may crash. It refuses to run as root, so root lends it to nobody. */
export async function startOwnPostgres({ isArchived = false } = {}) {
  const binDir = await run('pg_config', ['--bindir']).then(
    ({ stdout }) => stdout.trim(),
    () => '',
  )
  const cwd = await mkdtemp(join(tmpdir(), 'snp-postgres-'))
  const isRoot = process.getuid() === 0
  const [port] = await freePorts(1)
  await cp(new URL('../../../../deploy/postgres', import.meta.url), cwd, { recursive: true })
  // Only what Compose also sets, and the paths that only root could write.
  const env = {
    PATH: process.env.PATH,
    PGBACKREST_CONFIG: join(cwd, 'pgbackrest.conf'),
    PGBACKREST_PG1_PATH: join(cwd, 'data'),
    PGBACKREST_PG1_USER: 'snp',
    PGBACKREST_PG1_PORT: String(port),
    PGBACKREST_PG1_SOCKET_PATH: cwd,
    PGBACKREST_REPO1_PATH: join(cwd, 'archive'),
    PGBACKREST_REPO1_CIPHER_PASS: password,
    PGBACKREST_LOCK_PATH: cwd,
    PGBACKREST_LOG_PATH: cwd,
    PGBACKREST_SPOOL_PATH: join(cwd, 'spool'),
  }
  const options = { cwd, env, ...(isRoot && { uid: nobody, gid: nobody }) }
  if (isRoot) await chown(cwd, nobody, nobody)
  await writeFile(join(cwd, 'password'), password, { mode: 0o644 })
  const setup =
    '-D data -U snp --auth-host scram-sha-256 --pwfile password -E UTF8 --locale C --no-sync'
  await run(join(binDir, 'initdb'), setup.split(' '), options)
  if (isArchived) await appendFile(join(cwd, 'data/postgresql.conf'), "include '../archive.conf'\n")

  async function start(folder = 'data', listenOn = port) {
    const flags = ['-D', folder, '-h', '127.0.0.1', '-p', String(listenOn), '-k', cwd, '-F']
    const server = spawn(join(binDir, 'postgres'), flags, { ...options, stdio: 'ignore' })
    const exited = once(server, 'exit')
    const probe = ['-h', '127.0.0.1', '-p', String(listenOn), '-U', 'snp']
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
    /** A streaming replica. Stop it before this server. */
    async startReplica() {
      const copy = `-D replica -h ${cwd} -p ${port} -U snp -R --checkpoint fast --no-sync`
      await run(join(binDir, 'pg_basebackup'), copy.split(' '), options)
      const [replicaPort] = await freePorts(1)
      return { port: replicaPort, stop: await start('replica', replicaPort) }
    },
    copyInFull: () => run('./back-up.sh', options),
    /** Loses the whole data directory, and starts again from the archive. */
    async recoverFromArchive() {
      await crash()
      await rm(join(cwd, 'data'), { recursive: true })
      await run('pgbackrest', ['--stanza=snp', 'restore'], options)
      crash = await start()
    },
    async stop() {
      await crash()
      await rm(cwd, { recursive: true })
    },
  }
}
