import { button } from '.'

export async function pick(page, files, source = 'Gallery') {
  const chooser = page.waitForEvent('filechooser')
  await button(page, source).click()
  await (await chooser).setFiles(files)
}
