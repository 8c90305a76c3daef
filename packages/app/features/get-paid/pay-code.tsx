import { Column, palettes, Text } from '@snp/ui'
import type { ReactNode } from 'react'
import { type CodeTerms, payLinkOf } from '../../components/payment/pay-link'
import { useMe } from '../../data/me'
import { formatMoney } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { QrCode } from './qr-code'
import { getPaidStrings } from './strings'

/** The member's code, over whom it pays and for what. On paper its ink is dark in both themes. */
export function PayCode({
  terms,
  isOnPaper,
}: {
  terms: CodeTerms
  isOnPaper?: boolean
}): ReactNode {
  const t = useStrings(getPaidStrings)
  const me = useMe()
  const ink = isOnPaper ? { color: palettes.light.color } : {}
  const asked = [terms.label, terms.amount && formatMoney(terms.amount)].filter(Boolean)
  return (
    <Column alignItems='center' gap={2}>
      <QrCode text={payLinkOf(me.id, terms)} label={t('code')} />
      <Text kind='heading' textAlign='center' paddingTop={6} {...ink}>
        {me.displayName}
      </Text>
      <Text tone='muted' {...ink}>{`@${me.handle}`}</Text>
      {asked.length > 0 && (
        <Text kind='strong' textAlign='center' {...ink}>
          {asked.join(' · ')}
        </Text>
      )}
    </Column>
  )
}
