import { memberRoutes } from '@snp/contract'
import { closeDialog, hideToast } from '@snp/ui'
import { Image } from 'expo-image'
import { call } from '../services/http'
import { dropKeptFiles } from '../services/media/kept-files'
import { dropCopies } from '../services/media/local-files'
import { secureStore } from '../services/secure-store'
import {
  hasMemberData,
  loadMemberStores,
  memberStorage,
  wipeMemberStores,
} from '../stores/member-store'
import { usePreferences } from '../stores/preferences'
import { useServer } from '../stores/server'
import { type Session, useSession } from '../stores/session'
import { queryClient } from './core/client'
import { clearTables } from './core/tables'
import { acceptMe, adoptPreferences } from './me'
import { keepDataSaved } from './saved'
import { queueSignOut, sendSignOuts } from './sign-outs'

const sessionKey = 'session'

let stopSaving: (() => void) | undefined

/** A session that an earlier release saved has no `isConfirmed`, and counts as confirmed. */
async function enter({
  isConfirmed = true,
  ...session
}: Session & { isConfirmed?: boolean }): Promise<void> {
  useSession.setState({ session, isConfirmed, isRevoked: false, ending: null, isReady: false })
  const [stop] = await Promise.all([keepDataSaved(session.memberId), loadMemberStores()])
  stopSaving = stop
  useSession.setState({ isReady: true })
}

/** A session whose member has no data here is left from before an uninstall, and is ended. */
async function readSession(): Promise<Session | null> {
  const session: Session | null = JSON.parse((await secureStore.read(sessionKey)) ?? 'null')
  if (!session || !secureStore.outlivesUninstall) return session
  if (await hasMemberData(session.memberId)) return session
  await queueSignOut(session.token)
  await secureStore.remove(sessionKey)
  return null
}

export async function hasSavedSession(): Promise<boolean> {
  return Boolean(await secureStore.read(sessionKey))
}

/** Loads what the phone saved. It needs no network. */
export async function resumeSession(): Promise<void> {
  const [saved] = await Promise.all([
    readSession(),
    usePreferences.persist.rehydrate(),
    useServer.persist.rehydrate(),
  ])
  if (saved) await enter(saved)
  else useSession.setState({ isReady: true })
  void sendSignOuts()
}

export async function beginSession(token: string, isConfirmed = true): Promise<void> {
  const me = await call(memberRoutes.me, {}, { token })
  const session = { token, memberId: me.id, isConfirmed }
  await secureStore.write(sessionKey, JSON.stringify(session))
  acceptMe(me)
  if (isConfirmed) adoptPreferences(me.id)
  await enter(session)
  // `readSession` takes a session with no saved data for one left by an uninstall, so save
  // something now.
  await memberStorage().setItem('signed-in', 'true')
}

async function saveSession(): Promise<void> {
  const { session, isConfirmed } = useSession.getState()
  if (session) await secureStore.write(sessionKey, JSON.stringify({ ...session, isConfirmed }))
}

/** Takes the server's word on whether a PIN has confirmed this session. */
export function setConfirmed(isConfirmed: boolean): void {
  const before = useSession.getState()
  if (!before.session || before.isConfirmed === isConfirmed) return
  if (isConfirmed) adoptPreferences(before.session.memberId)
  useSession.setState({ isConfirmed })
  void saveSession()
}

export function setStaysSignedIn(staysSignedIn: boolean): void {
  usePreferences.setState({ staysSignedIn })
  void saveSession()
}

/** Removes the member's token, caches and queues from this phone. */
export async function forgetSession(): Promise<void> {
  const { session } = useSession.getState()
  if (!session) return
  stopSaving?.()
  useSession.setState({ session: null, isRevoked: false })
  usePreferences.setState({ staysSignedIn: false })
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

/** Works offline too: the server is told when it can next be reached. */
export async function signOut(): Promise<void> {
  const { session } = useSession.getState()
  if (session) await queueSignOut(session.token)
  await forgetSession()
  void sendSignOuts()
}
