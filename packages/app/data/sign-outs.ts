import { authRoutes } from '@snp/contract'
import { call, isRefusedWith } from '../services/http'
import { secureStore } from '../services/secure-store'

const storeKey = 'sign-outs'
/** A keychain takes about 2 kB in one entry. */
const maxKept = 20

async function readTokens(): Promise<string[]> {
  return JSON.parse((await secureStore.read(storeKey)) ?? '[]')
}

function saveTokens(tokens: string[]): Promise<void> {
  if (tokens.length === 0) return secureStore.remove(storeKey)
  return secureStore.write(storeKey, JSON.stringify(tokens.slice(-maxKept)))
}

/** Keeps a forgotten session's token until the server has ended it. */
export async function queueSignOut(token: string): Promise<void> {
  await saveTokens([...(await readTokens()), token])
}

/** Call it whenever the server may have come within reach. It never rejects. */
export async function sendSignOuts(): Promise<void> {
  for (const token of await readTokens()) {
    const hasEnded = await call(authRoutes.signOut, {}, { token }).then(
      () => true,
      (error: unknown) => isRefusedWith(error, 'unauthenticated'),
    )
    if (hasEnded) await saveTokens((await readTokens()).filter((kept) => kept !== token))
  }
}
