import axios from 'axios'
import type { Transfer, TransferReply } from './types'

export async function transfer({
  url,
  fileUri,
  headers,
  signal,
  onProgress,
}: Transfer): Promise<TransferReply> {
  const form = new FormData()
  form.set('file', await (await fetch(fileUri)).blob())
  const { status, data } = await axios.post<string>(url, form, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded, total = loaded }) => onProgress(loaded, total),
  })
  return { status, body: data }
}
