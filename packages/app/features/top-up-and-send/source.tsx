import { isMethodPaused, type LinkedMethod } from '@snp/contract'
import { Button } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { LinkRows } from '../../components/methods/link-rows'
import { MethodRow } from '../../components/methods/method-row'
import { PausedMark } from '../../components/payment/paused'
import { usePauses } from '../../data/pauses'
import { useStrings } from '../../i18n/strings'
import { type Confirmation, ConfirmTopUp } from './confirm'
import { OwnNumber } from './own-number'
import { topUpAndSendStrings } from './strings'

/** Where the money comes from: the newest method that works, unless the member picks another. */
export function Source({
  methods,
  ...confirmation
}: Confirmation & { methods: LinkedMethod[] }): ReactNode {
  const t = useStrings(topUpAndSendStrings)
  const pauses = usePauses()
  const [{ pickedId, isPicking }, setChoice] = useState<{ pickedId?: string; isPicking?: boolean }>(
    {},
  )
  const working = methods.filter((each) => !isMethodPaused(pauses, each, 'collect'))
  const method = working.find(({ id }) => id === (pickedId ?? working[0]?.id))
  const change = (
    <Button label={t('other')} kind='link' isSmall onPress={() => setChoice({ isPicking: true })} />
  )

  if (!isPicking && methods.length === 0) return <OwnNumber change={change} {...confirmation} />
  if (!isPicking && method) {
    return (
      <>
        <MethodRow method={method} action={change} />
        <ConfirmTopUp
          {...confirmation}
          label={t('topUp', { amount: confirmation.amount })}
          canPayOut={method.canPayOut}
          getMethod={() => method}
        />
      </>
    )
  }
  return (
    <>
      {methods.map((each) =>
        working.includes(each) ? (
          <MethodRow key={each.id} method={each} onPress={() => setChoice({ pickedId: each.id })} />
        ) : (
          <MethodRow key={each.id} method={each} status={<PausedMark />} />
        ),
      )}
      <LinkRows />
    </>
  )
}
