import type { ErrorCatalog } from './definition'

export const mediaErrors = {
  media_missing: {
    status: 400,
    en: 'No file arrived. Send it as the multipart field "file".',
    fr: 'Aucun fichier reçu. Envoyez-le dans le champ multipart « file ».',
  },
  media_empty: { status: 422, en: 'This file is empty.', fr: 'Ce fichier est vide.' },
  media_unsupported: {
    status: 415,
    en: 'This is not a photo or video that we can show. Photos can be JPEG, PNG, WebP, GIF or AVIF, and videos must be in a format that phones record.',
    fr: 'Ce n’est pas une photo ou une vidéo lisible. Les photos peuvent être en JPEG, PNG, WebP, GIF ou AVIF, et les vidéos doivent être dans un format de téléphone.',
  },
  media_heic: {
    status: 415,
    en: 'This photo is in HEIC format. Save it as JPEG, then try again.',
    fr: 'Cette photo est au format HEIC. Enregistrez-la en JPEG, puis réessayez.',
  },
  media_needs_converting: {
    status: 415,
    en: 'This recording has to be converted, and this server has no converter (ffmpeg).',
    fr: 'Cet enregistrement doit être converti, et ce serveur n’a pas de convertisseur (ffmpeg).',
  },
  media_trimmed: {
    status: 415,
    en: 'This recording still holds the part that you cut off, and this server has no converter (ffmpeg) to remove it.',
    fr: 'Cet enregistrement contient encore la partie coupée, et ce serveur n’a pas de convertisseur (ffmpeg) pour la retirer.',
  },
  voice_unsupported: {
    status: 415,
    en: 'This is not a voice note that we can play. Use M4A, WebM or Ogg.',
    fr: 'Ce n’est pas un message vocal lisible. Utilisez M4A, WebM ou Ogg.',
  },
  media_damaged: {
    status: 422,
    en: 'This file is damaged or cut short. Choose it again, or pick another.',
    fr: 'Ce fichier est endommagé ou incomplet. Choisissez-le à nouveau, ou prenez-en un autre.',
  },
  media_too_large: {
    status: 413,
    en: 'This file is too large. The limit is {megabytes} MB.',
    fr: 'Ce fichier est trop volumineux. La limite est de {megabytes} Mo.',
  },
  media_too_long: {
    status: 422,
    en: 'This recording is too long. The limit is {seconds} seconds.',
    fr: 'Cet enregistrement est trop long. La limite est de {seconds} secondes.',
  },
  media_too_many_pixels: {
    status: 422,
    en: 'This has too many pixels. The limit is {megapixels} megapixels.',
    fr: 'La définition est trop élevée. La limite est de {megapixels} mégapixels.',
  },
  media_too_heavy: {
    status: 422,
    en: 'This file takes too much memory or time to convert. Save a smaller copy, and send that.',
    fr: 'Ce fichier demande trop de mémoire ou de temps à convertir. Enregistrez une copie plus petite, puis envoyez-la.',
  },
  media_unavailable: {
    status: 422,
    en: 'This upload has expired or is already in use. Upload it again.',
    fr: 'Ce fichier a expiré ou est déjà utilisé. Envoyez-le à nouveau.',
  },
  upload_malformed: {
    status: 400,
    en: 'This request does not follow the tus 1.0.0 upload protocol: {problem}.',
    fr: 'Cette requête ne suit pas le protocole d’envoi tus 1.0.0 : {problem}.',
  },
  upload_out_of_step: {
    status: 409,
    en: 'This upload is at another point. Ask how much has arrived, and go on from there.',
    fr: 'Cet envoi en est à un autre point. Demandez ce qui est arrivé, puis reprenez de là.',
  },
  upload_too_many_parts: {
    status: 422,
    en: 'This upload came in too many pieces. The limit is {parts}.',
    fr: 'Cet envoi est arrivé en trop de morceaux. La limite est de {parts}.',
  },
  media_wrong_type: {
    status: 422,
    en: 'This kind of file cannot be used here.',
    fr: 'Ce type de fichier ne peut pas être utilisé ici.',
  },
} satisfies ErrorCatalog
