import type { signUp } from './client'

type Member = Awaited<ReturnType<typeof signUp>>

export async function publish(author: Member, fields = {}) {
  const reply = await author.post('/posts', { kind: 'post', caption: 'Bonjour', ...fields })
  if (reply.status !== 201) throw new Error(`Could not post: ${JSON.stringify(reply.body)}`)
  return reply.body
}

/** Follows a list's cursors to its end. `between` runs after each page. */
export async function readAll(reader: Member, path: string, limit = 20, between = async () => {}) {
  const items = []
  let cursor = ''
  do {
    const { body } = await reader.get(`${path}?limit=${limit}&cursor=${cursor}`)
    items.push(...body.items)
    cursor = body.nextCursor
    await between()
  } while (cursor)
  return items
}

export function idsOf(items: { id: string }[]) {
  return items.map(({ id }) => id)
}
