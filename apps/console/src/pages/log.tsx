import { type LogEntry, operatorRoutes } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { Link } from 'wouter'
import { call } from '../api'
import { Paged } from '../parts/loaded'
import { Table } from '../parts/table'
import { formatMoment, t } from '../words/language'
import { term } from '../words/terms'

const pageByTopic: Partial<Record<string, string>> = {
  case: 'transactions',
  dispute: 'transactions',
  proposal: 'transactions',
  member: 'members',
  account: 'members',
}

function Target({ entry: { action, targetId } }: { entry: LogEntry }): ReactNode {
  const shortId = targetId?.slice(-8)
  const page = pageByTopic[action.split('.')[0] ?? '']
  return page && targetId ? <Link href={`/${page}/${targetId}`}>{shortId}</Link> : shortId
}

export function renderLog(entries: LogEntry[]): ReactNode {
  return (
    <Table
      rows={entries}
      columns={[
        [t('time'), (entry) => formatMoment(entry.at)],
        [t('operator'), (entry) => entry.operatorName],
        [t('action'), (entry) => term(entry.action)],
        [t('target'), (entry) => <Target entry={entry} />],
        [t('reasonGiven'), (entry) => <bdi>{entry.reason}</bdi>],
      ]}
    />
  )
}

export function LogPage(): ReactNode {
  return (
    <Paged name='log' read={(cursor) => call(operatorRoutes.log, { query: { cursor, limit: 50 } })}>
      {renderLog}
    </Paged>
  )
}
