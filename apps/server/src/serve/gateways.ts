import { createKannel, createOperators, type RealProvider } from '@snp/providers/real'
import type { Logger } from 'pino'
import type { Settings } from './settings'

export interface Gateways {
  providers: RealProvider[]
  sms: ReturnType<typeof createKannel>
}

/** The outside systems that the settings name. Nothing is called yet. */
export function createGateways(
  settings: Omit<Settings, 'DATABASE_URL' | 'ENCRYPTION_KEYS' | 'HASHING_KEY' | 'SERVICE'>,
  log: Logger,
): Gateways {
  const options = { log, startDeadline: AbortSignal.timeout }
  return {
    providers: createOperators(settings, { ...options, publicUrl: settings.PUBLIC_URL }),
    sms: createKannel(settings.KANNEL, options),
  }
}
