import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  type InputTrack,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny'
import { blameFile, refuseDamaged } from './faults'

interface CopyJob {
  source: string
  target: string
  hasPicture: boolean
}

const bufferBytes = 1024 * 1024
/** Two minutes at 240 frames a second, or five at 100. */
const maxPackets = 30_000

export function openRecording(path: string): Input {
  return new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA, OGG],
    source: new FilePathSource(path, {
      maxCacheSize: bufferBytes,
      // Only a read-ahead ends up here. If its bytes are needed, that read fails in its turn.
      handleUnhandledError: () => undefined,
    }),
  })
}

async function countPackets(track: InputTrack | null): Promise<number> {
  if (!track) return 0
  const { packetCount } = await track.computePacketStats(maxPackets + 1)
  return packetCount || refuseDamaged()
}

async function copy(input: Input, { target, hasPicture }: CopyJob): Promise<boolean> {
  const video = await countPackets(hasPicture ? await input.getPrimaryVideoTrack() : null)
  const audio = await countPackets(await input.getPrimaryAudioTrack())
  if (Math.max(video, audio) > maxPackets) return false
  const conversion = await Conversion.init({
    input,
    output: new Output({
      // Reserving room for the index is the one way to a fast start that holds no file in memory.
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(target, { chunkSize: bufferBytes }),
    }),
    tracks: 'primary',
    video: video ? { maximumPacketCount: video } : { discard: true },
    audio: audio ? { maximumPacketCount: audio } : { discard: true },
    tags: {},
    showWarnings: false,
  })
  // A video must not lose its sound without a word.
  if (conversion.utilizedTracks.length < [video, audio].filter(Boolean).length) return false
  await conversion.execute()
  return true
}

/**
 * Copies the first picture and sound tracks, as they are, into an MP4 with its index in front.
 * False when they cannot be copied, and have to be encoded again.
 */
export function copyTracks(job: CopyJob): Promise<boolean> {
  const input = openRecording(job.source)
  return copy(input, job)
    .catch(blameFile)
    .finally(() => input.dispose())
}
