export async function befriend(one, other) {
  await one.put(`/users/${other.id}/follow`)
  await other.put(`/users/${one.id}/follow`)
}

/** Every item of a list, page by page. `path` must already have a query. */
export async function readAll(client, path: string, cursor = '') {
  const { body } = await client.get(`${path}&cursor=${cursor}`)
  if (!body.items) throw new Error(`${path}: ${JSON.stringify(body)}`)
  return body.nextCursor
    ? [...body.items, ...(await readAll(client, path, body.nextCursor))]
    : body.items
}
