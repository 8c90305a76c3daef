import type { Wording } from '@snp/contract'
import { readMe } from '../members/profile'
import { day } from '../platform/clock'
import type { Commit } from '../platform/commit'
import { queueText } from '../texts/queue'

const lifeSeconds = 7 * day

/** Each fits in one SMS with the longest `{service}` and `{contact}`. */
export const noticeTexts = {
  pinReset: {
    en: '{service}: a new PIN was asked for. No money can leave for 24 hours. Not you? Open the app and cancel the reset.',
    fr: "{service} : un nouveau PIN a été demandé. Sorties bloquées pendant 24 h. Pas vous ? Ouvrez l'application et annulez.",
  },
  pinVoided: {
    en: '{service} support reset your PIN. Sign in within 7 days to choose a new one. Not you? {contact}',
    fr: 'Le support {service} a réinitialisé votre PIN. Connectez-vous sous 7 jours. Pas vous ? {contact}',
  },
  numberChangeAsked: {
    en: 'Your {service} account moves to another number in 24 hours. Not you? Sign in with this number and cancel it.',
    fr: 'Votre compte {service} passe à un autre numéro dans 24 h. Pas vous ? Connectez-vous avec ce numéro et annulez.',
  },
  numberChanged: {
    en: 'This number no longer opens your {service} account. Not you? Contact support: {contact}',
    fr: 'Ce numéro ne donne plus accès à votre compte {service}. Pas vous ? Contactez le support : {contact}',
  },
} satisfies Record<string, Wording>

/** Warns the member by SMS, at their number or at the one that they have just lost. */
export async function queueNotice(
  commit: Commit,
  userId: string,
  kind: keyof typeof noticeTexts,
  formerPhone?: string,
): Promise<void> {
  const { phone: present, language } = await readMe(commit.tx, userId)
  const phone = formerPhone ?? present
  if (!phone) return
  const wording = noticeTexts[kind]
  await queueText(commit, { phone, share: 'resets', language, wording, lifeSeconds })
}
