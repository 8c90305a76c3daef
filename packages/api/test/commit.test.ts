import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { startServer } from './support'

const { db } = await startServer()
await db.rows(sql`create table marks (mark int check (mark > 0))`)
const add = { name: 'add_marks', text: 'insert into marks select unnest($1::int[])' }

function commitMarks(early, ...last) {
  return db.commitWith(async (tx) => {
    await tx.run(add, [[early]])
    return ['done', last.map((mark) => [add, [[mark]]])]
  })
}

function takeMarks() {
  return db.rows(sql`delete from marks returning mark`).then((rows) => rows.map(({ mark }) => mark))
}

test('the writes that travel with a commit are all kept', async () => {
  expect(await commitMarks(1, 2, 3)).toBe('done')
  expect(await takeMarks()).toEqual([1, 2, 3])
})

test.each([
  [0, 3],
  [2, 0],
])('a refused write among %i and %i gives its own error, and undoes the rest', async (...last) => {
  await expect(commitMarks(1, ...last)).rejects.toThrow('marks_mark_check')
  expect(await takeMarks()).toEqual([])
})

test('a write that cannot be sent undoes the rest', async () => {
  const circular = []
  circular.push(circular)
  await expect(commitMarks(1, 2, circular)).rejects.toThrow()
  expect(await takeMarks()).toEqual([])
})
