import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

const run = promisify(execFile)

const posterTimeoutMs = 60_000
export const compactTimeoutSeconds = 600

/** Fits 1280 by 720, either way up, in even numbers and never enlarged. */
const fit720p =
  "scale='min(iw,if(gte(iw,ih),1280,720))':'min(ih,if(gte(iw,ih),720,1280))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2'

export function isFfmpegInstalled(): Promise<boolean> {
  return run('ffmpeg', ['-version']).then(
    () => true,
    () => false,
  )
}

/** The input is always an MP4 that this server wrote, and ffmpeg may read it as nothing else. */
async function convert(
  source: string,
  output: string[],
  limits: { timeout: number; signal?: AbortSignal },
): Promise<void> {
  const input = ['-protocol_whitelist', 'file', '-f', 'mp4', '-threads', '2', '-i', source]
  const quiet = ['-nostdin', '-loglevel', 'fatal']
  await run('ffmpeg', [...quiet, ...input, '-map_metadata', '-1', ...output], {
    ...limits,
    killSignal: 'SIGKILL',
  })
}

export function writePoster(source: string, target: string): Promise<void> {
  const output = ['-frames:v', '1', '-vf', fit720p, '-q:v', '2', '-f', 'mjpeg', target]
  return convert(source, output, { timeout: posterTimeoutMs })
}

/** H.264 and AAC, which every phone decodes, at a rate that a weak network carries. */
export function writeCompactCopy(
  source: string,
  target: string,
  signal: AbortSignal,
): Promise<void> {
  const output = [
    ['-vf', fit720p, '-fpsmax', '30', '-pix_fmt', 'yuv420p', '-threads', '2'],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'main'],
    ['-crf', '27', '-maxrate', '1200k', '-bufsize', '2400k'],
    ['-c:a', 'aac', '-b:a', '64k', '-ac', '2'],
    ['-movflags', '+faststart', '-f', 'mp4', target],
  ]
  return convert(source, output.flat(), { timeout: compactTimeoutSeconds * 1000, signal })
}
