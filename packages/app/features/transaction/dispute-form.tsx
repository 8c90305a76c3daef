import { zodResolver } from '@hookform/resolvers/zod'
import {
  disputeFormSchema,
  disputeReasonSchema,
  disputeRoutes,
  maxDisputeMessageLength,
  type Transaction,
} from '@snp/contract'
import { Button, ChipChoice, Column, ErrorText } from '@snp/ui'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { FormField } from '../../components/form-field'
import { disputeStrings } from '../../components/transaction/strings'
import { hearTransaction } from '../../data/transactions'
import { useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'

export function DisputeForm({
  transaction,
  onDone,
}: {
  transaction: Transaction
  onDone(): void
}): ReactNode {
  const t = useStrings(disputeStrings)
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(disputeFormSchema),
  })
  const { field: reason } = useController({ control, name: 'reason' })
  const reasons = disputeReasonSchema.options.filter(
    (each) => each !== 'wrong_recipient' || transaction.type !== 'deposit',
  )

  const submit = handleSubmit(async (body) => {
    try {
      hearTransaction(await call(disputeRoutes.open, { params: { id: transaction.id }, body }))
      onDone()
    } catch (error) {
      setError('root', { message: messageOf(error) })
    }
  })

  return (
    <Column gap={12}>
      <ChipChoice
        label={t('question')}
        options={reasons.map((value) => ({ value, label: t(value) }))}
        chosen={reason.value}
        onChoose={reason.onChange}
      />
      <FormField
        control={control}
        name='message'
        label={t('message')}
        maxCharacters={maxDisputeMessageLength}
        multiline
      />
      <ErrorText>{formState.errors.root?.message}</ErrorText>
      <Button
        label={t('submit')}
        isDisabled={!reason.value}
        isLoading={formState.isSubmitting}
        onPress={submit}
      />
    </Column>
  )
}
