import type { MoneyRequest } from '@snp/contract'
import { Button, Notice } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { requestStrings } from '../../components/requests/strings'
import { isGone } from '../../data/core/presence'
import { useStored } from '../../data/core/tables'
import { formatDayAndClock } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { showDone, showFailure } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'
import { useHasPassed } from '../../stores/server'

interface RemindButtonProps {
  requests: MoneyRequest[]
  remind(): Promise<void>
}

export function RemindButton({ requests, remind }: RemindButtonProps): ReactNode {
  const t = useStrings(requestStrings)
  const isOffline = useIsOffline()
  const dueTimes = useStored(() =>
    requests
      .filter(({ status, counterparty }) => status === 'open' && !isGone(counterparty.id))
      .map(({ remindableAt }) => remindableAt ?? '')
      .sort(),
  )
  const [dueAt] = dueTimes
  const isDue = useHasPassed(dueAt ? Date.parse(dueAt) : 0)
  const reminding = useMutation({
    mutationFn: remind,
    onSuccess: () => showDone(t('reminded')),
    onError: showFailure,
  })
  if (dueAt === undefined) return null
  if (!isDue) return <Notice icon={Bell} text={t('remindAt', { time: formatDayAndClock(dueAt) })} />
  return (
    <Button
      label={t('remind')}
      kind='secondary'
      icon={Bell}
      isDisabled={isOffline}
      isLoading={reminding.isPending}
      onPress={() => reminding.mutate()}
    />
  )
}
