import type { Writable } from 'node:stream'

/** What is written to a connection in this tick leaves in one system call. */
export function gatherWrites(stream: Writable): void {
  stream.cork()
  process.nextTick(() => stream.uncork())
}
