import { Column, Screen } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { HelpPage } from '../components/help-page'
import { PostSkeleton } from '../components/posts/skeleton'
import { ConfirmSheet } from '../features/onboarding/confirm-sheet'
import { ResetPinPage } from '../features/settings/forgot-pin-screen'
import { useStrings } from '../i18n/strings'
import { navigationStrings } from '../navigation/strings'
import { useSocket } from './live'

/** A returning member's first screen. Her feed is private, so only its outline shows until the PIN. */
export function Unconfirmed(): ReactNode {
  const t = useStrings(navigationStrings)
  const [step, setStep] = useState<'pin' | 'reset' | 'disown'>('pin')
  const back = (): void => setStep('pin')
  useSocket()

  if (step === 'reset') return <ResetPinPage onBack={back} />
  if (step === 'disown') return <HelpPage topic='not_my_account' onBack={back} />
  return (
    <Column flex={1}>
      {/* A layer of its own, or on a short phone its header covers the sheet's Close. */}
      <Column flex={1} zIndex={0} collapsable={false}>
        <Screen title={t('Feed')} left={null} layout='fill'>
          <Column aria-hidden paddingHorizontal={16}>
            <PostSkeleton />
          </Column>
        </Screen>
      </Column>
      <ConfirmSheet onForgot={() => setStep('reset')} onDisown={() => setStep('disown')} />
    </Column>
  )
}
