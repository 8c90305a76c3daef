import type { Page } from '@playwright/test'

export function gate() {
  let release = () => {}
  const released = new Promise<void>((resolve) => {
    release = resolve
  })
  return { released, release }
}

/** Holds matching requests back until the returned function is called. */
export async function holdBack(page: Page, url: RegExp) {
  const { released, release } = gate()
  await page.route(url, (route) => released.then(() => route.continue()).catch(() => {}))
  return release
}
