import {
  type AlertKind,
  alertRoutes,
  type Language,
  type Me,
  memberRoutes,
  type ProfileEdit,
  type ProfileForm,
  pickLanguage,
} from '@snp/contract'
import { getLocales, type Locale, useLocales } from 'expo-localization'
import { useEffect, useRef } from 'react'
import { call } from '../services/http'
import { useIsOffline } from '../stores/connection'
import { usePreferences } from '../stores/preferences'
import { useMemberId, useSession } from '../stores/session'
import { type Loading, useRead } from './core/reads'
import { markStale } from './core/stale'
import { tableNamed, useStored } from './core/tables'
import { createToggle } from './core/toggle'
import { acceptMember, findName } from './members'

export const meKey = ['me']

/** It has one row. */
export const ownAccount = tableNamed<Me>('me')

export function acceptMe(me: Me): string {
  ownAccount.accept(me)
  return acceptMember(me).id
}

export function useMeLoading(): Loading<Me> {
  const id = useMemberId()
  const read = useRead({ key: meKey, read: async () => acceptMe(await call(memberRoutes.me)) })
  const data = useStored(() => {
    const me = ownAccount.get(id)
    return me && { ...me, ...findName(id) }
  })
  return { ...read, data }
}

/** The signed-in member. Only screens behind sign-in may ask. */
export function useMe(): Me {
  // Sign-out empties the tables a moment before these screens unmount.
  const lastKnown = useRef<Me>(undefined)
  lastKnown.current = useMeLoading().data ?? lastKnown.current
  if (!lastKnown.current) throw new Error('Nobody is signed in')
  return lastKnown.current
}

export async function createProfile(body: ProfileForm): Promise<void> {
  acceptMe(await call(memberRoutes.saveProfile, { body }))
}

/** Give it only the fields that the member changed, so that another device's edit stands. */
export async function editProfile(body: ProfileEdit): Promise<void> {
  acceptMe(await call(memberRoutes.editProfile, { body }))
  void markStale(['people', 'profile'])
}

/** By the kind of alert. */
export const alertSwitches = createToggle(async (kind, isOn) => {
  acceptMe(await call(alertRoutes.setKind, { params: { kind: kind as AlertKind }, body: { isOn } }))
})

function languageOf(locales: Locale[]): Language {
  return pickLanguage(locales.map(({ languageTag }) => languageTag))
}

/** At sign-in the account's choices replace whatever the last member left on this phone. */
export function adoptPreferences(id: string): void {
  const me = ownAccount.get(id)
  if (!me) return
  const language = me.language === languageOf(getLocales()) ? 'system' : me.language
  const { hasPickedLanguage } = useSession.getState()
  usePreferences.setState({ theme: me.theme, ...(!hasPickedLanguage && { language }) })
  useSession.setState({ hasPickedLanguage: false })
}

/** Tells the server this phone's theme and language, so that alerts and SMS follow them. */
export function usePreferenceSync(): void {
  const { theme, language: choice } = usePreferences()
  const phoneLanguage = languageOf(useLocales())
  // Computed from the choice, since the language on screen changes a moment later.
  const language = choice === 'system' ? phoneLanguage : choice
  const isOffline = useIsOffline()
  const id = useMemberId()
  useEffect(() => {
    const me = ownAccount.get(id)
    if (isOffline || (me?.theme === theme && me.language === language)) return
    call(memberRoutes.savePreferences, { body: { theme, language } }).then(
      () => markStale(meKey),
      () => undefined, // Tried again when the network is back.
    )
  }, [id, theme, language, isOffline])
}
