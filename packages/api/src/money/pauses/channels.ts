import type { Direction } from '@snp/contract'
import type { Provider } from '@snp/providers'

/** One provider's top-ups, or its withdrawals. Each is paused and watched by itself. */
export interface Channel {
  provider: Provider
  direction: Direction
  scope: string
}

export function channelOf(provider: Provider, direction: Direction): Channel {
  return { provider, direction, scope: `${provider.id}:${direction}` }
}

export function channelsOf(providers: Provider[]): Channel[] {
  return providers.flatMap((provider) => [
    channelOf(provider, 'collect'),
    ...(provider.canPayOut ? [channelOf(provider, 'payout')] : []),
  ])
}
