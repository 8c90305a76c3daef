import { type Language, say, type Wording } from '../core/language'
import { lookUp } from '../core/look-up'
import type { Debt, DisputeState, FailureReason, Transaction } from '../transaction'

/** Why a transfer failed, and what to do about it. */
const failures: Record<FailureReason, Wording> = {
  declined: {
    en: 'It was declined. Check with your operator or bank, then try again.',
    fr: 'L’opération a été refusée. Vérifiez auprès de votre opérateur ou banque, puis réessayez.',
  },
  expired: {
    en: 'It was not confirmed in time. If the operator confirms late, we still credit you.',
    fr: 'Elle n’a pas été confirmée à temps. Si l’opérateur confirme plus tard, vous serez crédité.',
  },
  low_funds: {
    en: 'There was not enough money in that account. Try a smaller amount.',
    fr: 'Le solde de ce compte était insuffisant. Essayez un montant plus petit.',
  },
  operator_limit: {
    en: 'That account has reached its operator’s limit. Try less, or another method.',
    fr: 'Ce compte a atteint le plafond de l’opérateur. Essayez moins, ou un autre moyen.',
  },
  account_unavailable: {
    en: 'That account is closed or blocked. Use another method.',
    fr: 'Ce compte est fermé ou bloqué. Utilisez un autre moyen.',
  },
  wrong_code: {
    en: 'The code was wrong or too old. Get a new one and try again.',
    fr: 'Le code était incorrect ou périmé. Obtenez-en un nouveau et réessayez.',
  },
  provider_error: {
    en: 'The operator could not do it. Try again later.',
    fr: 'L’opérateur n’a pas pu l’effectuer. Réessayez plus tard.',
  },
  cancelled: { en: 'It was cancelled.', fr: 'L’opération a été annulée.' },
  support_decision: {
    en: 'Support closed it after checking.',
    fr: 'L’assistance l’a clôturée après vérification.',
  },
}

const unknownFailure = { en: 'It could not be done.', fr: 'L’opération n’a pas pu être effectuée.' }

export function describeFailure(reason: string | null, language: Language): string {
  return (lookUp(failures, reason) ?? unknownFailure)[language]
}

const debtSentences = {
  recovered: { en: '{recovered} XOF was taken back.', fr: '{recovered} F CFA ont été repris.' },
  writtenOff: {
    en: 'Support cancelled {writtenOff} XOF.',
    fr: 'L’assistance a annulé {writtenOff} F CFA.',
  },
  owed: {
    en: 'You owe {owed} XOF. It comes out of your next money in, and until then nothing can go out.',
    fr: 'Vous devez {owed} F CFA. Ils seront pris sur vos prochaines entrées, et rien ne peut sortir d’ici là.',
  },
  settled: { en: 'You owe nothing for it.', fr: 'Vous ne devez rien pour cette opération.' },
}

/** With only `owed`, it is about a whole wallet. */
export function describeDebt(debt: Partial<Debt>, language: Language): string {
  const { recovered, writtenOff, owed, settled } = debtSentences
  return [debt.recovered && recovered, debt.writtenOff && writtenOff, debt.owed ? owed : settled]
    .flatMap((sentence) => (sentence ? say(sentence, language, debt) : []))
    .join(' ')
}

const disputes: Record<DisputeState, Wording> = {
  open: {
    en: 'Problem reported. Support is looking into it.',
    fr: 'Problème signalé. L’assistance l’examine.',
  },
  resolved: {
    en: 'Support has resolved your report.',
    fr: 'L’assistance a résolu votre signalement.',
  },
  dismissed: {
    en: 'Support checked your report and made no change.',
    fr: 'L’assistance a examiné votre signalement, sans rien modifier.',
  },
}

const closed = {
  en: 'Support has closed your report.',
  fr: 'L’assistance a clos votre signalement.',
}
const reported = { en: 'You reported a problem.', fr: 'Vous avez signalé un problème.' }

/** "No change" is said only of a payment that stands as it was made. */
export function describeDispute(
  { disputeState }: Transaction,
  isAsMade: boolean,
  language: Language,
): string | null {
  if (!disputeState) return null
  if (disputeState === 'dismissed' && !isAsMade) return closed[language]
  return (lookUp(disputes, disputeState) ?? reported)[language]
}
