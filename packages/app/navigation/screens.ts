import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import { ConversationScreen } from '../features/chat/conversation-screen'
import { ComposerScreen } from '../features/composer/screen'
import { ScanScreen } from '../features/get-paid/scan-screen'
import { GetPaidScreen } from '../features/get-paid/screen'
import { HistoryScreen } from '../features/history/screen'
import { LinkCardScreen } from '../features/methods/link-card-screen'
import { LinkNumberScreen } from '../features/methods/link-number-screen'
import { MethodsScreen } from '../features/methods/screen'
import { NotificationsScreen } from '../features/notifications/screen'
import { AttemptScreen } from '../features/payment/attempt-screen'
import { PeopleListScreen } from '../features/people/list-screen'
import { ReportScreen } from '../features/people/report-screen'
import { EditCaptionSheet } from '../features/posts/edit-caption-sheet'
import { LikesScreen } from '../features/posts/likes-screen'
import { PostMediaScreen } from '../features/posts/media-screen'
import { PostScreen } from '../features/posts/screen'
import { EditProfileScreen } from '../features/profile/edit-screen'
import { ProfileScreen } from '../features/profile/screen'
import { RequestListScreen } from '../features/requests/list-screen'
import { NewRequestScreen } from '../features/requests/new-screen'
import { RequestScreen } from '../features/requests/screen'
import { SendScreen } from '../features/send/screen'
import { BlockedScreen } from '../features/settings/blocked-screen'
import { ChangePinScreen } from '../features/settings/change-pin-screen'
import { DeleteAccountScreen } from '../features/settings/delete-account-screen'
import { DevicesScreen } from '../features/settings/devices-screen'
import { ForgotPinScreen } from '../features/settings/forgot-pin-screen'
import { SettingsScreen } from '../features/settings/screen'
import { StoriesScreen } from '../features/stories/screen'
import { StoryViewersScreen } from '../features/stories/viewers-screen'
import { TransactionScreen } from '../features/transaction/screen'
import { TopUpScreen, WithdrawScreen } from '../features/transfers/screen'
import type { RouteProps, Routes } from './routes'

type Screens = {
  [Name in Exclude<keyof Routes, 'Tabs'>]?: {
    component: ComponentType<RouteProps<Name>>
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
  Send: { component: SendScreen, path: 'send', options: asSheet },
  TopUp: { component: TopUpScreen, path: 'top-up', options: asSheet },
  Withdraw: { component: WithdrawScreen, path: 'withdraw', options: asSheet },
  Attempt: { component: AttemptScreen, path: 'attempts/:key' },
  Transaction: { component: TransactionScreen, path: 'transactions/:id' },
  History: { component: HistoryScreen, path: 'history' },
  Methods: { component: MethodsScreen, path: 'methods' },
  LinkNumber: { component: LinkNumberScreen, path: 'methods/number' },
  LinkCard: { component: LinkCardScreen, path: 'methods/card' },
  GetPaid: { component: GetPaidScreen, path: 'get-paid' },
  Scan: { component: ScanScreen, path: 'scan' },
  // People
  Profile: { component: ProfileScreen, path: 'people/:id' },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
  PeopleList: { component: PeopleListScreen, path: 'people/:id/:list' },
  RequestMoney: { component: NewRequestScreen, path: 'request', options: asSheet },
  MoneyRequest: { component: RequestScreen, path: 'requests/:id' },
  MoneyRequests: { component: RequestListScreen, path: 'requests' },
  Report: { component: ReportScreen, path: 'report/:targetType/:targetId', options: asSheet },
  // Posts
  Post: { component: PostScreen, path: 'posts/:id' },
  PostMedia: {
    component: PostMediaScreen,
    path: 'posts/:id/media/:index',
    options: { animation: 'fade' },
  },
  EditCaption: { component: EditCaptionSheet, path: 'posts/:id/edit', options: asSheet },
  Likes: { component: LikesScreen, path: 'posts/:id/likes' },
  Stories: {
    component: StoriesScreen,
    path: 'stories/of/:authorId',
    options: { animation: 'fade', gestureEnabled: false },
  },
  StoryViewers: { component: StoryViewersScreen, path: 'stories/:id/viewers' },
  // Composer
  Composer: { component: ComposerScreen, path: 'new/:kind' },
  // Chat and alerts
  Conversation: { component: ConversationScreen, path: 'chats/:userId' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  // Settings
  Settings: { component: SettingsScreen, path: 'settings' },
  ChangePin: { component: ChangePinScreen, path: 'settings/pin' },
  ForgotPin: { component: ForgotPinScreen, path: 'settings/forgotten-pin' },
  Blocked: { component: BlockedScreen, path: 'settings/blocked' },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
}
