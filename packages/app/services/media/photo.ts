import { largestPictureWidth, mediaLimits } from '@snp/contract'
import { Image } from 'expo-image'
import {
  type ActionCrop,
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'
import { usePreferences } from '../../stores/preferences'
import { refuseHere } from '../http/refuse'
import { readBytes, sizeOf } from './local-files'
import { checkSize, type LocalMedia } from './local-media'

/** By the first bytes, since a name or a declared type can lie. */
const signatures = {
  moving: /^GIF8|^RIFF.{4}WEBPVP8X.{22}ANIM/s,
  jpeg: /^\xff\xd8/,
  mayBeTransparent: /^.PNG|^RIFF.{4}WEBP|^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(he..|m[is]f1)/s,
}
type Kind = keyof typeof signatures

const headBytes = 40
const avatarPixels = 720
const settings = {
  usual: { maxWidth: largestPictureWidth, quality: 0.8 },
  saving: { maxWidth: 1080, quality: 0.65 },
}
/** Leaves room for a long screenshot, as the server does. */
const maxHeightPerWidth = 4

async function kindOf(uri: string): Promise<Kind | undefined> {
  const head = String.fromCharCode(...(await readBytes(uri, 0, headBytes)))
  return (Object.keys(signatures) as Kind[]).find((kind) => signatures[kind].test(head))
}

function chosenSettings(): { maxWidth: number; quality: number } {
  return settings[usePreferences.getState().isSavingData ? 'saving' : 'usual']
}

/** JPEG would turn transparent parts black. The server gives them a ground that suits the drawing. */
function formatFor(kind: Kind | undefined): SaveFormat {
  return kind === 'jpeg' || kind === 'heic' ? SaveFormat.JPEG : SaveFormat.WEBP
}

async function save(context: ImageManipulatorContext, format: SaveFormat): Promise<LocalMedia> {
  const image = await context.renderAsync()
  const { uri, width, height } = await image
    .saveAsync({ format, compress: chosenSettings().quality })
    .finally(() => image.release())
  return { uri, type: 'image', width, height, durationSec: null }
}

/** For a photo that has been prepared. `kept` is measured after the turns. */
export async function cropPhoto(
  uri: string,
  quarterTurns: number,
  kept: ActionCrop['crop'],
): Promise<LocalMedia> {
  const format = formatFor(await kindOf(uri))
  const context = ImageManipulator.manipulate(uri)
  if (quarterTurns > 0) context.rotate(quarterTurns * 90)
  context.crop(kept)
  return save(context, format).finally(() => context.release())
}

/** Writes a new file from the pixels, which converts HEIC, applies the rotation and drops the location. */
async function compress(uri: string, format: SaveFormat, isAvatar: boolean): Promise<LocalMedia> {
  const { maxWidth } = chosenSettings()
  // Given an address, the manipulator would decode all 50 megapixels, in 200 MB.
  const loaded = await Image.loadAsync(
    { uri },
    { maxWidth, maxHeight: maxWidth * maxHeightPerWidth },
  )
  const context = ImageManipulator.manipulate(loaded)
  try {
    // The picker's own sizes can be those from before the rotation.
    const upright = await context.renderAsync()
    const { width, height } = upright
    upright.release()
    const side = Math.min(width, height)
    if (isAvatar) {
      const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)]
      context.crop({ originX, originY, width: side, height: side })
    }
    const wanted = isAvatar ? avatarPixels : maxWidth
    if ((isAvatar ? side : width) > wanted) context.resize({ width: wanted })
    return await save(context, format)
  } finally {
    context.release()
    loaded.release()
  }
}

export async function preparePhoto(
  asset: ImagePickerAsset,
  isAvatar: boolean,
): Promise<LocalMedia> {
  const { uri, width, height } = asset
  const sizeBytes = await sizeOf(uri)
  if (sizeBytes === 0) throw refuseHere('media_empty')
  const kind = await kindOf(uri)
  function unchanged(): LocalMedia {
    checkSize(sizeBytes, mediaLimits.megabytes.image)
    return { uri, type: 'image', width, height, durationSec: null }
  }
  if (kind === 'moving') return { ...unchanged(), isMoving: true }

  return compress(uri, formatFor(kind), isAvatar).catch(() => {
    if (kind === 'heic') throw refuseHere('media_heic')
    if (!kind) throw refuseHere('media_unsupported')
    // This phone may only lack the memory or the room. The server converts it, or names the fault.
    return unchanged()
  })
}
