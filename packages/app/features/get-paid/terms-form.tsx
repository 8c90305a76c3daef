import { cleanText, parseAmount } from '@snp/contract'
import { Button, Column, Field } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { amountErrorOf, amountTextOf, editAmountText } from '../../components/payment/amount-text'
import type { CodeTerms } from '../../components/payment/pay-link'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { getPaidStrings } from './strings'

/** A longer label makes a code too dense for a cheap camera. */
const maxLabelLength = 40

export function TermsForm({
  terms,
  onDone,
}: {
  terms: CodeTerms
  onDone(terms: CodeTerms): void
}): ReactNode {
  const t = useStrings(getPaidStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const [typed, setTyped] = useState(amountTextOf(String(terms.amount ?? ''), language))
  const [label, setLabel] = useState(terms.label)
  const amount = parseAmount(typed)
  const error = amountErrorOf(typed, language)
  return (
    <Column gap={12}>
      <Field
        label={t('amount')}
        value={typed}
        onChangeText={(after) => setTyped(editAmountText(typed, after, language))}
        keyboardType='number-pad'
        error={error}
      />
      <Field
        label={t('label')}
        hint={t('labelHelp')}
        value={label}
        maxLength={maxLabelLength}
        counter={`${label.length}/${maxLabelLength}`}
        onChangeText={setLabel}
      />
      <Button
        label={common('done')}
        isDisabled={Boolean(error)}
        onPress={() => onDone({ amount, label: cleanText(label) })}
      />
    </Column>
  )
}
