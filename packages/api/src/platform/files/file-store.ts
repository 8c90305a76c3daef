import type { Readable } from 'node:stream'

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number
  end: number
}

/** Where media files live. A name holds only letters, digits, `-`, `.` and `/`. */
export interface FileStore {
  /** A local folder for files that are still arriving or being converted. */
  scratchDir: string
  /** Takes over a file in `scratchDir`. Readers see all of it or none. */
  put(name: string, path: string): Promise<void>
  /** Null when there is no such file. */
  read(name: string, range?: ByteRange): Promise<Readable | null>
  /** Safe to repeat. */
  remove(name: string): Promise<void>
}
