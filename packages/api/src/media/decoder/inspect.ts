import { open } from 'node:fs/promises'
import { type Mp4Layout, readMp4Layout } from '@snp/contract'
import { type Input, type InputTrack, IsobmffInputFormat } from 'mediabunny'
import { refuse } from '../../platform/refusal'
import { blameFile, checkPixels, refuseDamaged } from './faults'
import { openRecording } from './tracks'

export type RecordingType = 'video' | 'voice'
export type HighRange = 'hlg' | 'pq'

export interface Recording {
  /** As shown, after rotation. Both are 0 for a voice note. */
  width: number
  height: number
  seconds: number
  /** Of the picture, or of a voice note's sound. Null for one that only ffmpeg knows. */
  codec: string | null
  highRange?: HighRange
  /** How much the file holds but does not play, because the member trimmed it off. */
  hiddenSeconds: number
}

type Layout = Omit<Mp4Layout, 'hasSound'>

/** Frames start on rounded times, and sound encoders pad both ends of every recording. */
const paddingSeconds = { video: 0.02, audio: 0.4 }

async function hiddenSecondsOf(track: InputTrack, { edits }: Layout): Promise<number> {
  const [first, end] = [await track.getFirstTimestamp(), await track.computeDuration()]
  const played = edits.get(track.id)?.playedSeconds ?? end - Math.max(0, first)
  return end - first - played - paddingSeconds[track.isVideoTrack() ? 'video' : 'audio']
}

async function readLayout(path: string): Promise<Mp4Layout> {
  const file = await open(path)
  const read = async (position: number, length: number): Promise<Buffer> => {
    const { buffer, bytesRead } = await file.read(Buffer.alloc(length), { position })
    return buffer.subarray(0, bytesRead)
  }
  return readMp4Layout(read, (await file.stat()).size).finally(() => file.close())
}

/** Finds out whether the file is truncated or trimmed, which the demuxer does not report. */
async function layoutOf(input: Input, source: string): Promise<Layout> {
  if ((await input.getFormat()) instanceof IsobmffInputFormat) return readLayout(source)
  const promised = (await input.getDurationFromMetadata()) ?? 0
  return { isCutShort: promised - (await input.computeDuration()) > 1, edits: new Map() }
}

async function inspect(input: Input, source: string, type: RecordingType): Promise<Recording> {
  const layout = await layoutOf(input, source)
  if (layout.isCutShort || (await input.getTracks()).length === 0) refuseDamaged()
  const video = type === 'video' ? await input.getPrimaryVideoTrack() : null
  const audio = await input.getPrimaryAudioTrack()
  const main = type === 'video' ? video : audio
  if (!main) throw refuse(type === 'video' ? 'media_unsupported' : 'voice_unsupported')

  const [width, height] = video
    ? [await video.getDisplayWidth(), await video.getDisplayHeight()]
    : [0, 0]
  checkPixels('video', width * height)
  const tracks = [video, audio].filter((track) => track !== null)
  const start = Math.max(0, await input.getFirstTimestamp(tracks))
  const heldSeconds = (await input.computeDuration(tracks)) - start
  const playedSeconds = tracks.map(({ id }) => layout.edits.get(id)?.playedSeconds ?? heldSeconds)
  const transfer: unknown = (await video?.getColorSpace())?.transfer
  const hidden = await Promise.all(tracks.map((track) => hiddenSecondsOf(track, layout)))
  return {
    width,
    height,
    seconds: Math.min(heldSeconds, Math.max(...playedSeconds)),
    codec: await main.getCodec(),
    highRange: transfer === 'hlg' || transfer === 'pq' ? transfer : undefined,
    hiddenSeconds: Math.max(0, ...hidden),
  }
}

/** Reads the file's index, and no frame. Null for a container that only ffmpeg reads. */
export async function inspectRecording(job: {
  source: string
  type: RecordingType
}): Promise<Recording | null> {
  const input = openRecording(job.source)
  try {
    return (await input.canRead()) ? await inspect(input, job.source, job.type) : null
  } catch (error) {
    blameFile(error as Error)
  } finally {
    input.dispose()
  }
}
