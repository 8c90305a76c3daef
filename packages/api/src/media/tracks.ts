import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny'

export interface CopyJob {
  source: string
  target: string
  /** How many packets each track has. A track with none is left out. */
  packets: { video: number; audio: number }
}

export type CopyResult = 'copied' | 'unsupported' | 'damaged'

const bufferBytes = 1024 * 1024

export function openRecording(path: string): Input {
  return new Input({
    formats: [MP4, QTFF, WEBM, OGG],
    source: new FilePathSource(path, {
      maxCacheSize: bufferBytes,
      // Only a read-ahead ends up here. If its bytes are needed, that read fails in its turn.
      handleUnhandledError: () => undefined,
    }),
  })
}

export function isDiskFault(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error
}

/** Copies the first picture and sound tracks, as they are, into an MP4 with its index in front. */
export async function copyTracks({ source, target, packets }: CopyJob): Promise<CopyResult> {
  const input = openRecording(source)
  try {
    const conversion = await Conversion.init({
      input,
      output: new Output({
        // Reserving room for the index is the one way to a fast start that holds no file in memory.
        format: new Mp4OutputFormat({ fastStart: 'reserve' }),
        target: new FilePathTarget(target, { chunkSize: bufferBytes }),
      }),
      tracks: 'primary',
      video: packets.video ? { maximumPacketCount: packets.video } : { discard: true },
      audio: packets.audio ? { maximumPacketCount: packets.audio } : { discard: true },
      tags: {},
      showWarnings: false,
    })
    // Dropping the sound of a video without a word would be worse than refusing it.
    const wanted = Object.values(packets).filter((count) => count > 0)
    if (conversion.utilizedTracks.length < wanted.length) return 'unsupported'
    await conversion.execute()
    return 'copied'
  } catch (error) {
    if (isDiskFault(error)) throw error
    return 'damaged'
  } finally {
    input.dispose()
  }
}
