import { checkAmount, describeError, describeProblem, parseAmount, problem } from '@snp/contract'
import { Button, Column, Field, Text } from '@snp/ui'
import Share from 'lucide-react-native/icons/share'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { useMe } from '../../data/me'
import { formatCount } from '../../i18n/format'
import { currentLanguage, useStrings } from '../../i18n/strings'
import { linkTo } from '../../navigation/links'
import { shareLink } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { QrCode } from './qr-code'
import { getPaidStrings } from './strings'

function problemWith(amount: number | null): string | null {
  if (amount === null) return describeProblem(problem('amount_format'), currentLanguage())
  const refusal = checkAmount(amount)
  return refusal && describeError(refusal, currentLanguage())
}

export function GetPaidScreen(): ReactNode {
  const t = useStrings(getPaidStrings)
  const me = useMe()
  const [typed, setTyped] = useState('')
  const parsed = parseAmount(typed)
  const error = typed.trim() ? problemWith(parsed) : null
  const amount = error ? null : parsed
  // By id, not handle: a printed code must never pay whoever takes the handle later.
  const link = linkTo(`send?to=${me.id}${amount ? `&amount=${amount}` : ''}`)

  return (
    <Page
      title={t('title')}
      isMoney
      footer={
        <Button
          label={t('share')}
          icon={Share}
          isDisabled={error !== null}
          onPress={() => shareLink(link).catch(showFailure)}
        />
      }
    >
      <Column alignItems='center' gap={4}>
        <QrCode text={link} label={t('code')} />
        <Text kind='heading' textAlign='center' paddingTop={10}>
          {me.displayName}
        </Text>
        <Text tone='muted'>
          {amount ? `@${me.handle} · ${formatCount(amount)} XOF` : `@${me.handle}`}
        </Text>
      </Column>
      <Field
        label={t('amount')}
        hint={t('help')}
        value={typed}
        onChangeText={setTyped}
        keyboardType='number-pad'
        error={error}
      />
    </Page>
  )
}
