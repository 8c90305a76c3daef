import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

const entry = fileURLToPath(new URL('../../dist/bin/snp.js', import.meta.url))

/** Starts the built command with only the given settings. */
function launch(args: string[], env: object) {
  const child = spawn(process.execPath, [entry, ...args], {
    env: { PATH: process.env.PATH, ...env },
  })
  const run = { child, output: '', closed: once(child, 'close') }
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      run.output += text
    })
  }
  return run
}

export async function runCommand(args: string[], env = {}) {
  const run = launch(args, env)
  const [code] = await run.closed
  return { code, output: run.output }
}

/** Fresh keys, as environment variables. */
export async function generateKeys() {
  const { output } = await runCommand(['keys'])
  return Object.fromEntries(
    output
      .trim()
      .split('\n')
      .map((line) => line.split('=')),
  )
}

/** Runs `serve` until it listens, and rejects with its output if it ends first. */
export async function startServe(args: string[], env: object) {
  const run = launch(['serve', ...args], env)
  await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => run.output.includes('Serving') && resolve(undefined))
    run.closed.then(() => reject(new Error(run.output)))
  })
  return {
    output: () => run.output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      run.child.kill(signal)
      return run.closed
    },
  }
}
