import { CanceledError } from 'axios'
import * as FileSystem from 'expo-file-system/legacy'
import { v4 as uuid } from 'uuid'
import { readBase64 } from '../media/local-files'
import type { Transfer, TransferReply } from './types'

function sendFile(
  uri: string,
  { url, headers, signal, onProgress }: Transfer,
): Promise<TransferReply> {
  const task = FileSystem.createUploadTask(
    url,
    uri,
    {
      httpMethod: 'PATCH',
      // For a multipart body, iOS holds the file in memory twice and leaves a copy in the cache.
      uploadType: FileSystem.FileSystemUploadType.BINARY_CONTENT,
      // A background session would repeat a broken part by itself, from an offset that is stale.
      sessionType: FileSystem.FileSystemSessionType.FOREGROUND,
      headers,
    },
    ({ totalBytesSent }) => onProgress(totalBytesSent),
  )
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new CanceledError())
    if (signal.aborted) return giveUp()
    signal.addEventListener('abort', () => {
      task.cancelAsync().catch(() => undefined)
      giveUp()
    })
    task.uploadAsync().then((reply) => (reply ? resolve(reply) : giveUp()), reject)
  })
}

/** An upload task sends only whole files, so each part is a file for as long as it takes. */
export async function transfer(part: Transfer): Promise<TransferReply> {
  const uri = `${FileSystem.cacheDirectory}${uuid()}.part`
  try {
    const bytes = await readBase64(part.fileUri, part.start, part.length)
    await FileSystem.writeAsStringAsync(uri, bytes, { encoding: 'base64' })
    return await sendFile(uri, part)
  } finally {
    await FileSystem.deleteAsync(uri, { idempotent: true })
  }
}
