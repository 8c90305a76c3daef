import type { ImagePickerAsset } from 'expo-image-picker'
import { dropCopy } from './local-files'
import type { LocalMedia } from './local-media'
import { preparePhoto } from './photo'
import { prepareVideo } from './video'

export type { LocalMedia }

/**
 * Compresses what was picked, and removes the picker's copy, which holds the place where it was
 * taken. A failure's `messageOf` names the cause, unless the member cancelled (`isCancel`).
 */
export async function prepareMedia(
  asset: ImagePickerAsset,
  { isAvatar = false, isForChat = false } = {},
): Promise<LocalMedia> {
  let prepared: LocalMedia | undefined
  try {
    prepared = await (asset.type === 'video'
      ? prepareVideo(asset, isForChat)
      : preparePhoto(asset, isAvatar))
    return prepared
  } finally {
    if (prepared?.uri !== asset.uri) await dropCopy(asset.uri)
  }
}
