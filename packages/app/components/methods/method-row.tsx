import { endingOf, formatPhone, type LinkedMethod, labelOfMethod } from '@snp/contract'
import { ListRow, Meta } from '@snp/ui'
import type { ReactNode } from 'react'
import { currentLanguage, useStrings } from '../../i18n/strings'
import { MethodDisc } from './method-disc'
import { methodStrings } from './strings'

export function labelOfLinked({ kind, cardLast4, msisdn }: LinkedMethod): string {
  return labelOfMethod({ kind, lastDigits: cardLast4 ?? endingOf(msisdn ?? '') }, currentLanguage())
}

interface MethodRowProps {
  method: LinkedMethod
  onPress?(): void
  action?: ReactNode
  /** A line under its facts. */
  status?: ReactNode
}

export function MethodRow({ method, status, ...row }: MethodRowProps): ReactNode {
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
      detail={
        <>
          <Meta text={facts.filter(Boolean).join(' · ')} lines={3} />
          {status}
        </>
      }
      leading={<MethodDisc kind={method.kind} />}
      {...row}
    />
  )
}
