import * as Clipboard from 'expo-clipboard'
import { defineStrings, translate } from '../../i18n/strings'
import { showDone } from '../toasts'

const strings = defineStrings('share', { copied: { en: 'Link copied', fr: 'Lien copié' } })

export async function copyLink(link: string): Promise<void> {
  if (await Clipboard.setStringAsync(link)) showDone(translate(strings, 'copied'))
}
