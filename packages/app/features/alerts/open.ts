import type { Alert } from '@snp/contract'
import { showToast } from '@snp/ui'
import SearchX from 'lucide-react-native/icons/search-x'
import { markRead } from '../../data/alerts'
import { commonStrings } from '../../i18n/common'
import { translate } from '../../i18n/strings'
import { openPath } from '../../navigation/links'

/** Offline, the target still opens and the alert stays unread. */
export function openAlert(alert: Pick<Alert, 'id' | 'read' | 'path'>): void {
  if (!alert.read) markRead(alert.id).catch(() => undefined)
  if (!openPath(alert.path)) showToast({ text: translate(commonStrings, 'gone'), icon: SearchX })
}
