import type { RefObject } from 'react'
import type { View } from 'react-native'
import { copyLink } from './copy-link'

// A browser saves or copies what a phone would share.

function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

export async function sharePicture(view: RefObject<View | null>, name: string): Promise<void> {
  const { default: draw } = await import('html2canvas')
  const canvas = await draw(view.current as unknown as HTMLElement, { scale: 2, logging: false })
  download(canvas.toDataURL('image/png'), name)
}

export async function sharePhoto(url: string, name: string): Promise<void> {
  download(url, name)
}

export async function shareCsv(text: string, name: string): Promise<void> {
  download(URL.createObjectURL(new Blob([text], { type: 'text/csv' })), name)
}

export async function shareJson(text: string, name: string): Promise<void> {
  download(URL.createObjectURL(new Blob([text], { type: 'application/json' })), name)
}

export const shareLink = copyLink
