import { type HistoryFilter, walletRoutes } from '@snp/contract'
import { ChipChoice, Column, EmptyState, IconButton, Row } from '@snp/ui'
import { useMutation } from '@tanstack/react-query'
import { endOfDay } from 'date-fns/endOfDay'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'
import Download from 'lucide-react-native/icons/download'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { DateField } from '../../components/date-field'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { TransactionRow } from '../../components/transaction/row'
import { useHistory } from '../../data/transactions'
import { utcOffsetMinutes } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { call } from '../../services/http'
import { shareCsv } from '../../services/share'
import { showFailure } from '../../services/toasts'
import { serverNow } from '../../stores/server'
import { SpendingChart } from './spending-chart'
import { historyStrings } from './strings'

/** Spreadsheets need it to read accents rightly, and reading the reply as text drops it. */
const byteOrderMark = '\ufeff'

const filterTypes = ['deposit', 'send', 'receipt', 'withdrawal'] as const

function phoneToday(): string {
  return formatISO(serverNow(), { representation: 'date' })
}

/** The chosen days as the phone has them, like the times on the rows. */
function inPhoneDays({ type, from, to }: HistoryFilter): HistoryFilter {
  return {
    type,
    from: from && parseISO(from).toISOString(),
    to: to && endOfDay(parseISO(to)).toISOString(),
  }
}

function Filters({
  filter,
  onChange,
}: {
  filter: HistoryFilter
  onChange(filter: HistoryFilter): void
}): ReactNode {
  const t = useStrings(historyStrings)
  const { type, from, to } = filter
  const today = phoneToday()
  return (
    <Column gap={4} paddingVertical={8}>
      <ChipChoice
        label={t('type')}
        options={[undefined, ...filterTypes].map((value) => ({
          value,
          label: t(value ?? 'all'),
        }))}
        chosen={filterTypes.find((each) => each === type)}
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
      const text = await call(walletRoutes.statement, {
        query: { ...inPhoneDays(filter), utcOffsetMinutes: utcOffsetMinutes() },
      })
      const name = `${t('statementFile')}-${phoneToday()}.csv`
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
        list={useHistory(inPhoneDays(filter))}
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
