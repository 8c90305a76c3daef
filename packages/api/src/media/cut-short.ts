import { open } from 'node:fs/promises'
import { type Input, WEBM } from 'mediabunny'

/** A phone's recording has a handful; a fragmented one has two for each fragment. */
const maxBoxes = 10_000

/** Whether a top-level MP4 box of media data claims more bytes than the file has left. */
async function overrunsFile(path: string): Promise<boolean> {
  const file = await open(path)
  try {
    const { size } = await file.stat()
    const header = Buffer.alloc(16)
    for (let at = 0, boxes = 0; at + 8 <= size && boxes < maxBoxes; boxes++) {
      await file.read(header, 0, header.length, at)
      const short = header.readUInt32BE(0)
      const length = short === 1 ? Number(header.readBigUInt64BE(8)) : short
      if (length < 8) return false
      at += length
      if (at > size) return header.toString('latin1', 4, 8) === 'mdat'
    }
    return false
  } finally {
    await file.close()
  }
}

/** The demuxer quietly plays what is left of a file that was cut, so it cannot be asked. */
export async function isCutShort(input: Input, path: string): Promise<boolean> {
  if ((await input.getFormat()) !== WEBM) return overrunsFile(path)
  const promised = (await input.getDurationFromMetadata()) ?? 0
  return promised - (await input.computeDuration()) > 1
}
