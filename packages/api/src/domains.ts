import { registerAccount } from './account/routes'
import { registerAuth } from './auth/routes'
import { registerChat } from './chat/routes'
import type { Domain } from './core/domain'
import { registerDisputes } from './disputes/routes'
import { registerFeed } from './feed/routes'
import { registerMe } from './me/routes'
import { registerMedia } from './media/routes'
import { registerMethods } from './methods/routes'
import { registerNotifications } from './notifications/routes'
import { registerPeople } from './people/routes'
import { registerPosts } from './posts/routes'
import { registerReports } from './reports/routes'
import { registerRequests } from './requests/routes'
import { registerSends } from './sends/routes'
import { registerStories } from './stories/routes'
import { registerSupport } from './support/routes'
import { registerTransfers } from './transfers/routes'
import { registerWallet } from './wallet/routes'

/** What every mode serves. */
export const domains: Domain[] = [
  registerAccount,
  registerAuth,
  registerChat,
  registerDisputes,
  registerFeed,
  registerMe,
  registerMedia,
  registerMethods,
  registerNotifications,
  registerPeople,
  registerPosts,
  registerReports,
  registerRequests,
  registerSends,
  registerSupport,
  registerTransfers,
  registerStories,
  registerWallet,
]
