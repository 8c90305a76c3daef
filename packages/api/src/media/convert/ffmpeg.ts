import { type ExecFileException, execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { bytesPerMegabyte, compactVideo, mediaLimits } from '@snp/contract'
import { onNode } from '../../platform/node-limits'
import { refuse } from '../../platform/refusal'
import { blameFile, refuseTooManyPixels } from '../decoder/faults'
import type { HighRange, RecordingType } from '../decoder/inspect'
import { inEitherLane, type Lane, slowLane, withinLimits } from './lanes'

const run = promisify(execFile)

/** The formats that phones write. ffmpeg is not allowed to read an upload as any other. */
const allowed = {
  containers: 'mov,matroska,avi,ogg',
  pictures: 'h264,hevc,vp8,vp9,libdav1d,libaom-av1,mpeg4,h263,mjpeg',
  sounds: 'aac,mp3float,opus,vorbis,amrnb,amrwb,pcm_s16le,pcm_u8,adpcm_ima_wav',
}

const inputOptions = [
  ['-nostdin', '-y', '-loglevel', 'error', '-threads', '2', '-filter_threads', '1'],
  ['-protocol_whitelist', 'file', '-format_whitelist', allowed.containers],
  ['-codec_whitelist', `${allowed.pictures},${allowed.sounds}`],
  ['-max_pixels', String(mediaLimits.megapixels.video * 1e6)],
].flat()

const { longSide, shortSide, bitsPerSecond, soundBitsPerSecond } = compactVideo

/** Square pixels that fit 720p, either way up, in even numbers and never enlarged. */
const fit720p =
  'scale=round(iw*sar):ih,' +
  `scale='min(iw,if(gte(iw,ih),${longSide},${shortSide}))'` +
  `:'min(ih,if(gte(iw,ih),${shortSide},${longSide}))'` +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2,setsar=1'

const transfers: Record<HighRange, string> = { hlg: 'arib-std-b67', pq: 'smpte2084' }

/** White paper is 203 nits in HDR (ITU-R BT.2408). Colours below it stay, and highlights are squeezed. */
function toOrdinaryRange(range: HighRange): string[] {
  return [
    `setparams=color_primaries=bt2020:colorspace=bt2020nc:color_trc=${transfers[range]}`,
    'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709',
    'tonemap=mobius:param=0.6:desat=0,zscale=t=bt709:m=bt709:r=tv',
  ]
}

function pictureOptions(highRange?: HighRange): string[] {
  const filters = [fit720p, ...(highRange ? toOrdinaryRange(highRange) : []), 'format=yuv420p']
  return ['-map', '0:V:0', '-vf', filters.join(',')]
}

function explain(error: ExecFileException): never {
  const { code, stderr = '' } = error
  // ffmpeg was stopped, could not start, or lacks a feature. None of these means that the file is
  // bad.
  if (typeof code !== 'number' || /No such filter|Unknown encoder/.test(stderr)) throw error
  if (/max pixel count/.test(stderr)) refuseTooManyPixels('video')
  if (/not on whitelist|Decoder .*not found/.test(stderr)) {
    throw refuse('media_unsupported')
  }
  blameFile(new Error(stderr))
}

async function convert(
  lane: Lane,
  source: string,
  output: string[],
  signal?: AbortSignal,
): Promise<void> {
  const untagged = ['-map_metadata', '-1', '-map_chapters', '-1']
  const running = run('ffmpeg', [...inputOptions, '-i', source, ...untagged, ...output], {
    env: { PATH: process.env.PATH },
    // A damaged file gets a line or two for each frame.
    maxBuffer: 8 * bytesPerMegabyte,
    signal,
    killSignal: 'SIGKILL',
  })
  await withinLimits(running.child, lane, running.catch(explain))
}

export function isFfmpegInstalled(): Promise<boolean> {
  return run('ffmpeg', ['-version']).then(
    () => true,
    () => false,
  )
}

interface Encoding {
  source: string
  target: string
  highRange?: HighRange
}

export function writePoster({ source, target, highRange }: Encoding): Promise<void> {
  const output = [...pictureOptions(highRange), '-frames:v', '1', '-c:v', 'png']
  return inEitherLane((lane) => convert(lane, source, [...output, '-f', 'image2pipe', target]))
}

/** H.264 and AAC, which every phone decodes, at a rate that a weak network carries. */
export function writeCompactCopy(
  { source, target, highRange }: Encoding,
  type: RecordingType,
  signal?: AbortSignal,
): Promise<void> {
  const picture = [
    pictureOptions(highRange),
    ['-fpsmax', '30', '-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'main'],
    ['-crf', '27', '-maxrate', `${bitsPerSecond}`, '-bufsize', `${2 * bitsPerSecond}`],
  ]
  const output = [
    type === 'video' ? picture.flat() : [],
    ['-map', '0:a:0?', '-c:a', 'aac', '-b:a', `${soundBitsPerSecond}`, '-ac', '2'],
    // Enough to show that a file with no readable index is past every limit.
    ['-t', `${Math.max(...Object.values(mediaLimits.seconds)) + 2}`],
    ['-threads', '2', '-movflags', '+faststart', '-f', 'mp4', target],
  ]
  return onNode.inTurn(slowLane, () => convert(slowLane, source, output.flat(), signal))
}
