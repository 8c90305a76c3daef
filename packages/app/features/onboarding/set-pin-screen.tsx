import { memberRoutes } from '@snp/contract'
import { Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { NewPin } from '../../components/pin/new-pin'
import { useMeLoading } from '../../data/me'
import { useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { onboardingStrings } from './strings'

export function SetPinScreen(): ReactNode {
  const t = useStrings(onboardingStrings)
  const me = useMeLoading()
  const save = useMutation({
    mutationFn: (pin: string) => call(memberRoutes.setPin, { body: { pin } }),
    // Also after a failure: the PIN may be set although the reply was lost.
    onSettled: me.refresh,
    gcTime: 0,
  })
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
