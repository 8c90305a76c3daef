import { formatPhone } from '@snp/contract'
import { type AccountFile, accountSupportRoutes, type SealedRecord } from '@snp/contract/support'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { call } from '../api'
import { Loaded, Paged } from '../parts/loaded'
import { Member, renderMembers } from '../parts/member'
import { Proposal } from '../parts/proposal'
import { Facts, Table } from '../parts/table'
import { formatAmount, formatMoment, t } from '../words/language'
import { term } from '../words/terms'
import { renderLog } from './log'
import { effectOnAccount, MemberActions } from './member-actions'
import { renderCases } from './queue'
import { Report } from './reports'

function Summary({ member, balance, lastDigits, createdAt, standing }: AccountFile): ReactNode {
  const { reset, resetCause, needsSupport, numberChange } = standing
  const pendingPin =
    reset &&
    t(reset.canCancel ? 'memberResets' : 'supportResets', { time: formatMoment(reset.heldUntil) })
  return (
    <Facts
      of={[
        [t('status'), term(member.status)],
        [t('balance'), <strong key='balance'>{formatAmount(balance)}</strong>],
        [t('number'), lastDigits ? t('endsIn', { lastDigits }) : t('noNumber')],
        [t('joined'), formatMoment(createdAt)],
        [t('pin'), pendingPin ?? (resetCause && t(resetCause))],
        [t('resetByCode'), needsSupport && member.status !== 'deleted' && t('needsSupport')],
        [
          t('numberChange'),
          numberChange &&
            t('movesTo', { ...numberChange, time: formatMoment(numberChange.heldUntil) }),
        ],
      ]}
    />
  )
}

function Unsealed({ phone, handle, displayName, accounts }: SealedRecord): ReactNode {
  const lines = accounts.map(
    ({ kind, number, holderName }) => `${kind} ${formatPhone(number)} ${holderName}`,
  )
  return (
    <section>
      <h2>{t('unsealed')}</h2>
      <Facts
        of={[
          [t('shownAs'), <bdi key='name'>{`${displayName} (@${handle ?? ''})`}</bdi>],
          [t('number'), phone && formatPhone(phone)],
          [t('payoutAccounts'), lines.join('\n')],
        ]}
      />
    </section>
  )
}

function HelpRequest(request: AccountFile['helpRequests'][number]): ReactNode {
  const { topic, isOpen, wasConfirmed, createdAt, message } = request
  return (
    <article>
      <h2>
        {term(topic)} · {isOpen ? term('open') : t('closed')}
      </h2>
      <p className='muted'>
        {t(wasConfirmed ? 'fromConfirmed' : 'fromUnconfirmed')}, {formatMoment(createdAt)}
      </p>
      {message && <blockquote dir='auto'>{message}</blockquote>}
    </article>
  )
}

function renderDevices(devices: AccountFile['devices']): ReactNode {
  return (
    <Table
      rows={devices}
      columns={[
        [t('device'), ({ device }) => <bdi>{device || '–'}</bdi>],
        [t('gavePin'), ({ isConfirmed }) => t(isConfirmed ? 'yes' : 'no')],
        [t('signedIn'), ({ createdAt }) => formatMoment(createdAt)],
        [t('lastUsed'), ({ usedAt }) => formatMoment(usedAt)],
      ]}
    />
  )
}

/** A section of the page, which is left out when it has nothing to list. */
function Part<Item>(props: {
  title: string
  of: Item[]
  children(items: Item[]): ReactNode
}): ReactNode {
  if (props.of.length === 0) return null
  return (
    <section aria-label={props.title}>
      <h2>{props.title}</h2>
      {props.children(props.of)}
    </section>
  )
}

export function MemberPage({ id }: { id: string }): ReactNode {
  const params = { id }
  const query = useQuery({
    queryKey: ['member', id],
    queryFn: () => call(accountSupportRoutes.read, { params }),
  })
  return (
    <Loaded query={query}>
      {(file) => (
        <>
          <h1>
            <Member of={file.member} />
          </h1>
          <Summary {...file} />
          {file.unsealed && <Unsealed {...file.unsealed} />}
          {file.proposals.map((proposal) => (
            <Proposal
              key={proposal.id}
              proposal={proposal}
              effectOf={({ action, phone }) => effectOnAccount(action, phone)}
            />
          ))}
          {file.helpRequests.map((request) => (
            <HelpRequest key={request.id} {...request} />
          ))}
          <MemberActions {...file} />
          <Part title={t('devices')} of={file.devices}>
            {renderDevices}
          </Part>
          <Part title={t('disputes')} of={file.disputes}>
            {renderCases}
          </Part>
          <Part title={t('reports')} of={file.reports}>
            {(reports) => reports.map((report) => <Report key={report.id} report={report} />)}
          </Part>
          <section aria-label={t('history')}>
            <h2>{t('history')}</h2>
            <Paged
              name={`history ${id}`}
              read={(cursor) => call(accountSupportRoutes.history, { params, query: { cursor } })}
              empty={t('noHistory')}
            >
              {renderCases}
            </Paged>
          </section>
          <Part title={t('log')} of={file.log}>
            {renderLog}
          </Part>
        </>
      )}
    </Loaded>
  )
}

export function AccountsPage(): ReactNode {
  return (
    <>
      <p className='muted'>{t('accountsHelp')}</p>
      <Paged
        name='accounts'
        read={(cursor) => call(accountSupportRoutes.waiting, { query: { cursor } })}
      >
        {renderMembers}
      </Paged>
    </>
  )
}
