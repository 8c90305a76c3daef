import { join } from 'node:path'
import { isTooLong, mediaLimits } from '@snp/contract'
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny'
import type { Deps } from '../core/deps'
import { isRefusal, refuse } from '../core/refusal'
import { isCutShort } from './cut-short'
import { writePoster } from './ffmpeg'
import { checkPixels, preparePicture, refuseDamaged } from './picture'
import type { Prepared } from './variants'

type RecordingType = keyof typeof mediaLimits.seconds

const codecs: Record<RecordingType, string[]> = {
  video: ['avc', 'hevc', 'vp8', 'vp9', 'av1'],
  voice: ['aac', 'opus', 'mp3'],
}
/** Two minutes at 240 frames a second, and some. */
const maxPackets = 30_000
const bufferBytes = 1024 * 1024

async function countPackets(track: InputTrack): Promise<number> {
  const { packetCount } = await track.computePacketStats(maxPackets + 1)
  if (packetCount === 0 || packetCount > maxPackets) refuseDamaged()
  return packetCount
}

/** Copies the first picture and sound tracks, as they are, into an MP4 with its index in front. */
async function rewrite(input: Input, type: RecordingType, target: string): Promise<Prepared> {
  const video = type === 'video' ? await input.getPrimaryVideoTrack() : null
  const audio = await input.getPrimaryAudioTrack()
  const codec = await (type === 'video' ? video : audio)?.getCodec()
  if ((await input.getTracks()).length === 0) refuseDamaged()
  if (!codecs[type].includes(codec ?? '')) {
    throw refuse(type === 'video' ? 'media_unsupported' : 'voice_unsupported')
  }

  const [width, height] = video
    ? [await video.getDisplayWidth(), await video.getDisplayHeight()]
    : [0, 0]
  checkPixels('video', width, height)
  const tracks = [video, audio].filter((track) => track !== null)
  const start = Math.max(0, await input.getFirstTimestamp(tracks))
  const seconds = (await input.computeDuration(tracks)) - start
  if (isTooLong(type, seconds)) {
    throw refuse('media_too_long', { seconds: mediaLimits.seconds[type] })
  }

  const output = new Output({
    // Reserving room for the index is the one way to a fast start that holds no file in memory.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(target, { chunkSize: bufferBytes }),
  })
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    video: video ? { maximumPacketCount: await countPackets(video) } : { discard: true },
    audio: audio ? { maximumPacketCount: await countPackets(audio) } : { discard: true },
    tags: {},
    showWarnings: false,
  })
  // Dropping the sound of a video without a word would be worse than refusing it.
  if (conversion.utilizedTracks.length < tracks.length) throw refuse('media_unsupported')
  await conversion.execute()

  return {
    width,
    height,
    durationSec: Math.min(Math.max(1, Math.round(seconds)), mediaLimits.seconds[type]),
    paths: { main: target },
    wantsCompactCopy: type === 'video' || codec !== 'aac',
  }
}

/** A failure of the disk is the server's fault. Any other means that the file cannot be read. */
function blameFile(error: unknown): never {
  if (isRefusal(error) || (error as NodeJS.ErrnoException).syscall) throw error
  refuseDamaged()
}

export async function prepareRecording(
  { hasFfmpeg, log }: Deps,
  type: RecordingType,
  source: string,
  folder: string,
): Promise<Prepared> {
  const main = join(folder, 'main')
  const input = new Input({
    formats: [MP4, QTFF, WEBM, OGG],
    source: new FilePathSource(source, {
      maxCacheSize: bufferBytes,
      handleUnhandledError: (error) => log.warn({ err: error }, 'read-ahead of an upload failed'),
    }),
  })
  const recording = await isCutShort(input, source)
    .then((isCut) => (isCut ? refuseDamaged() : rewrite(input, type, main)))
    .catch(blameFile)
    .finally(() => input.dispose())
  if (type === 'voice' || !hasFfmpeg) return recording

  const frame = join(folder, 'frame')
  await writePoster(main, frame).catch(blameFile)
  const { paths, placeholder } = await preparePicture(frame, folder)
  return { ...recording, placeholder, paths: { ...paths, main } }
}
