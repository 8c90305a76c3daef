import type { Glyph } from '@snp/ui'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ComponentType } from 'react'
import { WalletScreen } from '../features/wallet/screen'
import type { TabRoutes } from './routes'

export interface Tab {
  name: keyof TabRoutes
  path: string
  icon: Glyph
  component: ComponentType
  useBadge?(): number
}

/** In the order of the bar; the app opens on the first. */
export const tabs: Tab[] = [
  // Feed

  // Discover

  // Chats

  { name: 'Wallet', path: 'wallet', icon: Wallet, component: WalletScreen },
]
