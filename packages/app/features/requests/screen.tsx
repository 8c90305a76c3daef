import { type MoneyRequest, requestRoutes } from '@snp/contract'
import { Button, Chip, Column, confirm, Fact, Meta, Notice, Row } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { Amount } from '../../components/amount'
import { hasGone, Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { PersonRow } from '../../components/people/person-row'
import { describeRequest } from '../../components/requests/row'
import { requestStrings } from '../../components/requests/strings'
import { hearRequest, useRequestLoading } from '../../data/requests'
import { formatCount, formatMoment } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { call, isRefusedWith, localFailure } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { useIsOffline } from '../../stores/connection'
import { RemindButton } from './remind-button'

function Answers({ request, onStale }: { request: MoneyRequest; onStale(): unknown }): ReactNode {
  const t = useStrings(requestStrings)
  const isOffline = useIsOffline()
  const { id, status, direction, counterparty, transactionId } = request
  const way = direction === 'incoming' ? 'decline' : 'cancel'
  const close = useMutation({
    mutationFn: () => call(requestRoutes[way], { params: { id } }),
    onSuccess: hearRequest,
    onError(error) {
      showFailure(isRefusedWith(error, 'request_closed') ? localFailure(t('tooLate')) : error)
      onStale()
    },
  })

  async function askToClose(): Promise<void> {
    const body = t(`${way}Body`, { name: counterparty.displayName })
    if (await confirm({ title: t('request'), body, action: t(way), isDestructive: true })) {
      close.mutate()
    }
  }

  if (transactionId) {
    return <Button label={t('receipt')} onPress={() => go('Transaction', { id: transactionId })} />
  }
  if (status !== 'open') return null
  return (
    <>
      {direction === 'incoming' ? (
        <Button
          label={t('pay')}
          isDisabled={isOffline || close.isPending}
          onPress={() => go('Send', { requestId: id })}
        />
      ) : (
        <RemindButton
          requests={[request]}
          remind={() => call(requestRoutes.remind, { params: { id } }).then(hearRequest)}
        />
      )}
      <Button
        label={t(way)}
        kind='secondary'
        isDisabled={isOffline}
        isLoading={close.isPending}
        onPress={askToClose}
      />
    </>
  )
}

function PartOfBill({ request: { splitId, direction } }: { request: MoneyRequest }): ReactNode {
  const t = useStrings(requestStrings)
  if (!splitId) return null
  if (direction === 'incoming') return <Meta icon={Users} text={t('share.incoming')} />
  return (
    <Row>
      <Chip icon={Users} label={t('seeSplit')} onPress={() => go('Split', { id: splitId })} />
    </Row>
  )
}

/** One request, followed live by both of its members. */
export function RequestScreen({ route }: RouteProps<'MoneyRequest'>): ReactNode {
  const t = useStrings(requestStrings)
  const loading = useRequestLoading(route.params.id)
  return (
    <Page
      title={t('request')}
      isMoney
      footer={
        loading.data &&
        !hasGone(loading) && <Answers request={loading.data} onStale={loading.refresh} />
      }
    >
      <Loaded of={loading}>
        {(request) => (
          <>
            <PersonRow entry={request.counterparty} />
            <Amount
              text={formatCount(request.amount)}
              isStruck={request.status !== 'open' && request.status !== 'paid'}
            />
            <Notice {...describeRequest(request)} />
            <PartOfBill request={request} />
            <Column>
              {request.note && <Fact label={t('note')} value={request.note} />}
              <Fact label={t('made')} value={formatMoment(request.createdAt)} />
              {request.status === 'open' && (
                <Fact label={t('expires')} value={formatMoment(request.expiresAt)} />
              )}
            </Column>
          </>
        )}
      </Loaded>
    </Page>
  )
}
