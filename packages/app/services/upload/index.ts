import { type Media, type UploadQuery, uploadRoutes } from '@snp/contract'
import { CanceledError } from 'axios'
import { useConnection } from '../../stores/connection'
import { useSession } from '../../stores/session'
import { call, isRefusedWith, isUnreachable, refusalOf } from '../http'
import { sizeOf } from '../media/local-files'
import { begunUploadOf, rememberUpload } from './begun'
import { createUpload, sendPart } from './requests'

export interface UploadOptions extends UploadQuery {
  signal?: AbortSignal
  /** From 0 to 1. */
  onProgress?(fraction: number): void
}

interface Sending extends Pick<UploadOptions, 'onProgress'> {
  uri: string
  sizeBytes: number
  query: UploadQuery
  signal: AbortSignal
  /** Since the server last stored a part. */
  failures: number
}

/** A cut costs one part at most. Parts shrink while they keep failing. */
const partBytes = { max: 512 * 1024, min: 128 * 1024 }
/** Retry longer while the socket is up, since no reconnect will come to restart the upload. */
const maxFailures = { isLive: 20, otherwise: 2 }
const retryMs = { first: 500, max: 30_000 }

/** The media, or how many bytes the server has so far. */
async function askAbout(id: string, signal: AbortSignal): Promise<Media | number> {
  try {
    for (;;) {
      const { media } = await call(uploadRoutes.finish, { params: { id } })
      if (media) return media
      if (signal.aborted) throw new CanceledError()
    }
  } catch (error) {
    if (!isRefusedWith(error, 'upload_out_of_step')) throw error
    return Number(refusalOf(error)?.details?.receivedBytes)
  }
}

async function sendFrom(start: number, id: string, sending: Sending): Promise<void> {
  const { uri, sizeBytes, signal, onProgress } = sending
  for (let offset = start; offset < sizeBytes && !signal.aborted; ) {
    const fullLength = Math.max(partBytes.min, partBytes.max / 2 ** sending.failures)
    const length = Math.min(fullLength, sizeBytes - offset)
    onProgress?.(offset / sizeBytes)
    await sendPart(id, {
      fileUri: uri,
      start: offset,
      length,
      signal,
      onProgress: (sentBytes) => onProgress?.((offset + Math.min(sentBytes, length)) / sizeBytes),
    })
    offset += length
    sending.failures = 0
  }
}

async function sendRest(sending: Sending): Promise<Media> {
  const { uri, sizeBytes, query, signal } = sending
  const begun = begunUploadOf(uri)
  const id = begun ?? (await createUpload(sizeBytes, query, signal))
  if (signal.aborted) throw new CanceledError()
  rememberUpload(uri, id)
  let state = begun ? await askAbout(id, signal) : 0
  while (typeof state === 'number') {
    await sendFrom(state, id, sending)
    if (signal.aborted) throw new CanceledError()
    state = await askAbout(id, signal)
  }
  rememberUpload(uri)
  return state
}

/** The server has dropped its parts, after a day's wait or too many cuts. */
function isLost(error: unknown): boolean {
  return isRefusedWith(error, 'not_found') || isRefusedWith(error, 'upload_too_many_parts')
}

function isWorthRetrying(error: unknown, failures: number): boolean {
  const { hasNetwork, isLive } = useConnection.getState()
  if (!hasNetwork || failures > (isLive ? maxFailures.isLive : maxFailures.otherwise)) return false
  const isPassing = isRefusedWith(error, 'busy') || isRefusedWith(error, 'upload_out_of_step')
  return isUnreachable(error) || isLost(error) || isPassing
}

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms)
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)))
  })
}

async function sendUntilDone(sending: Sending): Promise<Media> {
  const { uri, signal } = sending
  let restarts = 0
  while (!signal.aborted) {
    try {
      return await sendRest(sending)
    } catch (error) {
      if (signal.aborted) break
      if (isLost(error)) rememberUpload(uri)
      // Each start from nothing costs the whole file again.
      if (isLost(error) && ++restarts > 1) throw error
      if (!isWorthRetrying(error, ++sending.failures)) throw error
      await pause(Math.min(retryMs.max, retryMs.first * 2 ** (sending.failures - 1)), signal)
    }
  }
  throw new CanceledError()
}

/**
 * Sends a local file in parts, and rides out short breaks by itself. Called again with a kept file,
 * also after a restart, it sends only what the server lacks. It fails as `call` does, and stops at
 * sign-out.
 */
export async function uploadMedia(
  uri: string,
  { signal, onProgress, ...query }: UploadOptions = {},
): Promise<Media> {
  const { session } = useSession.getState()
  const stopper = new AbortController()
  const stop = (): void => stopper.abort()
  const stopWatchingSession = useSession.subscribe((now) => now.session !== session && stop())
  signal?.addEventListener('abort', stop)
  if (signal?.aborted) stop()
  try {
    const sizeBytes = await sizeOf(uri)
    return await sendUntilDone({
      uri,
      sizeBytes,
      query,
      onProgress,
      signal: stopper.signal,
      failures: 0,
    })
  } finally {
    stopWatchingSession()
    signal?.removeEventListener('abort', stop)
  }
}
