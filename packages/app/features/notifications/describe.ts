import { describeAlert, type Language, type Notification } from '@snp/contract'
import { keepTogether } from '../../i18n/strings'

export function textOfAlert(alert: Notification, language: Language): string {
  return keepTogether(describeAlert(alert, language), language)
}
