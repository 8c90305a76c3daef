import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { randomPhone } from '@snp/api/testing/client'
import { button, expect, findViolations, shown, test } from './support'
import { planTour, visit } from './support/tour'

/** Controls too small for a thumb, and whatever is cut off at the side without scrolling there. */
function findMisfits(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement))
    const controls = 'button, input, textarea, [role=checkbox], [role=radio], [role=switch]'
    return [...document.querySelectorAll(`${controls}, span, h1, h2`)].flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect()
      if (width === 0 || element.closest('[aria-hidden=true]')) return []
      const name = element.ariaLabel ?? element.textContent
      if (element.matches(controls) && Math.min(width, height) < 43.5) return [`small: ${name}`]
      const isOutside = left < -0.5 || right > innerWidth + 0.5
      return isOutside && !scrollsSideways(element) ? [`cut off: ${name}`] : []
    })
  })
}

/** The buttons in front that wear the brand's gradient, if there are several. */
async function findRivalButtons(page: Page) {
  const names = await page.evaluate(() => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document
    return [...front.querySelectorAll('button')]
      .filter((control) => control.offsetWidth > 0 && !control.closest('[aria-hidden=true]'))
      .filter((control) =>
        [...control.querySelectorAll('div')].some(
          (fill) =>
            fill.offsetWidth === control.offsetWidth &&
            fill.style.backgroundImage.includes('gradient'),
        ),
      )
      .map((control) => control.ariaLabel)
  })
  return names.length > 1 ? [`several gradients: ${names.join(', ')}`] : []
}

async function findFaults(page: Page) {
  return [
    ...(await findViolations(page)),
    ...(await findMisfits(page)),
    ...(await findRivalButtons(page)),
  ]
}

const viewport = { width: 320, height: 568 }

/** The link of each screen and tab, as a pattern. */
async function readScreenPaths() {
  const read = (name: string) =>
    readFile(new URL(`../packages/app/shell/${name}.ts`, import.meta.url), 'utf8')
  const source = (await read('screens')) + (await read('tabs'))
  return [...source.matchAll(/path: '(.+?)'/g)].map(
    ([, path]) => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`),
  )
}

for (const [colorScheme, locale] of [
  ['dark', 'en-GB'],
  ['light', 'fr-CI'],
] as const) {
  test(`every screen is accessible and fits 320 points: ${colorScheme}, ${locale}`, async ({
    member,
    openApp,
  }) => {
    test.slow()
    const { me, stops } = await planTour(member)
    const paths = await readScreenPaths()
    expect(paths.filter((path) => !stops.some(([visited]) => path.test(visited)))).toEqual([])

    const page = await openApp(me, 'wallet', { colorScheme, locale, viewport })
    await expect(page.getByRole('navigation')).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2))
    const faults = []
    for (const stop of stops) {
      await visit(page, stop)
      for (const fault of await findFaults(page)) faults.push(`${stop.join(' ')}: ${fault}`)
    }
    expect(faults).toEqual([])
  })

  test(`each step of signing up is accessible and fits: ${colorScheme}, ${locale}`, async ({
    openApp,
  }) => {
    const page = await openApp(null, '', { colorScheme, locale, viewport })
    const phone = randomPhone()
    const fields = page.getByRole('textbox')
    await fields.fill(phone)
    expect(await findFaults(page)).toEqual([])
    await button(page, /^Continuer?$/).click()
    await page.getByPlaceholder('••••••').fill('1')
    expect(await findFaults(page)).toEqual([])
    await fields.fill('123456')
    for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click()
    for (const index of [0, 1]) await fields.nth(index).fill(`m${phone.slice(4)}`)
    expect(await findFaults(page)).toEqual([])
    await button(page, /^Continuer?$/).click()
    await button(page, '1').click()
    const entered = /^(1 of 4 digits entered|Chiffres saisis\s: 1 sur 4)$/
    await expect(page.getByRole('img', { name: entered })).toBeVisible()
    expect(await findFaults(page)).toEqual([])
  })
}

test('a sheet keeps the focus while it is open, then hands it back', async ({
  member,
  openApp,
}) => {
  const page = await openApp(await member(), 'wallet')
  await button(page, 'New').press('Enter')
  const focusInSheet = page.locator('[role=dialog]:focus-within')
  await expect(focusInSheet).toBeVisible()
  await page.keyboard.press('Shift+Tab')
  await expect(focusInSheet).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(button(page, 'New')).toBeFocused()
})

test('a sheet stays in place when the browser scrolls to one of its fields', async ({
  member,
  openApp,
}) => {
  const page = await openApp(await member(), 'send', { viewport })
  const close = button(page, 'Close')
  await expect(close).toBeInViewport({ ratio: 1 })
  await page.getByLabel('Name or @handle').evaluate((field) => field.scrollIntoView())
  await expect(close).toBeInViewport({ ratio: 1 })
})

test('Send keeps its buttons in sight on a small phone, for a stranger with a long name', async ({
  member,
  openApp,
}) => {
  const to = await member({ displayName: 'Mouhamadou-Moustapha Abdourahmane Tchagnirou-Gnass' })
  const page = await openApp(await member({ balance: 500_000 }), `send?to=${to.id}&amount=487500`, {
    locale: 'fr-CI',
    viewport,
  })
  await page.getByLabel('Ajouter une note').fill('Loyer de janvier et scolarité des enfants')
  await expect(button(page, 'Continuer')).toBeInViewport({ ratio: 1 })
  await button(page, 'Continuer').click()
  await expect(shown(page, '0 F CFA')).toBeInViewport({ ratio: 1 })
  await expect(button(page, 'Envoyer 487 500 F CFA')).toBeInViewport({ ratio: 1 })
})

test('a narrow French phone shows every history filter and all of a payment’s state', async ({
  member,
  openApp,
}) => {
  const me = await member({ balance: 1_000 })
  const methodId = (await me.get('/methods')).body.items[0].id
  await me.post('/stand-in/provider', { outcome: 'PENDING' })
  await me.pay('/topups', { methodId, amount: 450_000 })
  const page = await openApp(me, 'feed', { locale: 'fr-CI', viewport })
  const hiddenPoints = await shown(page, '450 000 F CFA · Validez sur votre téléphone').evaluate(
    (text) => text.scrollWidth - text.clientWidth + text.scrollHeight - text.clientHeight,
  )
  expect(hiddenPoints).toBe(0)
  await visit(page, ['history'])
  await expect(page.getByRole('radio', { name: 'Retraits' })).toBeInViewport({ ratio: 1 })
})
