import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { markAllStale } from '../data/core/stale'
import { hearFrames } from '../data/frames'
import { forgetSession } from '../data/session'
import { sendSignOuts } from '../data/sign-outs'
import { checkServer } from '../services/http/health'
import { checkSocket } from '../services/socket'
import { isOffline, useConnection } from '../stores/connection'
import { useSession } from '../stores/session'

// By default NetInfo tests the connection against a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false })

const recheckOfflineMs = 5_000

/** Events may have been missed, so everything on screen is read again. */
function catchUp(): void {
  void checkServer()
  void markAllStale()
  void sendSignOuts()
}

/** Follows the socket, the network, the foreground and the session, until the returned function is called. */
export function watchConnection(): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return
    checkSocket()
    catchUp()
  })
  const recheck = setInterval(() => {
    if (!useConnection.getState().isServerReachable) void checkServer()
  }, recheckOfflineMs)
  const stops = [
    hearFrames(),
    () => foreground.remove(),
    () => clearInterval(recheck),
    NetInfo.addEventListener(({ isConnected }) => {
      useConnection.setState({ hasNetwork: isConnected !== false })
      if (isConnected) void checkServer()
    }),
    useConnection.subscribe((now, before) => {
      const isBackOnline = isOffline(before) && !isOffline(now)
      if (isBackOnline) checkSocket()
      if (isBackOnline) catchUp()
      else if (now.isLive && !before.isLive) void checkServer()
    }),
    useSession.subscribe(({ isRevoked }) => {
      if (isRevoked) void forgetSession()
    }),
  ]
  return () => {
    for (const stop of stops) stop()
  }
}
