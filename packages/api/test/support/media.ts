import { readdir, readFile } from 'node:fs/promises'
import sharp from 'sharp'
import type { createClient } from './client'

type Client = ReturnType<typeof createClient>

/** Test patterns and tones. Those that are not too long carry a location and the title "Cocody". */
export function readFixture(name: string) {
  return readFile(new URL(`../fixtures/${name}`, import.meta.url))
}

export function drawPhoto(width = 64, height = 48, background = '#c86432') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg()
}

/** Grain at several scales, which compresses no better than a detailed photo does. */
export async function drawDetailedPhoto(width: number, height: number) {
  const grain = (scale: number, sigma: number) =>
    sharp({
      create: {
        width: Math.ceil(width / scale),
        height: Math.ceil(height / scale),
        channels: 3,
        background: 'grey',
        noise: { type: 'gaussian', mean: 128, sigma },
      },
    })
      .png()
      .toBuffer()
      .then((small) => sharp(small).resize(width, height).jpeg().toBuffer())
  const [coarse, ...finer] = await Promise.all([grain(120, 45), grain(16, 16), grain(4, 24)])
  return sharp(coarse)
    .composite(finer.map((input) => ({ input, blend: 'overlay' })))
    .jpeg()
    .toBuffer()
}

/** The average red, green and blue of a picture. */
export async function colourOf(picture: Uint8Array) {
  return (await sharp(picture).stats()).channels.slice(0, 3).map(({ mean }) => Math.round(mean))
}

/** Always names the file photo.jpg unless told otherwise, since only the bytes may count. */
export function upload(member: Client, bytes: Uint8Array, query = '', name = 'photo.jpg') {
  const form = new FormData()
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), name)
  return member.post(`/media${query}`, form)
}

export async function startUpload(member: Client, size: number, query = '') {
  const headers = { 'tus-resumable': '1.0.0', 'upload-length': String(size) }
  const reply = await member.post(`/uploads${query}`, undefined, headers)
  const path = reply.headers.get('location') ?? ''
  return { ...reply, path, id: path.split('/').at(-1) }
}

/** Uploads a small photo and returns its key. */
export async function uploadPhoto(member: Client): Promise<string> {
  return (await upload(member, await drawPhoto().toBuffer())).body.key
}

/** The names of all files under a server's data directory, scratch files included. */
export async function listFiles(dataDir: string) {
  const entries = await readdir(dataDir, { recursive: true, withFileTypes: true })
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name)
}
