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

  privacy: { en: 'Privacy', fr: 'Confidentialité' },
  blocked: { en: 'Blocked people', fr: 'Personnes bloquées' },
  noneBlocked: { en: 'You have blocked nobody', fr: 'Vous n’avez bloqué personne' },
  noneBlockedHelp: {
    en: 'To block someone, open their profile. You then cannot see, message or pay each other.',
    fr: 'Pour bloquer quelqu’un, ouvrez son profil. Vous ne pourrez plus vous voir, vous écrire ni vous payer.',
  },
  unblock: { en: 'Unblock', fr: 'Débloquer' },
  unblockName: { en: 'Unblock {name}', fr: 'Débloquer {name}' },

  devices: { en: 'Signed-in devices', fr: 'Appareils connectés' },
  devicesHelp: {
    en: 'If you do not know one of these, sign it out, then change your PIN.',
    fr: 'Si vous ne reconnaissez pas un appareil, déconnectez-le, puis changez votre code PIN.',
  },
  unnamedDevice: { en: 'Unnamed device', fr: 'Appareil sans nom' },
  thisDevice: { en: 'This device', fr: 'Cet appareil' },
  signedInAt: { en: 'Since {time}', fr: 'Depuis le {time}' },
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
    en: 'Choose a new PIN, then confirm it with a code sent to {phone}. To protect your money, you cannot send or withdraw for 24 hours afterwards. You can still receive.',
    fr: 'Choisissez un nouveau code PIN, puis confirmez-le avec le code envoyé au {phone}. Pour protéger votre argent, vous ne pourrez ni envoyer ni retirer pendant 24 heures. Vous pourrez toujours recevoir.',
  },
  resetDone: { en: 'Your new PIN is set', fr: 'Votre nouveau code PIN est actif' },
  heldUntil: {
    en: 'You can send and withdraw again on {time}.',
    fr: 'Vous pourrez de nouveau envoyer et retirer le {time}.',
  },

  deleteAccount: { en: 'Delete account', fr: 'Supprimer le compte' },
  deleteTitle: { en: 'This cannot be undone', fr: 'Cette action est définitive' },
  deleteGoes: {
    en: 'You disappear from the app at once. Your profile, posts, conversations, files and linked methods are erased within 30 days.',
    fr: 'Vous disparaissez aussitôt de l’application. Votre profil, vos publications, vos discussions, vos fichiers et vos moyens de paiement sont effacés sous 30 jours.',
  },
  deleteStays: {
    en: 'Records of payments are kept, without your name or number.',
    fr: 'L’historique des paiements est conservé, sans votre nom ni votre numéro.',
  },
  hasBalance: {
    en: 'You still have {balance} XOF. Send or withdraw all of it first.',
    fr: 'Il vous reste {balance} XOF. Envoyez ou retirez tout d’abord.',
  },
  lastCoins: {
    en: 'You still have {balance} XOF, under the minimum of {min} XOF for a withdrawal. Top up {min} XOF, then withdraw all {total} XOF.',
    fr: 'Il vous reste {balance} XOF, moins que le minimum de {min} XOF pour un retrait. Rechargez {min} XOF, puis retirez les {total} XOF.',
  },
  topUpMin: { en: 'Top up {min} XOF', fr: 'Recharger {min} XOF' },
  withdraw: { en: 'Withdraw', fr: 'Retirer' },
  deleteMine: { en: 'Delete my account', fr: 'Supprimer mon compte' },
  deletePin: {
    en: 'Enter your PIN to delete your account',
    fr: 'Saisissez votre code PIN pour supprimer votre compte',
  },
  deleted: { en: 'Your account is deleted', fr: 'Votre compte est supprimé' },
})
