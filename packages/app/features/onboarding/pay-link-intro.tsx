import { checkAmount, type PayLinkOwner, parseAmount, withoutFigures } from '@snp/contract'
import { Avatar, Column, Text, useIsShortScreen } from '@snp/ui'
import type { ReactNode } from 'react'
import { Amount } from '../../components/amount'
import { readPayLink } from '../../components/payment/pay-link'
import { usePayLinkOwner } from '../../data/pay-links'
import { formatCount } from '../../i18n/format'
import { defineStrings, useStrings } from '../../i18n/strings'
import { useWaitingLink } from '../../navigation/links'

const strings = defineStrings('pay-link-intro', {
  pay: { en: 'Pay {name}', fr: 'Payer {name}' },
  how: {
    en: 'Sign in or sign up, then review the payment.',
    fr: 'Identifiez-vous, puis vérifiez le paiement.',
  },
})

function Terms({ owner, typed = '' }: { owner: PayLinkOwner; typed?: string }): ReactNode {
  const t = useStrings(strings)
  const isShort = useIsShortScreen()
  const amount = parseAmount(typed)
  return (
    <Column flexGrow={1} justifyContent='center' alignItems='flex-start' gap={isShort ? 6 : 14}>
      <Avatar name={owner.displayName} seed={owner.id} size={isShort ? 44 : 72} />
      <Column>
        <Text kind={isShort ? 'heading' : 'title'}>
          {t('pay', { name: withoutFigures(owner.displayName) })}
        </Text>
        <Text tone='muted'>{`@${owner.handle}`}</Text>
      </Column>
      {amount !== null && !checkAmount(amount) && <Amount text={formatCount(amount)} />}
      <Text tone='muted'>{t('how')}</Text>
    </Column>
  )
}

/** Says whom and how much a pay link is for. Without one, or until the server answers, `children`. */
export function PayLinkIntro({ children }: { children: ReactNode }): ReactNode {
  const terms = readPayLink(useWaitingLink() ?? '')
  const owner = usePayLinkOwner(terms?.to)
  return owner ? <Terms owner={owner} typed={terms?.amount} /> : children
}
