import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { PeopleList, ReportTargetType } from '@snp/contract'

export type TabRoutes = {
  Feed: undefined
  Discover: undefined
  Chats: undefined
  Wallet: undefined
}

/** Every screen and what it is opened with. A link can set any of these, so they are all text. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined

  // Money
  Send:
    | {
        to?: string
        phone?: string
        /** Review opens on the number's mobile money account, whose holder it looks up afresh. */
        via?: 'payout'
        amount?: string
        note?: string
        postId?: string
        requestId?: string
        refundOfId?: string
        step?: 'review'
      }
    | undefined
  TopUp: { amount?: string } | undefined
  TopUpAndSend: NonNullable<Routes['Send']>
  Withdraw: { amount?: string } | undefined
  Transaction: { id: string }
  Claims: undefined
  /** `with` narrows it to the payments with one member. */
  History: { with?: string } | undefined
  Methods: undefined
  LinkNumber: undefined
  LinkCard: undefined
  Attempt: { key: string }
  GetPaid: undefined
  Scan: undefined

  // People
  /** A member's id, or `@handle`. */
  Profile: { id: string }
  EditProfile: undefined
  PeopleList: { id: string; list: PeopleList }
  /** A member may be given as `@handle`. */
  Report: { targetType: ReportTargetType; targetId: string }
  FollowRequests: undefined
  KnownPeople: undefined
  Interest: { interest: string }
  /** As `findTags` gives it. */
  Tag: { tag: string }
  Privacy: undefined
  Muted: undefined
  RequestMoney: { from?: string } | undefined
  MoneyRequest: { id: string }
  MoneyRequests: undefined
  NewSplit: { amount?: string; note?: string } | undefined
  Split: { id: string }

  // Posts
  /** With `commentId`, it opens at that comment. */
  Post: { id: string; commentId?: string }
  PostMedia: { id: string; index: string }
  EditCaption: { id: string }
  EditPrice: { id: string }
  SharePost: { id: string }
  SavedPosts: undefined
  PostPayments: { id: string }
  Likes: { id: string }
  Stories: { authorId: string; storyId?: string }
  StoryViewers: { id: string }

  // Composer
  Composer: { kind: 'post' | 'story' }

  // Chat and alerts
  Conversation: { userId: string }
  NewChat: undefined
  Notifications: undefined

  // Settings
  Settings: undefined
  ForgotPin: undefined
  ChangePin: undefined
  ChangeNumber: undefined
  AccountHelp: undefined
  Devices: undefined
  Blocked: undefined
  DeleteAccount: undefined
}

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>
