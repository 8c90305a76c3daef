import { zodResolver } from '@hookform/resolvers/zod'
import { type Transaction, transferRoutes } from '@snp/contract'
import { Button, Column } from '@snp/ui'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { Linking } from 'react-native'
import { FormField } from '../../components/form-field'
import { useDescription } from '../../components/transaction/describe'
import { transactionStrings } from '../../components/transaction/strings'
import { hearTransaction } from '../../data/transactions'
import { useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { ProviderPage } from './provider-page'

function OperatorCode({ id }: { id: string }): ReactNode {
  const t = useStrings(transactionStrings)
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(transferRoutes.submitCode.body),
    defaultValues: { code: '' },
  })
  const submit = handleSubmit((body) =>
    call(transferRoutes.submitCode, { params: { id }, body }).then(
      hearTransaction,
      (error: unknown) => setError('code', { type: 'server', message: messageOf(error) }),
    ),
  )
  return (
    <Column gap={12}>
      <FormField
        control={control}
        name='code'
        label={t('operatorCode')}
        keyboardType='number-pad'
        autoComplete='one-time-code'
        onSubmitEditing={submit}
      />
      <Button label={t('submitCode')} isLoading={formState.isSubmitting} onPress={submit} />
    </Column>
  )
}

/** What the member must do in the app for a top-up to go on, if anything. */
export function NextStep({ transaction }: { transaction: Transaction }): ReactNode {
  const t = useStrings(transactionStrings)
  const { actions, party } = useDescription(transaction)
  const { url, opensApp } = transaction.nextStep ?? {}
  if (actions.includes('enterCode')) return <OperatorCode id={transaction.id} />
  if (!actions.includes('openPage') || !url) return null
  if (!opensApp) return <ProviderPage url={url} title={party} />
  return <Button label={t('openApp')} onPress={() => Linking.openURL(url).catch(showFailure)} />
}
