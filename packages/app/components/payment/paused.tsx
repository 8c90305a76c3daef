import {
  type Direction,
  directionSchema,
  isMethodPaused,
  type LinkedMethod,
  methodNames,
} from '@snp/contract'
import { Column, EmptyState, IsCoveredContext, Meta, Notice } from '@snp/ui'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import { type ReactNode, useContext } from 'react'
import { useMethods } from '../../data/methods'
import { usePauses } from '../../data/pauses'
import { defineStrings, useLanguage, useStrings } from '../../i18n/strings'

const strings = defineStrings('paused', {
  all: {
    en: 'Payments are paused for now. Your balance is kept.',
    fr: 'Les paiements sont suspendus pour le moment. Votre solde est conservé.',
  },
  paused: { en: 'Paused', fr: 'En pause' },
  title: { en: 'Paused for now', fr: 'En pause pour le moment' },
  reopens: {
    en: 'You can go on from here as soon as the pause ends.',
    fr: 'Vous pourrez continuer ici dès la fin de la pause.',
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

export function PausedMark(): ReactNode {
  return <Meta icon={CirclePause} tone='danger' text={useStrings(strings)('paused')} />
}

/** The method that a top-up or withdrawal is about to use. */
export interface ChosenMethod {
  method: LinkedMethod
  direction: Direction
}

interface UnlessPausedProps {
  chosen?: ChosenMethod
  /**
   * While the request is in flight the pause is not shown, since the server may still make the
   * payment.
   */
  isSending: boolean
  children: ReactNode
}

/** Covers a form during a pause. What was typed stays under it, for when the pause ends. */
export function UnlessPaused({ chosen, isSending, children }: UnlessPausedProps): ReactNode {
  const t = useStrings(strings)
  const language = useLanguage()
  const pauses = usePauses()
  const isCovered = useContext(IsCoveredContext)
  const ofMethod =
    chosen &&
    isMethodPaused(pauses, chosen.method, chosen.direction) &&
    t(chosen.direction, { operator: methodNames[chosen.method.kind][language] })
  const reason = !isSending && (pauses.isAllPaused ? t('all') : ofMethod)
  return (
    <>
      {reason && (
        <EmptyState icon={CirclePause} title={t('title')} body={`${reason} ${t('reopens')}`} />
      )}
      <IsCoveredContext value={isCovered || Boolean(reason)}>
        <Column flexGrow={1} gap={6} display={reason ? 'none' : 'flex'}>
          {children}
        </Column>
      </IsCoveredContext>
    </>
  )
}
