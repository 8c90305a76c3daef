/** Some bytes of a local file, to send as the raw body of a PATCH. */
export interface Transfer {
  url: string
  fileUri: string
  start: number
  length: number
  headers: Record<string, string>
  signal: AbortSignal
  onProgress(sentBytes: number): void
}

export interface TransferReply {
  status: number
  body: string
}
