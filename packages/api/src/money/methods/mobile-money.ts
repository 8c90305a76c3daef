import {
  cleanText,
  endingOf,
  type HolderLookup,
  type LinkedMethod,
  type OperatorKind,
  type Rate,
} from '@snp/contract'
import type { Provider } from '@snp/providers'
import { v4 as randomUuid } from 'uuid'
import { day, hour } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { spendQuota } from '../../platform/quota'
import { refuse } from '../../platform/refusal'
import { askProvider, meetProvider, operatorOf } from '../providers'
import { operatorKindOf, requireOperator } from './carrier'
import { confirmDraft, type DraftKey, findDraft, saveDraft } from './drafts'
import { viewMethod } from './store'

/** A look-up turns a number into a name, so it is limited to stop anyone from building a directory. */
const lookupRates: Rate[] = [
  { max: 10, perSeconds: hour },
  { max: 20, perSeconds: day },
]

interface Lookup {
  msisdn: string
  holderName: string | null
}

async function askHolderName(
  deps: Deps,
  provider: Provider,
  msisdn: string,
): Promise<string | null> {
  const holder = await askProvider(deps, async () => provider.lookUpHolder?.(msisdn))
  if (!holder) return null
  if (holder.state === 'missing') throw refuse('holder_not_found')
  if (holder.state === 'unknown') throw refuse('provider_unreachable')
  return cleanText(holder.name) || null
}

export async function lookUp(
  deps: Deps,
  userId: string,
  { kind: chosen, msisdn }: { kind?: OperatorKind; msisdn: string },
): Promise<HolderLookup> {
  const kind = chosen ?? (await operatorKindOf(msisdn))
  if (!kind) throw refuse('operator_not_served')
  await requireOperator(kind, msisdn)
  const provider = operatorOf(deps, kind, msisdn)
  if (!provider) throw refuse('method_unavailable')
  for (const rate of lookupRates)
    await spendQuota(deps, `lookup ${rate.perSeconds} ${userId}`, rate)

  const met = await meetProvider(provider, userId)
  const holderName = await askHolderName(deps, met, msisdn)
  const lookupId = randomUuid()
  await saveDraft(deps, { id: lookupId, userId }, kind, { msisdn, holderName } satisfies Lookup)
  return { lookupId, holderName, kind, canPayOut: met.canPayOut }
}

/** The number's operator, if it can be paid there after confirming a name. It asks the operator nothing. */
export async function namedPayoutKindOf(
  deps: Deps,
  userId: string,
  msisdn: string,
): Promise<OperatorKind | null> {
  const kind = await operatorKindOf(msisdn)
  const operator = kind && operatorOf(deps, kind, msisdn)
  const provider = operator && (await meetProvider(operator, userId))
  return provider?.canPayOut && provider.lookUpHolder ? kind : null
}

export async function findLookup(
  deps: Deps,
  key: DraftKey,
): Promise<(Lookup & { kind: OperatorKind }) | undefined> {
  const draft = await findDraft(deps.db, deps.clock.now(), key)
  if (!draft || draft.kind === 'card') return undefined
  return { ...JSON.parse(deps.vault.open(draft.sealedFacts)), kind: draft.kind }
}

/** The operator's name for the holder outranks a typed one. */
export async function linkNumber(
  deps: Deps,
  key: DraftKey,
  typedName?: string,
): Promise<LinkedMethod> {
  const lookup = await findLookup(deps, key)
  if (!lookup) throw refuse('lookup_expired')
  const holderName = lookup.holderName ?? typedName
  if (!holderName) throw refuse('holder_name_required')

  const method = await confirmDraft(deps, key, {
    account: lookup.msisdn,
    lastDigits: endingOf(lookup.msisdn),
    holderName,
    isVerified: lookup.holderName !== null,
  })
  return viewMethod(deps, method)
}
