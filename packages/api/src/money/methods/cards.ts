import { type CardLink, cleanText, type Language, type Rate } from '@snp/contract'
import type { CardForm, CardForms, Provider } from '@snp/providers'
import { v4 as randomUuid } from 'uuid'
import { hour } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { spendQuota } from '../../platform/quota'
import { found, refuse } from '../../platform/refusal'
import { askProvider, meetProvider, providerNamed, returnUrlOf } from '../providers'
import { confirmDraft, type DraftKey, findDraft, saveDraft } from './drafts'
import { findMethod, readMethods, requireRoomForMethod, viewMethod } from './store'

/** Open forms are how stolen cards get tested in bulk. */
const formRate: Rate = { max: 10, perSeconds: hour }

interface OpenForm {
  providerId: string
  pageUrl: string
  form: CardForm
}

async function formsOf(provider: Provider | undefined, userId: string): Promise<CardForms> {
  const forms = provider && (await meetProvider(provider, userId)).cardForms
  if (!forms) throw refuse('method_unavailable')
  return forms
}

function pendingLink(id: string, url: string): CardLink {
  return { id, url, status: 'pending', method: null, failureReason: null }
}

export async function startCardLink(
  deps: Deps,
  userId: string,
  language: Language,
): Promise<CardLink> {
  const provider = deps.providers.find(({ kind }) => kind === 'card')
  const forms = await formsOf(provider, userId)
  requireRoomForMethod(await readMethods(deps.db, userId))
  await spendQuota(deps, `card-form ${userId}`, formRate)

  const reference = randomUuid()
  const form = { reference, language, returnUrl: returnUrlOf(deps, language, reference), memo: {} }
  const opened = await askProvider(deps, () => forms.open(form))
  if (opened.state !== 'opened') throw refuse('provider_unreachable')
  const { pageUrl, memo = {} } = opened
  const facts: OpenForm = { providerId: found(provider).id, pageUrl, form: { ...form, memo } }
  await saveDraft(deps, { id: reference, userId }, 'card', facts)
  return pendingLink(reference, pageUrl)
}

/** The page's return proves nothing, so the provider is asked, and the card linked if it says so. */
export async function readCardLink(deps: Deps, key: DraftKey): Promise<CardLink> {
  const draft = found(await findDraft(deps.db, deps.clock.now(), key))
  if (draft.kind !== 'card') throw refuse('not_found')
  const { providerId, pageUrl, form }: OpenForm = JSON.parse(deps.vault.open(draft.sealedFacts))
  const link = pendingLink(draft.id, pageUrl)
  if (draft.methodId) {
    const method = found(await findMethod(deps.db, key.userId, draft.methodId))
    return { ...link, status: 'linked', method: await viewMethod(deps, method) }
  }

  const forms = await formsOf(providerNamed(deps, providerId), key.userId)
  const report = await askProvider(deps, () => forms.check(form))
  if (report.state === 'failed') return { ...link, status: 'failed', failureReason: report.reason }
  if (report.state !== 'linked') return link
  const { token, brand, last4, holderName } = report.card
  const method = await confirmDraft(deps, key, {
    account: token,
    cardProviderId: providerId,
    cardBrand: brand,
    lastDigits: last4,
    holderName: cleanText(holderName),
    isVerified: true,
  })
  return { ...link, status: 'linked', method: await viewMethod(deps, method) }
}
