import { parseAmount } from '@snp/contract'
import {
  accountSupportRoutes,
  type BookingKind,
  bookingFormSchema,
  bookingKinds,
  bookingRoutes,
} from '@snp/contract/support'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { call, messageOf } from '../api'
import { Field, onSubmitted, Select } from '../parts/field'
import { Problem } from '../parts/loaded'
import { useBooksState } from '../parts/notices'
import { booksWord as word } from '../words/books'
import { t } from '../words/language'

export type BookingStart = Partial<
  Record<'providerId' | 'day' | 'reference' | 'member', string> & {
    amount: number
    kind: BookingKind
  }
>

/** False when what was typed names no single member. */
async function propose(kind: BookingKind, form: FormData): Promise<boolean> {
  const typed = (name: string): string => String(form.get(name) ?? '').trim()
  const text = typed('member')
  const members = text ? (await call(accountSupportRoutes.find, { body: { text } })).members : null
  if (members && members.length !== 1) return false
  const body = {
    kind,
    providerId: typed('providerId'),
    amount: parseAmount(typed('amount')) ?? 0,
    day: typed('day'),
    reference: typed('reference'),
    memberId: members?.[0]?.id,
    reason: typed('reason'),
  }
  await call(bookingRoutes.propose, { body })
  return true
}

export function BookingForm({ start }: { start: BookingStart }): ReactNode {
  const providers = useBooksState().data?.providers ?? []
  const [kind, setKind] = useState(start.kind)
  const proposal = useMutation({
    mutationFn: async (form: FormData) => kind && propose(kind, form),
  })
  const kinds = bookingFormSchema.shape.kind
  return (
    <form
      className='form'
      aria-label={word('newBooking')}
      onChange={proposal.reset}
      onSubmit={onSubmitted(proposal.mutate)}
    >
      <div className='fields'>
        <Select
          label={word('kind')}
          required
          autoFocus={Boolean(start.reference)}
          value={kind ?? ''}
          onChange={({ target }) => setKind(kinds.safeParse(target.value).data)}
          options={[['', ''], ...kinds.options.map((each): [string, string] => [each, word(each)])]}
        />
        <Select
          label={t('provider')}
          name='providerId'
          defaultValue={start.providerId}
          options={providers.map(({ id }) => [id, id])}
        />
        <Field label={word('day')} name='day' type='date' required defaultValue={start.day} />
        <Field
          label={t('amount')}
          name='amount'
          inputMode='numeric'
          required
          defaultValue={start.amount}
        />
        <Field
          label={t('providerReference')}
          name='reference'
          required
          defaultValue={start.reference}
        />
        {kind && bookingKinds[kind].hasMember && (
          <Field label={word('memberField')} name='member' defaultValue={start.member} />
        )}
      </div>
      {kind && bookingKinds[kind].hasMember && (
        <p className='muted'>{word(kind === 'settlement' ? 'settlementHelp' : 'movementHelp')}</p>
      )}
      <Field label={t('reason')} name='reason' required />
      <Problem
        text={
          proposal.error
            ? messageOf(proposal.error)
            : proposal.data === false
              ? word('noSuchMember')
              : null
        }
      />
      <div className='buttons'>
        <button type='submit' disabled={proposal.isPending || proposal.data}>
          {word('proposeBooking')}
        </button>
      </div>
      {proposal.data && <p role='status'>{word('bookingProposed')}</p>}
    </form>
  )
}
