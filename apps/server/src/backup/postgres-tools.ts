import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { startupProblem } from '../problem'

/** The password goes by the environment, since anyone on the machine can read a command line. */
export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  flags: string[],
): Promise<void> {
  const url = new URL(databaseUrl)
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  }
  url.password = ''
  const args = ['--no-password', '--no-owner', '--no-privileges', `--dbname=${url}`, ...flags]
  await promisify(execFile)(tool, args, { env }).catch(({ code, stderr }) => {
    throw startupProblem(
      code === 'ENOENT' ? `${tool} is not on PATH. Install PostgreSQL's client.` : stderr.trim(),
    )
  })
}
