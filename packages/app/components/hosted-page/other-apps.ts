import { showToast } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Linking } from 'react-native'
import { translate } from '../../i18n/strings'
import { hostedPageStrings } from './strings'

const pageSchemes = /^(https?|about|blob|data):/i
/** These would reach into the phone or the page, not another app. */
const localSchemes = /^(file|content|javascript):/i

/** Chrome's `intent://pay#Intent;scheme=wallet;end` stands for `wallet://pay`. */
function withoutIntent(url: string): string {
  const [, rest, scheme] = /^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/.exec(url) ?? []
  return scheme ? `${scheme}:${rest}` : url
}

/** Whether the page itself should load this address. A link to a wallet's app opens that app. */
export function followAddress({ url }: { url: string }): boolean {
  if (pageSchemes.test(url)) return true
  const link = withoutIntent(url)
  if (localSchemes.test(link)) return false
  // The library would first ask `canOpenURL`, which denies every app that the build did not name.
  Linking.openURL(link).catch(() =>
    showToast({ text: translate(hostedPageStrings, 'noApp'), icon: CircleAlert, tone: 'danger' }),
  )
  return false
}
