import { formatPhone, methodNames, methodRoutes, type OperatorKind } from '@snp/contract'
import { Button, Column, ErrorText, Field, IconDisc, Text, useBackButton } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { type ReactNode, useState } from 'react'
import { methodStrings } from '../../components/methods/strings'
import { Page } from '../../components/page'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, messageOf } from '../../services/http'
import { finishLinking } from './finish-linking'

interface ConfirmHolderProps {
  kind: OperatorKind
  msisdn: string
  lookupId: string
  /** Null where the operator has no look-up: the member types it. */
  holderName: string | null
  onBack(): void
}

export function ConfirmHolder({
  kind,
  msisdn,
  lookupId,
  holderName,
  onBack,
}: ConfirmHolderProps): ReactNode {
  const t = useStrings(methodStrings)
  const language = useLanguage()
  const [typedName, setTypedName] = useState('')
  const link = useMutation({
    mutationFn: () =>
      call(methodRoutes.link, { body: { lookupId, holderName: typedName || undefined } }),
  })
  const failure = link.error && messageOf(link.error)
  useBackButton(onBack)

  return (
    <Page
      title={t('numberTitle')}
      isMoney
      onBack={onBack}
      footer={
        <>
          <Button
            label={t('confirm')}
            isLoading={link.isPending}
            onPress={() => link.mutate(undefined, { onSuccess: finishLinking })}
          />
          <Button label={t('changeNumber')} kind='secondary' onPress={onBack} />
        </>
      }
    >
      <Column alignItems='center' gap={8} paddingVertical={24}>
        <IconDisc of={Smartphone} size={64} tone='accent' />
        <Text
          kind='strong'
          textAlign='center'
        >{`${methodNames[kind][language]} · ${formatPhone(msisdn)}`}</Text>
        {holderName && (
          <>
            <Text tone='muted' paddingTop={16}>
              {t('holderIs')}
            </Text>
            <Text kind='title' textAlign='center'>
              {holderName}
            </Text>
            <ErrorText isCentred>{failure}</ErrorText>
          </>
        )}
      </Column>
      {!holderName && (
        <Field
          label={t('holderName')}
          hint={t('noLookup')}
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize='words'
          error={failure}
        />
      )}
    </Page>
  )
}
