import { type BookNumber, describeProblem, type TypedNumbers } from '@snp/contract'
import { Meta } from '@snp/ui'
import type { ReactNode } from 'react'
import { PayeeRow } from '../../components/payment/payee-row'
import { useNumberLookup } from '../../data/payees'
import { useLanguage } from '../../i18n/strings'
import { useBookName } from '../../stores/book-names'
import { useBookMatches } from './address-book'
import { NumberRow } from './number-row'

interface Picking {
  onPick(phone: string, name?: string): void
}

/** It can be tapped before the look-up has answered, and leads to the same place either way. */
function TypedNumberRow({ number, onPick }: Picking & { number: BookNumber }): ReactNode {
  const payee = useNumberLookup(number.e164).data?.payee
  const keptName = useBookName(number.e164)
  const name = useBookMatches(number.e164)[0]?.name ?? keptName
  const pick = (): void => onPick(number.e164, name)
  return payee ? (
    <PayeeRow payee={payee} onPress={pick} />
  ) : (
    <NumberRow {...number} name={name} onPress={pick} />
  )
}

export function TypedNumberRows({ numbers, problem, onPick }: TypedNumbers & Picking): ReactNode {
  const language = useLanguage()
  return (
    <>
      {problem && <Meta lines={3} text={describeProblem(problem, language)} />}
      {numbers.map((number) =>
        // An old 8-digit number is not looked up, since she is usually still typing a 10-digit one.
        number.isRenumbered ? (
          <NumberRow key={number.e164} {...number} onPress={() => onPick(number.e164)} />
        ) : (
          <TypedNumberRow key={number.e164} number={number} onPick={onPick} />
        ),
      )}
    </>
  )
}
