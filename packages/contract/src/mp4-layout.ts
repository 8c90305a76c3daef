/** Gives `length` bytes of a file from `start`, or fewer at its end. */
export type ReadBytes = (start: number, length: number) => Promise<Uint8Array>

/** A gallery trims a video by shortening its tracks' edit lists, and leaves the footage in the file. */
export interface TrackEdit {
  playedSeconds: number
  /** What lies before and after the part that plays. */
  skippedSeconds: number
}

export interface Mp4Layout {
  /** Its media data claims more bytes than the file has. */
  isCutShort: boolean
  hasSound: boolean
  /** By track id, for the tracks that have an edit list. */
  edits: Map<number, TrackEdit>
}

interface Box {
  type: string
  /** Where its contents lie in the file. */
  start: number
  end: number
}

/** A phone's recording has a handful; a fragmented one has two for each fragment. */
const maxBoxes = 10_000
/** The letters "soun". */
const soundHandler = 0x736f_756e
const maxFieldBytes = 64 * 1024

function viewOf({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength)
}

function numberAt(view: DataView, at: number, width: number): number {
  return width === 4 ? view.getUint32(at) : view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4)
}

/** Version 1 of a box has dates and times twice as wide. */
function timeWidthOf(box: DataView): number {
  return box.getUint8(0) === 1 ? 8 : 4
}

/** A time scale and a track's id both follow two dates. */
function fieldAfterDates(header: DataView): number {
  return header.getUint32(4 + 2 * timeWidthOf(header))
}

async function boxesIn(read: ReadBytes, { start, end }: Box): Promise<Box[]> {
  const boxes: Box[] = []
  for (let at = start; at + 8 <= end && boxes.length < maxBoxes; ) {
    const header = await read(at, 16)
    if (header.length < 16) break
    const short = viewOf(header).getUint32(0)
    const length = short === 1 ? numberAt(viewOf(header), 8, 8) : short
    if (length < 8) break
    const type = String.fromCharCode(...header.subarray(4, 8))
    boxes.push({ type, start: at + (short === 1 ? 16 : 8), end: at + length })
    at += length
  }
  return boxes
}

async function contentsAt(read: ReadBytes, from: Box, path: string[]): Promise<DataView | null> {
  const [name, ...rest] = path
  if (!name) return viewOf(await read(from.start, Math.min(from.end - from.start, maxFieldBytes)))
  const box = (await boxesIn(read, from)).find(({ type }) => type === name)
  return box ? contentsAt(read, box, rest) : null
}

function editOf(list: DataView, movieHeader: DataView, mediaHeader: DataView): TrackEdit {
  const width = timeWidthOf(list)
  let [playedTicks, leadTicks] = [0, 0]
  for (let at = 8; at + 2 * width + 4 <= list.byteLength; at += 2 * width + 4) {
    const isPause = list.getInt32(at + width) === -1
    if (isPause) continue
    playedTicks += numberAt(list, at, width)
    leadTicks = Math.max(leadTicks, numberAt(list, at + width, width))
  }
  const playedSeconds = playedTicks / fieldAfterDates(movieHeader)
  const mediaWidth = timeWidthOf(mediaHeader)
  const heldTicks = numberAt(mediaHeader, 8 + 2 * mediaWidth, mediaWidth)
  const ticksPerSecond = fieldAfterDates(mediaHeader)
  const skippedTicks = Math.max(leadTicks, heldTicks - playedSeconds * ticksPerSecond)
  return { playedSeconds, skippedSeconds: skippedTicks / ticksPerSecond }
}

async function readTracks(read: ReadBytes, movie: Box): Promise<Omit<Mp4Layout, 'isCutShort'>> {
  let hasSound = false
  const edits: Mp4Layout['edits'] = new Map()
  const movieHeader = await contentsAt(read, movie, ['mvhd'])
  for (const track of (await boxesIn(read, movie)).filter(({ type }) => type === 'trak')) {
    const handler = await contentsAt(read, track, ['mdia', 'hdlr'])
    hasSound ||= handler?.getUint32(8) === soundHandler
    const trackHeader = await contentsAt(read, track, ['tkhd'])
    const mediaHeader = await contentsAt(read, track, ['mdia', 'mdhd'])
    const list = await contentsAt(read, track, ['edts', 'elst'])
    if (!(movieHeader && trackHeader && mediaHeader && list)) continue
    const edit = editOf(list, movieHeader, mediaHeader)
    // A fragmented recording does not know its length yet, and says 0.
    if (edit.playedSeconds > 0) edits.set(fieldAfterDates(trackHeader), edit)
  }
  return { hasSound, edits }
}

/**
 * Reads an MP4's trimming and truncation, which the server's demuxer and the phone's encoder both
 * ignore.
 */
export async function readMp4Layout(read: ReadBytes, size: number): Promise<Mp4Layout> {
  const boxes = await boxesIn(read, { type: 'file', start: 0, end: size })
  const movie = boxes.find(({ type }) => type === 'moov')
  return {
    isCutShort: boxes.some(({ type, end }) => type === 'mdat' && end > size),
    ...(movie ? await readTracks(read, movie) : { hasSound: false, edits: new Map() }),
  }
}
