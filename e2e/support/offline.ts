import { expect, type Page } from '@playwright/test'
import { shown } from '.'

export const apiCalls = /^http:\/\/[^/]+\/(?!app\b)/

export function savedQueries(page: Page) {
  return page.evaluate(
    () => localStorage[Object.keys(localStorage).find((key) => key.endsWith('/data'))] ?? '',
  )
}

/** Starts the app again with the server out of reach, as a phone without a network would. */
export async function restartOffline(page: Page, path?: string) {
  await page.route(apiCalls, (route) => route.abort())
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close())
  await (path ? page.goto(path) : page.reload())
  await expect(shown(page, "You're offline")).toBeVisible()
}
