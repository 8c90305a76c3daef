import type { Page } from '@playwright/test'

/** Holds matching requests back until the returned function is called. */
export async function holdBack(page: Page, url: RegExp) {
  let release = () => {}
  const released = new Promise<void>((resolve) => {
    release = resolve
  })
  await page.route(url, (route) => released.then(() => route.continue()).catch(() => {}))
  return release
}
