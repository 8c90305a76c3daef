import type { ErrorCatalog } from './definition'

export const generalErrors = {
  invalid_request: {
    status: 400,
    en: 'The request is not valid.',
    fr: 'La requête n’est pas valide.',
  },
  unauthenticated: { status: 401, en: 'Please sign in again.', fr: 'Veuillez vous reconnecter.' },
  tls_required: {
    status: 403,
    en: 'This server answers only over https.',
    fr: 'Ce serveur ne répond qu’en https.',
  },
  not_found: {
    status: 404,
    en: 'This is not available.',
    fr: 'Cet élément n’est pas disponible.',
  },
  too_large: {
    status: 413,
    en: 'This is too large to send.',
    fr: 'C’est trop volumineux pour être envoyé.',
  },
  app_too_old: {
    status: 426,
    en: 'This version of the app is too old. Update it to go on.',
    fr: 'Cette version de l’application est trop ancienne. Mettez-la à jour pour continuer.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Wait a moment, then try again.',
    fr: 'Trop de tentatives. Patientez un moment, puis réessayez.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    fr: 'Un problème est survenu de notre côté. Veuillez réessayer.',
  },
  busy: {
    status: 503,
    en: 'The service is busy. Please try again in a moment.',
    fr: 'Le service est saturé. Réessayez dans un instant.',
  },
  storage_full: {
    status: 503,
    en: 'We cannot store files just now. Please try again later.',
    fr: 'Nous ne pouvons pas enregistrer de fichier pour le moment. Réessayez plus tard.',
  },
} satisfies ErrorCatalog
