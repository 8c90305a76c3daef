import { execFileSync } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { TestProject } from 'vitest/node'

declare module 'vitest' {
  interface ProvidedContext {
    tls: { TLS_CERT_FILE: string; TLS_KEY_FILE: string }
  }
}

/** A self-signed certificate for 127.0.0.1, as the settings of `serve`. */
export function makeCertificate(folder: string) {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')]
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1'
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' })
  return { TLS_CERT_FILE: cert, TLS_KEY_FILE: key }
}

/** The test processes start after this, so they trust it and still verify every certificate. */
export default async function setup(project: TestProject) {
  const folder = await mkdtemp(join(tmpdir(), 'snp-tls-'))
  const tls = makeCertificate(folder)
  process.env.NODE_EXTRA_CA_CERTS = tls.TLS_CERT_FILE
  project.provide('tls', tls)
  return () => rm(folder, { recursive: true })
}
