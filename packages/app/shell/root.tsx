import type { ReactNode } from 'react'
import { SignIn } from '../features/onboarding/sign-in'
import { useConnection } from '../stores/connection'
import { useSession } from '../stores/session'
import { ScreenBoundary, UpdateNeeded } from './fallbacks'
import { MemberScreens, useMemberScreensAhead } from './member-screens'

function SignedOut(): ReactNode {
  useMemberScreensAhead()
  return <SignIn />
}

export function Root(): ReactNode {
  const { session, isReady } = useSession()
  const isAppTooOld = useConnection((connection) => connection.isAppTooOld)
  if (isAppTooOld) return <UpdateNeeded />
  if (!isReady) return null
  return (
    <ScreenBoundary key={session?.token}>
      {session ? <MemberScreens /> : <SignedOut />}
    </ScreenBoundary>
  )
}
