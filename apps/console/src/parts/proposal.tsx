import { caseRoutes, type PendingProposal } from '@snp/contract/support'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { call, messageOf } from '../api'
import { t } from '../words/language'
import { Problem } from './loaded'
import { type Choice, ReasonForm } from './reason-form'

interface ProposalProps<Pending> {
  proposal: Pending | null
  effectOf(proposal: Pending): string
}

/** Stays mounted after the proposal is gone, so that a refused approval can still show its error. */
export function Proposal<Pending extends PendingProposal>({
  proposal,
  effectOf,
}: ProposalProps<Pending>): ReactNode {
  const approval = useMutation({
    mutationFn: (id: string) => call(caseRoutes.approve, { params: { id } }),
  })
  const problem = <Problem text={approval.error && messageOf(approval.error)} />
  if (!proposal) return problem

  const { id, proposerName, isOwn } = proposal
  const rejection: Choice = {
    label: t(isOwn ? 'withdraw' : 'reject'),
    run: (reason) => call(caseRoutes.reject, { params: { id }, body: { reason } }),
  }
  return (
    <section className='proposal'>
      <h2>{t('proposed', { name: proposerName, action: effectOf(proposal) })}</h2>
      <blockquote dir='auto'>{proposal.reason}</blockquote>
      {isOwn ? (
        <p>{t('awaitsSecond')}</p>
      ) : (
        <button
          type='button'
          className='primary'
          disabled={approval.isPending}
          onClick={() => approval.mutate(id)}
        >
          {t('approve')}
        </button>
      )}
      {problem}
      <ReasonForm choices={[rejection]} />
    </section>
  )
}
