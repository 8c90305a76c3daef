import {
  allMoney,
  type Channel,
  isFloatLow,
  ownersCauses,
  type Pause,
  type ProvidersFile,
  providerRoutes,
} from '@snp/contract/support'
import { type UseQueryResult, useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { call } from '../api'
import { Loaded, Problem } from '../parts/loaded'
import { type Choice, ReasonForm } from '../parts/reason-form'
import { Facts } from '../parts/table'
import { formatAmount, formatMoment } from '../words/language'
import { providerWord as t } from '../words/providers'

function useProviders(): UseQueryResult<ProvidersFile> {
  return useQuery({ queryKey: ['providers'], queryFn: () => call(providerRoutes.read, {}) })
}

function needsAttention({ direction, pauses, failuresInARow, balance }: Channel): boolean {
  const isLow = balance !== null && isFloatLow(direction, balance.amount)
  return pauses.length > 0 || failuresInARow > 0 || isLow
}

/** How many providers and pauses need an operator's attention. */
export function useProviderCount(): number {
  const { data } = useProviders()
  return data ? data.channels.filter(needsAttention).length + Math.min(data.pauses.length, 1) : 0
}

/** On every page, so that a pause of everything is never forgotten. */
export function PauseBanner(): ReactNode {
  return <Problem text={useProviders().data?.pauses.length ? t('allMoneyPaused') : null} />
}

function Dated({ at, children }: { at: string; children: ReactNode }): ReactNode {
  return (
    <>
      <p>{children}</p>
      <p className='muted'>{at}</p>
    </>
  )
}

function State({ pauses }: { pauses: Pause[] }): ReactNode {
  if (pauses.length === 0) return t('open')
  return (
    <>
      <strong className='danger'>{t('paused')}</strong>
      {pauses.map(({ cause, since }) => (
        <Dated key={cause} at={t('since', { time: formatMoment(since) })}>
          {t(cause)}
        </Dated>
      ))}
    </>
  )
}

function Balance({ direction, balance, hasBalanceCall }: Channel): ReactNode {
  if (!balance) {
    return <span className='muted'>{t(hasBalanceCall ? 'balanceUnread' : 'noBalanceCall')}</span>
  }
  return (
    <>
      <Dated at={formatMoment(balance.at)}>
        <strong>{formatAmount(balance.amount)}</strong>
      </Dated>
      {isFloatLow(direction, balance.amount) && <p className='danger'>{t('lowFloat')}</p>}
    </>
  )
}

function Switch({ scope, pauses }: { scope: string; pauses: Pause[] }): ReactNode {
  const choose = (isPaused: boolean): Choice => ({
    label: t(isPaused ? 'pause' : 'reopen'),
    isDanger: isPaused,
    run: (reason) =>
      call(providerRoutes.setPause, { params: { scope }, body: { isPaused, reason } }),
  })
  const causes = pauses.map(({ cause }) => cause)
  if (causes.some((cause) => ownersCauses.includes(cause))) return null
  // Support can also pause what is paused automatically, so that it does not reopen by itself.
  const choices = [!causes.includes('support') && choose(true), causes.length > 0 && choose(false)]
  return (
    <details>
      <summary>{t('change')}</summary>
      <ReasonForm choices={choices.filter((choice) => choice !== false)} />
    </details>
  )
}

function ChannelCard(channel: Channel): ReactNode {
  const { providerId, direction, pauses, lastFailure, failuresInARow } = channel
  const title = t(direction, { provider: providerId })
  return (
    <article aria-label={title}>
      <h2>{title}</h2>
      <Facts
        of={[
          [t('state'), <State key='state' pauses={pauses} />],
          [t('balance'), <Balance key='balance' {...channel} />],
          [
            t('lastFailure'),
            lastFailure && (
              <Dated at={formatMoment(lastFailure.at)}>
                {lastFailure.isFloat && `${t('dryFloat')} · `}
                {lastFailure.cause}
              </Dated>
            ),
          ],
          [t('failuresInARow'), failuresInARow],
        ]}
      />
      <Switch {...channel} />
    </article>
  )
}

export function ProvidersPage(): ReactNode {
  return (
    <Loaded query={useProviders()}>
      {({ pauses, channels }) => (
        <>
          <article aria-label={t('allMoney')}>
            <h2>{t('allMoney')}</h2>
            <p className='muted'>{t('allMoneyHelp')}</p>
            <Facts of={[[t('state'), <State key='state' pauses={pauses} />]]} />
            <Switch scope={allMoney} pauses={pauses} />
          </article>
          {channels
            .toSorted((one, other) => Number(needsAttention(other)) - Number(needsAttention(one)))
            .map((channel) => (
              <ChannelCard key={channel.scope} {...channel} />
            ))}
        </>
      )}
    </Loaded>
  )
}
