import { type Bill, checkAmount, noteSchema, parseAmount, splitRoutes } from '@snp/contract'
import { useBackButton } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { Page } from '../../../components/page'
import { type AmountEntry, AmountForm } from '../../../components/payment/amount-form'
import { hearSplit } from '../../../data/splits'
import { useStrings } from '../../../i18n/strings'
import { goBack } from '../../../navigation/go'
import type { RouteProps, Routes } from '../../../navigation/routes'
import { call } from '../../../services/http'
import { useAsking } from '../use-asking'
import { PeopleStep } from './people-step'
import { type Division, SharesStep } from './shares-step'
import { splitStrings } from './strings'

/** The bill of the receipt that the member came from. */
function entryOf(params: Routes['NewSplit']): AmountEntry | undefined {
  const amount = parseAmount(params?.amount ?? '')
  if (!amount || checkAmount(amount)) return undefined
  return { amount, note: noteSchema.safeParse(params?.note).data ?? '' }
}

export function NewSplitScreen({ route: { params } }: RouteProps<'NewSplit'>): ReactNode {
  const t = useStrings(splitStrings)
  const [entry, setEntry] = useState(() => entryOf(params))
  const [step, setStep] = useState<'amount' | 'people' | 'shares'>(entry ? 'people' : 'amount')
  const [payerIds, setPayerIds] = useState<string[]>([])
  const [division, setDivision] = useState<Division>({ way: 'equal', hasOwnShare: true, typed: {} })
  const asking = useAsking('Split', async (key, bill: Bill) => {
    const split = await call(splitRoutes.create, { key, body: { ...bill, note: entry?.note } })
    hearSplit(split)
    return split
  })

  function stepBack(): void {
    if (step === 'amount') goBack()
    else setStep(step === 'shares' ? 'people' : 'amount')
  }
  useBackButton(stepBack)

  if (!entry || step === 'amount') {
    return (
      <Page title={t('new')} isMoney>
        <AmountForm
          hasNote
          initial={entry}
          onContinue={(typed) => {
            setEntry(typed)
            setStep('people')
          }}
        />
      </Page>
    )
  }
  if (step === 'people') {
    return (
      <PeopleStep
        amount={entry.amount}
        chosenIds={payerIds}
        onChange={setPayerIds}
        onBack={stepBack}
        onContinue={() => setStep('shares')}
      />
    )
  }
  return (
    <SharesStep
      {...{ entry, payerIds, division, asking }}
      onChange={setDivision}
      onBack={stepBack}
    />
  )
}
