import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { v4 as uuid } from 'uuid'
import { requestStrings } from '../../components/requests/strings'
import { useStrings } from '../../i18n/strings'
import { goInstead } from '../../navigation/go'
import { isDefiniteRefusal, messageOf, refusalOf } from '../../services/http'
import { showDone } from '../../services/toasts'

/** The field of an `idempotency_key_reused` refusal that holds the id of what the key already made. */
const earlierIdFields = { MoneyRequest: 'requestId', Split: 'splitId' }

export interface Asking<Terms> {
  ask(terms: Terms): void
  isBusy: boolean
  failure: string | null
  /** The member whom the failure is about, if it is about one. */
  refusedPayerId: unknown
}

/** Makes a request or a split once, however often it is tried, and opens its screen. */
export function useAsking<Terms>(
  screen: keyof typeof earlierIdFields,
  create: (key: string, terms: Terms) => Promise<{ id: string }>,
): Asking<Terms> {
  const t = useStrings(requestStrings)
  const [key] = useState(() => uuid())
  const { mutate, isPending, error } = useMutation({
    mutationFn: (terms: Terms) => create(key, terms),
  })

  function showEarlier(refusal: unknown): void {
    const id = refusalOf(refusal)?.details?.[earlierIdFields[screen]]
    if (typeof id !== 'string') return
    showDone(t('alreadyMade'))
    goInstead(screen, { id })
  }

  return {
    ask: (terms) =>
      mutate(terms, { onSuccess: ({ id }) => goInstead(screen, { id }), onError: showEarlier }),
    isBusy: isPending,
    failure: error && (isDefiniteRefusal(error) ? messageOf(error) : t('unconfirmed')),
    refusedPayerId: refusalOf(error)?.details?.payerId,
  }
}
