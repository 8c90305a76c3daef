import { type HistorySearch, historyLimits, isOutgoing, walletRoutes } from '@snp/contract'
import { EmptyState, IconButton, SearchField } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { useSettledText } from '../../components/people/search'
import { RowUnderDay } from '../../components/transaction/row'
import { useHistory } from '../../data/history'
import { momentsOf, phoneDayOf, usePhoneToday } from '../../i18n/days'
import { utcOffsetMinutes } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { call } from '../../services/http'
import { shareCsv } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { serverNow } from '../../stores/server'
import { daysOf, type Filter, Filters } from './filters'
import { SpendingChart } from './spending-chart'
import { historyStrings } from './strings'
import { Totals } from './totals'

/** Spreadsheets need it to read accents rightly, and reading the reply as text drops it. */
const byteOrderMark = '\ufeff'

function StatementButton({ search: { type, from, to } }: { search: HistorySearch }): ReactNode {
  const t = useStrings(historyStrings)
  const statement = useMutation({
    async mutationFn() {
      const text = await call(walletRoutes.statement, {
        query: { type, from, to, utcOffsetMinutes: utcOffsetMinutes() },
      })
      const name = `${t('statementFile')}-${phoneDayOf(serverNow())}.csv`
      await shareCsv(byteOrderMark + text.replace(byteOrderMark, ''), name)
    },
    onError: showFailure,
  })
  return (
    <IconButton
      icon={Download}
      label={t('statement')}
      isDisabled={statement.isPending}
      onPress={statement.mutate}
    />
  )
}

export function HistoryScreen({ route }: RouteProps<'History'>): ReactNode {
  const t = useStrings(historyStrings)
  const [typed, setTyped] = useState('')
  const [filter, setFilter] = useState<Filter>({
    counterpartyId: route.params?.with,
    period: 'anyTime',
  })
  const change = (changed: Partial<Filter>): void => setFilter({ ...filter, ...changed })
  const { type, counterpartyId } = filter
  const days = daysOf(filter, usePhoneToday())
  const q = useSettledText(typed) || undefined
  const { from, to } = days.isFromChart ? days : momentsOf(days)
  const search = { type, counterpartyId, q, from, to }
  const list = useHistory(search)
  // The statement and the chart are of the whole wallet.
  const isNarrowed = Boolean(q || counterpartyId)
  const hasChart =
    !isNarrowed && (!type || isOutgoing({ type })) && (days.isFromChart || !(from || to))

  return (
    <Page
      title={t('title')}
      isMoney
      layout='list'
      right={!isNarrowed && <StatementButton search={search} />}
      pinned={
        <SearchField
          label={t('search')}
          value={typed}
          maxLength={historyLimits.searchLength}
          onChangeText={setTyped}
        />
      }
    >
      <PagedList
        list={list}
        renderItem={({ item, index }) => (
          <RowUnderDay id={item.id} aboveId={list.items[index - 1]?.id} />
        )}
        empty={
          <EmptyState icon={SearchX} title={t('empty')} body={t(q ? 'noMatchHelp' : 'emptyHelp')} />
        }
        ListHeaderComponent={
          <>
            <Filters filter={filter} onChange={change} />
            <Totals search={search} />
            {hasChart && (
              <SpendingChart
                chosen={days.from}
                onChoose={(day) =>
                  change({
                    period:
                      day === days.from ? 'anyTime' : { from: day, to: day, isFromChart: true },
                  })
                }
              />
            )}
          </>
        }
      />
    </Page>
  )
}
