import { expect, type Page } from '@playwright/test'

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

/** Lets the server answer the next matching read, and holds that answer until `release`. */
export async function holdReply(page: Page, url: RegExp) {
  const { released, release } = gate()
  let isAnswered = false
  let isTaken = false
  await page.route(url, async (route) => {
    if (isTaken || route.request().method() !== 'GET') return route.fallback()
    isTaken = true
    const response = await route.fetch()
    isAnswered = true
    await released
    await route.fulfill({ response }).catch(() => {})
  })
  return { release, answered: () => expect.poll(() => isAnswered).toBe(true) }
}
