import { dayOf, type HistoryFilter, transactionTypeSchema, walletRoutes } from '@snp/contract'
import { ChipChoice, Column, EmptyState, IconButton, Row } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { DateField } from '../../components/date-field'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { TransactionRow } from '../../components/transaction/row'
import { useHistory } from '../../data/transactions'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { shareCsv } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { serverNow } from '../../stores/server'
import { SpendingChart } from './spending-chart'
import { historyStrings } from './strings'

/** Spreadsheets need it to read accents rightly, and reading the reply as text drops it. */
const byteOrderMark = '\ufeff'

function Filters({
  filter,
  onChange,
}: {
  filter: HistoryFilter
  onChange(filter: HistoryFilter): void
}): ReactNode {
  const t = useStrings(historyStrings)
  const { type, from, to } = filter
  const today = dayOf(new Date(serverNow()))
  return (
    <Column gap={4} paddingVertical={8}>
      <ChipChoice
        label={t('type')}
        options={[undefined, ...transactionTypeSchema.exclude(['recovery']).options].map(
          (value) => ({
            value,
            label: t(value ?? 'all'),
          }),
        )}
        chosen={type}
        onChoose={(type) => onChange({ ...filter, type })}
      />
      <Row gap={8} alignItems='flex-end'>
        <DateField
          label={t('from')}
          value={from}
          max={to ?? today}
          onChange={(day) => onChange({ ...filter, from: day })}
        />
        <DateField
          label={t('to')}
          value={to}
          min={from}
          max={today}
          onChange={(day) => onChange({ ...filter, to: day })}
        />
        {(from || to) && (
          <IconButton
            icon={X}
            tone='muted'
            label={t('clearDates')}
            onPress={() => onChange({ type })}
          />
        )}
      </Row>
    </Column>
  )
}

export function HistoryScreen(): ReactNode {
  const t = useStrings(historyStrings)
  const [filter, setFilter] = useState<HistoryFilter>({})
  const statement = useMutation({
    async mutationFn() {
      const text = await call(walletRoutes.statement, { query: filter })
      const name = `${t('statementFile')}-${dayOf(new Date(serverNow()))}.csv`
      await shareCsv(byteOrderMark + text.replace(byteOrderMark, ''), name)
    },
    onError: showFailure,
  })

  return (
    <Page
      title={t('title')}
      isMoney
      layout='list'
      right={
        <IconButton
          icon={Download}
          label={t('statement')}
          isDisabled={statement.isPending}
          onPress={statement.mutate}
        />
      }
    >
      <PagedList
        list={useHistory(filter)}
        renderItem={({ item }) => <TransactionRow id={item.id} />}
        empty={<EmptyState icon={SearchX} title={t('empty')} body={t('emptyHelp')} />}
        ListHeaderComponent={
          <>
            <SpendingChart />
            <Filters filter={filter} onChange={setFilter} />
          </>
        }
      />
    </Page>
  )
}
