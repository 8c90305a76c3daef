import { definitionOf, type Language, nameOf, say, type Wording } from '@snp/contract'
import { mostPressing, paymentsIn, type UnshownAlert, withoutOutdated } from './away'

const received: Wording = {
  en: 'You received {total} XOF in {count} payments',
  fr: 'Vous avez reçu {total} F CFA en {count} paiements',
}
const oneMore: Wording = { en: '1 more update is in the app', fr: '1 autre alerte dans l’appli' }
const manyMore: Wording = {
  en: '{count} more updates are in the app',
  fr: '{count} autres alertes dans l’appli',
}

/** A handle stands for the name, since a display name could pose as part of the text. */
function describe({ row, actor }: UnshownAlert, language: Language): string {
  const name = actor?.handle ? `@${actor.handle}` : nameOf(null, language)
  return say(definitionOf(row.event), language, { name, amount: row.amount })
}

/** Sums up any number of alerts in a few sentences, with no balance, note or display name. */
export function foldAlerts(all: UnshownAlert[], language: Language): string {
  const unshown = withoutOutdated(all)
  const { payments, total } = paymentsIn(unshown)
  const other = mostPressing(unshown)
  const sentences =
    payments.length > 1
      ? [say(received, language, { total, count: payments.length })]
      : payments.map((payment) => describe(payment, language))
  if (other) sentences.push(describe(other, language))
  const count = unshown.length - payments.length - 1
  if (count > 0) sentences.push(say(count === 1 ? oneMore : manyMore, language, { count }))
  return `${sentences.join('. ')}.`
}
