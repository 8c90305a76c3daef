import * as FileSystem from 'expo-file-system/legacy'
import { v4 as uuid } from 'uuid'

/** Found anew each time, since iOS moves the app's folders at an update. */
const folder = (): string => `${FileSystem.documentDirectory}kept/`

/**
 * Moves a picked or recorded file out of the cache, which the system may empty, and returns an id
 * to save. The file lasts until it is dropped, or the member signs out.
 */
export async function keepFile(uri: string): Promise<string> {
  // Players on iOS tell the format from the ending.
  const id = uuid() + (/\.\w{1,5}$/.exec(uri)?.[0] ?? '')
  await FileSystem.makeDirectoryAsync(folder(), { intermediates: true })
  await FileSystem.moveAsync({ from: uri, to: folder() + id })
  return id
}

/** An address to show or upload the file from. Null if it is gone. */
export async function openKeptFile(id: string): Promise<string | null> {
  return (await FileSystem.getInfoAsync(folder() + id)).exists ? folder() + id : null
}

/** The file's name, which stays the same after a restart even when its folder moves. */
export function fileIdOf(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1)
}

export function dropKeptFile(id: string): Promise<void> {
  return FileSystem.deleteAsync(folder() + id, { idempotent: true })
}

export function dropKeptFiles(): Promise<void> {
  return FileSystem.deleteAsync(folder(), { idempotent: true })
}
