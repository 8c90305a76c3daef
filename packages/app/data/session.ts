import { authRoutes, memberRoutes } from '@snp/contract'
import { closeDialog, hideToast } from '@snp/ui'
import { Image } from 'expo-image'
import { call } from '../services/http'
import { dropKeptFiles } from '../services/media/kept-files'
import { dropCopies } from '../services/media/local-files'
import { secureStore } from '../services/secure-store'
import { loadMemberStores, wipeMemberStores } from '../stores/member-store'
import { usePreferences } from '../stores/preferences'
import { useServer } from '../stores/server'
import { type Session, useSession } from '../stores/session'
import { queryClient } from './core/client'
import { clearTables } from './core/tables'
import { acceptMe } from './me'
import { keepDataSaved } from './saved'

const sessionKey = 'session'

let stopSaving: (() => void) | undefined

async function enter(session: Session): Promise<void> {
  useSession.setState({ session, isRevoked: false, isReady: false })
  const [stop] = await Promise.all([keepDataSaved(session.memberId), loadMemberStores()])
  stopSaving = stop
  useSession.setState({ isReady: true })
}

/** Loads what the phone saved. It needs no network. */
export async function resumeSession(): Promise<void> {
  const [saved] = await Promise.all([
    secureStore.read(sessionKey),
    usePreferences.persist.rehydrate(),
    useServer.persist.rehydrate(),
  ])
  if (saved) await enter(JSON.parse(saved))
  else useSession.setState({ isReady: true })
}

export async function beginSession(token: string): Promise<void> {
  const me = await call(memberRoutes.me, {}, { token })
  const session = { token, memberId: me.id }
  await secureStore.write(sessionKey, JSON.stringify(session))
  if (usePreferences.getState().theme === 'system') usePreferences.setState({ theme: me.theme })
  acceptMe(me)
  await enter(session)
}

/** Removes the member's token, caches and queues from this phone. */
export async function forgetSession(): Promise<void> {
  const { session } = useSession.getState()
  if (!session) return
  stopSaving?.()
  useSession.setState({ session: null, isRevoked: false })
  queryClient.clear()
  clearTables()
  closeDialog()
  hideToast()
  await Promise.all([
    secureStore.remove(sessionKey),
    wipeMemberStores(session.memberId),
    dropKeptFiles(),
    dropCopies(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ])
}

/** Works offline too: the token then stays listed on the server, but no phone holds it. */
export async function signOut(): Promise<void> {
  void call(authRoutes.signOut).catch(() => undefined)
  await forgetSession()
}
