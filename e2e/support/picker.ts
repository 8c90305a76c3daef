import { writeFile } from 'node:fs/promises'
import { button, test } from '.'

/** Playwright hands a buffer to the page as base64, which takes seconds for a large file. */
export async function onDisk(name: string, buffer: Buffer) {
  const path = test.info().outputPath(name)
  await writeFile(path, buffer)
  return path
}

export async function pick(page, files, source = 'Gallery') {
  const chooser = page.waitForEvent('filechooser')
  await button(page, source).click()
  await (await chooser).setFiles(files)
}
