import { accountRoutes, type PinReset } from '@snp/contract'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { refresh } from '../../provider/query/refresh'
import { call } from '../../services/http'
import { useFrame } from '../../services/socket'
import { walletQuery } from '../wallet/queries'

export const sessionsQuery = queryOptions({
  queryKey: ['sessions'],
  queryFn: () => call(accountRoutes.sessions),
  staleTime: 0,
})

/** Asked for only while the wallet shows a hold, so that it costs other members nothing. */
export function usePinReset(): PinReset | null {
  const { data: heldUntil } = useQuery({
    ...walletQuery,
    select: (wallet) => wallet.outgoingHeldUntil,
  })
  const { data } = useQuery({
    queryKey: ['pin-reset', heldUntil],
    queryFn: () => call(accountRoutes.pinReset),
    enabled: Boolean(heldUntil),
  })
  return data?.reset ?? null
}

/** Reads again whatever a sign-in, a PIN reset or a suspension changes. */
export async function refreshSecurity(): Promise<void> {
  const keys = [walletQuery.queryKey, sessionsQuery.queryKey, ['me']]
  await Promise.all(keys.map(refresh))
}

export function useLiveSecurity(): void {
  useFrame('notification.new', ({ notification }) => {
    if (notification.kind === 'security') void refreshSecurity()
  })
}
