import { readFileSync } from 'node:fs'
import { createSecureContext, type Server } from 'node:tls'
import type { Api, Transport } from '@snp/api'
import { z } from 'zod'
import { startupProblem } from '../problem'

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

export const transportSettings = {
  TLS: z.object({ CERT_FILE: z.string(), KEY_FILE: z.string() }).optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
      'must be IP addresses or ranges such as 10.0.0.0/24, with commas between them',
    )
    .refine(
      (proxies) => !proxies.some((proxy) => proxy.endsWith('/0')),
      'must name your proxies, not the whole internet',
    )
    .optional(),
}
type TransportSettings = z.infer<z.ZodObject<typeof transportSettings>>
type TlsFiles = NonNullable<TransportSettings['TLS']>

function readCertificate({ CERT_FILE, KEY_FILE }: TlsFiles): NonNullable<Transport['tls']> {
  try {
    const tls = { cert: readFileSync(CERT_FILE), key: readFileSync(KEY_FILE) }
    createSecureContext(tls)
    return tls
  } catch (error) {
    throw startupProblem(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}`)
  }
}

export function readTransport({ TLS, TRUSTED_PROXIES }: TransportSettings): Transport {
  if (!TLS && !TRUSTED_PROXIES?.length) {
    throw startupProblem(
      'Real money never travels over plain HTTP. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES if a proxy of yours ends TLS.',
    )
  }
  return { tls: TLS && readCertificate(TLS), trustedProxies: TRUSTED_PROXIES }
}

/** Takes a renewed certificate with no restart. A bad one leaves the old one in use. */
export function reloadCertificateOnHangUp({ app, deps: { log } }: Api, files: TlsFiles): void {
  process.on('SIGHUP', () => {
    try {
      const server = app.server as unknown as Server
      server.setSecureContext(readCertificate(files))
      log.info('certificate reloaded')
    } catch (error) {
      log.error({ err: error }, 'certificate not reloaded')
    }
  })
}
