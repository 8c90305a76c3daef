import { type Split, splitRoutes } from '@snp/contract'
import { Button, Column, confirm, Fact, ProgressBar, Text } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { Loaded } from '../../../components/loaded'
import { Page } from '../../../components/page'
import { RequestLine } from '../../../components/requests/row'
import { requestStrings } from '../../../components/requests/strings'
import { hearSplit, useSplitLoading } from '../../../data/splits'
import { formatMoment, formatMoney } from '../../../i18n/format'
import { useStrings } from '../../../i18n/strings'
import type { RouteProps } from '../../../navigation/routes'
import { call } from '../../../services/http'
import { showFailure } from '../../../services/toasts'
import { useIsOffline } from '../../../stores/connection'
import { RemindButton } from '../remind-button'
import { describeProgress } from './progress'
import { splitStrings } from './strings'

function Actions({ split: { id, requests } }: { split: Split }): ReactNode {
  const t = useStrings(splitStrings)
  const cancel = useMutation({
    mutationFn: () => call(splitRoutes.cancel, { params: { id } }),
    onSuccess: hearSplit,
    onError: showFailure,
  })

  async function askToCancel(): Promise<void> {
    const question = { title: t('split'), body: t('cancelBody'), action: t('cancel') }
    if (await confirm({ ...question, isDestructive: true })) cancel.mutate()
  }

  return (
    <>
      <RemindButton
        requests={requests}
        remind={() => call(splitRoutes.remind, { params: { id } }).then(hearSplit)}
      />
      <Button
        label={t('cancel')}
        kind='link'
        isDisabled={useIsOffline()}
        isLoading={cancel.isPending}
        onPress={askToCancel}
      />
    </>
  )
}

function Shares({ split }: { split: Split }): ReactNode {
  const t = useStrings(splitStrings)
  const requests = useStrings(requestStrings)
  const { headline, detail, fraction } = describeProgress(split)
  return (
    <>
      <Column gap={8}>
        <Text kind='title' aria-live='polite'>
          {headline}
        </Text>
        <ProgressBar value={fraction} label={detail} />
        <Text tone='muted'>{detail}</Text>
      </Column>
      <Column>
        {split.requests.map((request) => (
          <RequestLine key={request.id} request={request} />
        ))}
      </Column>
      <Column>
        <Fact label={t('ownShare')} value={formatMoney(split.ownShare)} />
        <Fact label={t('bill')} value={formatMoney(split.amount)} />
        {split.note && <Fact label={requests('note')} value={split.note} />}
        <Fact label={requests('made')} value={formatMoment(split.createdAt)} />
      </Column>
    </>
  )
}

/** One bill, followed live by the member who split it. */
export function SplitScreen({ route }: RouteProps<'Split'>): ReactNode {
  const t = useStrings(splitStrings)
  const loading = useSplitLoading(route.params.id)
  const { data } = loading
  return (
    <Page
      title={t('split')}
      isMoney
      footer={data?.requests.some(({ status }) => status === 'open') && <Actions split={data} />}
    >
      <Loaded of={loading}>{(split) => <Shares split={split} />}</Loaded>
    </Page>
  )
}
