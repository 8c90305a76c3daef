import { defineStrings } from '../../i18n/strings'

export const settingsStrings = defineStrings('settings', {
  title: { en: 'Settings', fr: 'Réglages' },
  theme: { en: 'Theme', fr: 'Thème' },
  system: { en: 'System', fr: 'Système' },
  light: { en: 'Light', fr: 'Clair' },
  dark: { en: 'Dark', fr: 'Sombre' },
  language: { en: 'Language', fr: 'Langue' },
  notifications: { en: 'Notifications', fr: 'Notifications' },
  security: { en: 'Wallet and security', fr: 'Portefeuille et sécurité' },
  methods: { en: 'Linked methods', fr: 'Moyens de paiement' },
  account: { en: 'Account', fr: 'Compte' },
  signOutBody: {
    en: 'Your money stays in your wallet. What is saved on this phone is removed, with any message or post not yet sent.',
    fr: 'Votre argent reste dans votre portefeuille. Ce qui est enregistré sur ce téléphone est effacé, y compris les messages et publications non envoyés.',
  },
  signOutWithoutNumber: {
    en: 'Your account has no number, so only support could let you back in. Add your new number first.',
    fr: 'Votre compte n’a pas de numéro : seule l’assistance pourrait vous le rouvrir. Ajoutez d’abord votre nouveau numéro.',
  },

  privacy: { en: 'Privacy', fr: 'Confidentialité' },
  blocked: { en: 'Blocked people', fr: 'Personnes bloquées' },
  noneBlocked: { en: 'You have blocked nobody', fr: 'Vous n’avez bloqué personne' },
  noneBlockedHelp: {
    en: 'To block someone, open their profile. You then cannot see, message or pay each other.',
    fr: 'Pour bloquer quelqu’un, ouvrez son profil. Vous ne pourrez plus vous voir, vous écrire ni vous payer.',
  },
  unblock: { en: 'Unblock', fr: 'Débloquer' },
  unblockName: { en: 'Unblock {name}', fr: 'Débloquer {name}' },
  reportName: { en: 'Report {name}', fr: 'Signaler {name}' },
  reportByHandle: { en: 'Report by handle', fr: 'Signaler par pseudo' },
  reportByHandleHelp: {
    en: 'You can report someone even after they have blocked you. Their handle is on your receipts.',
    fr: 'Vous pouvez signaler quelqu’un qui vous a bloqué. Son pseudo figure sur vos reçus.',
  },
  handle: { en: 'Handle', fr: 'Pseudo' },

  devices: { en: 'Signed-in devices', fr: 'Appareils connectés' },
  devicesHelp: {
    en: 'If you do not know one of these, sign it out, then change your PIN.',
    fr: 'Si vous ne reconnaissez pas un appareil, déconnectez-le, puis changez votre code PIN.',
  },
  unnamedDevice: { en: 'Unnamed device', fr: 'Appareil sans nom' },
  thisDevice: { en: 'This device', fr: 'Cet appareil' },
  signedInAt: { en: 'Since {time}', fr: 'Depuis le {time}' },
  unconfirmedSince: {
    en: 'Has not given the PIN. {since}',
    fr: 'N’a pas donné le code PIN. {since}',
  },
  revoke: { en: 'Sign out', fr: 'Déconnecter' },
  revokeDevice: { en: 'Sign out {device}', fr: 'Déconnecter {device}' },
  revoked: { en: '{device} is signed out', fr: '{device} est déconnecté' },

  changePin: { en: 'Change PIN', fr: 'Changer de code PIN' },
  newPinFirst: { en: 'First choose your new PIN.', fr: 'Choisissez d’abord votre nouveau code.' },
  currentPin: { en: 'Now enter your current PIN', fr: 'Saisissez maintenant votre code actuel' },
  pinChanged: { en: 'Your PIN is changed', fr: 'Votre code PIN est changé' },
  changeUnsure: {
    en: 'No answer came. If your current PIN is now refused, the new one is already in use.',
    fr: 'Aucune réponse. Si votre code actuel est maintenant refusé, le nouveau est déjà actif.',
  },

  forgotPin: { en: 'Forgotten PIN', fr: 'Code PIN oublié' },
  resetTitle: { en: 'Set a new PIN by SMS', fr: 'Créer un nouveau code par SMS' },
  resetHelp: {
    en: 'Choose a new PIN, then confirm it with a code sent to {phone}. To protect your money, it works only after 24 hours. Until then you can receive, but not send or withdraw.',
    fr: 'Choisissez un nouveau code PIN, puis confirmez-le avec le code envoyé au {phone}. Pour protéger votre argent, il ne sera actif qu’après 24 heures. D’ici là, vous pourrez recevoir, mais ni envoyer ni retirer.',
  },
  resetDone: { en: 'Your new PIN is on its way', fr: 'Votre nouveau code PIN est en route' },
  heldUntil: { en: 'It works from {time}.', fr: 'Il sera actif le {time}.' },

  changeNumber: { en: 'Change number', fr: 'Changer de numéro' },
  noNumber: { en: 'No number: add one', fr: 'Aucun numéro : ajoutez-en un' },
  newNumber: { en: 'Your new number', fr: 'Votre nouveau numéro' },
  newNumberHelp: {
    en: 'Your money, chats and friends move with you after 24 hours. Until then no money leaves, and your present number can cancel the change.',
    fr: 'Votre argent, vos discussions et vos amis vous suivent après 24 heures. D’ici là, aucun argent ne sort, et votre numéro actuel peut annuler le changement.',
  },
  moveTo: { en: 'To move to {phone}', fr: 'Pour passer au {phone}' },
  numberWaits: { en: 'Your new number is on its way', fr: 'Votre nouveau numéro est en route' },
  numberWaitsHelp: {
    en: 'You stay signed in here, and have nothing more to do.',
    fr: 'Votre session reste ouverte ici, et vous n’avez plus rien à faire.',
  },

  help: { en: 'Help with my account', fr: 'Aide pour mon compte' },
  about: { en: 'About {service}', fr: 'À propos de {service}' },
  contact: { en: 'Contact support', fr: 'Contacter l’assistance' },
  terms: { en: 'Terms of use', fr: 'Conditions d’utilisation' },
  privacyNotice: { en: 'Privacy notice', fr: 'Politique de confidentialité' },
  dataCopy: { en: 'Download my data', fr: 'Télécharger mes données' },
  preparing: { en: 'Preparing the file…', fr: 'Préparation du fichier…' },

  deleteAccount: { en: 'Delete account', fr: 'Supprimer le compte' },
  deleteTitle: { en: 'This cannot be undone', fr: 'Cette action est définitive' },
  deleteGoes: {
    en: 'You disappear from the app at once. Your profile, posts, conversations, files and linked methods are erased within 30 days.',
    fr: 'Vous disparaissez aussitôt de l’application. Votre profil, vos publications, vos discussions, vos fichiers et vos moyens de paiement sont effacés sous 30 jours.',
  },
  deleteStays: {
    en: 'Against fraud, your name, number and payout accounts stay sealed for {days} days, and while a dispute or report is open. Then only anonymous records of payments are kept.',
    fr: 'Contre la fraude, votre nom, votre numéro et vos comptes de retrait restent sous scellés {days} jours, et tant qu’un litige ou un signalement est ouvert. Ensuite, seul un historique anonyme des paiements est conservé.',
  },
  hasBalance: {
    en: 'You still have {balance} XOF. Send or withdraw all of it first.',
    fr: 'Il vous reste {balance} F CFA. Envoyez ou retirez tout d’abord.',
  },
  lastCoins: {
    en: 'You still have {balance} XOF, under the minimum of {min} XOF for a withdrawal. Top up {min} XOF, then withdraw all {total} XOF.',
    fr: 'Il vous reste {balance} F CFA, moins que le minimum de {min} F CFA pour un retrait. Rechargez {min} F CFA, puis retirez les {total} F CFA.',
  },
  topUpMin: { en: 'Top up {min} XOF', fr: 'Recharger {min} F CFA' },
  withdraw: { en: 'Withdraw', fr: 'Retirer' },
  deleteMine: { en: 'Delete my account', fr: 'Supprimer mon compte' },
  deletePin: {
    en: 'Enter your PIN to delete your account',
    fr: 'Saisissez votre code PIN pour supprimer votre compte',
  },
  deleted: { en: 'Your account is deleted', fr: 'Votre compte est supprimé' },
})
