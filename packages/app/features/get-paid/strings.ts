import { defineStrings } from '../../i18n/strings'

export const getPaidStrings = defineStrings('get-paid', {
  title: { en: 'Get paid', fr: 'Recevoir' },
  code: { en: 'Your pay code', fr: 'Votre code de paiement' },
  help: {
    en: 'Anyone who scans your code can pay you with no fee. Each payment shows here, with a sound.',
    fr: 'Il suffit de scanner votre code pour vous payer sans frais. Chaque paiement s’affiche ici, avec un son.',
  },
  today: { en: 'Received today', fr: 'Reçu aujourd’hui' },
  terms: { en: 'Amount and label', fr: 'Montant et libellé' },
  label: { en: 'Label (optional)', fr: 'Libellé (facultatif)' },
  labelHelp: {
    en: 'It shows under the code, and becomes the note of each payment.',
    fr: 'Il s’affiche sous le code et devient la note de chaque paiement.',
  },
  poster: { en: 'Poster', fr: 'Affiche' },
  posterTitle: { en: 'Scan to pay', fr: 'Scannez pour payer' },
  posterHelp: { en: 'With {service}, and no fee', fr: 'Avec {service}, sans frais' },
  savePoster: { en: 'Save the poster', fr: 'Enregistrer l’affiche' },
  posterFile: { en: 'poster', fr: 'affiche' },
  amount: { en: 'Amount in XOF (optional)', fr: 'Montant en F CFA (facultatif)' },
  share: { en: 'Share my pay link', fr: 'Partager mon lien' },
  scanTitle: { en: 'Scan to pay', fr: 'Scanner pour payer' },
  notOurs: {
    en: 'This is not a pay code of this app.',
    fr: 'Ce n’est pas un code de paiement de cette application.',
  },
  link: { en: 'Pay link', fr: 'Lien de paiement' },
  linkHelp: {
    en: 'Paste a link that someone shared with you.',
    fr: 'Collez un lien que l’on vous a partagé.',
  },
  needsCamera: { en: 'Scanning needs the camera', fr: 'Le scan a besoin de l’appareil photo' },
  needsCameraHelp: {
    en: 'It is used only to read the code. You can also paste a link below.',
    fr: 'Il sert uniquement à lire le code. Vous pouvez aussi coller un lien ci-dessous.',
  },
  allow: { en: 'Allow the camera', fr: 'Autoriser l’appareil photo' },
  settings: { en: 'Open Settings', fr: 'Ouvrir les réglages' },
  phoneOnly: {
    en: 'Scanning works in the phone app',
    fr: 'Le scan fonctionne dans l’application mobile',
  },
})
