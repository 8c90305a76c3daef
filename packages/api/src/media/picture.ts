import { join } from 'node:path'
import { largestPictureWidth, mediaLimits, pictureWidths } from '@snp/contract'
import sharp, { type ResizeOptions, type Sharp } from 'sharp'
import { refuse } from '../platform/refusal'
import type { Prepared } from './variants'

const quality = 72
const placeholderWidth = 12
/** Leaves room for a long screenshot, and stays under WebP's 16,383 pixels. */
const maxHeightPerWidth = 4

// The cache would hold removed uploads open, and no upload is read twice.
sharp.cache(false)

function within(width: number): ResizeOptions {
  return { width, height: width * maxHeightPerWidth, fit: 'inside', withoutEnlargement: true }
}

export function refuseDamaged(): never {
  throw refuse('media_damaged')
}

export function checkPixels(type: 'image' | 'video', width: number, height: number): void {
  const megapixels = mediaLimits.megapixels[type]
  if (width * height > megapixels * 1e6) throw refuse('media_too_many_pixels', { megapixels })
}

/** Every size is made from bare pixels, so no metadata can reach a stored copy. */
export async function preparePicture(source: string, folder: string): Promise<Prepared> {
  // Some cameras write JPEGs that decode well but with warnings.
  const original = sharp(source, { failOn: 'truncated', limitInputPixels: false })
  const header = await original.metadata().catch(refuseDamaged)
  checkPixels('image', header.width, header.height)
  const { data, info } = await original
    .autoOrient()
    .resize(within(largestPictureWidth))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged)

  const { width, height, channels } = info
  const sized = (to: number): Sharp =>
    sharp(data, { raw: { width, height, channels } }).resize(within(to))
  const paths: Prepared['paths'] = {}
  for (const to of pictureWidths) {
    const path = join(folder, `w${to}`)
    await sized(to).webp({ quality, effort: 3 }).toFile(path)
    paths[`w${to}`] = path
  }
  const tiny = await sized(placeholderWidth).blur(0.8).webp({ quality: 50 }).toBuffer()
  return { width, height, paths, placeholder: `data:image/webp;base64,${tiny.toString('base64')}` }
}
