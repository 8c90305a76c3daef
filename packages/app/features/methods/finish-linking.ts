import type { LinkedMethod } from '@snp/contract'
import { labelOfLinked } from '../../components/methods/method-row'
import { methodStrings } from '../../components/methods/strings'
import { showLinked } from '../../data/methods'
import { translate } from '../../i18n/strings'
import { goBack } from '../../navigation/go'
import { showDone } from '../../services/toasts'

/** Shows a new method in the list, and returns to the screen that wanted it. */
export function finishLinking(method: LinkedMethod): void {
  showLinked(method)
  showDone(translate(methodStrings, 'done', { name: labelOfLinked(method) }))
  goBack()
}
