import { type Language, say, type Wording } from './language'

export const problems = {
  invalid: { en: 'This value is not valid.', fr: 'Cette valeur n’est pas valide.' },
  required: { en: 'This is required.', fr: 'Ce champ est obligatoire.' },
  too_long: { en: 'Use at most {max} characters.', fr: 'Utilisez {max} caractères au plus.' },
  too_many_marks: {
    en: 'One letter has too many accents. Remove some of them.',
    fr: 'Une lettre porte trop d’accents. Retirez-en quelques-uns.',
  },
  phone_invalid: {
    en: 'Enter a mobile number from one of the eight XOF countries.',
    fr: 'Saisissez un numéro mobile d’un des huit pays de la zone UEMOA.',
  },
  phone_length: {
    en: 'Mobile numbers in this country have {digits} digits.',
    fr: 'Dans ce pays, les numéros mobiles ont {digits} chiffres.',
  },
  phone_not_mobile: {
    en: 'This is not a mobile number. Check its first digits.',
    fr: 'Ce n’est pas un numéro mobile. Vérifiez les premiers chiffres.',
  },
  digits: { en: 'Enter {count} digits.', fr: 'Saisissez {count} chiffres.' },
  handle_format: {
    en: 'Use 3 to 20 letters (a–z), digits or _.',
    fr: 'Utilisez 3 à 20 lettres (a–z), chiffres ou _.',
  },
  name_unreadable: {
    en: 'Use at least one letter.',
    fr: 'Utilisez au moins une lettre.',
  },
  name_badge: {
    en: 'Remove the tick, shield or lock. It looks like an official badge.',
    fr: 'Retirez la coche, le bouclier ou le cadenas : on dirait un badge officiel.',
  },
  name_money: {
    en: 'A name cannot mention a payment or an amount.',
    fr: 'Un nom ne peut pas parler d’un paiement ou d’un montant.',
  },
  name_reserved: {
    en: 'This could be taken for the service, its support or an operator. Choose another.',
    fr: 'On pourrait y voir le service, son assistance ou un opérateur. Choisissez autre chose.',
  },
  interests_few: {
    en: 'Pick at least {min} interests.',
    fr: 'Choisissez au moins {min} centres d’intérêt.',
  },
  operator_code: {
    en: 'Enter the 4 to 8 digits that your operator gave you.',
    fr: 'Saisissez les 4 à 8 chiffres donnés par votre opérateur.',
  },
  reference_format: {
    en: 'A reference has 8 letters and digits, such as 7KQ4-M2XD.',
    fr: 'Une référence a 8 lettres et chiffres, par exemple 7KQ4-M2XD.',
  },
  one_payee: { en: 'Give exactly one recipient.', fr: 'Indiquez un seul destinataire.' },
  amount_format: {
    en: 'Enter whole francs, such as 2,500.',
    fr: 'Saisissez un montant en francs entiers, par exemple 2 500.',
  },
} satisfies Record<string, Wording>

export type ProblemName = keyof typeof problems

/** A zod message that can be translated later, by the form or by the server. */
export function problem(name: ProblemName, values: Record<string, number> = {}): string {
  return `${name} ${JSON.stringify(values)}`
}

/** Translates a message made by `problem`. Zod's own messages become a general sentence. */
export function describeProblem(message: string, language: Language): string {
  const [name = '', values = '{}'] = message.split(' ')
  if (Object.hasOwn(problems, name)) {
    return say(problems[name as ProblemName], language, JSON.parse(values))
  }
  return say(message.endsWith('undefined') ? problems.required : problems.invalid, language)
}
