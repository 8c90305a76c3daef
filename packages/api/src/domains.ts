import { registerAccount } from './account/routes'
import { registerSignIn } from './account/sign-in/routes'
import { registerAlerts } from './alerts/routes'
import { maySeeAttachment } from './chat/access'
import { registerChat } from './chat/routes'
import { registerMedia } from './media/routes'
import { maySeeAvatar } from './members/avatar'
import { registerMembers } from './members/routes'
import { registerDisputes } from './money/disputes/routes'
import { withdrawTextsBetween } from './money/held/notices'
import { registerHeld } from './money/held/routes'
import { registerMethods } from './money/methods/routes'
import { registerPauses } from './money/pauses/routes'
import { registerRefunds } from './money/refunds/routes'
import { registerRequests } from './money/requests/routes'
import { registerSends } from './money/sends/routes'
import { registerSplits } from './money/splits/routes'
import { registerTransfers } from './money/transfers/routes'
import { registerWallet } from './money/wallet/routes'
import { followAlerts } from './people/alert-subject'
import { registerPeople } from './people/routes'
import { asSocial, type Domain } from './platform/domain'
import { postAlerts } from './posts/alert-subject'
import { removeMarksBetween } from './posts/counts'
import { readRecentPictures } from './posts/explore/pictures'
import { registerExplore } from './posts/explore/routes'
import { registerFeed } from './posts/feed/routes'
import { readOffers } from './posts/paid/offers'
import { registerPaidPosts } from './posts/paid/routes'
import { registerPosts } from './posts/routes'
import { registerStories } from './posts/stories/routes'
import { maySeePostWithId } from './posts/visibility'
import { registerProviders } from './support/providers'
import { registerReports } from './support/reports/filing'
import { registerSupport } from './support/routes'

const mediaRules = { avatar: maySeeAvatar, post: maySeePostWithId, message: maySeeAttachment }

/** What every mode serves, from the lowest group to the highest. */
export const domains: Domain[] = [
  (api) => registerMedia(api, mediaRules),
  registerMembers,
  (api) => registerAlerts(api, [followAlerts, postAlerts]),
  asSocial((api) =>
    registerPeople(api, readRecentPictures, [removeMarksBetween, withdrawTextsBetween]),
  ),

  registerWallet,
  (api) => registerSends(api, (tx, payers) => readOffers(tx, payers, api.deps.clock.now())),
  registerHeld,
  registerRequests,
  registerSplits,
  registerRefunds,
  registerMethods,
  registerTransfers,
  registerPauses,
  registerDisputes,

  asSocial(registerPosts),
  asSocial(registerFeed),
  asSocial(registerStories),
  asSocial(registerExplore),
  asSocial(registerPaidPosts),

  registerChat,

  registerSignIn,
  registerAccount,

  registerReports,
  registerSupport,
  registerProviders,
]
