import { problems } from '../core/problems'
import type { ErrorCatalog } from './definition'

export const chatErrors = {
  chat_unavailable: {
    status: 422,
    en: 'You cannot message this member.',
    fr: 'Vous ne pouvez pas écrire à ce membre.',
  },
  message_empty: {
    status: 400,
    en: 'A message needs text or an attachment.',
    fr: 'Un message doit contenir un texte ou une pièce jointe.',
  },
  message_too_long: {
    status: 400,
    en: 'A message holds at most {max} characters.',
    fr: 'Un message contient {max} caractères au plus.',
  },
  too_many_marks: { status: 400, ...problems.too_many_marks },
  message_id_reused: {
    status: 422,
    en: 'Another message already has this id.',
    fr: 'Un autre message porte déjà cet identifiant.',
  },
  alert_required: {
    status: 422,
    en: 'Payment and security alerts cannot be turned off.',
    fr: 'Les alertes de paiement et de sécurité ne peuvent pas être désactivées.',
  },
} satisfies ErrorCatalog
