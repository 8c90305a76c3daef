import { createKannel, createOperators, type RealProvider } from '@snp/providers/real'
import type { Logger } from 'pino'
import type { Settings } from './settings'

const timeoutsMs = { operator: 20_000, sms: 8_000 }

export interface Gateways {
  providers: RealProvider[]
  sms: ReturnType<typeof createKannel>
}

/** The outside systems that the settings name. Nothing is called yet. */
export function createGateways(
  settings: Omit<Settings, 'DATABASE_URL' | 'ENCRYPTION_KEYS' | 'HASHING_KEY'>,
  log: Logger,
): Gateways {
  return {
    providers: createOperators(settings, {
      log,
      publicUrl: settings.PUBLIC_URL,
      startDeadline: () => AbortSignal.timeout(timeoutsMs.operator),
    }),
    sms: createKannel(settings.KANNEL, {
      log,
      startDeadline: () => AbortSignal.timeout(timeoutsMs.sms),
    }),
  }
}
