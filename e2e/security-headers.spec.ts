import { expect, test, watchPolicy } from './support'

test('the console and the API docs run under the content security policy', async ({
  page,
  server,
}) => {
  const blocked = watchPolicy(page)
  await page.goto(`${server.url}/docs#/sends/post_sends`)
  await expect(page.getByText('/sends', { exact: true })).toBeVisible()
  await page.goto(`${server.url}/console/`)
  await expect(page.getByLabel('Password')).toBeVisible()
  expect(blocked).toEqual([])
})

test('the app’s page runs no script that is slipped into it', async ({ page, server }) => {
  await page.goto(`${server.url}/app/`)
  await expect(page.addScriptTag({ content: 'document.title = "ran"' })).rejects.toThrow(
    /Content Security Policy/,
  )
})
