/** Every item of a list, page by page. `between` runs after each page. */
export async function readAll(
  client,
  path: string,
  { cursor = '', between = async () => {} } = {},
) {
  const { body } = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`)
  if (!body.items) throw new Error(`${path}: ${JSON.stringify(body)}`)
  await between()
  if (!body.nextCursor) return body.items
  return [...body.items, ...(await readAll(client, path, { cursor: body.nextCursor, between }))]
}

export function idsOf(items: { id: string }[]) {
  return items.map(({ id }) => id)
}
