import { type Language, say, type Wording } from '@snp/contract'
import type { Deps } from '../platform/deps'

/** Each fits in one SMS with the longest `{service}` and `{contact}`. */
export const texts = {
  signIn: {
    en: '{service} sign-in code: {code}. Never share it.',
    fr: 'Code de connexion {service} : {code}. Ne le partagez jamais.',
  },
  resetPin: {
    en: '{service} code to reset your PIN: {code}. Never share it.',
    fr: 'Code {service} pour changer votre PIN : {code}. Ne le partagez jamais.',
  },
  changeNumber: {
    en: '{service} code to move an account to this number: {code}. Never share it.',
    fr: 'Code {service} pour transférer un compte sur ce numéro : {code}. Ne le partagez jamais.',
  },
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

export interface Text {
  phone: string
  kind: keyof typeof texts
  language: Language
  code?: string
}

/** Every SMS leaves through here. It rejects if the gateway did not take the text. */
export function sendText(
  { sms, service }: Deps,
  { phone, kind, language, code }: Text,
): Promise<void> {
  const values = { code, service: service.name, contact: service.supportContact }
  return sms.send(phone, say(texts[kind], language, values))
}
