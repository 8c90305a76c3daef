import { defineStrings } from '../i18n/strings'

export const navigationStrings = defineStrings('navigation', {
  Feed: { en: 'Feed', fr: 'Fil' },
  Discover: { en: 'Discover', fr: 'Découvrir' },
  Chats: { en: 'Chats', fr: 'Discussions' },
  Wallet: { en: 'Wallet', fr: 'Portefeuille' },
  newMoney: { en: 'Money has come in', fr: 'De l’argent est arrivé' },
  create: { en: 'New', fr: 'Nouveau' },
  post: { en: 'Post', fr: 'Publication' },
  story: { en: 'Story', fr: 'Story' },
  myProfile: { en: 'My profile', fr: 'Mon profil' },
})
