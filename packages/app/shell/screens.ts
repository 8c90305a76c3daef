import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { lookUp } from '@snp/contract'
import type { ComponentType } from 'react'
import { AlertsScreen } from '../features/alerts/screen'
import { AttemptScreen } from '../features/attempt/screen'
import { ConversationScreen } from '../features/chat/conversation-screen'
import { NewChatScreen } from '../features/chat/friends'
import { ClaimsScreen } from '../features/claims/screen'
import { ComposerScreen } from '../features/composer/screen'
import { KnownPeopleScreen } from '../features/discover/known-people'
import { InterestScreen, TagScreen } from '../features/discover/topic-screens'
import { ScanScreen } from '../features/get-paid/scan-screen'
import { GetPaidScreen } from '../features/get-paid/screen'
import { PostPaymentsScreen } from '../features/history/post-payments-screen'
import { HistoryScreen } from '../features/history/screen'
import { LinkCardScreen } from '../features/methods/link-card-screen'
import { LinkNumberScreen } from '../features/methods/link-number-screen'
import { MethodsScreen } from '../features/methods/screen'
import { PeopleListScreen } from '../features/people/list-screen'
import { MutedScreen } from '../features/people/muted-screen'
import { PrivacyScreen } from '../features/people/privacy-screen'
import { ReportScreen } from '../features/people/report-screen'
import { FollowRequestsScreen } from '../features/people/requests-screen'
import { EditCaptionSheet } from '../features/posts/edit-caption-sheet'
import { EditPriceSheet } from '../features/posts/edit-price-sheet'
import { LikesScreen } from '../features/posts/likes-screen'
import { PostMediaScreen } from '../features/posts/media-screen'
import { SavedPostsScreen } from '../features/posts/saved-screen'
import { PostScreen } from '../features/posts/screen'
import { SharePostSheet } from '../features/posts/share-sheet'
import { EditProfileScreen } from '../features/profile/edit-screen'
import { ProfileScreen } from '../features/profile/screen'
import { RequestListScreen } from '../features/requests/list-screen'
import { NewRequestScreen } from '../features/requests/new-screen'
import { RequestScreen } from '../features/requests/screen'
import { NewSplitScreen } from '../features/requests/splits/new-screen'
import { SplitScreen } from '../features/requests/splits/screen'
import { SendScreen } from '../features/send/screen'
import { BlockedScreen } from '../features/settings/blocked-screen'
import { ChangeNumberScreen } from '../features/settings/change-number-screen'
import { ChangePinScreen } from '../features/settings/change-pin-screen'
import { DeleteAccountScreen } from '../features/settings/delete-account-screen'
import { DevicesScreen } from '../features/settings/devices-screen'
import { ForgotPinScreen } from '../features/settings/forgot-pin-screen'
import { AccountHelpScreen } from '../features/settings/help-screen'
import { SettingsScreen } from '../features/settings/screen'
import { StoriesScreen } from '../features/stories/screen'
import { StoryViewersScreen } from '../features/stories/viewers-screen'
import { TopUpAndSendScreen } from '../features/top-up-and-send/screen'
import { TransactionScreen } from '../features/transaction/screen'
import { TopUpScreen, WithdrawScreen } from '../features/transfers/screen'
import type { RouteProps, Routes } from '../navigation/routes'

type Screens = {
  [Name in Exclude<keyof Routes, 'Tabs'>]: {
    /** A function, so that the screen's code runs only once it is opened. */
    getComponent(): ComponentType<RouteProps<Name>>
    /** Its link: `snp://<path>` on a phone, `/app/<path>` on the web. */
    path: string
    options?: NativeStackNavigationOptions
  }
}

/** For a screen that draws a `SheetFrame` over the one before. */
export const asSheet: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
}

