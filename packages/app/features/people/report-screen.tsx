import { zodResolver } from '@hookform/resolvers/zod'
import { maxReportLength, reportFormSchema, reportReasons, reportRoutes } from '@snp/contract'
import { Button, ChipChoice, Column, ErrorText, SheetFrame, Text } from '@snp/ui'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { describeFieldError, FormField } from '../../components/form-field'
import { peopleStrings } from '../../components/people/strings'
import { useLanguage, useStrings } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { call, messageOf } from '../../services/http'
import { showDone } from '../../services/toasts'

/** Reports a member, a post or a comment: `go('Report', { targetType, targetId })`. */
export function ReportScreen({ route }: RouteProps<'Report'>): ReactNode {
  const t = useStrings(peopleStrings)
  const language = useLanguage()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { ...route.params, reason: '', details: '' },
  })
  const { field: reason } = useController({ control, name: 'reason' })
  const { errors, isDirty, isSubmitting } = formState

  const send = handleSubmit(async (body) => {
    try {
      await call(reportRoutes.create, { body })
      showDone(t('reported'))
      goBack()
    } catch (error) {
      setError('root', { type: 'server', message: messageOf(error) })
    }
  })

  return (
    <SheetFrame label={t('report')} onClose={goBack} isSticky={isDirty}>
      <Column gap={12}>
        <Text>{t('reportHelp')}</Text>
        <ChipChoice
          label={t('reportHelp')}
          options={Object.entries(reportReasons).map(([value, wording]) => ({
            value,
            label: wording[language],
          }))}
          chosen={reason.value}
          onChoose={reason.onChange}
        />
        <FormField
          control={control}
          name='details'
          label={t('reportDetails')}
          maxCharacters={maxReportLength}
          multiline
        />
        <ErrorText isCentred>
          {describeFieldError(errors.root ?? errors.targetType ?? errors.targetId)}
        </ErrorText>
        <Button
          label={t('reportSend')}
          isDisabled={!reason.value}
          isLoading={isSubmitting}
          onPress={send}
        />
      </Column>
    </SheetFrame>
  )
}
