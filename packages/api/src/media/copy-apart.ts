import { execFile } from 'node:child_process'
import { extname } from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import pLimit from 'p-limit'
import type { CopyJob, CopyResult } from './tracks'

const timeoutMs = 120_000
const inTurn = pLimit(2)

/** TypeScript in a checkout, JavaScript in the bundle, and beside this file in both. */
const ending = extname(import.meta.url)
const program = fileURLToPath(new URL(`copy-process${ending}`, import.meta.url))
const loader = ending === '.ts' ? ['--import', 'tsx'] : []

/** `copyTracks` in another process, whose memory is given back and whose work delays no payment. */
export function copyTracksApart(job: CopyJob): Promise<CopyResult> {
  return inTurn(async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [...loader, program, JSON.stringify(job)],
      // It reads a stranger's file, so it gets none of the server's secrets.
      { env: {}, timeout: timeoutMs, killSignal: 'SIGKILL' },
    )
    return stdout as CopyResult
  })
}
