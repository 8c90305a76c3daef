import { operatorRoutes } from '@snp/contract/support'
import { useMutation } from '@tanstack/react-query'
import type { FormEvent, ReactNode } from 'react'
import { call, messageOf, useToken } from '../api'
import { Problem } from '../parts/loaded'
import { t } from '../words/language'

export function SignIn(): ReactNode {
  const signIn = useMutation({
    mutationFn(form: FormData) {
      const read = (name: string): string => String(form.get(name))
      const body = { name: read('name'), password: read('password'), code: read('code') }
      return call(operatorRoutes.signIn, { body })
    },
    onSuccess: ({ token }) => useToken.setState({ token }),
    gcTime: 0,
  })

  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault()
    signIn.mutate(new FormData(event.currentTarget))
  }

  return (
    <main className='sign-in'>
      <h1>{t('title')}</h1>
      <form className='form' onSubmit={submit}>
        <label>
          {t('name')}
          <input name='name' autoComplete='username' autoCapitalize='none' required />
        </label>
        <label>
          {t('password')}
          <input name='password' type='password' autoComplete='current-password' required />
        </label>
        <label>
          {t('code')}
          <input name='code' inputMode='numeric' autoComplete='one-time-code' required />
        </label>
        <Problem text={signIn.error && messageOf(signIn.error)} />
        <button type='submit' className='primary' disabled={signIn.isPending}>
          {t('signIn')}
        </button>
      </form>
    </main>
  )
}
