import {
  fillPath,
  type Route,
  type RouteInput,
  type RouteReply,
  refusalSchema,
} from '@snp/contract'
import { MutationCache, QueryClient } from '@tanstack/react-query'
import axios, { isAxiosError, type ResponseType } from 'axios'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { language, t } from './words/language'

const pollMs = 10_000

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // "always": offline, an approval fails and says so, rather than waiting unseen to run later.
    queries: { retry: false, refetchInterval: pollMs, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  // Reload after a failed action too: it may have failed because another operator acted first.
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
})

/** Kept for this tab only, so that closing it leaves nothing on a shared computer. */
export const useToken = create(
  persist<{ token: string | null }>(() => ({ token: null }), {
    name: 'operator',
    storage: createJSONStorage(() => sessionStorage),
  }),
)

export function forgetToken(): void {
  useToken.setState({ token: null })
  queryClient.clear()
}

/** Calls a route of the contract as the signed-in operator. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  responseType: ResponseType = 'json',
): Promise<RouteReply<R>> {
  const { params, query, body } = input as Record<string, unknown>
  const { token } = useToken.getState()
  try {
    const reply = await axios.request<RouteReply<R>>({
      method: route.method,
      url: fillPath(route, params),
      params: query,
      data: body,
      responseType,
      timeout: responseType === 'json' ? 60_000 : 0,
      headers: {
        'Accept-Language': language,
        'Content-Type': 'application/json',
        Authorization: token && `Bearer ${token}`,
      },
    })
    return reply.data
  } catch (error) {
    if (isAxiosError(error) && error.status === 401) forgetToken()
    throw error
  }
}

export async function download<R extends Route>(
  route: R,
  input: RouteInput<R>,
  name: string,
): Promise<void> {
  const href = URL.createObjectURL((await call(route, input, 'blob')) as unknown as Blob)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

export function messageOf(error: unknown): string {
  const body: unknown = isAxiosError(error) && error.response?.data
  return refusalSchema.safeParse(body).data?.message ?? t('noAnswer')
}
