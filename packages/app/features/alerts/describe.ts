import { type Alert, describeAlert, type Language } from '@snp/contract'
import { keepTogether } from '../../i18n/strings'

export function textOfAlert(alert: Alert, language: Language): string {
  return keepTogether(describeAlert(alert, language), language)
}
