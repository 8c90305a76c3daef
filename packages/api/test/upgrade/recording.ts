import { createHash } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import { gunzipSync, gzipSync } from 'node:zlib'
import { createClient } from '../support/client'

/** What one release stored for some sample members, and what it answered about it. */
export interface Recording {
  /** The server's time when it was stored. */
  at: string
  /** Each table's rows as PostgreSQL's own JSON, by qualified name. */
  tables: Record<string, string>
  sequences: Record<string, string>
  /** In base 64, by path in the data folder. */
  files: Record<string, string>
  /** By the name of their owner. */
  tokens: Record<string, string>
  /** Ids of the things that the test goes on with. */
  ids: Record<string, string>
  replies: Reply[]
}

export interface Reply {
  reader: string
  path: string
  status: number
  /** JSON, or the digest of a file. */
  body: ReturnType<typeof JSON.parse>
}

const fileOf = (format: string) => new URL(`format-${format}.json.gz`, import.meta.url)

export async function readRecording(format: string): Promise<Recording> {
  return JSON.parse(String(gunzipSync(await readFile(fileOf(format)))))
}

/** Never over an earlier one: a released format is recorded once. */
export function writeRecording(format: string, recording: Recording) {
  return writeFile(fileOf(format), gzipSync(JSON.stringify(recording), { level: 9 }), {
    flag: 'wx',
  })
}

export async function ask(url: string, tokens: Recording['tokens'], reader: string, path: string) {
  const { status, body, bytes } = await createClient(url, tokens[reader]).get(path)
  return { reader, path, status, body: body ?? createHash('sha256').update(bytes).digest('hex') }
}
