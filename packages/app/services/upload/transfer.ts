import { createUploadTask, FileSystemUploadType } from 'expo-file-system/legacy'
import type { Transfer, TransferReply } from './types'

/** The system streams the file from disk, so a long video never enters the app's memory. */
export function transfer({
  url,
  fileUri,
  headers,
  signal,
  onProgress,
}: Transfer): Promise<TransferReply> {
  const task = createUploadTask(
    url,
    fileUri,
    {
      uploadType: FileSystemUploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
    },
    (progress) => onProgress(progress.totalBytesSent, progress.totalBytesExpectedToSend),
  )
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('The upload was stopped'))
    signal.addEventListener('abort', () => {
      task.cancelAsync().catch(() => undefined)
      giveUp()
    })
    task.uploadAsync().then((reply) => (reply ? resolve(reply) : giveUp()), reject)
  })
}
