import { type Alert, alertRoutes } from '@snp/contract'
import { Platform } from 'react-native'
import { v4 as uuid } from 'uuid'
import { createMemberStore } from '../../stores/member-store'
import { call } from '../http'
import { onFrame } from '../socket'

export interface PushService {
  register(): Promise<void>
  /** Listens until the returned function is called. */
  onMessage(handle: (notification: Alert) => void): () => void
}

const useDevice = createMemberStore<{ token?: string }>({}, 'device')

/** No push vendor issues a token here, so the phone makes its own. A browser registers nothing. */
async function register(): Promise<void> {
  const platform = Platform.OS
  if (useDevice.getState().token || (platform !== 'ios' && platform !== 'android')) return
  const { token } = await call(alertRoutes.registerDevice, {
    body: { platform, token: uuid() },
  })
  useDevice.setState({ token })
}

/** Raises alerts from the socket, so they arrive only while the app is open. */
export const pushService: PushService = {
  register,
  onMessage: (handle) => onFrame('notification.new', ({ notification }) => handle(notification)),
}
