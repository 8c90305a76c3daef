import { mediaLimits } from '@snp/contract'
import { isRefusal, refuse } from '../../platform/refusal'

export function refuseDamaged(): never {
  throw refuse('media_damaged')
}

export function refuseTooManyPixels(type: 'image' | 'video'): never {
  throw refuse('media_too_many_pixels', { megapixels: mediaLimits.megapixels[type] })
}

export function checkPixels(type: 'image' | 'video', pixels: number): void {
  if (pixels > mediaLimits.megapixels[type] * 1e6) refuseTooManyPixels(type)
}

/** For `catch`: a file is called damaged only when neither the disk nor the memory failed. */
export function blameFile(error: Error): never {
  if (isRefusal(error) || 'syscall' in error) throw error
  if (/no space left/i.test(error.message)) throw refuse('storage_full')
  if (/memory|allocat|creating thread/i.test(error.message)) throw refuse('busy')
  refuseDamaged()
}
