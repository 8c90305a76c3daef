import { labelOfMethod, labelOfNumber } from '@snp/contract'
import { type CaseFile, caseRoutes } from '@snp/contract/support'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Link } from 'wouter'
import { call } from '../api'
import { Loaded } from '../parts/loaded'
import { Member } from '../parts/member'
import { Proposal } from '../parts/proposal'
import { Facts } from '../parts/table'
import { formatAmount, formatMoment, language, t } from '../words/language'
import { effectOf, term } from '../words/terms'
import { CaseActions, Dispute } from './case-actions'
import { renderLog } from './log'

function Summary({ transaction, owner, counterparty }: CaseFile): ReactNode {
  const { status, method, note, reference, debt, refundOfId, toNumber } = transaction
  const ifAny = (amount = 0): ReactNode => amount > 0 && formatAmount(amount)
  return (
    <Facts
      of={[
        [t('status'), term(status)],
        [t('reversed'), ifAny(transaction.reversedAmount)],
        [t('returned'), ifAny(transaction.returnedAmount)],
        [t('recovered'), ifAny(debt?.recovered)],
        [t('owed'), ifAny(debt?.owed)],
        [t('writtenOff'), ifAny(debt?.writtenOff)],
        [
          t('refundOf'),
          refundOfId && <Link href={`/transactions/${refundOfId}`}>{t('firstPayment')}</Link>,
        ],
        [t('reference'), reference],
        [t('member'), <Member key='owner' of={owner} />],
        [
          t('otherParty'),
          counterparty ? <Member of={counterparty} /> : toNumber && labelOfNumber(toNumber),
        ],
        [t('method'), method && labelOfMethod(method, language)],
        [t('note'), note],
      ]}
    />
  )
}

function ProviderSide({ transaction, transfer }: CaseFile): ReactNode {
  if (!transfer) return null
  const { verdict, doubt, suspense } = transfer
  const gap = t(suspense > 0 ? 'surplus' : 'shortfall', {
    amount: formatAmount(Math.abs(suspense)),
  })
  return (
    <Facts
      of={[
        [t('provider'), transfer.providerId],
        [t('ourReference'), transfer.reference],
        [t('providerReference'), transaction.providerRef],
        [t('verdict'), verdict ? term(verdict) : (doubt ?? t('noVerdict'))],
        [t('failureCause'), transfer.failureCause],
        [t('checkedAt'), transaction.checkedAt && formatMoment(transaction.checkedAt)],
        [t('suspense'), suspense !== 0 && <span className='danger'>{gap}</span>],
      ]}
    />
  )
}

function Case(file: CaseFile): ReactNode {
  const { type, amount, timeline } = file.transaction
  return (
    <>
      <h1>
        {term(type)} · {formatAmount(amount)}
      </h1>
      <Proposal proposal={file.proposal} effectOf={({ action }) => effectOf(action, file)} />
      <div className='columns'>
        <section>
          <Summary {...file} />
          <ProviderSide {...file} />
        </section>
        <section>
          <h2>{t('timeline')}</h2>
          <ol className='timeline'>
            {timeline.map(({ step, at, amount: part }) => (
              <li key={step + at}>
                <strong>{part ? `${term(step)} · ${formatAmount(part)}` : term(step)}</strong>
                <span className='muted'>{formatMoment(at)}</span>
              </li>
            ))}
          </ol>
        </section>
      </div>
      {file.disputes.map((dispute) => (
        <Dispute key={dispute.id} dispute={dispute} file={file} />
      ))}
      <CaseActions {...file} />
      <h2>{t('log')}</h2>
      {renderLog(file.log)}
    </>
  )
}

export function CasePage({ id }: { id: string }): ReactNode {
  const query = useQuery({
    queryKey: ['case', id],
    queryFn: () => call(caseRoutes.read, { params: { id } }),
    // An operator must never decide on what an earlier visit left in the cache.
    gcTime: 0,
  })
  return <Loaded query={query}>{(file) => <Case {...file} />}</Loaded>
}
