import { type Media, mediaRoutes, type UploadQuery } from '@snp/contract'
import axios, { AxiosError, CanceledError } from 'axios'
import { useSession } from '../../stores/session'
import { requestHeaders, serverUrl } from '../http'
import { failureWith } from './failure'
import { transfer } from './transfer'

export interface UploadOptions extends UploadQuery {
  signal?: AbortSignal
  /** From 0 to 1. */
  onProgress?(fraction: number): void
}

/** A slow upload may take as long as it needs. One that has stopped moving is given up. */
const stallMs = 90_000

/** Sends a local file to `POST /media`. It fails as `call` does, and stops at sign-out. */
export async function uploadMedia(
  fileUri: string,
  { signal, onProgress, ...query }: UploadOptions = {},
): Promise<Media> {
  if (signal?.aborted) throw new CanceledError()
  const { session } = useSession.getState()
  const isCancelled = (): boolean => signal?.aborted || useSession.getState().session !== session
  const stopper = new AbortController()
  const stop = (): void => stopper.abort()
  let watchdog = setTimeout(stop, stallMs)
  const stopWatchingSession = useSession.subscribe(() => isCancelled() && stop())
  signal?.addEventListener('abort', stop)

  try {
    const { status, body } = await transfer({
      url: axios.getUri({ url: serverUrl + mediaRoutes.upload.path, params: query }),
      fileUri,
      headers: requestHeaders(),
      signal: stopper.signal,
      onProgress(sentBytes, totalBytes) {
        if (stopper.signal.aborted) return
        clearTimeout(watchdog)
        watchdog = setTimeout(stop, stallMs)
        if (totalBytes > 0) onProgress?.(Math.min(1, sentBytes / totalBytes))
      },
    })
    if (isCancelled()) throw new CanceledError()
    if (status !== mediaRoutes.upload.status) throw failureWith(status, JSON.parse(body))
    return JSON.parse(body)
  } catch (error) {
    if (isCancelled()) throw new CanceledError()
    throw error instanceof AxiosError && error.response ? error : new AxiosError('No answer')
  } finally {
    clearTimeout(watchdog)
    stopWatchingSession()
    signal?.removeEventListener('abort', stop)
  }
}
