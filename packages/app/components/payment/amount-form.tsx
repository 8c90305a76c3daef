import { zodResolver } from '@hookform/resolvers/zod'
import {
  checkAmount,
  checkOutgoing,
  currencyLabels,
  describeError,
  type ErrorCode,
  moneyLimits,
  noteSchema,
  shortfallOf,
  typedAmountSchema,
  type Wallet,
} from '@snp/contract'
import {
  Button,
  Chip,
  Column,
  ErrorText,
  fontFamilies,
  Input,
  Keypad,
  metrics,
  Row,
  Text,
  useIsShortScreen,
} from '@snp/ui'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'
import { commonStrings } from '../../i18n/common'
import { formatCount, inLedgerDays } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import type { Routes } from '../../navigation/routes'
import { useIsOffline } from '../../stores/connection'
import { describeFieldError } from '../form-field'
import { useTypedDigits } from '../pin/typed-digits'
import { amountTextOf, editAmountText } from './amount-text'
import { ShortBalance } from './short-balance'
import { paymentStrings } from './strings'

const formSchema = z.object({ amount: typedAmountSchema, note: noteSchema })
const quickAmounts = [1_000, 2_500, 5_000]

/** An input cannot size itself to its text. Separators are narrower than digits. */
function widthInEms(text: string): number {
  const separators = text.replace(/[^\s,.]/g, '').length
  return (text.length - separators) * 0.67 + separators * 0.3 + 0.08
}

export type AmountEntry = z.output<typeof formSchema>

/** What the form would give for these texts, if they pass it. */
export function readAmountEntry(amount = '', note = ''): AmountEntry | undefined {
  return formSchema.safeParse({ amount, note }).data
}

interface AmountFormProps {
  /** Left out when the wallet has no bearing on the amount. Only its range is checked then. */
  wallet?: Wallet
  initial?: { amount?: string | number; note?: string }
  hasNote?: boolean
  /** Why an amount cannot go. By default, the limits on money leaving the wallet. */
  check?(amount: number, wallet: Wallet): ErrorCode | null
  /** The button's label, when it does more than lead on. */
  action?: string
  isBusy?: boolean
  failure?: string | null
  /** Offers a top-up when the balance is short, after which this send comes back. */
  returnTo?: Routes['Send']
  onContinue(entry: AmountEntry): void
}

/** A large amount over a keypad. The field also takes a paste, or a real keyboard. */
export function AmountForm({
  wallet,
  initial,
  hasNote,
  check = checkOutgoing,
  action,
  isBusy,
  failure,
  returnTo,
  onContinue,
}: AmountFormProps): ReactNode {
  const t = useStrings(paymentStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const isShortScreen = useIsShortScreen()
  const isOffline = useIsOffline()
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amount: amountTextOf(String(initial?.amount ?? ''), language),
      note: initial?.note ?? '',
    },
    mode: 'onChange',
  })
  const amountField = useController({ control, name: 'amount' })
  const noteField = useController({ control, name: 'note' })
  const text = amountField.field.value
  const amount = typedAmountSchema.safeParse(text).data
  const refusal = amount !== undefined && (wallet ? check(amount, wallet) : checkAmount(amount))
  const problem = refusal
    ? describeError(refusal, language)
    : describeFieldError(
        (text ? amountField.fieldState.error : undefined) ?? noteField.fieldState.error,
      )

  function edit(change: (before: string) => string): void {
    const before = getValues('amount')
    amountField.field.onChange(editAmountText(before, change(before), language))
  }
  const add = (digits: string): void => edit((before) => before + digits)
  const erase = (): void => edit((before) => before.slice(0, -1))
  useTypedDigits(add, erase)

  const canContinue = amount !== undefined && !problem && !isOffline
  const submit = handleSubmit((entry) => canContinue && onContinue(entry))
  const isShort = returnTo && wallet && amount !== undefined && shortfallOf(amount, wallet) !== null
  const fullSize = isShortScreen ? 40 : 48
  const fontSize = text.length > 8 ? 34 : fullSize
  // On a small phone, the quick amounts give their line to a long name.
  const hasQuickAmounts = !isShort && !(hasNote && isShortScreen)

  function describeRoom(): string {
    if (amount !== undefined && text !== formatCount(amount)) return t('readAs', { amount })
    if (!wallet) return t('range', { min: moneyLimits.minAmount, max: moneyLimits.maxAmount })
    const isDailyLimitNearer = check === checkOutgoing && wallet.remainingToday < wallet.balance
    return isDailyLimitNearer
      ? inLedgerDays(t('leftToday', { amount: wallet.remainingToday }))
      : t('balance', { amount: wallet.balance })
  }

  return (
    <Column flexGrow={1} gap={2}>
      <Row gap={6}>
        <Input
          label={t('amount')}
          value={text}
          placeholder='0'
          onChangeText={(typed) => edit(() => typed)}
          onSubmitEditing={submit}
          inputMode='none'
          maxFontSizeMultiplier={1}
          style={{
            fontFamily: fontFamilies.heading,
            fontSize,
            height: fullSize * 1.25,
            paddingVertical: 0,
            flexShrink: 1,
            minWidth: metrics.touchTarget,
            width: widthInEms(text || '0') * fontSize,
          }}
        />
        <Text kind='strong' tone='muted' fontSize={18} paddingTop={16}>
          {currencyLabels[language]}
        </Text>
      </Row>
      {problem || failure ? (
        <ErrorText>{problem ?? failure}</ErrorText>
      ) : (
        <Text kind='caption' tone='muted'>
          {describeRoom()}
        </Text>
      )}
      {isShort && (
        <ShortBalance
          amount={amount}
          wallet={wallet}
          returnTo={{ ...returnTo, note: noteField.field.value }}
        />
      )}
      {hasNote && (
        <Input
          label={t('addNote')}
          placeholder={t('addNote')}
          value={noteField.field.value}
          onChangeText={noteField.field.onChange}
          returnKeyType='done'
        />
      )}
      <Row gap={8} display={hasQuickAmounts ? 'flex' : 'none'}>
        {quickAmounts.map((quick) => (
          <Chip
            key={quick}
            label={formatCount(quick)}
            isSelected={quick === amount}
            onPress={() => amountField.field.onChange(formatCount(quick))}
          />
        ))}
        <Text kind='caption' tone='muted' flex={1} textAlign='right'>
          {t('noFee')}
        </Text>
      </Row>
      <Column flexGrow={1} justifyContent='flex-end' gap={8}>
        <Keypad extraKey='000' onDigits={add} onErase={erase} />
        <Button
          label={action ?? common('continue')}
          isDisabled={!canContinue}
          isLoading={isBusy}
          onPress={submit}
        />
      </Column>
    </Column>
  )
}
