import { defineStrings } from '../../../i18n/strings'

export const splitStrings = defineStrings('splits', {
  split: { en: 'Split bill', fr: 'Addition partagée' },
  splits: { en: 'Split bills', fr: 'Additions partagées' },
  new: { en: 'Split a bill', fr: 'Partager une addition' },
  newHelp: {
    en: 'Ask several people for their share',
    fr: 'Demandez sa part à chacun',
  },
  none: { en: 'No split bills yet', fr: 'Aucune addition partagée' },
  who: { en: 'Who shares {amount} XOF?', fr: 'Qui partage {amount} F CFA ?' },
  chosen_one: { en: 'Continue with {count} person', fr: 'Continuer avec {count} personne' },
  chosen_other: { en: 'Continue with {count} people', fr: 'Continuer avec {count} personnes' },
  atMost: {
    en: 'A bill has {count} people at most.',
    fr: '{count} personnes au plus par addition.',
  },
  shares: { en: 'Shares', fr: 'Parts' },
  equal: { en: 'Equal shares', fr: 'Parts égales' },
  unequal: { en: 'Choose amounts', fr: 'Choisir les montants' },
  withMe: { en: 'I take a share too', fr: 'Je prends aussi ma part' },
  ownShare: { en: 'Your share', fr: 'Votre part' },
  over: {
    en: 'The shares are {amount} XOF more than the bill.',
    fr: 'Les parts dépassent l’addition de {amount} F CFA.',
  },
  ask: { en: 'Ask for {amount} XOF', fr: 'Demander {amount} F CFA' },
  paid_one: { en: '{count} of {total} has paid', fr: '{count} sur {total} a payé' },
  paid_other: { en: '{count} of {total} have paid', fr: '{count} sur {total} ont payé' },
  received: {
    en: '{received} of {asked} XOF received',
    fr: '{received} F CFA reçus sur {asked}',
  },
  bill: { en: 'Whole bill', fr: 'Total de l’addition' },
  cancel: { en: 'Cancel unpaid shares', fr: 'Annuler les parts impayées' },
  cancelBody: {
    en: 'Those who have not paid will no longer be able to. What was paid stays with you.',
    fr: 'Ceux qui n’ont pas payé ne pourront plus le faire. Ce qui a été payé vous reste.',
  },
})
