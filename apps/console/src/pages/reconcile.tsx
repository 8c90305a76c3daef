import {
  type BooksState,
  type Reconciliation,
  statementColumnsSchema,
  statementRoutes,
} from '@snp/contract/support'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { call, messageOf } from '../api'
import { Field, onSubmitted, Select } from '../parts/field'
import { Loaded, Problem } from '../parts/loaded'
import { useBooksState } from '../parts/notices'
import { Facts } from '../parts/table'
import { booksWord as word } from '../words/books'
import { language, t } from '../words/language'
import { Differences } from './differences'

const columnNames = statementColumnsSchema.keyof().options

/**
 * Parses the files in the browser, to spare the server. A string result says why a file is
 * unreadable.
 */
async function reconcile(providerId: string, form: FormData): Promise<Reconciliation | string> {
  const { isUnreadable, readStatement } = await import('@snp/statements')
  const typed = (name: string): string | undefined => String(form.get(name)) || undefined
  try {
    const body = await readStatement({
      files: form
        .getAll('files')
        .flatMap((file) => (file instanceof File ? { name: file.name, content: file } : [])),
      columns: Object.fromEntries(columnNames.map((name) => [name, typed(name)])),
      from: typed('from'),
      to: typed('to'),
      now: new Date(),
    })
    return await call(statementRoutes.reconcile, { params: { providerId }, body })
  } catch (error) {
    if (isUnreadable(error)) return error.explain(language)
    throw error
  }
}

function StatementForm({
  id,
  columns,
  reconciliation,
}: BooksState['providers'][number]): ReactNode {
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: (form: FormData) => reconcile(id, form),
  })
  return (
    <>
      <form className='form' onSubmit={onSubmitted(mutate)}>
        <div className='fields'>
          <Field
            label={word('files')}
            name='files'
            type='file'
            accept='.csv,.tsv,.txt,.xlsx'
            multiple
            required
          />
          <Field label={word('from')} name='from' type='date' />
          <Field label={word('to')} name='to' type='date' />
        </div>
        <details open={!columns}>
          <summary>{word('columns')}</summary>
          <div className='form'>
            <p className='muted'>{word('columnsHelp')}</p>
            <div className='fields'>
              {columnNames.map((name) => (
                <Field
                  key={name}
                  label={word(`${name}Column`)}
                  name={name}
                  defaultValue={columns?.[name]}
                />
              ))}
            </div>
          </div>
        </details>
        <Problem text={typeof data === 'string' ? data : error && messageOf(error)} />
        <div className='buttons'>
          <button type='submit' className='primary' disabled={isPending}>
            {word('match')}
          </button>
        </div>
      </form>
      {typeof data === 'object' ? (
        <Differences providerId={id} result={data} />
      ) : (
        <Facts of={[[word('lastOutcome'), reconciliation && word('outcome', reconciliation)]]} />
      )}
    </>
  )
}

export function ReconcilePage(): ReactNode {
  const [chosenId, choose] = useState<string>()
  return (
    <Loaded query={useBooksState()}>
      {({ providers }) => {
        const provider = providers.find(({ id }) => id === chosenId) ?? providers[0]
        return (
          <>
            <p className='muted'>{word('reconcileHelp')}</p>
            <div className='fields'>
              <Select
                label={t('provider')}
                options={providers.map(({ id }) => [id, id])}
                onChange={({ target }) => choose(target.value)}
              />
            </div>
            {provider && <StatementForm key={provider.id} {...provider} />}
          </>
        )
      }}
    </Loaded>
  )
}
