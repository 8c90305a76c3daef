import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'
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
  // Posts
  // Composer
  // Chat and alerts
  // Settings
}
