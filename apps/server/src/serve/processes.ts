import { fork } from 'node:child_process'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { type Api, serveExtra } from '@snp/api'
import { minConnections } from '@snp/db'
import type { z } from 'zod'
import { startupProblem } from '../problem'
import { wholeNumberSchema } from './numbers'

/** Two connections are outside the pools: one for live events and one for the audit. */
const connectionsApart = 2

export const processSettings = {
  PROCESSES: wholeNumberSchema(1, 16).optional(),
  DATABASE_CONNECTIONS: wholeNumberSchema(minConnections + connectionsApart, 1_000).default(40),
}

/** Set for a process that the main one forked. */
export const extraMark = 'SNP_EXTRA_PROCESS'

export interface Extras {
  start(): void
  readMetrics(): Promise<object[][]>
  close(): Promise<void>
}

/** How many processes a node has, and the database connections of each. */
export function planProcesses({
  PROCESSES,
  DATABASE_CONNECTIONS,
}: z.infer<z.ZodObject<typeof processSettings>>): { processes: number; connections: number } {
  const pooled = DATABASE_CONNECTIONS - connectionsApart
  const most = Math.floor(pooled / minConnections)
  // A busy process also needs a core for its garbage collector, compression and media converters.
  const processes = PROCESSES ?? Math.min(most, Math.ceil(availableParallelism() / 2))
  if (processes > most) {
    const needed = processes * minConnections + connectionsApart
    throw startupProblem(`PROCESSES=${processes} needs DATABASE_CONNECTIONS of ${needed} or more.`)
  }
  return { processes, connections: Math.floor(pooled / processes) }
}

/** Processes that share the public port. The main one serves alone until they are ready. */
export function prepareExtras({ app, deps: { live, log } }: Api, count: number): Extras {
  const extras: { readMetrics(): Promise<object[]>; close(): Promise<unknown> }[] = []

  function forkOne(): void {
    const child = fork(process.argv[1] ?? '', process.argv.slice(2), {
      env: { ...process.env, [extraMark]: '1' },
      // Detached, so that Ctrl-C reaches the child only once, through this process.
      detached: true,
    })
    let isReady = false
    let isStopping = false
    let hasMissedHangUp = false
    const { readMetrics } = serveExtra(child, live, () => {
      if (isStopping) return
      isReady = true
      if (hasMissedHangUp) child.kill('SIGHUP')
      child.send('port', app.server, () => undefined)
    })
    const exited = once(child, 'close').then(([code, signal]) => {
      if (isStopping) return
      // The child's unsent events and places in queues are lost. A restart of the whole node
      // recovers both.
      log.fatal({ code, signal }, 'a process of this node ended')
      process.exit(1)
    })
    process.on('SIGHUP', () => {
      if (isReady) child.kill('SIGHUP')
      else hasMissedHangUp = true
    })
    extras.push({
      readMetrics: async () => (isReady && !isStopping ? readMetrics() : []),
      close() {
        isStopping = true
        child.kill(isReady ? 'SIGTERM' : 'SIGKILL')
        return exited
      },
    })
  }

  return {
    start() {
      while (extras.length < count) forkOne()
    },
    readMetrics: () => Promise.all(extras.map((extra) => extra.readMetrics())),
    close: async () => void (await Promise.all(extras.map((extra) => extra.close()))),
  }
}
