import { dayOf, formatNumber } from '@snp/contract'
import {
  type BooksState,
  booksRoutes,
  daySchema,
  type ReportRow,
  type ReportTable,
  tablesOf,
} from '@snp/contract/support'
import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { call, download, messageOf } from '../api'
import { Field } from '../parts/field'
import { Loaded, Problem } from '../parts/loaded'
import { useBooksState } from '../parts/notices'
import { Table } from '../parts/table'
import { booksWord as word } from '../words/books'
import { formatMoment, language } from '../words/language'

function Figures({ headings, rows }: ReportTable): ReactNode {
  const show = (cell?: ReportRow[number]): ReactNode =>
    typeof cell === 'number' ? formatNumber(cell, language) : cell
  return (
    <div className='figures'>
      <Table
        rows={rows.map((cells) => ({ id: cells[0], cells }))}
        columns={headings.map((heading, at) => [
          heading,
          ({ cells }: { cells: ReportRow }) => show(cells[at]),
        ])}
      />
    </div>
  )
}

function Audit({ audit, isFullAuditAsked }: BooksState): ReactNode {
  const ask = useMutation({ mutationFn: () => call(booksRoutes.askFullAudit, {}) })
  const faults = audit?.faults ?? []
  const verdict = faults.length > 0 ? 'faultsFound' : audit?.isFull ? 'cleanInFull' : 'cleanSince'
  return (
    <section>
      <h2>{word('audit')}</h2>
      <p>{audit ? word(verdict, { time: formatMoment(audit.at) }) : word('notAudited')}</p>
      {faults.length > 0 && (
        <Table
          rows={faults.map((fault) => ({ ...fault, id: fault.check }))}
          columns={[
            [word('rule'), ({ check }) => check],
            [word('cases'), ({ count }) => count],
            [word('examples'), ({ examples }) => examples.join(', ')],
          ]}
        />
      )}
      <button
        type='button'
        disabled={ask.isPending || isFullAuditAsked}
        onClick={() => ask.mutate()}
      >
        {word(isFullAuditAsked ? 'auditing' : 'auditAll')}
      </button>
      <Problem text={ask.error && messageOf(ask.error)} />
    </section>
  )
}

export function DayPage(): ReactNode {
  const [day, setDay] = useState(() => dayOf(new Date()))
  const input = { params: { day } }
  const report = useQuery({
    queryKey: ['day', day],
    queryFn: () => call(booksRoutes.report, input),
  })
  const save = useMutation({
    mutationFn: () => download(booksRoutes.reportCsv, input, `report-${day}.csv`),
  })
  return (
    <>
      <p className='muted'>{word('reportHelp')}</p>
      <div className='buttons'>
        <Field
          label={word('day')}
          type='date'
          defaultValue={day}
          onChange={({ target }) => setDay(daySchema.safeParse(target.value).data ?? day)}
        />
        <button type='button' disabled={save.isPending} onClick={() => save.mutate()}>
          {word('saveCsv')}
        </button>
      </div>
      <Problem text={save.error && messageOf(save.error)} />
      <Loaded query={report}>
        {(data) => (
          <>
            {!data.isOver && <p>{word('notOver')}</p>}
            {tablesOf(data, language).map((table) => (
              <Figures key={table.headings[0]} {...table} />
            ))}
          </>
        )}
      </Loaded>
      <Loaded query={useBooksState()}>{(state) => <Audit {...state} />}</Loaded>
    </>
  )
}
