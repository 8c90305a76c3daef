import type { FastifyInstance } from 'fastify'

const pagePath = /^\/(app|console|docs)([/?]|$)/

const pagePolicy = [
  "default-src 'self'",
  // React Native for Web and Tamagui write their styles into the page as it runs.
  "style-src 'self' 'unsafe-inline'",
  ...['img', 'media', 'font', 'connect'].map((kind) => `${kind}-src 'self' blob: data:`),
  // An operator's payment page.
  "frame-src 'self' https:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ')

const pageHeaders = {
  'content-security-policy': pagePolicy,
  'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
}

/** Few and short, because every reply carries them over a paid, slow network. */
const dataHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
}

/** Defaults: media and hosted pages replace them with their own. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(pagePath.test(request.url) ? pageHeaders : dataHeaders)
    done()
  })
}
