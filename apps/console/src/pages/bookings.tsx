import { dayOf } from '@snp/contract'
import { type Booking, bookingRoutes } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { call } from '../api'
import { Paged } from '../parts/loaded'
import { Member } from '../parts/member'
import { Proposal } from '../parts/proposal'
import { Facts, Table } from '../parts/table'
import { booksWord as word } from '../words/books'
import { formatAmount, t } from '../words/language'
import { BookingForm } from './booking-form'

const details: [string, (booking: Booking) => ReactNode][] = [
  [t('amount'), ({ amount }) => formatAmount(amount)],
  [t('provider'), ({ providerId }) => providerId],
  [word('day'), ({ day }) => day],
  [t('reference'), ({ reference }) => <bdi>{reference}</bdi>],
  [t('member'), ({ member }) => member && <Member of={member} />],
]

function OpenBooking(booking: Booking): ReactNode {
  const { kind, amount, member, suspense, proposal } = booking
  const settlement = {
    kind: 'settlement',
    amount: Math.abs(suspense),
    member: member?.handle,
  } as const
  return (
    <article aria-label={word(kind)}>
      <h2>{word(kind)}</h2>
      <Facts
        of={[
          ...details.map(([label, show]): [string, ReactNode] => [label, show(booking)]),
          [
            t('suspense'),
            suspense &&
              t(suspense > 0 ? 'surplus' : 'shortfall', {
                amount: formatAmount(settlement.amount),
              }),
          ],
        ]}
      />
      <Proposal
        proposal={proposal}
        effectOf={() => word('bookAmount', { amount: formatAmount(amount) })}
      />
      {!proposal && (
        <details>
          <summary>{word('settlement')}</summary>
          <BookingForm key={suspense} start={{ ...booking, ...settlement }} />
        </details>
      )}
    </article>
  )
}

export function BookingsPage(): ReactNode {
  const reader = (list: 'open' | 'booked') => (cursor?: string) =>
    call(bookingRoutes.list, { query: { list, cursor } })
  return (
    <>
      <details>
        <summary>{word('newBooking')}</summary>
        <BookingForm start={{ day: dayOf(new Date()) }} />
      </details>
      <h2>{word('openBookings')}</h2>
      <Paged name='open-bookings' read={reader('open')}>
        {(bookings) => bookings.map((booking) => <OpenBooking key={booking.id} {...booking} />)}
      </Paged>
      <h2>{word('booked')}</h2>
      <Paged name='booked' read={reader('booked')} empty={word('noneBooked')}>
        {(bookings) => (
          <Table rows={bookings} columns={[[word('kind'), ({ kind }) => word(kind)], ...details]} />
        )}
      </Paged>
    </>
  )
}
