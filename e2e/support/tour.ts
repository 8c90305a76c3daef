import type { Page } from '@playwright/test'
import { uploadPhoto } from '@snp/api/testing/media'
import { befriend } from '@snp/api/testing/people'
import { publish } from '@snp/api/testing/posts'
import { button, expect } from '.'
import { say } from './chat'

/** A place to look at: a path, then the buttons to tap there, in English or French. */
export type Stop = [path: string, ...taps: RegExp[]]

/** Gives a member long names, large amounts and something on every screen, and lists the screens. */
export async function planTour(member) {
  const me = await member({
    displayName: 'Marie-Bénédicte Ouédraogo-Kaboré de Yamoussoukro',
    bio: 'Commerçante au grand marché, mère de trois enfants. '.repeat(3).trim(),
    balance: 500_000,
  })
  const friend = await member({
    displayName: 'Mouhamadou Abdourahmane Tchagnirou-Gnassingbé',
    balance: 500_000,
  })
  const pest = await member({ displayName: 'Jean-Baptiste Houénoumadji Agbodjan-Prince' })
  await befriend(me, friend)
  await me.put(`/users/${pest.id}/block`)
  const asker = await member({ displayName: 'Ramatoulaye Souleymane Maïga-Compaoré' })
  await me.put('/me/privacy', { isPrivate: true })
  await asker.put(`/users/${me.id}/follow`)
  await me.put(`/users/${asker.id}/mute`, { mutesPosts: true, mutesStories: true })

  const note = 'Loyer de janvier, électricité et scolarité des enfants pour le trimestre'
  const methodId = (await me.get('/methods')).body.items[0].id
  await me.pay('/topups', { methodId, amount: 500_000 })
  await friend.send(me, 487_500, { note })
  for (const amount of [2_000, 3_000])
    await friend.pay('/sends', { phone: me.phone, amount, note, pin: '1234' })
  const sent = (await me.send(friend, 125_000, { note })).body
  await me.post('/stand-in/provider', { outcome: 'FAILED' })
  const reversed = (await me.pay('/withdrawals', { methodId, amount: 300_000, pin: '1234' })).body
  await expect
    .poll(async () => (await me.get(`/transactions/${reversed.id}`)).body.status)
    .toBe('reversed')
  await me.post('/stand-in/provider', { outcome: 'PENDING' })
  const pending = (await me.pay('/topups', { methodId, amount: 450_000 })).body
  const request = (await friend.pay('/requests', { payerId: me.id, amount: 250_000, note })).body
  const shares = [{ payerId: friend.id, amount: 250_000 }]
  const split = (await me.pay('/splits', { amount: 500_000, ownShare: 250_000, shares, note })).body

  const post = await publish(me, {
    price: 487_500,
    caption: note,
    mediaKeys: [await uploadPhoto(me)],
  })
  const story = await publish(me, { kind: 'story', caption: note })
  await publish(friend, { caption: note, mediaKeys: [await uploadPhoto(friend)] })
  await me.put(`/posts/${post.id}/save`)
  await publish(friend, { kind: 'story', price: 487_500, mediaKeys: [await uploadPhoto(friend)] })
  await friend.put(`/posts/${post.id}/like`)
  await friend.post(`/posts/${post.id}/comments`, { text: note })
  await say(me, friend, 'Bonjour !')
  await say(friend, me, note, '👍')

  const payFriend = `send?to=${friend.id}&amount=`
  const stops: Stop[] = [
    ['feed'],
    ['discover'],
    ['chats'],
    ['wallet'],
    [`people/${friend.id}/friends`],
    ['send'],
    [`${payFriend}500000`],
    [`${payFriend}499000`, /^Continuer?$/],
    [`${payFriend}498000`, /^Continuer?$/, /^(Send|Envoyer) 498/],
    [`transactions/${sent.id}`],
    [`transactions/${sent.id}`, /^(Report a problem|Signaler)$/],
    [`transactions/${pending.id}`],
    [`transactions/${reversed.id}`],
    [`attempts/${sent.id}`],
    ['top-up'],
    [`top-up-and-send?to=${friend.id}&amount=500000`],
    ['withdraw', /^MTN MoMo ··/],
    ['claims'],
    ['history'],
    ['history', /^(From|Du)$/],
    ['methods'],
    ['methods/number'],
    ['methods/card'],
    ['get-paid'],
    ['scan'],
    ['request'],
    ['requests'],
    [`requests/${request.id}`],
    ['split?amount=500000'],
    [`splits/${split.id}`],
    [`people/${me.id}`],
    [`people/${friend.id}`],
    [`people/${me.id}/followers`],
    ['follow-requests'],
    ['contacts'],
    ['explore/music'],
    ['tags/wax'],
    ['settings/privacy'],
    ['settings/muted'],
    ['profile/edit'],
    [`report/user/${friend.id}`],
    [`posts/${post.id}`],
    [`posts/${post.id}/media/0`],
    [`posts/${post.id}/edit`],
    [`posts/${post.id}/likes`],
    [`posts/${post.id}/price`],
    [`posts/${post.id}/payments`],
    [`posts/${post.id}/share`],
    ['saved'],
    [`stories/of/${friend.id}`, /^(Pause|Mettre en pause)$/],
    [`stories/${story.id}/viewers`],
    ['new/post'],
    ['new/story'],
    [`chats/${friend.id}`],
    ['new-chat'],
    ['notifications'],
    ['settings'],
    ['settings/pin'],
    ['settings/forgotten-pin'],
    ['settings/number'],
    ['settings/help'],
    ['settings/blocked'],
    ['settings/devices'],
    ['settings/delete-account'],
    ['wallet', /^(New|Nouveau)$/],
  ]
  return { me, stops }
}

/** Moves inside the app as the browser's back button does, which is far quicker than a reload. */
export async function moveTo(page: Page, path: string) {
  await page.evaluate((to) => {
    history.replaceState(null, '', `/app/${to}`)
    dispatchEvent(new PopStateEvent('popstate'))
    return new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)))
  }, path)
}

export async function visit(page: Page, [path, ...taps]: Stop) {
  await moveTo(page, path)
  for (const name of taps) await button(page, name).last().click()
  await expect(page.getByRole('progressbar', { name: /^(Loading|Chargement)/ })).toHaveCount(0)
  await expect(page).toHaveURL(({ pathname }) => pathname === `/app/${path.split('?')[0]}`)
}
