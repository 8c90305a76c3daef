import { z } from 'zod'
import { defineRoute, idParams, idSchema, timeSchema } from './core/route'

export const mediaTypeSchema = z.enum(['image', 'video', 'voice', 'file'])
export type MediaType = z.infer<typeof mediaTypeSchema>

export const bytesPerMegabyte = 1024 * 1024

export const mediaLimits = {
  megabytes: { image: 25, video: 200, voice: 10, file: 25 },
  seconds: { video: 60, chatVideo: 300, voice: 120 },
  megapixels: { image: 120, video: 36 },
  photosPerPost: 10,
  altText: 300,
  fileName: 120,
} as const

/** The most that the small copy of a video keeps, so a phone gains nothing by sending more. */
export const compactVideo = {
  longSide: 1280,
  shortSide: 720,
  bitsPerSecond: 1_200_000,
  soundBitsPerSecond: 64_000,
} as const

/** The widths at which every picture, and every video's poster, is stored. */
export const pictureWidths = [128, 360, 720, 1440] as const
export type PictureWidth = (typeof pictureWidths)[number]
export const largestPictureWidth: PictureWidth = 1440

/** The smallest stored width that covers this many pixels. */
export function pictureWidthFor(pixels: number): PictureWidth {
  return pictureWidths.find((width) => width >= pixels) ?? largestPictureWidth
}

export type LengthLimit = keyof typeof mediaLimits.seconds

/** A recorder that is told to stop at the limit runs a few frames over. */
export function isTooLong(limit: LengthLimit, seconds: number): boolean {
  return seconds >= mediaLimits.seconds[limit] + 1
}

export function mediaPath(key: string): string {
  return `/media/${key}`
}

export const mediaSchema = z.object({
  key: idSchema,
  type: mediaTypeSchema,
  url: z.string(),
  /** As shown, after rotation. Both are 0 for a voice note or a file. */
  width: z.int(),
  height: z.int(),
  durationSec: z.int().nullable(),
  sizeBytes: z.int(),
  /** A tiny picture as a `data:` address. Null when there is no picture, and so no poster. */
  placeholder: z.string().nullable(),
  altText: z.string(),
  /** A picture that moves at `url`, and stands still at `url?width=`. */
  isMoving: z.literal(true).optional(),
  /** Only a file keeps its name. */
  fileName: z.string().nullable(),
})
export type Media = z.infer<typeof mediaSchema>

export const mediaParams = z.object({ key: idSchema })

export const mediaQuery = z.object({
  /** Asks for the picture, or a video's poster, at least this many pixels wide. */
  width: z.coerce.number<number>().int().min(1).optional(),
  /** Asks for the small copy of a video or voice note. */
  copy: z.literal('compact').optional(),
  /** Stands in for the bearer token, in an address made by `GET /media/:key/address`. */
  grant: z.string().max(200).optional(),
})
export type MediaQuery = z.output<typeof mediaQuery>

export const uploadQuery = z.object({
  /** Left out, the bytes must be a picture or a video. */
  as: z.enum(['voice', 'file']).optional(),
  /** Allows a video that is too long for a post. */
  usedIn: z.literal('chat').optional(),
  /** A file's name, where the form's own is that of a temporary copy. */
  name: z.string().max(1000).optional(),
})
export type UploadQuery = z.output<typeof uploadQuery>

export const mediaRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/media',
    summary: 'Upload a picture, video, voice note or file, as the multipart field "file"',
    access: 'session',
    query: uploadQuery,
    reply: mediaSchema,
    status: 201,
  }),
  address: defineRoute({
    method: 'GET',
    path: '/media/:key/address',
    summary: 'A short-lived address for players and downloads, which cannot send a token',
    params: mediaParams,
    reply: z.object({ url: z.string(), expiresAt: timeSchema }),
  }),
}

export const tusHeaders = { 'tus-resumable': '1.0.0' } as const
export const uploadPartType = 'application/offset+octet-stream'

/** Uploads that resume. All but `finish` are the tus protocol, which speaks in headers. */
export const uploadRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/uploads',
    summary: 'Start an upload of Upload-Length bytes (tus 1.0.0). Location gives its address',
    access: 'session',
    query: uploadQuery,
    status: 201,
  }),
  offset: defineRoute({
    method: 'HEAD',
    path: '/uploads/:id',
    summary: 'How many bytes have arrived, in Upload-Offset',
    access: 'session',
    params: idParams,
  }),
  append: defineRoute({
    method: 'PATCH',
    path: '/uploads/:id',
    summary: 'Add the bytes that start at Upload-Offset (tus 1.0.0)',
    access: 'session',
    params: idParams,
  }),
  cancel: defineRoute({
    method: 'DELETE',
    path: '/uploads/:id',
    summary: 'Give up an upload (tus 1.0.0)',
    access: 'session',
    params: idParams,
  }),
  finish: defineRoute({
    method: 'POST',
    path: '/uploads/:id/finish',
    summary: 'Turn a whole upload into media. Safe to repeat; ask again while media is null',
    access: 'session',
    params: idParams,
    reply: z.object({ media: mediaSchema.nullable() }),
  }),
}
