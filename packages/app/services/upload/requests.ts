import { fillPath, tusHeaders, type UploadQuery, uploadPartType, uploadRoutes } from '@snp/contract'
import axios, { AxiosError } from 'axios'
import { requestHeaders, serverUrl } from '../http'
import { failureWith } from '../http/refuse'
import { transfer } from './transfer'
import type { Transfer } from './types'

const createWithinMs = 20_000
/** A slow part may take as long as it needs. One that has not moved for 90 seconds is given up. */
const stall = { ticks: 18, tickMs: 5_000 }

/** Announces a file, and gives the id under which its parts are sent. */
export async function createUpload(
  sizeBytes: number,
  query: UploadQuery,
  signal: AbortSignal,
): Promise<string> {
  const { headers } = await axios.post(serverUrl + uploadRoutes.create.path, undefined, {
    params: query,
    headers: {
      ...requestHeaders(),
      ...tusHeaders,
      'content-type': 'application/json',
      'upload-length': sizeBytes,
    },
    timeout: createWithinMs,
    signal,
  })
  return String(headers.location).slice(uploadRoutes.create.path.length + 1)
}

/** Resolves once the server has stored the part, and fails as `call` does. */
export async function sendPart(id: string, part: Omit<Transfer, 'url' | 'headers'>): Promise<void> {
  const stopper = new AbortController()
  const stop = (): void => stopper.abort()
  // Count ticks and not elapsed time: timers pause in the background, and a deadline would fire on
  // return.
  let silentTicks = 0
  const watchdog = setInterval(() => ++silentTicks > stall.ticks && stop(), stall.tickMs)
  part.signal.addEventListener('abort', stop)
  try {
    const { status, body } = await transfer({
      ...part,
      url: serverUrl + fillPath(uploadRoutes.append, { id }),
      headers: {
        ...requestHeaders(),
        ...tusHeaders,
        'content-type': uploadPartType,
        'upload-offset': String(part.start),
      },
      signal: stopper.signal,
      onProgress(sentBytes) {
        silentTicks = 0
        if (!stopper.signal.aborted) part.onProgress(sentBytes)
      },
    })
    // A proxy answers with a page of its own.
    if (status !== 204) throw failureWith(status, body.startsWith('{') ? JSON.parse(body) : body)
  } catch (error) {
    throw error instanceof AxiosError && error.response ? error : new AxiosError('No answer')
  } finally {
    clearInterval(watchdog)
    part.signal.removeEventListener('abort', stop)
  }
}
