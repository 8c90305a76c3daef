import { type CardLink, methodRoutes } from '@snp/contract'
import { Button, Column, EmptyState, Spinner } from '@snp/ui'
import { useQuery } from '@tanstack/react-query'
import CreditCard from 'lucide-react-native/icons/credit-card'
import { type ReactNode, useEffect, useId } from 'react'
import { HostedPage } from '../../components/hosted-page'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { failureStrings } from '../transaction/strings'
import { finishLinking } from './queries'
import { methodStrings } from './strings'

const pollMs = 3_000

/** Coming back from the provider's page proves nothing, so the server is asked how it ended. */
function CardForm({
  link: { id, url },
  onRestart,
}: {
  link: CardLink
  onRestart(): void
}): ReactNode {
  const t = useStrings(methodStrings)
  const common = useStrings(commonStrings)
  const reasons = useStrings(failureStrings)
  const { data, refetch } = useQuery({
    queryKey: ['card-link', id],
    queryFn: () => call(methodRoutes.cardLink, { params: { id } }),
    refetchInterval: ({ state }) => (state.data?.status ?? 'pending') === 'pending' && pollMs,
  })
  const method = data?.method
  useEffect(() => {
    if (method) finishLinking(method)
  }, [method])

  if (data?.status !== 'failed')
    return <HostedPage url={url} title={t('cardTitle')} onReturn={() => refetch()} />
  return (
    <EmptyState
      icon={CreditCard}
      title={t('cardFailed')}
      body={reasons(data.failureReason ?? 'provider_error')}
    >
      <Button label={common('retry')} isSmall onPress={onRestart} />
    </EmptyState>
  )
}

export function LinkCardScreen(): ReactNode {
  const t = useStrings(methodStrings)
  const link = useQuery({
    queryKey: ['card-form', useId()],
    queryFn: () => call(methodRoutes.startCardLink),
    // A new form would wipe what the member has typed.
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    meta: { skipsCatchUp: true },
  })
  return (
    <Page title={t('cardTitle')} isMoney layout='fill'>
      <Loaded
        query={link}
        skeleton={
          <Column padding={32}>
            <Spinner />
          </Column>
        }
      >
        {(data) => <CardForm link={data} onRestart={link.refetch} />}
      </Loaded>
    </Page>
  )
}
