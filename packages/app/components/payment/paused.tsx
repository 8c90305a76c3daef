import { directionSchema, isMethodPaused, methodNames } from '@snp/contract'
import { Notice } from '@snp/ui'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import type { ReactNode } from 'react'
import { useMethods } from '../../data/methods'
import { usePauses } from '../../data/pauses'
import { defineStrings, useLanguage, useStrings } from '../../i18n/strings'

const strings = defineStrings('paused', {
  all: {
    en: 'Payments are paused for now. Your balance is kept.',
    fr: 'Les paiements sont suspendus pour le moment. Votre solde est conservé.',
  },
  collect: {
    en: '{operator}: top-ups are paused for now.',
    fr: '{operator} : les recharges sont suspendues pour le moment.',
  },
  payout: {
    en: '{operator}: withdrawals are paused for now.',
    fr: '{operator} : les retraits sont suspendus pour le moment.',
  },
  both: {
    en: '{operator}: top-ups and withdrawals are paused for now.',
    fr: '{operator} : recharges et retraits sont suspendus pour le moment.',
  },
})

function OwnMethodsNotice(): ReactNode {
  const t = useStrings(strings)
  const language = useLanguage()
  const pauses = usePauses()
  const sentences = (useMethods().data ?? []).flatMap((method) => {
    const [first, second] = directionSchema.options.filter((each) =>
      isMethodPaused(pauses, method, each),
    )
    return first
      ? [t(second ? 'both' : first, { operator: methodNames[method.kind][language] })]
      : []
  })
  if (sentences.length === 0) return null
  return <Notice icon={CirclePause} text={[...new Set(sentences)].join('\n')} />
}

/** What is paused, as far as it touches this member. */
export function PauseNotice(): ReactNode {
  const t = useStrings(strings)
  const { isAllPaused, transfers } = usePauses()
  if (isAllPaused) return <Notice icon={CirclePause} tone='danger' text={t('all')} />
  return transfers.length > 0 && <OwnMethodsNotice />
}
