import fc from 'fast-check'
import { zipSync } from 'fflate'
import { expect, test } from 'vitest'
import writeWorkbook from 'write-excel-file/universal'
import { readStatement } from '../src'

const columns = { date: 'Date', reference: 'Référence', amount: 'Montant' }
const header = 'Date;Référence;Montant\n'
const read = (content, request = {}) =>
  readStatement({
    files: [{ name: 'mtn.csv', content: new Blob([content]) }],
    columns,
    now: new Date('2026-12-31'),
    ...request,
  })
const linesOf = async (content, request?) =>
  (await read(content, request)).lines.map(({ day, reference, amount }) => [day, reference, amount])

const expected = [
  ['2026-03-14', '00123', 12_500],
  ['2026-03-15', 'MP2603.A1', -3_000],
]
const french = `Relevé du compte, mars 2026\r\n\r\nN°;DATE;REFERENCE ;Montant;Libellé\r\n;14/03/2026;;500 000;Solde initial\r\n1;14/03/2026 09h05;="00123";12\u00a0500;Dépôt reçu\r\n;;;;\r\n2;15/03/2026;MP2603.A1;-3 000,00;"Retrait; réglé"\r\nTotal;;;9 500;\r\nÉdité le 16 mars\r\n`

test.each([
  [
    'commas',
    'Date,Référence,Montant\n2026-03-14T23:59:00+01:00,00123,"12,500"\n2026-03-15,MP2603.A1,(3000)',
  ],
  [
    'tabs and American dates',
    'Date\tRéférence\tMontant\n3/14/26 1:05 PM\t00123\t+12500\n3/15/26\tMP2603.A1\t3000-',
  ],
  [
    'dates in words',
    `${header}sam. 14 mars 2026 à 9:05;00123;12.500 FCFA\nMar 15, 2026;MP2603.A1;−3 000 F`,
  ],
  ['a title, semicolons, empty rows and totals', french],
  ['Windows-1252', Buffer.from(french, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${french}`, 'utf16le')],
])('a statement with %s is read', async (_, content) => {
  expect(await linesOf(content)).toEqual(expected)
})

test.each([
  ['7 100 234 501', '7100234501'],
  ['7,100,234,501.00', '7100234501'],
  ['7.100.234.501', '7100234501'],
  ['7100234501.0', '7100234501'],
  ['260314.0905.100', '260314.0905.100'],
])('the reference %s is read as %s', async (cell, reference) => {
  expect(await linesOf(`${header}14/03/2026;${cell};100`)).toEqual([['2026-03-14', reference, 100]])
})

test('a workbook is read from whichever sheet has the header', async () => {
  const date = (day) => ({ value: new Date(day), format: 'dd/mm/yyyy' })
  const data = [
    ['Relevé'],
    [],
    Object.values(columns),
    ...expected.map(([day, ...rest]) => [date(day), ...rest]),
  ]
  const sheets = [
    { sheet: 'Notes', data: [['Sample']] },
    { sheet: 'Mars', data },
  ]
  expect(await linesOf(await writeWorkbook(sheets).toBlob())).toEqual(expected)
  data.push([date('2026-03-15'), 1.234567890123456e19, 100])
  await expect(read(await writeWorkbook(sheets).toBlob())).rejects.toThrow(
    'Row 6: a spreadsheet has rounded',
  )
})

test('credits, debits, fees and statuses have their own columns', async () => {
  const named = {
    date: 'D',
    reference: 'R',
    credit: 'In',
    debit: 'Out',
    fee: 'Fee',
    status: 'S',
    number: 'N',
  }
  const text =
    'D,R,In,Out,Fee,S,N\n2026-03-13,A,700,,7,Échec,\n2026-03-14,B,,900,-9,Réussi,05 05 12 34 56'
  expect(await read(text, { columns: named })).toMatchObject({
    from: '2026-03-13',
    to: '2026-03-14',
    lines: [{ row: 3, reference: 'B', amount: -900, isSigned: true, fee: 9, number: '0505123456' }],
  })
})

test('the period, or today’s date, says which of day and month comes first', async () => {
  const text = `${header}01/02/2026;A;100`
  expect((await read(text, { from: '2026-02-01', to: '2026-02-28' })).lines[0].day).toBe(
    '2026-02-01',
  )
  expect((await read(text, { now: new Date('2026-01-05') })).lines[0].day).toBe('2026-01-02')
  await expect(read(text, { from: '2026-03-01' })).rejects.toThrow('outside the days')
})

test.each([
  [`${header}01/02/2026;A;100`, 'Row 2: “01/02/2026” could be 2026-02-01 or 2026-01-02'],
  [
    `${header}14/03/2026;A;100\n03/15/2026;B;100`,
    'Row 3: “03/15/2026” is not a date, or not in the same order',
  ],
  [`${header}31/02/2026;A;100`, 'is not a date'],
  [`${header};A;100`, 'Row 2: “” is not a date'],
  [`${header}14/03/2026;A;12,5`, 'Row 2: “12,5” is not a whole amount'],
  [`${header}14/03/2026;A;`, 'Row 2: “” is not a whole amount'],
  [`${header}14/03/2026;;100`, 'Row 2 has no reference'],
  [`${header}14/03/2026;1,23457E+11;100`, 'has rounded the reference'],
  [`${header}14/03/2026;"A;100\n14/03/2026;B;100`, 'Row 2 has a quotation mark'],
  ['Date,Référence,Montant\n14/03/2026,A,12,500', 'Row 2 has more cells'],
  ['Relevé\nDate;Id;Montant\n', '“Référence”. The likeliest header row has: Date, Id, Montant'],
  ['Date;Référence;Montant;Montant\n', 'Two columns are headed “Montant”'],
  [header, 'Give its first and last day'],
  ['PK broken', 'neither CSV nor a readable xlsx'],
])('%j is refused with its cause', (content, cause) => expect(read(content)).rejects.toThrow(cause))

test('a small file that claims to unpack past the limit is refused', async () => {
  const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(1_000) }, { level: 0 }))
  const sizeInDirectory = zip.indexOf('PK\x01\x02') + 24
  zip.writeUInt32LE(200_000_000, sizeInDirectory)
  await expect(read(zip)).rejects.toThrow('more than 100 MB')
})

test('any day and amount, as any of these locales prints them, comes back the same', () => {
  const days = fc.date({
    min: new Date('2024-01-01'),
    max: new Date('2026-12-30'),
    noInvalidDate: true,
  })
  const locales = fc.constantFrom('fr-FR', 'fr-CI', 'en-GB', 'en-US')
  const styles = fc.constantFrom('short', 'medium', 'long', 'full')
  const isReadBack = fc.asyncProperty(
    days,
    fc.integer({ min: -2e9, max: 2e9 }),
    locales,
    styles,
    async (date, amount, locale, dateStyle) => {
      const day = date.toISOString().slice(0, 10)
      const when = date.toLocaleString(locale, { dateStyle, timeStyle: 'short', timeZone: 'UTC' })
      const money = amount.toLocaleString(locale, { style: 'currency', currency: 'XOF' })
      expect(await linesOf(`${header}${when};A;${money}`, { from: day, to: day })).toEqual([
        [day, 'A', amount],
      ])
    },
  )
  return fc.assert(isReadBack, { seed: 21, numRuns: 200 })
})
