import { type BooksState, booksRoutes } from '@snp/contract/support'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { call } from '../api'
import { booksWord as word } from '../words/books'
import { Problem } from './loaded'

export function useBooksState(): UseQueryResult<BooksState> {
  return useQuery({ queryKey: ['books'], queryFn: () => call(booksRoutes.state, {}) })
}

/** Warns on every page of an audit fault, a restore to reconcile, or a missing log archive. */
export function BooksNotices(): ReactNode {
  const { audit, isUnprotected, restore } = useBooksState().data ?? {}
  const providers = restore?.unreconciled.join(', ')
  return (
    <>
      <Problem text={audit?.faults.length ? word('faultNotice') : null} />
      <Problem
        text={
          restore &&
          word(providers ? 'restoreNotice' : 'reconciledNotice', { ...restore, providers })
        }
      />
      <Problem text={isUnprotected ? word('unprotectedNotice') : null} />
    </>
  )
}
