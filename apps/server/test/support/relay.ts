import { once } from 'node:events'
import { type AddressInfo, connect, createServer } from 'node:net'

type Moment = 'before' | 'after'

/** Stands between the nodes and PostgreSQL, and cuts a connection while it commits money. */
export async function startRelay(databasePort: number) {
  let trap: { moment: Moment; resolve(): void } | undefined

  const server = createServer({ noDelay: true }, (node) => {
    const database = connect({ port: databasePort, host: '127.0.0.1', noDelay: true })
    let hasWrittenMoney = false
    let cutOnAnswer: (() => void) | undefined
    function cut() {
      node.destroy()
      database.destroy()
    }
    for (const side of [node, database]) side.on('error', cut).on('close', cut)

    database.on('data', (chunk) => (cutOnAnswer ? cutOnAnswer() : node.write(chunk)))
    node.on('data', (chunk) => {
      const isCommit = chunk.includes('commit\0')
      hasWrittenMoney ||= chunk.includes('write_changes')
      const sprung = isCommit && hasWrittenMoney && trap
      if (isCommit) hasWrittenMoney = false
      if (sprung) {
        trap = undefined
        cutOnAnswer = () => {
          cut()
          sprung.resolve()
        }
        if (sprung.moment === 'before') return cutOnAnswer()
      }
      database.write(chunk)
    })
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    port: (server.address() as AddressInfo).port,
    /** Before PostgreSQL hears the COMMIT, or after it has committed and before the node knows. */
    cutNextCommit: (moment: Moment) =>
      new Promise<void>((resolve) => {
        trap = { moment, resolve }
      }),
    close: () => server.close(),
  }
}
