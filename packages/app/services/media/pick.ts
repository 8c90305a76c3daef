import { mediaLimits } from '@snp/contract'
import * as Picker from 'expo-image-picker'
import { Platform } from 'react-native'
import { mayUse } from './permissions'
import { type LocalMedia, prepareMedia } from './prepare'

export interface PickOptions {
  from: 'gallery' | 'camera'
  /** Give the camera one type: Android's cannot offer both. */
  types: ('images' | 'videos')[]
  limit?: number
  /** Lets the member crop a square. */
  isAvatar?: boolean
}

async function mayCapture(types: PickOptions['types']): Promise<boolean> {
  if (!(await mayUse('camera'))) return false
  // Elsewhere the system's own camera app records the sound.
  return Platform.OS === 'ios' && types.includes('videos') ? mayUse('microphone') : true
}

/** Opens the system's picker, which needs no permission for the gallery. Empty if it is closed. */
export async function pickAssets({
  from,
  types,
  limit = 1,
  isAvatar = false,
}: PickOptions): Promise<Picker.ImagePickerAsset[]> {
  if (from === 'camera' && !(await mayCapture(types))) return []
  const launch = from === 'camera' ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync
  const { assets } = await launch({
    mediaTypes: types,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    allowsEditing: isAvatar,
    aspect: [1, 1],
    videoMaxDuration: mediaLimits.seconds.video,
    // iOS then turns a gallery's HDR into ordinary range, which the app's own encoder does not.
    videoExportPreset: Picker.VideoExportPreset.H264_1280x720,
  })
  return assets ?? []
}

/** Picks one photo or video and prepares it. Null if the member backs out; may throw a refusal. */
export async function pickMedia(options: Omit<PickOptions, 'limit'>): Promise<LocalMedia | null> {
  const [asset] = await pickAssets(options)
  return asset ? prepareMedia(asset, options) : null
}
