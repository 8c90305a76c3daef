import { formatPhone } from '@snp/contract'
import { type AccountAction, type AccountFile, accountSupportRoutes } from '@snp/contract/support'
import { type ReactNode, useState } from 'react'
import { call, download } from '../api'
import { statusChoice } from '../parts/member'
import { type Choice, ReasonForm } from '../parts/reason-form'
import { t } from '../words/language'
import { term } from '../words/terms'

export function effectOnAccount(action: AccountAction, phone: string | null): string {
  return t(action, { phone: phone ? formatPhone(phone) : t('theNewNumber') })
}

async function exportStatement(id: string, reason: string): Promise<void> {
  const input = { params: { id }, query: {}, body: { reason } }
  await download(accountSupportRoutes.statement, input, `statement-${id}.csv`)
}

export function MemberActions({ member, safeguards, actions, proposals }: AccountFile): ReactNode {
  const [phone, setPhone] = useState('')
  const params = { id: member.id }
  const open = actions.filter((action) => !proposals.some((pending) => pending.action === action))
  const alone: Choice[] = [
    ...safeguards.map(
      (safeguard): Choice => ({
        label: term(safeguard),
        run: (reason) =>
          call(accountSupportRoutes.safeguard, { params, body: { safeguard, reason } }),
      }),
    ),
    ...(member.status === 'deleted' ? [] : [statusChoice(member)]),
    { label: t('exportStatement'), run: (reason) => exportStatement(member.id, reason) },
  ]
  const withSecond = open.map(
    (action): Choice => ({
      label: t('propose', { action: effectOnAccount(action, null) }),
      run(reason) {
        const body = action === 'change_number' ? { action, reason, phone } : { action, reason }
        return call(accountSupportRoutes.propose, { params, body })
      },
    }),
  )
  return (
    <section aria-label={t('actions')}>
      <h2>{t('actions')}</h2>
      {member.status !== 'deleted' && <p className='muted'>{t('checkIdentity')}</p>}
      {open.includes('change_number') && (
        <label>
          {t('newNumber')}
          <input
            type='tel'
            autoComplete='off'
            value={phone}
            onChange={({ target }) => setPhone(target.value)}
          />
        </label>
      )}
      <ReasonForm choices={[...alone, ...withSecond]} />
    </section>
  )
}
