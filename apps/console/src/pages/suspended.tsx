import { moderationRoutes } from '@snp/contract/support'
import type { ReactNode } from 'react'
import { call } from '../api'
import { Paged } from '../parts/loaded'
import { Member, statusChoice } from '../parts/member'
import { ReasonForm } from '../parts/reason-form'
import { t } from '../words/language'

export function SuspendedPage(): ReactNode {
  return (
    <Paged
      name='suspended'
      read={(cursor) => call(moderationRoutes.suspended, { query: { cursor } })}
      empty={t('noneSuspended')}
    >
      {(members) =>
        members.map((member) => (
          <article key={member.id}>
            <h2>
              <Member of={member} />
            </h2>
            <ReasonForm choices={[statusChoice(member)]} />
          </article>
        ))
      }
    </Paged>
  )
}
