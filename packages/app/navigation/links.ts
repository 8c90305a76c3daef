import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native'
import { heldLinkPrefix } from '@snp/contract'
import * as Linking from 'expo-linking'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { demoFrame } from '../services/frame'
import { serverUrl } from '../services/http'
import { usePreferences } from '../stores/preferences'
import { navigationRef } from './go'
import type { Routes } from './routes'

/** The web build lives under this path of the server, so shared links do too. */
const webBase = 'app'

let paths: NonNullable<LinkingOptions<Routes>['config']>['screens'] = {}

let lastFollowedLink: string | null = null

/** A held payment's link is a page of the server's. With the app installed, it opens what waits. */
function toAppLink(link: string): string {
  return link.startsWith(serverUrl + heldLinkPrefix) ? linkTo('claims') : link
}

/**
 * The last link that reached the app, even while it asked for a sign-in, and only once. React
 * Navigation's own gives up after 150 ms, which a slow phone's start can exceed.
 */
function findWaitingLink(): string | null {
  const link = Linking.getLinkingURL()
  return link && link !== lastFollowedLink ? toAppLink(link) : usePreferences.getState().waitingLink
}

/** Apart from `findWaitingLink`, which React Navigation calls during a render. */
function noteLinkFollowed(): void {
  lastFollowedLink = Linking.getLinkingURL()
  usePreferences.setState({ waitingLink: null })
}

let hasMemberBrowsed = false

export function noteMemberBrowsing(): void {
  hasMemberBrowsed = true
  noteLinkFollowed()
}

/** True once the browser's address is an earlier member's last screen, which the next must not open. */
export function isAddressSpent(): boolean {
  return Platform.OS === 'web' && hasMemberBrowsed
}

/** While nobody is signed in: the link that will be followed after the sign-in, if any. */
export function useWaitingLink(): string | null {
  const latest = Linking.useLinkingURL()
  const link = !latest || latest === lastFollowedLink || isAddressSpent() ? null : toAppLink(latest)
  const kept = usePreferences(({ waitingLink }) => waitingLink)
  useEffect(() => {
    // A browser keeps it in its address.
    if (link && Platform.OS !== 'web') usePreferences.setState({ waitingLink: link })
  }, [link])
  return link ?? kept
}

/** Given the paths rather than importing them, since the screens themselves import this file. */
export function createLinking(screenPaths: typeof paths): LinkingOptions<Routes> {
  paths = screenPaths
  return {
    // Frames share their tab's history, so Back on one of the demo's phones would move the other.
    enabled: !demoFrame,
    prefixes: [Linking.createURL('/'), `${serverUrl}/${webBase}`],
    getInitialURL: findWaitingLink,
    subscribe(follow) {
      const listening = Linking.addEventListener('url', ({ url }) => follow(toAppLink(url)))
      return () => listening.remove()
    },
    // By default a link rewrites the screen in front, even the recipient of a send under way.
    getActionFromState(state, config) {
      noteLinkFollowed()
      const route = findFocusedRoute(state)
      if (!route || !(route.name in paths)) return getActionFromState(state, config)
      // The library dispatches any action, though its type names only its own.
      const push: NavigationAction = StackActions.push(route.name, route.params)
      return push as ReturnType<typeof getActionFromState>
    },
    config: {
      path: Platform.OS === 'web' ? webBase : undefined,
      initialRouteName: 'Tabs',
      screens: paths,
    },
  }
}

function routeAt(path: string): ReturnType<typeof findFocusedRoute> {
  const state = getStateFromPath(path, { screens: paths })
  return state && findFocusedRoute(state)
}

/** Opens an app path such as `transactions/<id>`. False when no screen has it. */
export function openPath(path: string): boolean {
  const route = routeAt(path)
  if (route && !isShowing(path)) navigationRef.dispatch(StackActions.push(route.name, route.params))
  return route !== undefined
}

export function isShowing(path: string): boolean {
  const target = routeAt(path)
  const current = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined
  const params: Record<string, unknown> = { ...current?.params }
  return (
    target?.name === current?.name &&
    Object.entries(target?.params ?? {}).every(([name, value]) => params[name] === value)
  )
}

/** A link to share. It opens in any browser, and in the app when scanned there. */
export function linkTo(path: string): string {
  return `${serverUrl}/${webBase}/${path}`
}

/** The app paths of the links made by `linkTo` in a text, without the punctuation around them. */
export function pathsOfLinksIn(text: string): string[] {
  return [linkTo(''), 'snp://']
    .flatMap((prefix) => text.split(prefix).slice(1))
    .map((rest) => /^[\w/?=&%-]*[\w]/.exec(rest)?.[0] ?? '')
}
