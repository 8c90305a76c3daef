import { join } from 'node:path'
import { largestPictureWidth, pictureWidths } from '@snp/contract'
import type { MediaVariant } from '@snp/db'
import sharp, { type ResizeOptions, type Sharp } from 'sharp'
import { blameFile, checkPixels } from './faults'

export interface Picture {
  width: number
  height: number
  placeholder: string
  paths: Partial<Record<MediaVariant, string>>
}

const quality = 72
const placeholderWidth = 12
const movingWidth = 720
/** Leaves room for a long screenshot, and stays under WebP's 16,383 pixels. */
const maxHeightPerWidth = 4
/** Of 255. A drawing brighter than this would be lost on white. */
const paleLevel = 200

// The cache would hold removed uploads open, and each further thread holds its own rows of pixels.
sharp.cache(false)
sharp.concurrency(1)
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}`),
})

function within(width: number): ResizeOptions {
  return { width, height: width * maxHeightPerWidth, fit: 'inside', withoutEnlargement: true }
}

/** What goes behind transparent parts, so that a drawing shows in either theme. */
function groundFor(rgba: Buffer): string {
  let [light, cover] = [0, 0]
  for (let at = 0; at < rgba.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = rgba.subarray(at, at + 4)
    light += (0.3 * red + 0.6 * green + 0.1 * blue) * alpha
    cover += alpha
  }
  return light > paleLevel * cover ? '#111' : '#fff'
}

async function writeSizes(source: string, folder: string): Promise<Picture> {
  // Some cameras write JPEGs that decode well but with warnings.
  const open = (animated: boolean): Sharp =>
    sharp(source, { animated, failOn: 'truncated', limitInputPixels: false })
  const header = await open(false).metadata()
  const frames = header.delay?.length ?? 1
  checkPixels('image', header.width * header.height * frames)
  const { data, info } = await open(false)
    .autoOrient()
    .resize(within(largestPictureWidth))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })

  const { width, height, channels } = info
  const sized = (to: number): Sharp =>
    sharp(data, { raw: { width, height, channels } }).resize(within(to))
  const background = groundFor(await sized(pictureWidths[0]).ensureAlpha().raw().toBuffer())
  const paths: Picture['paths'] = {}
  for (const to of pictureWidths) {
    const path = join(folder, `w${to}`)
    await sized(to).flatten({ background }).webp({ quality, effort: 3 }).toFile(path)
    paths[`w${to}`] = path
  }
  if (frames > 1) {
    paths.main = join(folder, 'moving')
    await open(true)
      .resize(within(movingWidth))
      .flatten({ background })
      .webp({ quality, effort: 2, loop: 0 })
      .toFile(paths.main)
  }
  const tiny = await sized(placeholderWidth)
    .flatten({ background })
    .blur(0.8)
    .webp({ quality: 50 })
    .toBuffer()
  return { width, height, paths, placeholder: `data:image/webp;base64,${tiny.toString('base64')}` }
}

/**
 * Writes a still in each width, and for a picture that moves, the whole of it as `main`.
 * All are made from bare pixels, so no metadata can reach a stored copy.
 */
export function writePicture(job: { source: string; folder: string }): Promise<Picture> {
  return writeSizes(job.source, job.folder).catch(blameFile)
}