export const screens: Screens = {
  // Money
  Send: { getComponent: () => SendScreen, path: 'send', options: asSheet },
  TopUp: { getComponent: () => TopUpScreen, path: 'top-up', options: asSheet },
  TopUpAndSend: {
    getComponent: () => TopUpAndSendScreen,
    path: 'top-up-and-send',
    options: asSheet,
  },
  Withdraw: { getComponent: () => WithdrawScreen, path: 'withdraw', options: asSheet },
  Attempt: { getComponent: () => AttemptScreen, path: 'attempts/:key' },
  Transaction: { getComponent: () => TransactionScreen, path: 'transactions/:id' },
  Claims: { getComponent: () => ClaimsScreen, path: 'claims' },
  History: { getComponent: () => HistoryScreen, path: 'history' },
  Methods: { getComponent: () => MethodsScreen, path: 'methods' },
  LinkNumber: { getComponent: () => LinkNumberScreen, path: 'methods/number' },
  LinkCard: { getComponent: () => LinkCardScreen, path: 'methods/card' },
  GetPaid: { getComponent: () => GetPaidScreen, path: 'get-paid' },
  Scan: { getComponent: () => ScanScreen, path: 'scan' },
  // People
  Profile: { getComponent: () => ProfileScreen, path: 'people/:id' },
  EditProfile: { getComponent: () => EditProfileScreen, path: 'profile/edit' },
  PeopleList: { getComponent: () => PeopleListScreen, path: 'people/:id/:list' },
  FollowRequests: { getComponent: () => FollowRequestsScreen, path: 'follow-requests' },
  KnownPeople: { getComponent: () => KnownPeopleScreen, path: 'contacts' },
  Interest: { getComponent: () => InterestScreen, path: 'explore/:interest' },
  Tag: { getComponent: () => TagScreen, path: 'tags/:tag' },
  Privacy: { getComponent: () => PrivacyScreen, path: 'settings/privacy' },
  Muted: { getComponent: () => MutedScreen, path: 'settings/muted' },
  RequestMoney: { getComponent: () => NewRequestScreen, path: 'request', options: asSheet },
  MoneyRequest: { getComponent: () => RequestScreen, path: 'requests/:id' },
  MoneyRequests: { getComponent: () => RequestListScreen, path: 'requests' },
  NewSplit: { getComponent: () => NewSplitScreen, path: 'split' },
  Split: { getComponent: () => SplitScreen, path: 'splits/:id' },
  Report: {
    getComponent: () => ReportScreen,
    path: 'report/:targetType/:targetId',
    options: asSheet,
  },
  // Posts
  Post: { getComponent: () => PostScreen, path: 'posts/:id' },
  PostMedia: {
    getComponent: () => PostMediaScreen,
    path: 'posts/:id/media/:index',
    options: { animation: 'fade' },
  },
  EditCaption: { getComponent: () => EditCaptionSheet, path: 'posts/:id/edit', options: asSheet },
  EditPrice: { getComponent: () => EditPriceSheet, path: 'posts/:id/price', options: asSheet },
  SharePost: { getComponent: () => SharePostSheet, path: 'posts/:id/share', options: asSheet },
  SavedPosts: { getComponent: () => SavedPostsScreen, path: 'saved' },
  PostPayments: { getComponent: () => PostPaymentsScreen, path: 'posts/:id/payments' },
  Likes: { getComponent: () => LikesScreen, path: 'posts/:id/likes' },
  Stories: {
    getComponent: () => StoriesScreen,
    path: 'stories/of/:authorId',
    options: { animation: 'fade', gestureEnabled: false },
  },
  StoryViewers: { getComponent: () => StoryViewersScreen, path: 'stories/:id/viewers' },
  // Composer
  Composer: { getComponent: () => ComposerScreen, path: 'new/:kind' },
  // Chat and alerts
  Conversation: { getComponent: () => ConversationScreen, path: 'chats/:userId' },
  NewChat: { getComponent: () => NewChatScreen, path: 'new-chat' },
  Notifications: { getComponent: () => AlertsScreen, path: 'notifications' },
  // Settings
  Settings: { getComponent: () => SettingsScreen, path: 'settings' },
  ChangePin: { getComponent: () => ChangePinScreen, path: 'settings/pin' },
  ForgotPin: { getComponent: () => ForgotPinScreen, path: 'settings/forgotten-pin' },
  ChangeNumber: { getComponent: () => ChangeNumberScreen, path: 'settings/number' },
  AccountHelp: { getComponent: () => AccountHelpScreen, path: 'settings/help' },
  Blocked: { getComponent: () => BlockedScreen, path: 'settings/blocked' },
  Devices: { getComponent: () => DevicesScreen, path: 'settings/devices' },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, path: 'settings/delete-account' },
}

export function isSheet({ name }: { name: string }): boolean {
  return lookUp(screens, name)?.options === asSheet
}
