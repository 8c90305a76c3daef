import type { Api } from '@snp/api'

/** Longer than the longest call to an operator, whose answer is worth waiting for. */
const stopWithinMs = 150_000

interface Part {
  close(): unknown
}

/**
 * On a signal, finishes the work under way here and in `extras`, then closes `parts` in order. A
 * second signal ends the process at once.
 */
export function stopOnSignal({ app, deps: { log } }: Api, parts: Part[], extras?: Part): void {
  async function stop(): Promise<void> {
    process.off('SIGINT', stop).off('SIGTERM', stop)
    log.info('stopping')
    setTimeout(() => {
      log.error('stopped with work still under way')
      process.exit(1)
    }, stopWithinMs)
    await Promise.all([app.close(), extras?.close()])
    for (const part of parts) await part.close()
    process.exit(0)
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)

  // Node would print the error whole, with any SQL parameters in it.
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'crashed')
    process.exit(1)
  })
}
