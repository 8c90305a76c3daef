import { type Me, memberRoutes } from '@snp/contract'
import { queryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'
import { useLanguage } from '../../i18n/strings'
import { changeCached } from '../../provider/query/change'
import { queryClient } from '../../provider/query/client'
import { call } from '../../services/http'
import { useIsOffline } from '../../stores/connection'
import { createMemberStore } from '../../stores/member-store'
import { usePreferences } from '../../stores/preferences'

/** Saved at once, not with the query cache a second later: no screen opens offline without it. */
const savedMe = createMemberStore<{ me?: Me }>({}, 'me')

const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => call(memberRoutes.me),
  initialData: () => savedMe.getState().me,
  initialDataUpdatedAt: 0,
})

export function useMeQuery(): UseQueryResult<Me> {
  const query = useQuery(meQuery)
  const me = query.data
  useEffect(() => {
    if (me && me !== savedMe.getState().me) savedMe.setState({ me })
  }, [me])
  return query
}

/** The signed-in member. Only screens behind sign-in may ask. */
export function useMe(): Me {
  // Sign-out empties the cache a moment before these screens unmount.
  const lastKnown = useRef<Me>(undefined)
  lastKnown.current = useMeQuery().data ?? lastKnown.current
  if (!lastKnown.current) throw new Error('Nobody is signed in')
  return lastKnown.current
}

export function updateMe(change: Partial<Me>): void {
  changeCached<Me>(meQuery.queryKey, (me) => ({ ...me, ...change }))
}

/** Tells the server this phone's theme and language, so that alerts and SMS follow them. */
export function usePreferenceSync(): void {
  const theme = usePreferences((preferences) => preferences.theme)
  const language = useLanguage()
  const isOffline = useIsOffline()
  useEffect(() => {
    const me = queryClient.getQueryData(meQuery.queryKey)
    if (isOffline || (me?.theme === theme && me.language === language)) return
    const body = { theme, language }
    call(memberRoutes.savePreferences, { body }).then(
      () => updateMe(body),
      () => undefined, // Tried again when the network is back.
    )
  }, [theme, language, isOffline])
}
