import { memberRoutes } from '@snp/contract'
import { Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { HelpPage } from '../../components/help-page'
import { Page } from '../../components/page'
import { NewPin } from '../../components/pin/new-pin'
import { useMeLoading } from '../../data/me'
import { useStanding } from '../../data/security'
import { useStrings } from '../../i18n/strings'
import { call, isRefusedWith, messageOf } from '../../services/http'
import { onboardingStrings } from './strings'

export function SetPinScreen(): ReactNode {
  const t = useStrings(onboardingStrings)
  const me = useMeLoading()
  const standing = useStanding()
  const save = useMutation({
    mutationFn: (pin: string) => call(memberRoutes.setPin, { body: { pin } }),
    // Also after a failure: the PIN may be set although the reply was lost.
    onSettled: () => standing.refresh().then(me.refresh),
    gcTime: 0,
  })
  if (isRefusedWith(save.error, 'reset_needs_support')) {
    return <HelpPage topic='locked_out' cause={messageOf(save.error)} onBack={save.reset} />
  }
  return (
    <Page title={t('pinTitle')} left={null}>
      <Text tone='muted' textAlign='center'>
        {t('pinHelp')}
      </Text>
      <NewPin
        onComplete={save.mutate}
        isBusy={save.isPending}
        error={save.error && messageOf(save.error)}
      />
    </Page>
  )
}
