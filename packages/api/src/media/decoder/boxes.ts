import { type FileHandle, open } from 'node:fs/promises'

interface Box {
  type: string
  /** Where its contents lie in the file. */
  start: number
  end: number
}

/** What an MP4 says of itself and the demuxer does not pass on. */
export interface Layout {
  /** Its media data claims more bytes than the file has. */
  isCutShort: boolean
  /** By track id, the seconds that its edit list plays. A gallery trims by shortening that list. */
  playedSeconds: Map<number, number>
}

/** A phone's recording has a handful; a fragmented one has two for each fragment. */
const maxBoxes = 10_000
const maxFieldBytes = 64 * 1024

async function read(file: FileHandle, start: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, start)).buffer
}

async function boxesIn(file: FileHandle, { start, end }: Box): Promise<Box[]> {
  const boxes: Box[] = []
  for (let at = start; at + 8 <= end && boxes.length < maxBoxes; ) {
    const header = await read(file, at, 16)
    const short = header.readUInt32BE(0)
    const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short
    if (length < 8) break
    const type = header.toString('latin1', 4, 8)
    boxes.push({ type, start: at + (short === 1 ? 16 : 8), end: at + length })
    at += length
  }
  return boxes
}

async function contentsAt(file: FileHandle, from: Box, path: string[]): Promise<Buffer | null> {
  const [name, ...rest] = path
  if (!name) return read(file, from.start, Math.min(from.end - from.start, maxFieldBytes))
  const box = (await boxesIn(file, from)).find(({ type }) => type === name)
  return box ? contentsAt(file, box, rest) : null
}

/** A movie's time scale and a track's id both follow two dates, which version 1 makes longer. */
function fieldAfterDates(header: Buffer): number {
  return header.readUInt32BE(header[0] === 1 ? 20 : 12)
}

function playedTicks(editList: Buffer): number {
  const width = editList[0] === 1 ? 8 : 4
  let ticks = 0
  for (let at = 8; at + 2 * width + 4 <= editList.length; at += 2 * width + 4) {
    const isPause = editList.readInt32BE(at + width) === -1
    if (!isPause) ticks += editList.readUInt32BE(at + width - 4)
  }
  return ticks
}

async function readPlayedSeconds(file: FileHandle, movie: Box): Promise<Layout['playedSeconds']> {
  const played: Layout['playedSeconds'] = new Map()
  const movieHeader = await contentsAt(file, movie, ['mvhd'])
  for (const track of (await boxesIn(file, movie)).filter(({ type }) => type === 'trak')) {
    const header = await contentsAt(file, track, ['tkhd'])
    const editList = await contentsAt(file, track, ['edts', 'elst'])
    // A fragmented recording does not know its length yet, and says 0.
    const ticks = editList ? playedTicks(editList) : 0
    if (movieHeader && header && ticks > 0) {
      played.set(fieldAfterDates(header), ticks / fieldAfterDates(movieHeader))
    }
  }
  return played
}

export async function readLayout(path: string): Promise<Layout> {
  const file = await open(path)
  try {
    const { size } = await file.stat()
    const boxes = await boxesIn(file, { type: 'file', start: 0, end: size })
    const movie = boxes.find(({ type }) => type === 'moov')
    return {
      isCutShort: boxes.some(({ type, end }) => type === 'mdat' && end > size),
      playedSeconds: movie ? await readPlayedSeconds(file, movie) : new Map(),
    }
  } finally {
    await file.close()
  }
}
