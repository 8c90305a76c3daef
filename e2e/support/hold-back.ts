import { expect, type Page } from '@playwright/test'

/** Holds matching requests back until the returned function is called. */
export async function holdBack(page: Page, url: RegExp) {
  let release = () => {}
  const released = new Promise<void>((resolve) => {
    release = resolve
  })
  await page.route(url, (route) => released.then(() => route.continue()).catch(() => {}))
  return release
}

/** Lets the server answer the next matching read, and holds that answer until `release`. */
export async function holdReply(page: Page, url: RegExp) {
  const held = { isAnswered: false, release: () => {} }
  const released = new Promise<void>((resolve) => {
    held.release = resolve
  })
  let isTaken = false
  await page.route(url, async (route) => {
    if (isTaken || route.request().method() !== 'GET') return route.fallback()
    isTaken = true
    const response = await route.fetch()
    held.isAnswered = true
    await released
    await route.fulfill({ response }).catch(() => {})
  })
  return { release: held.release, answered: () => expect.poll(() => held.isAnswered).toBe(true) }
}
