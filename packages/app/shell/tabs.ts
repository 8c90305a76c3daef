import type { Glyph } from '@snp/ui'
import Compass from 'lucide-react-native/icons/compass'
import House from 'lucide-react-native/icons/house'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ComponentType } from 'react'
import { useUnreadChats } from '../data/conversations'
import { ChatsScreen } from '../features/chat/screen'
import { DiscoverScreen } from '../features/discover/screen'
import { WalletScreen } from '../features/wallet/screen'
import type { TabRoutes } from '../navigation/routes'
import { FeedTab } from './feed-tab'

export interface Tab {
  name: keyof TabRoutes
  path: string
  icon: Glyph
  getComponent(): ComponentType
  useBadge?(): number
}

/** In the order of the bar; the app opens on the first. */
export const tabs: Tab[] = [
  { name: 'Feed', path: 'feed', icon: House, getComponent: () => FeedTab },
  { name: 'Discover', path: 'discover', icon: Compass, getComponent: () => DiscoverScreen },
  {
    name: 'Chats',
    path: 'chats',
    icon: MessageCircle,
    getComponent: () => ChatsScreen,
    useBadge: useUnreadChats,
  },
  { name: 'Wallet', path: 'wallet', icon: Wallet, getComponent: () => WalletScreen },
]
