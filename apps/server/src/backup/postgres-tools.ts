import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process'
import { once } from 'node:events'
import type { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { isStartupProblem, startupProblem } from '../problem'

/** The password goes by the environment, since anyone on the machine can read a command line. */
async function runTool(
  [tool, flag]: [string, string],
  databaseUrl: string,
  carry: (child: ChildProcessWithoutNullStreams) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl)
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  }
  url.password = ''
  const args = ['--no-password', '--no-owner', '--no-privileges', `--dbname=${url}`, flag]
  const child = spawn(tool, args, { env })
  await once(child, 'spawn').catch(() => {
    throw startupProblem(`${tool} is not on PATH. Install PostgreSQL's client.`)
  })
  const [[code], complaint, failure] = await Promise.all([
    once(child, 'close'),
    text(child.stderr),
    carry(child).catch((error: Error) => {
      child.kill()
      return error
    }),
  ])
  // A failing tool also breaks the pipe, so prefer the tool's own message when it gave one.
  if (failure && (isStartupProblem(failure) || !complaint)) throw failure
  if (code !== 0) throw startupProblem(complaint.trim())
}

/** The dump is streamed, so it is never on disk unencrypted. */
export function dumpDatabase(url: string, save: (dump: Readable) => Promise<void>): Promise<void> {
  return runTool(['pg_dump', '--format=custom'], url, ({ stdout }) => save(stdout))
}

export function loadDump(url: string, dump: Readable): Promise<void> {
  return runTool(['pg_restore', '--single-transaction'], url, ({ stdin }) => pipeline(dump, stdin))
}
