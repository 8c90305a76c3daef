import type { ErrorCatalog } from './definition'

export const supportErrors = {
  wrong_sign_in: {
    status: 403,
    en: 'The name, password or code is not right.',
    fr: 'Le nom, le mot de passe ou le code est incorrect.',
  },
  code_used: {
    status: 403,
    en: 'This code was already used. Wait for the next one.',
    fr: 'Ce code a déjà servi. Attendez le suivant.',
  },
  second_operator_needed: {
    status: 403,
    en: 'Another operator must approve what you proposed.',
    fr: 'Un autre opérateur doit approuver votre proposition.',
  },
  action_unavailable: {
    status: 422,
    en: 'This action does not apply here, or no longer does.',
    fr: 'Cette action ne s’applique pas ici, ou plus maintenant.',
  },
  proposal_pending: {
    status: 409,
    en: 'Another proposal about this already waits.',
    fr: 'Une autre proposition à ce sujet est déjà en attente.',
  },
  already_decided: {
    status: 409,
    en: 'This was already decided otherwise.',
    fr: 'Une autre décision a déjà été prise.',
  },
} satisfies ErrorCatalog
