import {
  appVersion,
  appVersionHeader,
  fillPath,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@snp/contract'
import axios, { CanceledError } from 'axios'
import { currentLanguage } from '../../i18n/strings'
import { useConnection } from '../../stores/connection'
import { useSession } from '../../stores/session'
import { isOutage, isRefusedWith, isUnreachable, noteChangeSent, refusalOf } from './failure'
import { serverUrl } from './server-url'

export * from './failure'
export { serverUrl }

// The app has no cookies, which axios would otherwise read before each request.
const http = axios.create({ baseURL: serverUrl, timeout: 20_000, withXSRFToken: false })

interface CallOptions {
  /** For a call that is made before its session is stored, or after it is forgotten. */
  token?: string
}

type CallArguments<R extends Route> =
  object extends RouteInput<R>
    ? [input?: RouteInput<R>, options?: CallOptions]
    : [input: RouteInput<R>, options?: CallOptions]

/** For requests that do not go through `call`: uploads, pictures, downloads. */
export function requestHeaders(
  token = useSession.getState().session?.token,
): Record<string, string> {
  return {
    'Accept-Language': currentLanguage(),
    ...(token && { Authorization: `Bearer ${token}` }),
  }
}

function noteStanding(error: unknown): void {
  const { code, details } = refusalOf(error) ?? {}
  if (code === 'confirmation_required') useSession.setState({ isConfirmed: false })
  if (code !== 'unauthenticated') return
  useSession.setState({ isRevoked: true, ending: details?.reason ? String(details.reason) : null })
}

/** Calls a route of the contract. */
export async function call<R extends Route>(
  route: R,
  ...[input, options]: CallArguments<R>
): Promise<RouteReply<R>> {
  const { params, query, body, key } = (input ?? {}) as Record<string, unknown>
  const { session } = useSession.getState()
  const hadNetwork = useConnection.getState().hasNetwork
  const isSameSession = (): boolean => useSession.getState().session === session
  try {
    const { data } = await http.request<RouteReply<R>>({
      method: route.method,
      url: fillPath(route, params),
      params: query,
      data: body,
      headers: {
        ...requestHeaders(options?.token),
        [appVersionHeader]: appVersion,
        'Content-Type': 'application/json',
        'Idempotency-Key': key as string | undefined,
      },
    })
    useConnection.setState({ isServerReachable: true })
    // A late reply must not reach the caches of whoever signed in next.
    if (route.access !== 'public' && !isSameSession()) throw new CanceledError()
    return data
  } catch (error) {
    if (hadNetwork && route.method !== 'GET' && !route.isLookUp) noteChangeSent(error)
    if (!axios.isCancel(error)) {
      useConnection.setState({
        isServerReachable: !isUnreachable(error),
        wasOutage: isOutage(error),
      })
    }
    if (isRefusedWith(error, 'app_too_old')) useConnection.setState({ isAppTooOld: true })
    if (isSameSession() && !options?.token) noteStanding(error)
    throw error
  }
}
