import {
  type Page,
  type PeopleList,
  type PersonCard,
  type Profile,
  peopleRoutes,
} from '@snp/contract'
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query'
import { queryClient } from '../../provider/query/client'
import { byCursor } from '../../provider/query/pages'
import { call } from '../../services/http'
import { learnRelations, peopleKey } from './relations'

export type CardsQuery = UseInfiniteQueryResult<InfiniteData<Page<PersonCard>>>

/** By a member's id, or by `@handle` as in a shared link. */
export function useProfile(idOrHandle: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: [peopleKey, 'profile', idOrHandle],
    queryFn: ({ signal }) =>
      learnRelations(
        idOrHandle.startsWith('@')
          ? call(peopleRoutes.profileByHandle, { params: { handle: idOrHandle } }, { signal })
          : call(peopleRoutes.profile, { params: { id: idOrHandle } }, { signal }),
        (profile) => [profile],
      ),
  })
}

export function findLoadedProfile(id: string): Profile | undefined {
  return queryClient
    .getQueriesData<Profile>({ queryKey: [peopleKey, 'profile'] })
    .find(([, profile]) => profile?.id === id)?.[1]
}

export function learnCards(request: Promise<Page<PersonCard>>): Promise<Page<PersonCard>> {
  return learnRelations(request, (page) => page.items)
}

export function usePeopleList(id: string, list: PeopleList, q: string): CardsQuery {
  return useInfiniteQuery({
    queryKey: [peopleKey, 'list', id, list, q],
    queryFn: ({ pageParam: cursor, signal }) =>
      learnCards(
        call(peopleRoutes.list, { params: { id, list }, query: { q, cursor } }, { signal }),
      ),
    ...byCursor,
  })
}
