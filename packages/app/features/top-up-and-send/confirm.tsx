import type { LinkedMethod } from '@snp/contract'
import { Button, Column, ErrorText, Notice } from '@snp/ui'
import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { methodStrings } from '../../components/methods/strings'
import { useStrings } from '../../i18n/strings'
import { messageOf } from '../../services/http'
import { useIsOffline } from '../../stores/connection'

/** Links the method first, if it is not linked yet. */
export type GetMethod = () => LinkedMethod | Promise<LinkedMethod>

export interface Confirmation {
  amount: number
  topUp: { mutate(getMethod: GetMethod): void; isPending: boolean; error: Error | null }
}

interface ConfirmTopUpProps extends Confirmation {
  label: string
  canPayOut: boolean
  getMethod: GetMethod
}

export function ConfirmTopUp({ topUp, label, canPayOut, getMethod }: ConfirmTopUpProps): ReactNode {
  const t = useStrings(methodStrings)
  return (
    <Column flexGrow={1} justifyContent='flex-end' gap={8}>
      {!canPayOut && <Notice icon={Info} text={t('noPayout')} />}
      <ErrorText isCentred>{topUp.error && messageOf(topUp.error)}</ErrorText>
      <Button
        label={label}
        isDisabled={useIsOffline()}
        isLoading={topUp.isPending}
        onPress={() => topUp.mutate(getMethod)}
      />
    </Column>
  )
}
