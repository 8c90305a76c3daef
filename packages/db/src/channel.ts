import { setTimeout } from 'node:timers/promises'
import pg from 'pg'

export interface Channel {
  /** To all, or to one address. Rejects when it may not have gone out. The text is ASCII, of any length. */
  send(text: string, to?: string): Promise<void>
  close(): Promise<void>
}

export interface ChannelEvents {
  /** What any connection sent to all or to this address, this one included, whole and in order. */
  onMessage(text: string): void
  onLost(error: unknown): void
  /** Whatever was sent since `onLost` has been missed. */
  onRegained(): void
}

/** PostgreSQL refuses a payload of 8,000 bytes. */
const maxPieceLength = 7_900
const answerWithinMs = 15_000
const retryAfterMs = 500

/** Each piece starts with how many follow it. Those of one statement arrive side by side. */
function cutIntoPieces(text: string): string[] {
  const count = Math.ceil(text.length / maxPieceLength)
  return Array.from({ length: count }, (_, index) => {
    const start = index * maxPieceLength
    return `${count - index - 1} ${text.slice(start, start + maxPieceLength)}`
  })
}

/** LISTEN and NOTIFY on a connection of their own, which is made again whenever it is lost. */
export async function openChannel(
  url: string,
  name: string,
  address: string,
  { onMessage, onLost, onRegained }: ChannelEvents,
): Promise<Channel> {
  let current: pg.Client | null = null
  let isClosed = false
  const nameOf = (to?: string): string => (to ? `${name} ${to}` : name)

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: url,
      application_name: name,
      connectionTimeoutMillis: answerWithinMs,
      query_timeout: answerWithinMs,
    })
    let text = ''
    client.on('error', (error) => replace(client, error))
    client.on('notification', ({ payload = '' }) => {
      text += payload.slice(payload.indexOf(' ') + 1)
      if (!payload.startsWith('0 ')) return
      onMessage(text)
      text = ''
    })
    try {
      await client.connect()
      const names = [name, nameOf(address)].map(pg.escapeIdentifier)
      await client.query(names.map((each) => `listen ${each};`).join(''))
      return client
    } catch (error) {
      void client.end()
      throw error
    }
  }

  async function replace(broken: pg.Client, error: unknown): Promise<void> {
    if (broken !== current) return
    current = null
    void broken.end()
    onLost(error)
    while (!current && !isClosed) {
      await setTimeout(retryAfterMs)
      current = await connect().catch(() => null)
    }
    if (isClosed) await current?.end()
    else onRegained()
  }

  current = await connect()
  return {
    async send(text, to) {
      const client = current
      if (!client) throw new Error('The channel is down')
      await client
        .query('select pg_notify($1, unnest($2::text[]))', [nameOf(to), cutIntoPieces(text)])
        .catch((error: unknown) => {
          void replace(client, error)
          throw error
        })
    },
    async close() {
      isClosed = true
      await current?.end()
    },
  }
}
