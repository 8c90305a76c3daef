import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const builtCommand = fileURLToPath(new URL('../dist/bin/snp.js', import.meta.url))

/** Runs the built `snp` command until it prints an address, or rejects with what it printed. */
export async function launch(args: string[], env: Record<string, string | undefined> = {}) {
  const child = spawn(process.execPath, [builtCommand, ...args], {
    env: { ...process.env, DATABASE_URL: undefined, ...env },
  })
  const exited = once(child, 'close')
  let output = ''
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk
        const address = /https?:\/\/[\w.]+:\d+/.exec(output)
        if (address) resolve(address[0])
      })
    }
    exited.then(() => reject(new Error(output)))
  })
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    await exited
  }
  return { url, pid: child.pid, output: () => output, stop }
}

/** A demo with no rate limits on a free port, in a folder that `stop` removes. */
export async function launchDemo({ isSeeded = false, databaseUrl = '' } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'snp-demo-'))
  const flags = [
    '--port',
    '0',
    '--data-dir',
    dataDir,
    '--no-rate-limit',
    ...(isSeeded ? [] : ['--no-seed']),
  ]
  const server = await launch(['demo', ...flags], { DATABASE_URL: databaseUrl })
  return {
    ...server,
    dataDir,
    stop: () => server.stop().then(() => rm(dataDir, { recursive: true })),
  }
}
