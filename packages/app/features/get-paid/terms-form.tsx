import {
  checkAmount,
  cleanText,
  describeError,
  describeProblem,
  parseAmount,
  problem,
} from '@snp/contract'
import { Button, Column, Field } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import type { CodeTerms } from '../../components/payment/pay-link'
import { commonStrings } from '../../i18n/common'
import { currentLanguage, useStrings } from '../../i18n/strings'
import { getPaidStrings } from './strings'

/** A longer label makes a code too dense for a cheap camera. */
const maxLabelLength = 40

function problemWith(amount: number | null): string | null {
  if (amount === null) return describeProblem(problem('amount_format'), currentLanguage())
  const refusal = checkAmount(amount)
  return refusal && describeError(refusal, currentLanguage())
}

export function TermsForm({
  terms,
  onDone,
}: {
  terms: CodeTerms
  onDone(terms: CodeTerms): void
}): ReactNode {
  const t = useStrings(getPaidStrings)
  const common = useStrings(commonStrings)
  const [typed, setTyped] = useState(String(terms.amount ?? ''))
  const [label, setLabel] = useState(terms.label)
  const amount = parseAmount(typed)
  const error = typed.trim() ? problemWith(amount) : null
  return (
    <Column gap={12}>
      <Field
        label={t('amount')}
        value={typed}
        onChangeText={setTyped}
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
        isDisabled={error !== null}
        onPress={() => onDone({ amount, label: cleanText(label) })}
      />
    </Column>
  )
}
