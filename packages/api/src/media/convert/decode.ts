import { type ChildProcess, fork } from 'node:child_process'
import { once } from 'node:events'
import { extname } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { Answer, Tasks } from '../decoder/program'
import { inEitherLane, quickLane, withinLimits } from './lanes'

const idleMs = 30_000

/** TypeScript in a checkout. In the bundle it is JavaScript, beside this file. */
const isSource = extname(import.meta.url) === '.ts'
const program = new URL(isSource ? '../decoder/program.ts' : 'decoder.js', import.meta.url)

/** Starting a decoder takes longer than a photo does, so each waits a while for the next file. */
const idle = new Map<ChildProcess, NodeJS.Timeout>()

function startDecoder(): ChildProcess {
  // It reads strangers' files, so it gets none of the server's secrets.
  const child = fork(fileURLToPath(program), {
    env: {},
    execArgv: isSource ? ['--import', 'tsx'] : [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  })
  child.once('exit', () => idle.delete(child))
  child.unref()
  child.channel?.unref()
  return child
}

function takeDecoder(): ChildProcess {
  for (const [child, timer] of idle) {
    idle.delete(child)
    clearTimeout(timer)
    if (!child.killed) return child
  }
  return startDecoder()
}

async function ask(child: ChildProcess, name: keyof Tasks, job: unknown): Promise<Answer> {
  const ended = new AbortController()
  const onExit = (): void => ended.abort(`The decoder ended: ${child.signalCode ?? child.exitCode}`)
  child.once('exit', onExit).send({ name, job })
  try {
    const [answer] = await once(child, 'message', { signal: ended.signal })
    return answer
  } finally {
    child.off('exit', onExit)
  }
}

type ResultOf<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>

/** Runs a task of the decoder program, so that no stranger's file is parsed where payments run. */
export async function decode<Name extends keyof Tasks>(
  name: Name,
  job: Parameters<Tasks[Name]>[0],
): Promise<ResultOf<Name>> {
  const answer = await inEitherLane(async (lane) => {
    const child = takeDecoder()
    const given = await withinLimits(child, lane, ask(child, name, job))
    if (lane === quickLane) idle.set(child, setTimeout(() => child.kill(), idleMs).unref())
    else child.kill()
    return given
  })
  if ('error' in answer) throw Object.assign(new Error(), answer.error)
  return answer.result as ResultOf<Name>
}
