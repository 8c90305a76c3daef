import { randomUUID } from 'node:crypto'
import { parse } from 'csv-parse/sync'
import { expect, test } from 'vitest'
import { createSender } from '../src/money/sends/sender'
import { pin, startServer } from './support'
import { payer } from './support/payer'

const server = await startServer()

async function statementOf(member, language, query = '') {
  const { bytes, headers } = await member.get(`/transactions/statement${query}`, {
    'accept-language': language,
  })
  const rows = parse(bytes, { bom: true, columns: true, delimiter: language === 'fr' ? ';' : ',' })
  return { bytes, headers, rows }
}

test('a statement opens in French and English, and its changes sum to the balance', async () => {
  const a = await payer(server, { outcome: 'FAILED' }, 10_000)
  const b = await server.member({ displayName: 'Aïcha' })
  await a.withdraw(3_000)
  await server.advance(0)
  await a.send(b, 2_500, { note: 'Loyer; "août",\nmerci 🙏' })

  const french = await statementOf(a, 'fr')
  expect([...french.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
  expect(french.headers.get('content-type')).toBe('text/csv; charset=utf-8')
  expect(french.rows[0]).toMatchObject({
    Type: 'Envoi',
    Contrepartie: `Aïcha (@${b.handle})`,
    Note: 'Loyer; "août",\nmerci 🙏',
  })
  const { rows } = await statementOf(a, 'en')
  expect(rows.map((row) => row['Balance change (XOF)'])).toEqual(['-2500', '0', '10000'])
  expect((await statementOf(a, 'en', '?type=withdrawal')).rows).toMatchObject([
    { Status: 'Reversed' },
  ])
  expect((await statementOf(a, 'en', '?to=2001-01-01')).rows).toEqual([])
})

test('what members wrote stays text, whichever separator the spreadsheet uses', async () => {
  const a = await server.member({ balance: 10_000, displayName: '=1+1' })
  const b = await server.member()
  const notes = ['=1+1', '+1', '-1+1', '@SUM(1)', 'a;=1+1', 'a, =1+1', 'a\n=1+1', '0707', '12/03']
  for (const note of notes) await a.send(b, 100, { note })
  for (const language of ['en', 'fr']) {
    const { bytes, rows } = await statementOf(b, language)
    expect(String(bytes)).not.toMatch(/[,;\n][ "]*[=+@-]/)
    expect(rows.map(({ Note }) => Note.replaceAll("'", '')).reverse()).toEqual(notes)
    expect(rows[0].Note).toBe("'12/03")
  }
})

test('a long history comes whole, although it shares one instant', async () => {
  const [a, b] = [await server.member({ balance: 200_000 }), await server.member()]
  const send = createSender(server.deps)
  const request = { userId: a.id, recipientId: b.id, amount: 100, pin }
  await Promise.all(
    Array.from({ length: 600 }, (_, index) =>
      send({ ...request, key: randomUUID(), note: `n${index}` }),
    ),
  )
  const notes = (await statementOf(b, 'en')).rows.map(({ Note }) => Note)
  expect([notes.length, new Set(notes).size]).toEqual([600, 600])
})
