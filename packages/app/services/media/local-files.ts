import * as FileSystem from 'expo-file-system/legacy'
import { Platform } from 'react-native'

/** Where the pickers, the picture editor, the recorder and release 0.1.0's uploads leave their copies. */
const copyFolders = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Audio', 'AV', 'uploads']
/** The app's own fonts and icons. */
const bundledPrefix = 'ExponentAsset-'

const cacheFolder = (): string => FileSystem.cacheDirectory ?? ''
/** On iOS the camera and the video encoder write beside the app's documents, not to the cache. */
const temporaryFolder = (): string => `${FileSystem.documentDirectory}`.replace(/[^/]+\/$/, 'tmp/')

export async function sizeOf(uri: string): Promise<number> {
  const info = await FileSystem.getInfoAsync(uri)
  return info.exists ? info.size : 0
}

/** Android throws for a `position` at the file's end. */
export function readBase64(uri: string, position: number, length: number): Promise<string> {
  return FileSystem.readAsStringAsync(uri, { encoding: 'base64', position, length })
}

export async function readBytes(uri: string, start: number, length: number): Promise<Uint8Array> {
  const text = atob(await readBase64(uri, start, length))
  return Uint8Array.from(text, (letter) => letter.charCodeAt(0))
}

/** Removes a picker's or an encoder's copy. Any other file is left alone. */
export async function dropCopy(uri: string): Promise<void> {
  // iOS gives some of its addresses with /private in front.
  const plain = uri.replace('file:///private/', 'file:///')
  if (![cacheFolder(), temporaryFolder()].some((folder) => plain.startsWith(folder))) return
  await FileSystem.deleteAsync(uri, { idempotent: true }).catch(() => undefined)
}

async function emptyFolder(folder: string, isMembers: (name: string) => boolean): Promise<void> {
  const names = (await FileSystem.readDirectoryAsync(folder)).filter(isMembers)
  await Promise.all(names.map((name) => dropCopy(folder + encodeURIComponent(name))))
}

/** Removes statements, picked originals and parts. Folders that libraries hold open are left to them. */
export async function dropCopies(): Promise<void> {
  const isLooseFile = (name: string): boolean =>
    /\.\w{2,4}$/.test(name) && !name.startsWith(bundledPrefix)
  await emptyFolder(cacheFolder(), (name) => copyFolders.includes(name) || isLooseFile(name))
  if (Platform.OS === 'ios') await emptyFolder(temporaryFolder(), () => true)
}
