import { bulk, jobTurns, stamps, standInScripts } from '@snp/db'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { newId } from '../src/platform/random'
import { openTestDatabase } from './support/database'

const db = await openTestDatabase()
afterAll(db.close)

const awkward = fc.constantFrom(...'"\\{},\' nu\n\t\u0001é👍', 'null', 'NULL')
const texts = fc.array(fc.string({ unit: awkward, maxLength: 4 }), { maxLength: 4 })

async function roundTrip(table, rows) {
  const { insert, values } = bulk(table)
  await db.delete(table)
  await db.run({ name: '', text: insert(0) }, values(rows))
  return db.select().from(table)
}

test('rows written in bulk read back the same, whatever their text holds', async () => {
  const property = fc.asyncProperty(texts, async (list) => {
    const plain = list.map((value, at) => ({ name: String(at), value }))
    expect(await roundTrip(stamps, plain)).toEqual(plain)
    const json = list.map((text) => ({ userId: newId(), script: { [text]: [text] } }))
    expect(await roundTrip(standInScripts, json)).toEqual(json)
  })
  await fc.assert(property, { seed: 9, numRuns: 100 })
  const timed = [{ name: 'job', dueAt: new Date('2027-01-06T23:59:59.999Z') }]
  expect(await roundTrip(jobTurns, timed)).toEqual(timed)
})
