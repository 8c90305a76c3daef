import { caseRoutes } from '@snp/contract/support'
import type { FormEvent, ReactNode } from 'react'
import { useSearchParams } from 'wouter'
import { call } from '../api'
import { Paged } from '../parts/loaded'
import { t } from '../words/language'
import { renderCases } from './queue'

export function LookUpPage(): ReactNode {
  const [search, setSearch] = useSearchParams()
  const reference = search.get('reference') ?? ''

  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault()
    setSearch({ reference: String(new FormData(event.currentTarget).get('reference')) })
  }

  return (
    <>
      <form className='buttons' onSubmit={submit}>
        <label>
          {t('reference')}
          <input name='reference' defaultValue={reference} placeholder='7KQ4-M2XD' required />
        </label>
        <button type='submit' className='primary'>
          {t('find')}
        </button>
      </form>
      {reference && (
        <Paged
          name={`reference ${reference}`}
          read={() => call(caseRoutes.lookUp, { query: { reference } })}
          empty={t('noMatch')}
        >
          {renderCases}
        </Paged>
      )}
    </>
  )
}
