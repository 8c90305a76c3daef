/** The file that is being read, since each fetch of an object address copies all its bytes. */
let latest: { uri: string; blob: Blob } | undefined

export async function blobOf(uri: string): Promise<Blob> {
  if (latest?.uri === uri) return latest.blob
  const blob = await (await fetch(uri)).blob()
  latest = { uri, blob }
  return blob
}

export async function sizeOf(uri: string): Promise<number> {
  return (await blobOf(uri)).size
}

export async function readBytes(uri: string, start: number, length: number): Promise<Uint8Array> {
  return new Uint8Array(await (await blobOf(uri)).slice(start, start + length).arrayBuffer())
}

export async function dropCopy(uri: string): Promise<void> {
  URL.revokeObjectURL(uri)
}

export async function dropCopies(): Promise<void> {
  latest = undefined
}
