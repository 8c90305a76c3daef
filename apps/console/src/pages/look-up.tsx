import { accountSupportRoutes } from '@snp/contract/support'
import { useMutation } from '@tanstack/react-query'
import type { FormEvent, ReactNode } from 'react'
import { call, messageOf } from '../api'
import { Problem } from '../parts/loaded'
import { renderMembers } from '../parts/member'
import { t } from '../words/language'
import { renderCases } from './queue'

/** What is typed stays out of the address, since it may be a phone number. */
export function LookUpPage(): ReactNode {
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: (text: string) => call(accountSupportRoutes.find, { body: { text } }),
  })

  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault()
    mutate(String(new FormData(event.currentTarget).get('text')))
  }

  return (
    <>
      <p className='muted'>{t('searchHelp')}</p>
      <form className='buttons' onSubmit={submit}>
        <label>
          {t('searchFor')}
          <input name='text' autoComplete='off' required />
        </label>
        <button type='submit' className='primary' disabled={isPending}>
          {t('find')}
        </button>
      </form>
      <Problem text={error && messageOf(error)} />
      {data && data.members.length > 0 && renderMembers(data.members)}
      {data && data.cases.length > 0 && renderCases(data.cases)}
      {data?.members.length === 0 && data.cases.length === 0 && (
        <p className='empty'>{t('nothingFound')}</p>
      )}
    </>
  )
}
