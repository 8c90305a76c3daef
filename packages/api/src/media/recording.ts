import { join } from 'node:path'
import { isTooLong, type LengthLimit, mediaLimits } from '@snp/contract'
import type { Input, InputTrack } from 'mediabunny'
import type { Deps } from '../platform/deps'
import { isRefusal, refuse } from '../platform/refusal'
import { copyTracksApart } from './copy-apart'
import { isCutShort } from './cut-short'
import { writePoster } from './ffmpeg'
import { checkPixels, preparePicture, refuseDamaged } from './picture'
import { type CopyJob, copyTracks, isDiskFault, openRecording } from './tracks'
import type { Prepared } from './variants'

type RecordingType = 'video' | 'voice'

const codecs: Record<RecordingType, string[]> = {
  video: ['avc', 'hevc', 'vp8', 'vp9', 'av1'],
  voice: ['aac', 'opus', 'mp3'],
}
/** Two minutes at 240 frames a second, or five at 100. */
const maxPackets = 30_000

async function countPackets(track: InputTrack | null): Promise<number> {
  if (!track) return 0
  const { packetCount } = await track.computePacketStats(maxPackets + 1)
  if (packetCount === 0 || packetCount > maxPackets) refuseDamaged()
  return packetCount
}

type Facts = Omit<Prepared, 'paths'> & Pick<CopyJob, 'packets'>

/** Refuses what is past a limit, from the file's index, before anything is copied. */
async function inspect(input: Input, type: RecordingType, limit: LengthLimit): Promise<Facts> {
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
  if (isTooLong(limit, seconds)) {
    throw refuse('media_too_long', { seconds: mediaLimits.seconds[limit] })
  }

  return {
    width,
    height,
    durationSec: Math.min(Math.max(1, Math.round(seconds)), mediaLimits.seconds[limit]),
    packets: { video: await countPackets(video), audio: await countPackets(audio) },
    wantsCompactCopy: type === 'video' || codec !== 'aac',
  }
}

/** A failure of the disk is the server's fault. Any other means that the file cannot be read. */
function blameFile(error: unknown): never {
  if (isRefusal(error) || isDiskFault(error)) throw error
  refuseDamaged()
}

export async function prepareRecording(
  { hasFfmpeg }: Deps,
  limit: LengthLimit,
  source: string,
  folder: string,
): Promise<Prepared> {
  const type = limit === 'voice' ? 'voice' : 'video'
  const main = join(folder, 'main')
  const input = openRecording(source)
  const { packets, ...facts } = await isCutShort(input, source)
    .then((isCut) => (isCut ? refuseDamaged() : inspect(input, type, limit)))
    .catch(blameFile)
    .finally(() => input.dispose())

  // A voice note is too small to be worth a process.
  const copy = type === 'video' ? copyTracksApart : copyTracks
  const result = await copy({ source, target: main, packets })
  if (result !== 'copied') throw refuse(`media_${result}`)
  if (type === 'voice' || !hasFfmpeg) return { ...facts, paths: { main } }

  const frame = join(folder, 'frame')
  await writePoster(main, frame).catch(blameFile)
  const { paths, placeholder } = await preparePicture(frame, folder)
  return { ...facts, placeholder, paths: { ...paths, main } }
}
