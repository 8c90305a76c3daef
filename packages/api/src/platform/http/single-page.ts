import serveStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { refuse } from '../refusal'

/** A missing file here is another release's. A browser would keep the page in its place for good. */
const builtFolders = ['_expo', 'assets']

/** Serves a built web app under a prefix. Paths that are not files get its page, for deep links. */
export async function serveSinglePage(
  app: FastifyInstance,
  prefix: string,
  root: string,
): Promise<void> {
  await app.register(
    async (scope) => {
      await scope.register(serveStatic, {
        root,
        preCompressed: true,
        redirect: true,
        maxAge: '1y',
        immutable: true,
        // Every other file has its content's hash in its name.
        setHeaders(reply, path) {
          if (/(index\.html|worker\.js)(\.\w+)?$/.test(path))
            reply.header('cache-control', 'no-cache')
        },
      })
      scope.setNotFoundHandler(({ url }, reply) => {
        if (builtFolders.some((name) => url.startsWith(`${prefix}/${name}/`)))
          throw refuse('not_found')
        return reply.code(200).sendFile('index.html')
      })
    },
    { prefix },
  )
}
