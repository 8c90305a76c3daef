import { randomUUID } from 'node:crypto'
import { sampleOf } from './samples'

/** Every operation of an OpenAPI document. Deletions come last, so the rest find their targets. */
export function listOperations(document) {
  const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody, security }]) => {
      const bodySchema = requestBody?.content['application/json'].schema
      const inPart = (part) => parameters.filter((parameter) => parameter.in === part)
      const fill = (list, id) =>
        Object.fromEntries(list.map(({ name, schema }) => [name, sampleOf(schema, id, name)]))
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase(),
        path,
        isPublic: !security?.length,
        takesId: /"format":"[ug]uid"/.test(
          JSON.stringify([inPart('path'), inPart('query'), bodySchema]),
        ),
        queryNames: inPart('query').map(({ name }) => name),
        /** A valid request that points at `id` wherever it can. */
        sample: (id: string) => ({
          params: fill(inPart('path'), id),
          query: fill(
            inPart('query').filter(({ required, schema }) => required || schema.format === 'uuid'),
            id,
          ),
          body: bodySchema && sampleOf(bodySchema, id),
        }),
      }
    }),
  )
  return operations.sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'))
}

/** Sends `rawBody` as it is, which the usual test client cannot. */
export async function perform(url: string, token: string | undefined, operation, request) {
  const { params, query, body, rawBody = JSON.stringify(body) } = request
  const path = operation.path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]))
  const response = await fetch(`${url}${path}?${new URLSearchParams(query)}`, {
    method: operation.method,
    body: rawBody,
    headers: {
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  })
  return { status: response.status, text: await response.text() }
}
