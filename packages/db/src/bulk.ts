import { type Column, getTableColumns, getTableName, type Table } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { arrayAt } from './prepared'

/**
 * SQL fragments for prepared statements that read or write many rows at once. They are made from
 * the schema, so no list of columns is kept by hand. Rows travel as one array for each column:
 * PostgreSQL reads that faster than JSON, and plans an index look-up for each row.
 */
export interface Bulk<Row> {
  /** A select list whose names are the row's keys. */
  fields: string
  /** How many parameters the rows take. */
  width: number
  /** `before` is the number of parameters that earlier parts of the statement take. */
  insert(before: number): string
  update(before: number, key: string): string
  values(rows: Iterable<Row>): unknown[][]
}

function toDriverValues(column: Column, values: unknown[]): unknown[] {
  let last: unknown
  let mapped: unknown
  const all = values.map((value) => {
    if (value === null || value === undefined) return null
    // The rows of a batch share their times, and printing a time is slow.
    if (value.valueOf() !== last) mapped = column.mapToDriverValue(value)
    last = value.valueOf()
    return mapped
  })
  // `unnest` pads a short array with nulls, so a column that no row uses costs nothing.
  return last === undefined ? [] : all
}

export function bulk<T extends Table>(table: T): Bulk<T['$inferInsert']> {
  const name = getTableName(table)
  const columns = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([key, column]) => ({ key, name: toSnakeCase(key), column }))
  const names = columns.map((each) => each.name)
  function given(before: number): string {
    const arrays = columns.map(({ column }, at) => arrayAt(before + at + 1, column.getSQLType()))
    return `unnest(${arrays.join(', ')}) as given(${names.join(', ')})`
  }

  return {
    fields: columns.map((each) => `${name}.${each.name} as "${each.key}"`).join(', '),
    width: columns.length,
    insert: (before) => `insert into ${name} (${names.join(', ')}) select * from ${given(before)}`,
    update(before, key) {
      const keyName = toSnakeCase(key)
      const changes = names
        .filter((each) => each !== keyName)
        .map((each) => `${each} = given.${each}`)
      return `update ${name} set ${changes.join(', ')}
              from ${given(before)} where ${name}.${keyName} = given.${keyName}`
    },
    values(rows) {
      const list: Record<string, unknown>[] = [...rows]
      return columns.map(({ key, column }) =>
        toDriverValues(
          column,
          list.map((row) => row[key]),
        ),
      )
    },
  }
}
