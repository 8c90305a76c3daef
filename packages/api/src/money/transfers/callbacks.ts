import formBody from '@fastify/formbody'
import { type Language, pickLanguage, providerReturnPath, say } from '@snp/contract'
import type { CallbackRequest } from '@snp/providers'
import type { FastifyInstance } from 'fastify'
import type { Deps } from '../../platform/deps'
import { type PlainPage, sendPlainPage } from '../../platform/http/plain-page'
import { found, keepRefusal, refuse } from '../../platform/refusal'
import { providerNamed } from '../providers'
import { noteHint } from './hints'

const maxCallbackBytes = 64 * 1024

interface CallbackParams {
  providerId: string
  '*'?: string
}

const returnWords = {
  title: { en: 'You can go back to the app', fr: 'Vous pouvez revenir à l’application' },
  text: {
    en: 'The app shows the result as soon as the provider confirms it.',
    fr: 'L’application affiche le résultat dès que le prestataire le confirme.',
  },
}

/** The page never says "paid", since anyone can open this address without paying. */
function returnPage(language: Language): PlainPage {
  const title = say(returnWords.title, language)
  return { language, title, body: `<p>${say(returnWords.text, language)}</p>` }
}

/** The two ways in which a provider's side reaches us: its callback, and its page's return. */
export async function serveCallbacks(
  app: FastifyInstance,
  deps: Deps,
  wake: (providerId: string | null) => void,
): Promise<void> {
  await app.register(async (scope) => {
    await scope.register(formBody)
    // XML, and whatever else an operator sends, reaches its adapter as text.
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_, text, done) => done(null, text))

    for (const url of ['/callbacks/:providerId', '/callbacks/:providerId/*']) {
      scope.route<{ Params: CallbackParams; Querystring: CallbackRequest['query'] }>({
        method: ['POST', 'PUT'],
        url,
        schema: { hide: true },
        bodyLimit: maxCallbackBytes,
        async handler({ params, headers, query, body }) {
          const provider = found(providerNamed(deps, params.providerId))
          const request = { path: params['*'] ?? '', headers, query, body }
          if (provider.admitsCallback?.(request) === false) throw refuse('unauthenticated')
          const name = provider.readCallback(request)
          if (name) wake(await noteHint(deps, name, provider.id))
          // The same answer whether or not it named a transfer, so that it reveals none.
          return {}
        },
      })
    }

    scope.route<{ Params: { language: string; reference: string } }>({
      method: ['GET', 'POST'],
      url: `${providerReturnPath}:language/:reference`,
      schema: { hide: true },
      bodyLimit: maxCallbackBytes,
      async handler({ params }, reply) {
        await noteHint(deps, params.reference).then(wake, keepRefusal)
        return sendPlainPage(reply, returnPage(pickLanguage([params.language])))
      },
    })
  })
}
