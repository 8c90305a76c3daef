import { type Page, type Payee, type Person, peopleRoutes, sendRoutes } from '@snp/contract'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import { keptOffline, queryClient } from '../../provider/query/client'
import { call } from '../../services/http'

const contactsKey = ['payees', 'contacts']

export function useContacts(): UseQueryResult<Page<Payee>> {
  return useQuery({
    queryKey: contactsKey,
    queryFn: () => call(sendRoutes.contacts),
    staleTime: 0,
    ...keptOffline,
  })
}

export function useMemberSearch(q: string): UseQueryResult<Page<Person>> {
  return useQuery({
    queryKey: ['payees', 'search', q],
    queryFn: ({ signal }) => call(peopleRoutes.discover, { query: { q } }, { signal }),
    enabled: q !== '',
  })
}

/** Always read afresh, since it says whether this person was paid a moment ago. */
export function usePayee(id: string): UseQueryResult<Payee> {
  return useQuery({
    queryKey: ['payees', 'one', id],
    queryFn: () => call(sendRoutes.payee, { params: { id } }),
    initialData: () =>
      queryClient.getQueryData<Page<Payee>>(contactsKey)?.items.find((payee) => payee.id === id),
    staleTime: 0,
  })
}
