import { File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import type { RefObject } from 'react'
import { Share, type View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { showFailure } from '../toasts'

// Nothing waits for the sheet to close: iOS never says so when an app is picked and then left.

function openSheet(uri: string, options: Sharing.SharingOptions): void {
  Sharing.shareAsync(uri, options).catch(showFailure)
}

export async function sharePicture(view: RefObject<View | null>, name: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png' })
  openSheet(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name })
}

export async function sharePhoto(url: string, name: string): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true })
  openSheet(file.uri, { mimeType: 'image/webp', UTI: 'org.webmproject.webp' })
}

async function shareText(text: string, name: string, type: Sharing.SharingOptions): Promise<void> {
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(text)
  openSheet(file.uri, type)
}

export function shareCsv(text: string, name: string): Promise<void> {
  return shareText(text, name, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
}

export function shareJson(text: string, name: string): Promise<void> {
  return shareText(text, name, { mimeType: 'application/json', UTI: 'public.json' })
}

export async function shareLink(link: string): Promise<void> {
  Share.share({ message: link }).catch(showFailure)
}
