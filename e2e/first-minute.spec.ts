import { randomPhone } from '@snp/api/testing/client'
import { uploadPhoto } from '@snp/api/testing/media'
import { publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, shown, tapDigits, test } from './support'

test('a newcomer goes from the code to a feed of ten posts in 12 taps, and explores', async ({
  member,
  openApp,
}) => {
  const interests = ['heritage', 'languages', 'wrestling']
  const authors = await Promise.all(
    [1, 2, 3, 4, 5].map((n) =>
      member({ displayName: `Griot ${n}`, bio: `Récits du village ${n}`, interests }),
    ),
  )
  for (const [n, author] of authors.entries()) {
    await publish(author, {
      caption: `Conte ${n}a #balafon`,
      mediaKeys: [await uploadPhoto(author)],
    })
    await publish(author, { caption: `Conte ${n}b, les calebasses` })
  }
  const [mother, hidden] = [await member({ displayName: 'Salimata Kaboré' }), await member()]
  await mother.put('/me/privacy', { isFoundByNumber: true })

  const page = await openApp(null)
  const book = [
    { name: ['Maman'], tel: ['22 44 12 34', mother.phone.slice(4).replace(/../g, '$& ')] },
    { name: ['Discret'], tel: [hidden.phone, '+33 6 39 98 12 34'] },
  ]
  await page.addInitScript(
    (book) => Object.assign(navigator, { contacts: { select: async () => book } }),
    book,
  )
  await page.reload()
  await page.getByLabel('Phone number').fill(randomPhone().slice(4))
  await button(page, 'Continue').click()
  await page.getByLabel('6-digit code').fill('123456')

  let taps = 0
  const tap = (target) => target.click().then(() => taps++)
  const name = page.getByLabel('Name', { exact: true })
  await tap(name)
  await name.fill('Zeïnabou Maïga')
  await expect(page.getByLabel('Handle')).toHaveValue('zeinabou_maiga')
  for (const name of ['History and heritage', 'Languages', 'Wrestling'])
    await tap(page.getByRole('checkbox', { name }))
  await tap(button(page, 'Continue'))
  await tapDigits(page, '24682468')
  await expect(shown(page, 'Let people find you by your number?')).toBeVisible()
  await tap(button(page, 'Yes'))
  await tap(button(page, 'Discover people'))
  await tap(button(page, /^Find your contacts/))
  const matching = page.waitForRequest(/contacts\/match/)
  await tap(button(page, 'Check my contacts'))
  expect((await matching).postDataJSON()).toEqual({ phones: [mother.phone, hidden.phone] })
  await expect(button(page, /Salimata Kaboré\s*Maman$/)).toBeVisible()
  await expectAccessible(page)
  await tap(button(page, 'Follow these 5'))
  const feed = page.waitForResponse(
    async (reply) => /\/feed\?/.test(reply.url()) && (await reply.json()).items.length > 0,
  )
  await tap(button(page, 'See your feed'))
  expect((await (await feed).json()).items).toHaveLength(10)
  await expect(shown(page, /Conte \d/)).toBeVisible()
  await expect(page.getByText('Let people find you')).toHaveCount(0)
  expect(taps).toBeLessThanOrEqual(12)

  await button(page, 'Discover').click()
  await button(page, 'Wrestling').click()
  await expect(button(page, /^Post, Conte/)).toHaveCount(10)
  await button(page, 'Back').click()
  const search = page.getByLabel('Name, word or #tag')
  await search.fill('calebasse')
  await expect(button(page, /^Post, Conte \db/)).toHaveCount(5)
  await search.fill('@')
  await expect(shown(page, 'Nothing matches “@”')).toBeVisible()
  await search.fill('#Balafon')
  await button(page, /^#balafon/).click()
  await expect(page).toHaveURL(/tags\/balafon$/)
  await expect(button(page, /^Post, Conte \da/)).toHaveCount(5)
})

test('a private account is asked, answers live, and is muted', async ({ member, openApp }) => {
  const [awa, koffi] = [
    await member({ displayName: 'Awa Sangaré' }),
    await member({ displayName: 'Koffi Mensah' }),
  ]
  await publish(awa, { caption: 'Entre nous' })
  const awaPage = await openApp(awa, 'settings/privacy')
  const page = await openApp(koffi, `people/${awa.id}`)
  await expect(button(page, 'Post, Entre nous')).toBeVisible()
  await awaPage.getByRole('switch', { name: /^Private account/ }).click()
  await expect(shown(page, 'This account is private')).toBeVisible()
  await awaPage
    .getByRole('radiogroup', { name: 'Who may comment' })
    .getByRole('radio', { name: 'Friends' })
    .click()
  await button(awaPage, 'Follow requests').click()

  await button(page, 'Follow: Awa Sangaré').click()
  await expect(button(page, 'Requested: Awa Sangaré')).toBeVisible()
  await button(awaPage, 'Accept: Koffi Mensah').click()
  await expect(shown(awaPage, 'Nobody is waiting')).toBeVisible()
  await button(page, 'Post, Entre nous').click()
  await expect(shown(page, 'This member takes comments only from people they know.')).toBeVisible()

  await awaPage.goto('/app/notifications')
  await button(awaPage, 'Follow back: Koffi Mensah').click()
  await expect(page.getByLabel('Add a comment')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'More about Awa Sangaré').click()
  await button(page, 'Mute posts').click()
  await expect(shown(page, 'Private · Muted')).toBeVisible()
  await button(page, 'Friends: Awa Sangaré').click()
  await button(page, 'End friendship').click()
  await expect(shown(page, 'This account is private')).toBeVisible()

  await awaPage.goto(`/app/people/@${awa.handle}/following`)
  await expect(shown(awaPage, 'Koffi Mensah')).toBeVisible()
})
