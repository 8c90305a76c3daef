import serveStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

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
      scope.setNotFoundHandler((_, reply) => reply.code(200).sendFile('index.html'))
    },
    { prefix },
  )
}
