import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseEnv } from 'node:util'

type Environment = Record<string, string | undefined>

const builtCommand = fileURLToPath(new URL('../dist/bin/snp.js', import.meta.url))
/** A test's server ends before the optimising compiler has repaid its work. */
const shortLived = ['--no-opt']

/** Starts `snp` with only the given settings, and in one process unless they ask for more. */
function start(args: string[], env: Environment, command: string) {
  const child = spawn(process.execPath, [...shortLived, command, ...args], {
    env: { PATH: process.env.PATH, PROCESSES: '1', ...env },
  })
  const run = { child, output: '', closed: once(child, 'close') }
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      run.output += text
    })
  }
  return run
}

export async function runCommand(args: string[], env: Environment = {}) {
  const run = start(args, env, builtCommand)
  const [code] = await run.closed
  return { code, output: run.output }
}

/** Fresh keys, as environment variables. */
export async function generateKeys() {
  return parseEnv((await runCommand(['keys'])).output) as Environment
}

/** Runs `demo` or `serve` until it listens, and rejects with its output if it ends first. */
export async function launch(args: string[], env: Environment = {}, command = builtCommand) {
  const run = start(args, env, command)
  const url = await new Promise<string>((resolve, reject) => {
    const streams = [run.child.stdout, run.child.stderr]
    function look() {
      const [, address] = /running at (\S+)\/app\//.exec(run.output) ?? []
      if (!address) return
      for (const stream of streams) stream.off('data', look)
      resolve(address)
    }
    for (const stream of streams) stream.on('data', look)
    run.closed.then(() => reject(new Error(run.output)))
  })
  return {
    url,
    /** Of `serve`, whose console has a listener of its own. */
    consoleUrl: /Console at (\S+)\/console/.exec(run.output)?.[1],
    pid: run.child.pid,
    closed: run.closed,
    output: () => run.output,
    /** Gives the exit code and the signal that ended it. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      run.child.kill(signal)
      return run.closed
    },
  }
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
