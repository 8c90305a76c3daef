import { join } from 'node:path'
import { isTooLong, type LengthLimit, mediaLimits } from '@snp/contract'
import { refuse } from '../../platform/refusal'
import { refuseDamaged } from '../decoder/faults'
import type { Recording, RecordingType } from '../decoder/inspect'
import { decode } from './decode'
import { writeCompactCopy, writePoster } from './ffmpeg'
import type { Prepared } from './prepared'

export interface RecordingJob {
  source: string
  folder: string
  type: RecordingType
  limit: LengthLimit
  hasFfmpeg: boolean
}

/** The recording as it will be stored: as `main` when it was copied, and `compact` when encoded. */
interface Rewritten extends Recording {
  variant: 'main' | 'compact'
}

const playableCodecs: Record<RecordingType, string[]> = {
  video: ['avc', 'hevc', 'vp8', 'vp9', 'av1'],
  voice: ['aac', 'opus', 'mp3'],
}
/** Some cameras hide their first frames. A demo that cannot remove them should still take the video. */
const cameraLeadSeconds = 0.2

async function inspect(source: string, { type, limit }: RecordingJob): Promise<Recording | null> {
  const recording = await decode('inspectRecording', { source, type })
  if (recording && isTooLong(limit, recording.seconds)) {
    throw refuse('media_too_long', { seconds: mediaLimits.seconds[limit] })
  }
  return recording
}

async function rewrite(job: RecordingJob): Promise<Rewritten> {
  const { source, folder, type, hasFfmpeg } = job
  const original = await inspect(source, job)
  const isTrimmed = (original?.hiddenSeconds ?? 0) > (hasFfmpeg ? 0 : cameraLeadSeconds)
  if (original && !isTrimmed && playableCodecs[type].includes(original.codec ?? '')) {
    const copy = { source, target: join(folder, 'main'), hasPicture: type === 'video' }
    if (await decode('copyTracks', copy)) return { ...original, variant: 'main' }
  }

  if (!hasFfmpeg) throw refuse(isTrimmed ? 'media_trimmed' : 'media_needs_converting')
  const target = join(folder, 'compact')
  await writeCompactCopy({ source, target, highRange: original?.highRange }, type)
  return { ...((await inspect(target, job)) ?? refuseDamaged()), variant: 'compact' }
}

/** Copies a recording that players can open as it is, and encodes any other again. */
export async function prepareRecording(job: RecordingJob): Promise<Prepared> {
  const { folder, type, limit, hasFfmpeg } = job
  const { variant, width, height, seconds, codec, highRange } = await rewrite(job)
  const path = join(folder, variant)
  const prepared: Prepared = {
    width,
    height,
    durationSec: Math.min(Math.max(1, Math.round(seconds)), mediaLimits.seconds[limit]),
    paths: { [variant]: path },
    wantsCompactCopy: variant === 'main' && codec !== 'aac',
  }
  if (type === 'voice' || !hasFfmpeg) return prepared

  const frame = join(folder, 'frame')
  await writePoster({ source: path, target: frame, highRange })
  const { paths, placeholder } = await decode('writePicture', { source: frame, folder })
  return { ...prepared, placeholder, paths: { ...paths, ...prepared.paths } }
}
