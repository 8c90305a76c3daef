import axios from 'axios'
import { blobOf } from '../media/local-files.web'
import type { Transfer, TransferReply } from './types'

export async function transfer(part: Transfer): Promise<TransferReply> {
  const { url, fileUri, start, length, headers, signal, onProgress } = part
  const bytes = (await blobOf(fileUri)).slice(start, start + length)
  const { status, data } = await axios.patch<string>(url, bytes, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  })
  return { status, body: data }
}
