import { createKannel, createOperators, type RealProvider } from '@snp/providers/real'
import { type Logger, pino } from 'pino'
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

/** For commands that only need to know which operators are set up. */
export function providersOf(settings: Settings): RealProvider[] {
  return createGateways(settings, pino({ enabled: false })).providers
}
