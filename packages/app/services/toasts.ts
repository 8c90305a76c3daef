import { showToast } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { messageOf } from './http'

/** Tells the member why an action failed, where there is no field to put it beside. */
export function showFailure(error: unknown): void {
  showToast({ text: messageOf(error), icon: CircleAlert, tone: 'danger' })
}

export function showDone(text: string): void {
  showToast({ text, icon: Check, tone: 'positive' })
}
