import { randomBytes } from 'node:crypto'
import { Command } from 'commander'

function randomHex(bytes: number): string {
  return randomBytes(bytes).toString('hex')
}

function printKeys(): void {
  console.log(`ENCRYPTION_KEYS=${randomHex(3)}:${randomHex(32)}`)
  console.log(`HASHING_KEY=${randomHex(32)}`)
}

export const keysCommand = new Command('keys')
  .description('print new keys for "serve"; keep them safe, and apart from database backups')
  .action(printKeys)
