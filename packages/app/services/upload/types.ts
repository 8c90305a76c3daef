export interface Transfer {
  url: string
  fileUri: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress(sentBytes: number, totalBytes: number): void
}

export interface TransferReply {
  status: number
  body: string
}
