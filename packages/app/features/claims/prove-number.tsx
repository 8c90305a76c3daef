import { authRoutes } from '@snp/contract'
import { Button, Column, Sheet } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { heldStrings } from '../../components/held/strings'
import { SmsCodeForm } from '../../components/sms-code-form'
import { proveNumber } from '../../data/held'
import { useMe } from '../../data/me'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { showFailure } from '../../services/toasts'

export function ProveNumber(): ReactNode {
  const t = useStrings(heldStrings)
  const { phone } = useMe()
  const requestCode = (): Promise<unknown> => call(authRoutes.requestCode, { body: { phone } })
  const asking = useMutation({ mutationFn: requestCode, onError: showFailure })
  return (
    <>
      <Button label={t('prove')} isLoading={asking.isPending} onPress={asking.mutate} />
      {asking.isSuccess && (
        <Sheet label={t('prove')} isSticky onClose={asking.reset}>
          <Column gap={12}>
            <SmsCodeForm phone={phone} onCode={proveNumber} onResend={requestCode} />
          </Column>
        </Sheet>
      )}
    </>
  )
}
