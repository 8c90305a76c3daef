import { type CardLink, describeFailure, methodRoutes } from '@snp/contract'
import { Button, Column, EmptyState, Spinner } from '@snp/ui'
import CreditCard from 'lucide-react-native/icons/credit-card'
import { type ReactNode, useEffect, useId } from 'react'
import { HostedPage } from '../../components/hosted-page'
import { Loaded } from '../../components/loaded'
import { methodStrings } from '../../components/methods/strings'
import { Page } from '../../components/page'
import { useRead } from '../../data/core/reads'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { call, isRefusedWith } from '../../services/http'
import { finishLinking } from './finish-linking'

const pollMs = 3_000

/** The server forgets a form after an hour. */
function readCardLink(link: CardLink): Promise<CardLink> {
  return call(methodRoutes.cardLink, { params: { id: link.id } }).catch((error: unknown) => {
    if (!isRefusedWith(error, 'not_found')) throw error
    return { ...link, status: 'failed', failureReason: 'expired' }
  })
}

/** Coming back from the provider's page proves nothing, so the server is asked how it ended. */
function CardForm({ link, onRestart }: { link: CardLink; onRestart(): void }): ReactNode {
  const t = useStrings(methodStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const { data, refresh } = useRead({
    key: ['card-link', link.id],
    read: () => readCardLink(link),
    pollMs: (read) => (read?.status ?? 'pending') === 'pending' && pollMs,
  })
  const method = data?.method
  useEffect(() => {
    if (method) finishLinking(method)
  }, [method])

  if (data?.status !== 'failed')
    return <HostedPage url={link.url} title={t('cardTitle')} onReturn={refresh} />
  const isExpired = data.failureReason === 'expired'
  return (
    <EmptyState
      icon={CreditCard}
      title={t(isExpired ? 'cardExpired' : 'cardFailed')}
      body={isExpired ? t('cardExpiredHelp') : describeFailure(data.failureReason, language)}
    >
      <Button label={common('retry')} isSmall onPress={onRestart} />
    </EmptyState>
  )
}

export function LinkCardScreen(): ReactNode {
  const t = useStrings(methodStrings)
  const link = useRead({
    key: ['card-form', useId()],
    read: () => call(methodRoutes.startCardLink),
    // A new form would wipe what the member has typed.
    freshMs: Number.POSITIVE_INFINITY,
    skipsCatchUp: true,
  })
  return (
    <Page title={t('cardTitle')} isMoney layout='fill'>
      <Loaded
        of={link}
        skeleton={
          <Column padding={32}>
            <Spinner />
          </Column>
        }
      >
        {(data) => <CardForm link={data} onRestart={link.refresh} />}
      </Loaded>
    </Page>
  )
}
