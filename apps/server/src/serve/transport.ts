import { readFileSync } from 'node:fs'
import { createSecureContext, Server } from 'node:tls'
import type { Api, Transport } from '@snp/api'
import { z } from 'zod'
import { startupProblem } from '../problem'
import { wholeNumberSchema } from './numbers'

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

const loopbackHosts = ['127.0.0.1', '::1', 'localhost']
/** Large enough that nodes on neighbouring ports do not clash with each other's consoles. */
const consolePortOffset = 1_000

export const transportSettings = {
  CONSOLE: z.object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumberSchema(0, 65_535).optional(),
  }),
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

export function readTransport({ TLS, TRUSTED_PROXIES, CONSOLE }: TransportSettings): Transport {
  if (!TLS && !TRUSTED_PROXIES?.length) {
    throw startupProblem(
      'Real money never travels over plain HTTP. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES if a proxy of yours ends TLS.',
    )
  }
  const isConsoleLocal = loopbackHosts.includes(CONSOLE.HOST)
  return { tls: TLS && readCertificate(TLS), trustedProxies: TRUSTED_PROXIES, isConsoleLocal }
}

export function consolePortOf({ CONSOLE }: TransportSettings, publicPort: number): number {
  return CONSOLE.PORT ?? (publicPort && (publicPort + consolePortOffset) % 65_536)
}

/** Takes a renewed certificate with no restart. A bad one leaves the old one in use. */
export function reloadCertificateOnHangUp(
  { app, consoleApp, deps: { log } }: Api,
  files?: TlsFiles,
): void {
  // Listen even when there is no certificate, because an unhandled SIGHUP ends the process.
  process.on('SIGHUP', () => {
    if (!files) return log.info('there is no certificate to reload')
    try {
      const tls = readCertificate(files)
      for (const { server } of [app, consoleApp]) {
        if (server instanceof Server) server.setSecureContext(tls)
      }
      log.info('certificate reloaded')
    } catch (error) {
      log.error({ err: error }, 'certificate not reloaded')
    }
  })
}
