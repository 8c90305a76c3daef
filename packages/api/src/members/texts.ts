import { type Language, say, type Wording } from '@snp/contract'
import type { Deps } from '../platform/deps'

const texts = {
  signIn: {
    en: 'SNP sign-in code: {code}. Never share it.',
    fr: 'Code de connexion SNP : {code}. Ne le partagez jamais.',
  },
  resetPin: {
    en: 'SNP code to reset your PIN: {code}. Never share it.',
    fr: 'Code SNP pour changer votre PIN : {code}. Ne le partagez jamais.',
  },
  changeNumber: {
    en: 'SNP code to move an account to this number: {code}. Never share it.',
    fr: 'Code SNP pour transférer un compte sur ce numéro : {code}. Ne le partagez jamais.',
  },
  pinReset: {
    en: 'A new SNP PIN was asked for. No money can leave for 24 hours. Not you? Open SNP and cancel the reset.',
    fr: 'Un nouveau PIN SNP a été demandé. Sorties bloquées pendant 24 h. Pas vous ? Ouvrez SNP et annulez.',
  },
  pinVoided: {
    en: 'SNP support reset your PIN. Sign in within 7 days to choose a new one.',
    fr: 'Le support SNP a réinitialisé votre PIN. Connectez-vous sous 7 jours pour en choisir un nouveau.',
  },
  numberChangeAsked: {
    en: 'Your SNP account moves to another number in 24 hours. Not you? Sign in to SNP with this number and cancel it.',
    fr: 'Votre compte SNP passe à un autre numéro dans 24 h. Pas vous ? Connectez-vous à SNP avec ce numéro et annulez.',
  },
  numberChanged: {
    en: 'This number no longer opens your SNP account. If you did not ask for that, contact SNP support.',
    fr: 'Ce numéro ne donne plus accès à votre compte SNP. Si ce changement ne vient pas de vous, contactez le support SNP.',
  },
} satisfies Record<string, Wording>

export interface Text {
  phone: string
  kind: keyof typeof texts
  language: Language
  code?: string
}

/** Every SMS leaves through here. It rejects if the gateway did not take the text. */
export function sendText({ sms }: Deps, { phone, kind, language, code }: Text): Promise<void> {
  return sms.send(phone, say(texts[kind], language, { code }))
}
