import { memberRoutes } from '@snp/contract'
import { Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { NewPin } from '../pin/new-pin'
import { useMeQuery } from '../profile/me'
import { onboardingStrings } from './strings'

export function SetPinScreen(): ReactNode {
  const t = useStrings(onboardingStrings)
  const me = useMeQuery()
  const save = useMutation({
    mutationFn: (pin: string) => call(memberRoutes.setPin, { body: { pin } }),
    // Also after a failure: the PIN may be set although the reply was lost.
    onSettled: () => me.refetch(),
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
