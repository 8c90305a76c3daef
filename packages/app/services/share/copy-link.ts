import * as Clipboard from 'expo-clipboard'
import { showDone } from '../../components/toasts'
import { defineStrings, translate } from '../../i18n/strings'

const strings = defineStrings('share', { copied: { en: 'Link copied', fr: 'Lien copié' } })

export async function copyLink(link: string): Promise<void> {
  if (await Clipboard.setStringAsync(link)) showDone(translate(strings, 'copied'))
}
