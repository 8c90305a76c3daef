import { formatPhone, type LinkedMethod, type MethodKind, methodNames } from '@snp/contract'
import { type Glyph, IconDisc, ListRow, Meta } from '@snp/ui'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactNode } from 'react'
import { currentLanguage, useStrings } from '../../i18n/strings'
import { methodStrings } from './strings'

export function iconOfMethod(kind: MethodKind | undefined): Glyph {
  return kind === 'card' ? CreditCard : Smartphone
}

/** "MTN MoMo ··42" */
export function labelOfMethod({
  kind,
  lastDigits,
}: {
  kind: MethodKind
  lastDigits: string
}): string {
  return `${methodNames[kind][currentLanguage()]} ··${lastDigits}`
}

export function labelOfLinked({ kind, cardLast4, msisdn }: LinkedMethod): string {
  return labelOfMethod({ kind, lastDigits: cardLast4 ?? msisdn?.slice(-2) ?? '' })
}

interface MethodRowProps {
  method: LinkedMethod
  onPress?(): void
  action?: ReactNode
}

export function MethodRow({ method, ...row }: MethodRowProps): ReactNode {
  const t = useStrings(methodStrings)
  const facts = [
    method.holderName,
    method.msisdn ? formatPhone(method.msisdn).replaceAll(' ', '\u00a0') : method.cardBrand,
    !method.isVerified && t('unverified'),
    !method.canPayOut && t(method.canTopUp ? 'topUpOnly' : 'unavailable'),
  ]
  return (
    <ListRow
      title={labelOfLinked(method)}
      detail={<Meta text={facts.filter(Boolean).join(' · ')} lines={3} />}
      leading={<IconDisc of={iconOfMethod(method.kind)} />}
      {...row}
    />
  )
}
