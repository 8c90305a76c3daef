import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
import { ComposerScreen } from '../features/composer/screen'
import { NotificationsScreen } from '../features/notifications/screen'
import { PeopleListScreen } from '../features/people/list-screen'
import { ReportScreen } from '../features/people/report-screen'
import { EditProfileScreen } from '../features/profile/edit-screen'
import { ProfileScreen } from '../features/profile/screen'
import { ChangePinScreen } from '../features/settings/change-pin-screen'
import { DeleteAccountScreen } from '../features/settings/delete-account-screen'
import { DevicesScreen } from '../features/settings/devices-screen'
import { ForgotPinScreen } from '../features/settings/forgot-pin-screen'
import { SettingsScreen } from '../features/settings/screen'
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
  // People
  Profile: { component: ProfileScreen, path: 'people/:id' },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit' },
  PeopleList: { component: PeopleListScreen, path: 'people/:id/:list' },
  Report: { component: ReportScreen, path: 'report/:targetType/:targetId', options: asSheet },
  // Posts
  // Composer
  Composer: { component: ComposerScreen, path: 'new/:kind' },
  // Chat and alerts
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  // Settings
  Settings: { component: SettingsScreen, path: 'settings' },
  ChangePin: { component: ChangePinScreen, path: 'settings/pin' },
  ForgotPin: { component: ForgotPinScreen, path: 'settings/forgotten-pin' },
  Devices: { component: DevicesScreen, path: 'settings/devices' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
}
