import { getTableColumns, getTableName, type Table } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'

/**
 * SQL fragments for prepared statements that read or write many rows at once. They are made from
 * the schema, and rows travel as one JSON array, so no list of columns is kept by hand.
 */
export interface Bulk {
  /** A select list whose names are the row's keys. */
  fields: string
  insert(parameter: string): string
  update(parameter: string, key: string): string
}

export function bulk(table: Table): Bulk {
  const name = getTableName(table)
  const columns = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([key, column]) => ({ key, name: toSnakeCase(key), type: column.getSQLType() }))
  const shape = columns.map(({ key, type }) => `"${key}" ${type}`).join(', ')
  const given = (parameter: string): string =>
    `json_to_recordset(${parameter}::text::json) as given(${shape})`

  return {
    fields: columns.map((column) => `${name}.${column.name} as "${column.key}"`).join(', '),
    insert: (parameter) =>
      `insert into ${name} (${columns.map((column) => column.name).join(', ')})
       select * from ${given(parameter)}`,
    update: (parameter, key) =>
      `update ${name} set ${columns
        .filter((column) => column.key !== key)
        .map((column) => `${column.name} = given."${column.key}"`)
        .join(', ')}
       from ${given(parameter)} where ${name}.${toSnakeCase(key)} = given."${key}"`,
  }
}
