import type { Difference, Reconciliation } from '@snp/contract/support'
import { type ReactNode, useState } from 'react'
import { Link } from 'wouter'
import { Table } from '../parts/table'
import { booksWord as word } from '../words/books'
import { formatAmount, t } from '../words/language'
import { term } from '../words/terms'
import { BookingForm, type BookingStart } from './booking-form'

function Reference({ reference, transactionId, status }: Difference): ReactNode {
  if (!transactionId) return <bdi>{reference}</bdi>
  return (
    <>
      <Link href={`/transactions/${transactionId}`}>{reference}</Link>
      <p className='muted'>{status && term(status)}</p>
    </>
  )
}

export function Differences({
  providerId,
  result,
}: {
  providerId: string
  result: Reconciliation
}): ReactNode {
  const [start, setStart] = useState<BookingStart>()
  const { differences, differenceCount } = result
  const book = ({ day, reference, there, here, isSigned, number }: Difference): void =>
    setStart({
      providerId,
      day,
      reference,
      amount: Math.abs(there - here),
      sign: isSigned ? Math.sign(there - here) : undefined,
      number,
    })
  return (
    <>
      <h2 role='status'>{word('outcome', result)}</h2>
      {start && (
        <section className='proposal'>
          <BookingForm key={start.reference} start={start} />
        </section>
      )}
      {differenceCount > differences.length && (
        <p>{word('firstOnly', { count: differences.length })}</p>
      )}
      {differenceCount > 0 && (
        <Table
          rows={differences.map((difference) => ({ ...difference, id: difference.reference }))}
          columns={[
            [word('difference'), ({ kind }) => word(kind)],
            [word('day'), ({ day }) => day],
            [t('reference'), (difference) => <Reference {...difference} />],
            [word('there'), ({ kind, there }) => kind !== 'only_here' && formatAmount(there)],
            [word('here'), ({ kind, here }) => kind !== 'only_there' && formatAmount(here)],
            [
              t('action'),
              (difference) =>
                difference.kind !== 'only_here' && (
                  <button type='button' onClick={() => book(difference)}>
                    {word('book')}
                  </button>
                ),
            ],
          ]}
        />
      )}
    </>
  )
}
