import { bytesPerMegabyte, chatLimits, compactVideo, isTooLong, mediaLimits } from '@snp/contract'
import { CanceledError } from 'axios'
import type { ImagePickerAsset } from 'expo-image-picker'
import { Platform } from 'react-native'
import { createMemberStore } from '../../stores/member-store'
import { usePreferences } from '../../stores/preferences'
import { useSession } from '../../stores/session'
import { keepScreenOn } from '../av/screen'
import { refuseHere } from '../http/refuse'
import { type Encoding, encodeVideo } from './encode'
import { dropCopy, sizeOf } from './local-files'
import { checkSize, type LocalMedia } from './local-media'

/** The video that is being compressed, which can take as long as it lasts. */
export const usePreparing = createMemberStore<{
  video: { fraction: number; cancel(): void } | null
}>({ video: null })

/** Android copies the sound as it was recorded, which is this much at most. */
const soundBitsPerSecond = 256_000
/** Encoders overshoot the rate that they are given. */
const headroom = 0.85
const savingBitsPerSecond = 600_000
/** At a lower rate than this, 480p looks better than 720p. */
const sharpFromBitsPerSecond = 800_000

function bitsPerSecondFor(seconds: number, megabytes: number): number {
  const fitting = (megabytes * bytesPerMegabyte * 8 * headroom) / seconds - soundBitsPerSecond
  const wanted = usePreferences.getState().isSavingData
    ? savingBitsPerSecond
    : compactVideo.bitsPerSecond
  return Math.floor(Math.min(wanted, fitting))
}

function longSideFor({ width, height }: ImagePickerAsset, bitsPerSecond: number): number {
  const { longSide, shortSide } = compactVideo
  const shape = Math.max(width / height, height / width) || longSide / shortSide
  const scale = bitsPerSecond < sharpFromBitsPerSecond ? 2 / 3 : 1
  return Math.round(Math.min(longSide, shortSide * shape) * scale)
}

/** Videos are encoded one at a time, since cancelling one on Android cancels them all. */
let lastTurn: Promise<unknown> = Promise.resolve()

async function encodeInView(job: Omit<Encoding, 'signal' | 'onProgress'>): Promise<string> {
  const stopper = new AbortController()
  const { signal } = stopper
  const cancel = (): void => stopper.abort()
  const show = (fraction: number): void => {
    if (!signal.aborted) usePreparing.setState({ video: { fraction, cancel } })
  }
  const stops = [keepScreenOn(), useSession.subscribe(({ session }) => session || cancel())]
  show(0)
  // Where this phone cannot encode it, the original goes up and the server does.
  const uri = await encodeVideo({ ...job, signal, onProgress: show }).catch(() => job.uri)
  for (const stop of stops) stop()
  usePreparing.setState({ video: null })
  if (!signal.aborted) return uri
  await dropCopy(uri)
  throw new CanceledError()
}

async function compress(
  asset: ImagePickerAsset,
  seconds: number,
  megabytes: number,
): Promise<string> {
  const { uri } = asset
  const bitsPerSecond = bitsPerSecondFor(seconds, megabytes)
  const expectedBytes = ((bitsPerSecond + soundBitsPerSecond) * seconds) / 8
  if ((await sizeOf(uri)) * headroom <= expectedBytes) return uri
  const job = { uri, bitsPerSecond, longSide: longSideFor(asset, bitsPerSecond) }
  const turn = lastTurn.then(() => encodeInView(job))
  lastTurn = turn.catch(() => undefined)
  return turn
}

/** Makes a video no heavier than the copy that the server would keep, and small enough for its place. */
export async function prepareVideo(
  asset: ImagePickerAsset,
  isForChat: boolean,
): Promise<LocalMedia> {
  const { width, height, duration } = asset
  const limit = isForChat ? 'chatVideo' : 'video'
  const megabytes = isForChat ? chatLimits.attachmentMegabytes : mediaLimits.megabytes.video
  // The picker counts in milliseconds on a phone, and in seconds on the web.
  const seconds = (duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000)
  // A browser's own recordings do not know their length; the server measures it.
  const isKnown = Number.isFinite(seconds) && seconds > 0
  if (isKnown && isTooLong(limit, seconds)) {
    throw refuseHere('media_too_long', { seconds: mediaLimits.seconds[limit] })
  }
  const uri = isKnown ? await compress(asset, seconds, megabytes) : asset.uri
  checkSize(await sizeOf(uri), megabytes)
  return { uri, type: 'video', width, height, durationSec: isKnown ? Math.round(seconds) : null }
}
