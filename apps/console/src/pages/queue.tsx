import { type CaseLine, type CaseQueue, caseRoutes } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { Link } from 'wouter'
import { call } from '../api'
import { Paged } from '../parts/loaded'
import { Member } from '../parts/member'
import { Table } from '../parts/table'
import { formatAmount, formatMoment, t } from '../words/language'
import { term } from '../words/terms'

export function renderCases(rows: CaseLine[]): ReactNode {
  return (
    <Table
      rows={rows}
      columns={[
        [t('reference'), (row) => <Link href={`/transactions/${row.id}`}>{row.reference}</Link>],
        [t('type'), (row) => term(row.type)],
        [t('amount'), (row) => <strong>{formatAmount(row.amount)}</strong>],
        [t('status'), (row) => term(row.status)],
        [t('member'), (row) => <Member of={row.owner} />],
        [t('time'), (row) => formatMoment(row.createdAt)],
      ]}
    />
  )
}

export function QueuePage({ queue }: { queue: CaseQueue }): ReactNode {
  return (
    <>
      <p className='muted'>{t(`${queue}Help`)}</p>
      <Paged
        name={queue}
        read={(cursor) => call(caseRoutes.queue, { params: { queue }, query: { cursor } })}
      >
        {renderCases}
      </Paged>
    </>
  )
}
