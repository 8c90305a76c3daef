import { shortfallOf, type Wallet } from '@snp/contract'
import { Button } from '@snp/ui'
import type { ReactNode } from 'react'
import { defineStrings, useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import type { Routes } from '../../navigation/routes'
import { useIsOffline } from '../../stores/connection'

const strings = defineStrings('short-balance', {
  wayOut: {
    en: '{amount} short: top up and send',
    fr: 'Il manque {amount} : recharger et envoyer',
  },
})

interface ShortBalanceProps {
  amount: number
  wallet: Wallet
  /** The rest of the send, which comes back for its review once the top-up has arrived. */
  returnTo: Routes['Send']
}

/** The way out of "Insufficient balance". It draws nothing where a top-up would not help. */
export function ShortBalance({ amount, wallet, returnTo }: ShortBalanceProps): ReactNode {
  const t = useStrings(strings)
  const isOffline = useIsOffline()
  const shortfall = shortfallOf(amount, wallet)
  if (!shortfall) return null
  return (
    <Button
      kind='secondary'
      isSmall
      label={t('wayOut', { amount: shortfall.missing })}
      isDisabled={isOffline}
      onPress={() => goInstead('TopUpAndSend', { ...returnTo, amount: String(amount) })}
    />
  )
}
