import type { ReactNode } from 'react'

interface TableProps<Row> {
  rows: Row[]
  /** Each column's heading, and its cell for a row. */
  columns: [heading: string, cell: (row: Row) => ReactNode][]
}

export function Table<Row extends { id: string }>({ rows, columns }: TableProps<Row>): ReactNode {
  return (
    <table>
      <thead>
        <tr>
          {columns.map(([heading]) => (
            <th key={heading} scope='col'>
              {heading}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.id}>
            {columns.map(([heading, cell]) => (
              <td key={heading}>{cell(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  )
}

/** Labelled values. Those with nothing to show are left out. */
export function Facts({ of: facts }: { of: [label: string, value: ReactNode][] }): ReactNode {
  return (
    <dl>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  )
}
