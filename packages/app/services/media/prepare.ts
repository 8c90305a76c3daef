import {
  bytesPerMegabyte,
  isTooLong,
  type LengthLimit,
  largestPictureWidth,
  mediaLimits,
} from '@snp/contract'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'
import { Platform } from 'react-native'
import { refuseHere } from '../upload/failure'

/** A photo or video on this phone, ready for `uploadMedia`. */
export interface LocalMedia {
  uri: string
  type: 'image' | 'video'
  width: number
  height: number
  durationSec: number | null
}

const jpegQuality = 0.8
const avatarPixels = 720

/** Always writes a new JPEG, which converts HEIC, applies the rotation and drops the location. */
async function compress(asset: ImagePickerAsset, isAvatar: boolean): Promise<LocalMedia> {
  const context = ImageManipulator.manipulate(asset.uri)
  try {
    // The picker's own sizes can be those from before the rotation.
    const original = await context.renderAsync()
    const { width, height } = original
    original.release()
    const side = Math.min(width, height)
    if (isAvatar) {
      const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)]
      context.crop({ originX, originY, width: side, height: side })
    }
    const maxWidth = isAvatar ? avatarPixels : largestPictureWidth
    if ((isAvatar ? side : width) > maxWidth) context.resize({ width: maxWidth })
    const image = await context.renderAsync()
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })
      .finally(() => image.release())
    return {
      uri: saved.uri,
      type: 'image',
      width: saved.width,
      height: saved.height,
      durationSec: null,
    }
  } catch {
    throw refuseHere(/hei[cf]/.test(asset.mimeType ?? '') ? 'media_heic' : 'media_unsupported')
  } finally {
    context.release()
  }
}

function checkVideo(
  { uri, width, height, duration, fileSize }: ImagePickerAsset,
  limit: LengthLimit,
): LocalMedia {
  // The picker counts in milliseconds on a phone, and in seconds on the web.
  const seconds = (duration ?? 0) / (Platform.OS === 'web' ? 1 : 1000)
  // A browser's own recordings do not know their length; the server measures it.
  const isKnown = Number.isFinite(seconds) && seconds > 0
  if (isKnown && isTooLong(limit, seconds)) {
    throw refuseHere('media_too_long', { seconds: mediaLimits.seconds[limit] })
  }
  const megabytes = mediaLimits.megabytes.video
  if ((fileSize ?? 0) > megabytes * bytesPerMegabyte) {
    throw refuseHere('media_too_large', { megabytes })
  }
  return { uri, type: 'video', width, height, durationSec: isKnown ? Math.round(seconds) : null }
}

/** Compresses a photo, or checks a video's limits. A failure's `messageOf` names the cause. */
export async function prepareMedia(
  asset: ImagePickerAsset,
  { isAvatar = false, isForChat = false } = {},
): Promise<LocalMedia> {
  if (asset.type !== 'video') return compress(asset, isAvatar)
  return checkVideo(asset, isForChat ? 'chatVideo' : 'video')
}
