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
    /** Which way a statement says that the money went. Only the kinds that agree are offered. */
    sign: number
    /** The mobile money number on the statement. */
    number: string
  }
>

const kindSchema = bookingFormSchema.shape.kind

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
  const kinds = kindSchema.options.filter(
    (each) => !start.sign || bookingKinds[each].sign === start.sign,
  )
  // A member can withdraw to someone else's number, whose holder must not be the one debited.
  const paidNumber = kind === 'withdrawal' && start.number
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
          onChange={({ target }) => setKind(kindSchema.safeParse(target.value).data)}
          options={[['', ''], ...kinds.map((each): [string, string] => [each, word(each)])]}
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
          <Field
            key={kind}
            label={word('memberField')}
            name='member'
            defaultValue={paidNumber ? '' : (start.member ?? start.number)}
          />
        )}
      </div>
      {kind && bookingKinds[kind].hasMember && (
        <p className='muted'>{word(kind === 'settlement' ? 'settlementHelp' : 'movementHelp')}</p>
      )}
      {paidNumber && <p>{word('paidNumberHelp', { number: paidNumber })}</p>}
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
