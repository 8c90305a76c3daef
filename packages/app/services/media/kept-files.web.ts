import { clear, del, get, set } from 'idb-keyval'
import { v4 as uuid } from 'uuid'

/** An object address lasts only as long as its page, so the bytes go to IndexedDB. */
const addresses = new Map<string, string>()

function forgetAddress(id: string): void {
  URL.revokeObjectURL(addresses.get(id) ?? '')
  addresses.delete(id)
}

export async function keepFile(uri: string): Promise<string> {
  const id = uuid()
  await set(id, await (await fetch(uri)).blob())
  addresses.set(id, uri)
  return id
}

export async function openKeptFile(id: string): Promise<string | null> {
  const blob = await get<Blob>(id)
  if (!blob) return null
  if (!addresses.has(id)) addresses.set(id, URL.createObjectURL(blob))
  return addresses.get(id) ?? null
}

export function fileIdOf(uri: string): string {
  return [...addresses].find(([, address]) => address === uri)?.[0] ?? uri
}

export function dropKeptFile(id: string): Promise<void> {
  forgetAddress(id)
  return del(id)
}

export function dropKeptFiles(): Promise<void> {
  for (const id of addresses.keys()) forgetAddress(id)
  return clear()
}
