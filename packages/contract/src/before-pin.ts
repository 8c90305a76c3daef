import { accountRoutes } from './account'
import { authRoutes } from './auth'
import { commentRoutes } from './comments'
import type { Route } from './core/route'
import { demoRoutes } from './demo'
import { exploreRoutes } from './explore'
import { feedRoutes, storyRoutes } from './feed'
import { memberRoutes } from './member'
import { peopleRoutes } from './people'
import { postRoutes } from './posts'

/** What a session may do about its own account before a PIN has confirmed it. */
const asOwner: Route[] = [
  authRoutes.confirm,
  authRoutes.signOut,
  memberRoutes.me,
  memberRoutes.setPin,
  accountRoutes.standing,
  accountRoutes.requestResetCode,
  accountRoutes.resetPin,
  accountRoutes.pinReset,
  accountRoutes.cancelPinReset,
  accountRoutes.cancelNumberChange,
  accountRoutes.askForHelp,
  demoRoutes.advanceClock,
]

/** What it may read meanwhile, as a member who has no ties to anyone. */
const asStranger: Route[] = [
  exploreRoutes.posts,
  feedRoutes.read,
  storyRoutes.row,
  peopleRoutes.discover,
  peopleRoutes.profile,
  peopleRoutes.profileByHandle,
  peopleRoutes.list,
  postRoutes.read,
  postRoutes.ofMember,
  commentRoutes.list,
]

/** A route that is on neither list is private, so a new one is safe without being named here. */
export function roleBeforePin(route: Route): 'owner' | 'stranger' | null {
  if (asOwner.includes(route)) return 'owner'
  return asStranger.includes(route) ? 'stranger' : null
}
