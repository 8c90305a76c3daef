import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Country, Language, ThemeChoice } from '@snp/contract'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface Preferences {
  theme: ThemeChoice
  language: Language | 'system'
  country: Country | null
  isBalanceHidden: boolean
  /** In a browser, where a sign-in otherwise lasts as long as its tab. */
  staysSignedIn: boolean
  /** Smaller pictures both ways, and nothing heavy without a tap. */
  isSavingData: boolean
  /** A link that waits for a sign-in. A cheap phone may end the app while its member reads the code. */
  waitingLink: string | null
}

const defaults: Preferences = {
  theme: 'system',
  language: 'system',
  country: null,
  isBalanceHidden: false,
  staysSignedIn: false,
  isSavingData: false,
  waitingLink: null,
}

/** This phone's choices. They outlast a sign-out. */
export const usePreferences = create(
  persist(() => defaults, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
)
