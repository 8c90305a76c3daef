import { Readable } from 'node:stream'
import type { ReadableStream as NodeWebStream } from 'node:stream/web'
import { createVault, type Keys } from '@snp/api'
import { Decrypter, Encrypter, Stanza } from 'age-encryption'
import { startupProblem } from '../problem'

export type Convert = (bytes: Readable) => Promise<Readable>

function toWeb(bytes: Readable): ReadableStream<Uint8Array> {
  return Readable.toWeb(bytes) as ReadableStream<Uint8Array>
}

/** Encrypts backups in the age format. Each file has its own key, sealed with the service's keys. */
export function createCipher(keys: Keys): { encrypt: Convert; decrypt: Convert } {
  const vault = createVault(keys)
  const encrypter = new Encrypter()
  encrypter.addRecipient({
    wrapFileKey: (fileKey) => [
      new Stanza(['snp', vault.seal(Buffer.from(fileKey).toString('hex'))], new Uint8Array()),
    ],
  })
  const decrypter = new Decrypter()
  decrypter.addIdentity({
    unwrapFileKey: ([stanza]: Stanza[]) => Buffer.from(vault.open(stanza?.args[1] ?? ''), 'hex'),
  })

  async function* open(bytes: Readable): AsyncIterable<Uint8Array> {
    try {
      yield* (await decrypter.decrypt(toWeb(bytes))) as NodeWebStream<Uint8Array>
    } catch (error) {
      if (error instanceof Error && 'syscall' in error) throw error
      throw startupProblem(
        'The backup is damaged, or these keys are not those that it was made with.',
      )
    }
  }

  return {
    encrypt: async (bytes) =>
      Readable.fromWeb((await encrypter.encrypt(toWeb(bytes))) as NodeWebStream),
    decrypt: async (bytes) => Readable.from(open(bytes)),
  }
}
