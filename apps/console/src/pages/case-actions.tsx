import { type CaseFile, caseRoutes, type DisputeClosing } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { call } from '../api'
import { Member, statusChoice } from '../parts/member'
import { type Choice, ReasonForm } from '../parts/reason-form'
import { formatMoment, t } from '../words/language'
import { effectOf, term } from '../words/terms'

interface DisputeProps {
  dispute: CaseFile['disputes'][number]
  file: CaseFile
}

export function Dispute({ dispute, file }: DisputeProps): ReactNode {
  const params = { id: dispute.transactionId }
  const author = dispute.transactionId === file.transaction.id ? file.owner : file.counterparty
  const closing = (state: DisputeClosing['state'], label: string): Choice => ({
    label,
    run: (reason) => call(caseRoutes.closeDispute, { params, body: { state, reason } }),
  })
  return (
    <article>
      <h2>
        {term(dispute.reason)} · {term(dispute.state)}
      </h2>
      <p>
        {t('reportedBy')} {author && <Member of={author} />}, {formatMoment(dispute.createdAt)}
      </p>
      {dispute.message && <blockquote dir='auto'>{dispute.message}</blockquote>}
      {dispute.state === 'open' && (
        <ReasonForm
          choices={[closing('resolved', t('resolveDispute')), closing('dismissed', t('dismiss'))]}
        />
      )}
    </article>
  )
}

export function CaseActions(file: CaseFile): ReactNode {
  const { transaction, transfer, proposal, owner, counterparty } = file
  const params = { id: transaction.id }
  const recheck: Choice = {
    label: t('recheck'),
    run: (reason) => call(caseRoutes.recheck, { params, body: { reason } }),
  }
  const proposals = file.actions.map(
    (action): Choice => ({
      label: t('propose', { action: effectOf(action, file) }),
      run: (reason) => call(caseRoutes.propose, { params, body: { action, reason } }),
    }),
  )
  const choices = [
    ...(transfer && transfer.verdict !== 'succeeded' ? [recheck] : []),
    ...(proposal ? [] : proposals),
    ...[owner, counterparty].flatMap((member) =>
      member && member.status !== 'deleted' ? [statusChoice(member)] : [],
    ),
  ]
  if (choices.length === 0) return null
  return (
    <section aria-label={t('actions')}>
      <h2>{t('actions')}</h2>
      <ReasonForm choices={choices} />
    </section>
  )
}
