import { randomBytes } from 'node:crypto'
import { v7 } from 'uuid'

const poolBytes = 4096

let pool = Buffer.alloc(0)
let taken = 0
const lastId = { msecs: 0, seq: 0 }

/** Secure random bytes, each given out once. Asking OpenSSL costs as much for 12 as for 4,096. */
export function takeRandomBytes(count: number): Buffer {
  if (taken + count > pool.length) {
    pool = randomBytes(Math.max(count, poolBytes))
    taken = 0
  }
  taken += count
  return pool.subarray(taken - count, taken)
}

/** A version 7 UUID that sorts after every earlier one from this process. */
export function newId(): string {
  const random = takeRandomBytes(16)
  const now = Date.now()
  lastId.seq = now > lastId.msecs ? random.readUInt32BE() >>> 1 : lastId.seq + 1
  lastId.msecs = Math.max(now, lastId.msecs)
  return v7({ random, msecs: lastId.msecs, seq: lastId.seq })
}
