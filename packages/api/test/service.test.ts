import { countSmsParts, serviceLimits } from '@snp/contract'
import { expect, test } from 'vitest'
import { noticeTexts } from '../src/account/notices'
import { codeTexts } from '../src/account/sign-in/codes'
import { demoService } from '../src/demo/service'
import { newLink } from '../src/money/held/link-page'
import { heldTexts } from '../src/money/held/notices'
import { writeOut } from '../src/texts/send'
import { createClient, randomPhone, startServer } from './support'

const service = { ...demoService, name: 'Kôbo Pay', termsVersion: '2026-01' }
const server = await startServer({ service })

test('anyone can read who runs the service', async () => {
  expect((await server.anonymous.get('/service')).body).toEqual(service)
})

test('every text names the service, and fits in one SMS with the longest settings', async () => {
  const longest = {
    name: 'N'.repeat(serviceLimits.name),
    supportContact: 'c'.repeat(serviceLimits.supportContact),
  }
  const values = { code: '123456', amount: 500_000, ...newLink(server.deps.vault) }
  const sent = Object.values({ ...codeTexts, ...noticeTexts, ...heldTexts }).flatMap((wording) =>
    ['en', 'fr'].map((language) =>
      writeOut(
        { service: longest, publicUrl: 'https://wallet.example.com' },
        { wording, language, values },
      ),
    ),
  )
  expect(sent.filter((text) => countSmsParts(text) > 1 || !text.includes(longest.name))).toEqual([])
})

test('nobody may pose under the owner’s name', async () => {
  const member = await server.member()
  const edit = async (change) => (await member.patch('/me/profile', change)).body
  for (const change of [
    { handle: 'k0bo_pay' },
    { handle: 'kobopay225' },
    { displayName: 'Équipe KOBO PAY' },
  ]) {
    expect((await edit(change)).message).toContain('could be taken for Kôbo Pay')
  }
  expect((await edit({ displayName: 'Awa Kobo' })).displayName).toBe('Awa Kobo')
})

test('the accepted terms are recorded at sign-up or later, and never by a code alone', async () => {
  async function signIn(phone) {
    await server.anonymous.post('/auth/otp', { phone })
    const form = { phone, code: '123456', termsVersion: '2026-01' }
    const { token } = (await server.anonymous.post('/auth/verify', form)).body
    return (await createClient(server.url, token).get('/me')).body
  }
  const accepted = { termsVersion: '2026-01', termsAcceptedAt: expect.any(String) }
  expect(await signIn(randomPhone())).toMatchObject(accepted)

  const earlier = await server.member()
  expect((await signIn(earlier.phone)).termsVersion).toBeNull()
  expect((await earlier.put('/me/terms', { termsVersion: '2025-06' })).body.code).toBe(
    'terms_changed',
  )
  await earlier.put('/me/terms', { termsVersion: '2026-01' })
  expect((await earlier.get('/me')).body).toMatchObject(accepted)
})
