import { nameOf } from '@snp/contract'
import { type MemberFile, moderationRoutes } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { Link } from 'wouter'
import { call } from '../api'
import { language, t } from '../words/language'
import type { Choice } from './reason-form'
import { Table } from './table'

/** The name is isolated, so that right-to-left letters cannot reorder what stands beside it. */
export function Member({ of: member }: { of: MemberFile }): ReactNode {
  return (
    <span>
      <Link href={`/members/${member.id}`}>
        <bdi>{nameOf(member, language)}</bdi>
      </Link>
      {member.handle && <span className='muted'> @{member.handle}</span>}
      {member.status === 'suspended' && <span className='danger'> ({t('isSuspended')})</span>}
    </span>
  )
}

export function renderMembers(members: MemberFile[]): ReactNode {
  return <Table rows={members} columns={[[t('member'), (member) => <Member of={member} />]]} />
}

/** Suspends an active member, or lifts a suspension. */
export function statusChoice(member: MemberFile): Choice {
  const isActive = member.status === 'active'
  const status = isActive ? 'suspended' : 'active'
  return {
    label: t(isActive ? 'suspend' : 'restore', { name: `@${member.handle}` }),
    isDanger: isActive,
    run: (reason) =>
      call(moderationRoutes.setStatus, { params: { id: member.id }, body: { status, reason } }),
  }
}
