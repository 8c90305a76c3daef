import { type Mp4Layout, readMp4Layout } from '@snp/contract'
import { Platform } from 'react-native'
import { Video } from 'react-native-compressor'
import { dropCopy, readBytes, sizeOf } from './local-files'

export interface Encoding {
  uri: string
  longSide: number
  bitsPerSecond: number
  signal: AbortSignal
  /** From 0 to 1. */
  onProgress(fraction: number): void
}

/** Encoders pad a recording by less than this. */
const trimmedFromSeconds = 0.3

async function layoutOf(uri: string): Promise<Mp4Layout> {
  return readMp4Layout((start, length) => readBytes(uri, start, length), await sizeOf(uri))
}

/** Gives a new H.264 file, or `uri` itself where the original is the better one to send. */
export async function encodeVideo(job: Encoding): Promise<string> {
  const { uri, longSide, bitsPerSecond, signal, onProgress } = job
  const { edits, hasSound } = await layoutOf(uri)
  const isTrimmed = [...edits.values()].some((edit) => edit.skippedSeconds > trimmedFromSeconds)
  // Android's encoder draws every frame that it decodes, and would bring back what was cut off.
  if (signal.aborted || (isTrimmed && Platform.OS === 'android')) return uri

  const encoded = await Video.compress(
    uri,
    {
      compressionMethod: 'manual',
      maxSize: longSide,
      bitrate: bitsPerSecond,
      progressDivider: 2,
      getCancellationId: (id) =>
        signal.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    onProgress,
  )
  // It also leaves out a sound track that it does not know, without a word.
  const isWhole = (await layoutOf(encoded)).hasSound || !hasSound
  if (isWhole && (await sizeOf(encoded)) < (await sizeOf(uri))) return encoded
  await dropCopy(encoded)
  return uri
}
