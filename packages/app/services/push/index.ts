import type { Notification } from '@snp/contract'
import { onFrame } from '../socket'

export interface PushService {
  register(): Promise<void>
  /** Listens until the returned function is called. */
  onMessage(handle: (notification: Notification) => void): () => void
}

/** Raises alerts from the socket, so they arrive only while the app is open. */
export const pushService: PushService = {
  register: async () => undefined,
  onMessage: (handle) => onFrame('notification.new', ({ notification }) => handle(notification)),
}
