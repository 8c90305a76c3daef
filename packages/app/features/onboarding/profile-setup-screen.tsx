import type { Me } from '@snp/contract'
import { confirm, useBackButton } from '@snp/ui'
import type { ReactNode } from 'react'
import { ProfileForm } from '../../components/profile-form'
import { signOut } from '../../data/session'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { onboardingStrings } from './strings'

export function ProfileSetupScreen({ me }: { me: Me }): ReactNode {
  const t = useStrings(onboardingStrings)
  const common = useStrings(commonStrings)

  async function askToLeave(): Promise<void> {
    const title = common('signOut')
    if (await confirm({ title, body: t('leaveSetup'), action: title, isDestructive: true }))
      await signOut()
  }

  useBackButton(askToLeave)
  return (
    <ProfileForm
      me={me}
      title={t('profileTitle')}
      action={common('continue')}
      onBack={askToLeave}
    />
  )
}
