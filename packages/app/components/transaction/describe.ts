import {
  describePayment,
  isUnderWay,
  lateAtOf,
  type Mood,
  type PaymentDescription,
  type Transaction,
} from '@snp/contract'
import type { Glyph } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import LoaderCircle from 'lucide-react-native/icons/loader-circle'
import Receipt from 'lucide-react-native/icons/receipt-text'
import Undo from 'lucide-react-native/icons/undo-2'
import X from 'lucide-react-native/icons/x'
import { formatMoney } from '../../i18n/format'
import { currentLanguage, keepTogether, useLanguage } from '../../i18n/strings'
import { serverNow, useHasPassed } from '../../stores/server'

function describe(transaction: Transaction): PaymentDescription {
  const language = currentLanguage()
  const { detail, remark, ...rest } = describePayment(transaction, language, serverNow())
  return {
    ...rest,
    detail: keepTogether(detail, language),
    remark: remark && keepTogether(remark, language),
  }
}

/** What to say of a payment. It follows the language, and the moment when a transfer becomes late. */
export function useDescription(transaction: Transaction): PaymentDescription {
  useLanguage()
  useHasPassed(isUnderWay(transaction) ? lateAtOf(transaction) : null)
  return describe(transaction)
}

const moodIcons: Record<Mood, Glyph> = {
  waiting: LoaderCircle,
  done: Check,
  changed: Undo,
  undone: Undo,
  plain: Receipt,
}

export function iconOf({ status }: Transaction, { mood }: PaymentDescription): Glyph {
  return status === 'failed' ? X : moodIcons[mood]
}

/** "2,500 XOF · Awa has it" */
export function summaryOf(transaction: Transaction): string {
  return `${formatMoney(transaction.amount)} · ${describe(transaction).headline}`
}

/** What a payment was for: its note, or else the words of the post that it paid. */
export function purposeOf({ note, postCaption }: Transaction): string | null {
  return note || postCaption || null
}
