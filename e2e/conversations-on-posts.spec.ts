import { uploadPhoto } from '@snp/api/testing/media'
import { befriend } from '@snp/api/testing/people'
import { publish } from '@snp/api/testing/posts'
import { button, expect, expectAccessible, shown, tapDigits, test, untilLive } from './support'
import { messages } from './support/chat'
import { follower } from './support/posts'

const link = (page, name) => page.getByRole('link', { name, exact: true }).filter({ visible: true })

test('a seller mentions a friend and answers a customer, who sees it live', async ({
  member,
  openApp,
}) => {
  const awa = await member({ displayName: 'Awa Koné' })
  const ami = await member({ displayName: 'Aminata Zongo', handle: 'zongo_ami' })
  const koffi = await follower(member, awa)
  const seller = await openApp(awa, 'new/post')
  const caption = seller.getByLabel('Caption')
  await caption.fill('#Wax sur wave.com/pay. Merci @zong')
  await button(seller, 'Mention Aminata Zongo, @zongo_ami').click()
  await seller.keyboard.type('!')
  await expect(caption).toHaveValue('#Wax sur wave.com/pay. Merci @zongo_ami !')
  await button(seller, 'Add a price').click()
  await seller.getByLabel('Price in XOF').fill('50')
  await expect(shown(seller, 'Minimum 100 XOF')).toBeVisible()
  await expect(button(seller, 'Share')).toBeDisabled()
  await seller.getByLabel('Price in XOF').fill('12 500 F')
  await button(seller, 'Share').click()
  await button(seller, '0 comments').click()
  expect((await ami.get('/notifications')).body.items).toMatchObject([{ event: 'post.mentioned' }])

  const customer = await openApp(koffi)
  await expect(link(customer, '@zongo_ami')).toBeVisible()
  await ami.patch('/me/profile', { handle: 'ami_couture' })
  await link(customer, '@ami_couture').click()
  await expect(shown(customer, 'Aminata Zongo')).toBeVisible()
  await button(customer, 'Back').click()
  await link(customer, '#Wax').click()
  await expect(customer).toHaveURL(/tags\/wax$/)
  await button(customer, 'Back').click()
  await link(customer, 'wave.com/pay').click()
  await expect(shown(customer, /This link leads to wave.com/)).toBeVisible()
  await button(customer, 'Cancel').click()

  await button(customer, '0 comments').click()
  await customer.getByLabel('Add a comment').fill('Vous livrez ?')
  await button(customer, 'Send comment').click()
  await button(seller, 'Reply to Koffi Yao').click()
  await seller.keyboard.type('Oui, demain')
  await expectAccessible(seller)
  await button(seller, 'Send comment').click()
  const thread = customer.getByTestId('comment').filter({ visible: true })
  await expect(thread).toHaveText([/Vous livrez/, /Author.*Oui, demain/])

  const [post] = (await awa.get(`/users/${awa.id}/posts`)).body.items
  const [question] = (await awa.get(`/posts/${post.id}/comments`)).body.items
  for (const text of ['Moi aussi', 'Et moi'])
    await ami.post(`/posts/${post.id}/comments`, { text, answerToId: question.id })
  for (let count = 0; count < 21; count++)
    await ami.post(`/posts/${post.id}/comments`, { text: 'Bravo' })
  await expect(customer.getByText('25', { exact: true }).last()).toBeVisible()
  await customer.goto('/app/notifications')
  await button(customer, /Awa Koné answered your comment/).click()
  await expect(shown(customer, 'Oui, demain')).toBeInViewport()

  await button(customer, 'Pay 12,500').click()
  await expect(button(customer, 'Send 12,500 XOF')).toBeVisible()
  await customer.goBack()
  await button(seller, 'Post options').click()
  await button(seller, 'Change the price').click()
  await seller.getByLabel('Price in XOF').fill('9000')
  await button(seller, 'Save').click()
  await expect(button(customer, 'Pay 9,000')).toBeVisible()
})

test('a post is saved, sent into chats, and opened by its link only after sign-in', async ({
  member,
  openApp,
}) => {
  const awa = await member({ displayName: 'Awa Koné' })
  const [me, friend, outsider] = await Promise.all(
    ['Koffi', 'Fatou', 'Issa'].map((displayName) => member({ displayName })),
  )
  for (const [one, other] of [
    [awa, me],
    [awa, friend],
    [me, friend],
    [me, outsider],
  ])
    await befriend(one, other)
  const post = await publish(awa, {
    caption: 'Entre amis',
    audience: 'friends',
    mediaKeys: [await uploadPhoto(awa)],
  })
  const page = await openApp(me, '', { permissions: ['clipboard-read', 'clipboard-write'] })
  const card = page.getByLabel('Post by Awa Koné').filter({ hasText: 'Entre amis' })
  await card.getByLabel('Post options').click()
  await button(page, 'Save the post').click()
  await button(page, 'Saved. Tap to see all.').click()
  await expect(button(page, 'Post, Entre amis')).toBeVisible()
  await button(page, 'Back').click()

  await untilLive(page)
  await card.getByLabel('Share the post').click()
  await button(page, 'Send to Fatou').dblclick()
  await button(page, 'Send to Issa').click()
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2)
  await expectAccessible(page)
  await button(page, 'Copy the link').click()
  await expect(shown(page, 'Link copied')).toBeVisible()
  const copied = await page.evaluate(() => navigator.clipboard.readText())

  const outside = await openApp(outsider, `chats/${me.id}`)
  await expect(messages(outside)).toHaveText([/This post is not available/])

  await expect(messages(await openApp(friend, `chats/${me.id}`))).toHaveText([
    /Awa Koné.*Entre amis/,
  ])

  // Signed out, a reader sees nothing even of a post that is for everyone.
  const open = await publish(awa, { caption: 'Pour tous' })
  expect(copied).toMatch(new RegExp(`/app/posts/${post.id}$`))
  const visitor = await openApp(null, `posts/${open.id}`)
  await visitor.getByLabel('Phone number').fill(outsider.phone)
  await expect(visitor.getByText(/Pour tous|Awa/)).toHaveCount(0)
  await button(visitor, 'Continue').click()
  await visitor.getByLabel('6-digit code').fill('123456')
  await tapDigits(visitor, '1234')
  await expect(shown(visitor, 'Pour tous')).toBeVisible()
  await expect(visitor).toHaveURL(new RegExp(`posts/${open.id}$`))
})
