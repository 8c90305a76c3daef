import { create } from 'zustand'

interface Connection {
  hasNetwork: boolean
  /** False from a request that got no answer until the next answer of any kind. */
  isServerReachable: boolean
  /** The last request that failed met a fault of the service, not of the network. */
  wasOutage: boolean
  /** The socket is signed in, so changes arrive as they happen. */
  isLive: boolean
  /** The server no longer serves this version of the app. */
  isAppTooOld: boolean
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  isServerReachable: true,
  wasOutage: false,
  isLive: false,
  isAppTooOld: false,
}))

export function isOffline({ hasNetwork, isServerReachable }: Connection): boolean {
  return !hasNetwork || !isServerReachable
}

export function useIsOffline(): boolean {
  return useConnection(isOffline)
}
