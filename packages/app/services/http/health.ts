import { authRoutes } from '@snp/contract'
import { useConnection } from '../../stores/connection'
import { syncClock, useServer } from '../../stores/server'
import { call } from '.'

/** Never rejects: `call` has already noted whether the server can be reached. */
export async function checkServer(): Promise<void> {
  const health = await call(authRoutes.health).catch(() => null)
  if (!health) return
  useServer.setState({ isDemo: health.mode === 'demo' })
  useConnection.setState({ isAppTooOld: false })
  syncClock(health.time)
}
