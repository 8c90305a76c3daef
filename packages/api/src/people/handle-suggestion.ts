import { randomInt } from 'node:crypto'
import { handleSchema, wordsOf } from '@snp/contract'
import { isHandleFree } from '../members/handles'
import type { Deps } from '../platform/deps'

const maxLength = 20
const suffixDigits = [2, 2, 3, 4, 6]

/** "Awa Koné" is awa_kone, awakone or kone_awa, and then awa_kone with more and more digits. */
function candidatesOf(name: string): string[] {
  const words = wordsOf(name).filter((word) => /^[a-z0-9]+$/.test(word))
  if (words.length === 0) return []
  const ends = [...new Set([words[0], words.at(-1)])]
  const base = ends.join('_')
  const plain = [base, ends.join(''), ends.toReversed().join('_')]
  const numbered = suffixDigits.map(
    (digits) => base.slice(0, maxLength - digits) + randomInt(10 ** (digits - 1), 10 ** digits),
  )
  return [...new Set(plain.map((handle) => handle.slice(0, maxLength))), ...numbered]
}

export async function suggestHandle(
  deps: Deps,
  callerId: string,
  name: string,
): Promise<string | null> {
  for (const handle of candidatesOf(name)) {
    if (handleSchema.safeParse(handle).success && (await isHandleFree(deps, callerId, handle)))
      return handle
  }
  return null
}
