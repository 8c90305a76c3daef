import { type Alert, describeAlert, isKnownAlert, type Language } from '@snp/contract'
import { keepTogether } from '../../i18n/strings'

/** An event that this release does not know shows in the server's own words. */
export function textOfAlert(
  alert: Pick<Alert, 'event' | 'actor' | 'amount' | 'otherCount' | 'body'>,
  language: Language,
): string {
  return keepTogether(
    isKnownAlert(alert.event) ? describeAlert(alert, language) : alert.body,
    language,
  )
}
