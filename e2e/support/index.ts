import AxeBuilder from '@axe-core/playwright'
import { type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test'
import { signUp } from '@snp/api/testing/client'
import { createPostgresDatabase, createPostgresTemplate } from '@snp/api/testing/postgres'
import { launchDemo } from '@snp/server/testing'

export { expect }

type Member = Awaited<ReturnType<typeof signUp>>

interface PhoneOptions extends BrowserContextOptions {
  /** For tests that use `page.clock`. Put into a running app, it tells a wrong time for a moment. */
  hasTestClock?: boolean
}

interface Fixtures {
  isSeeded: boolean
  /** This test's own, so that it meets no other test's members, posts or clock. */
  server: Awaited<ReturnType<typeof launchDemo>>
  /** Signs a member up through the API, and tops their wallet up if given a balance. */
  member(profile?: Record<string, unknown> & { balance?: number }): Promise<Member>
  /** Opens the app on a phone of its own, signed in unless `member` is null. */
  openApp(
    member: Pick<Member, 'id' | 'token'> | null,
    path?: string,
    options?: PhoneOptions,
  ): Promise<Page>
}

export const test = base.extend<Fixtures, { templateName: string }>({
  isSeeded: [false, { option: true }],

  templateName: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const { name, drop } = await createPostgresTemplate()
      await use(name)
      await drop()
    },
    { scope: 'worker' },
  ],

  async server({ isSeeded, templateName }, use) {
    const database = await createPostgresDatabase(templateName)
    const server = await launchDemo({ isSeeded, databaseUrl: database.url })
    await use(server)
    await server.stop()
    await database.drop()
  },

  async member({ server }, use) {
    await use(async (profile) => {
      const member = await signUp(server.url, profile)
      // Answered, so that the question is not on top of every test's feed.
      await member.put('/me/privacy', { isFoundByNumber: false })
      return member
    })
  },

  async openApp({ browser, server }, use) {
    const pages: Page[] = []
    const crashes: string[] = []
    await use(async (member, path = '', { hasTestClock, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        reducedMotion: 'reduce',
        baseURL: server.url,
        ...options,
      })
      if (hasTestClock) await context.clock.install()
      await context.addInitScript(announceConnectionChanges)
      const page = await context.newPage()
      pages.push(page)
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message))
      watchPolicy(page, crashes)
      watchSocket(page)
      if (member) {
        await page.goto('/health')
        await saveSession(page, member)
      }
      await page.goto(`/app/${path}`)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
    expect(crashes).toEqual([])
  },
})

/** Runs in the page. The whole browser does this by itself, and its headless shell does not. */
function announceConnectionChanges() {
  for (const name of ['online', 'offline']) {
    addEventListener(name, () => navigator.connection.dispatchEvent(new Event('change')))
  }
}

/** Signs the member in from the page's next load. */
export function saveSession(page: Page, { id, token }: Pick<Member, 'id' | 'token'>) {
  const session = JSON.stringify({ token, memberId: id })
  return page.evaluate((value) => sessionStorage.setItem('session', value), session)
}

const livePages = new WeakSet<Page>()

function watchSocket(page: Page) {
  page.on('domcontentloaded', () => livePages.delete(page))
  page.on('websocket', (socket) => {
    socket.on(
      'framereceived',
      ({ payload }) => payload === '{"type":"ready"}' && livePages.add(page),
    )
    socket.on('close', () => livePages.delete(page))
  })
}

/** For what only the socket brings, such as a toast. */
export function untilLive(page: Page) {
  return expect.poll(() => livePages.has(page)).toBe(true)
}

/** Collects what the page's content security policy blocks. */
export function watchPolicy(page: Page, blocked: string[] = []) {
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) blocked.push(message.text())
  })
  return blocked
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** Text on the screen now. Screens further down the stack keep theirs, hidden. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last()
}

export async function tapDigits(page: Page, digits: string) {
  for (const digit of digits) await button(page, digit).click()
}

export async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // Otherwise each run opens a blank page of its own, which is slow.
    .setLegacyMode()
    .analyze()
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' | ')}`)
}

export async function expectAccessible(page: Page) {
  expect(await findViolations(page)).toEqual([])
}
