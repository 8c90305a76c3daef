import type { Country, Service } from '@snp/contract'
import type { Db, Pool } from '@snp/db'
import type { Provider, SmsGateway } from '@snp/providers'
import type { Logger } from 'pino'
import type { Clock } from './clock'
import type { FileStore } from './files/file-store'
import type { LiveBus } from './live/bus'
import type { Vault } from './vault'

/** What the server is made of. Each mode, and each test, passes its own. */
export interface Deps {
  mode: 'demo' | 'serve'
  /** The owner's name for it, terms and support contact. */
  service: Service
  db: Pool
  /** A read-only copy of the database. Use it through `onReplica`. */
  replica?: Db
  clock: Clock
  vault: Vault
  live: LiveBus
  log: Logger
  files: FileStore
  /** Without it, videos have no poster and no small copy. */
  hasFfmpeg: boolean
  sms: SmsGateway
  /** How many SMS the owner pays for each day, and the countries in which new numbers are texted. */
  smsPolicy: { dailyBudget: number; countries: Country[] }
  /** Makes the six digits that an SMS carries. */
  makeCode(): string
  /** Only a demo has it: a fixed code in place of its sample operators' authenticator. */
  isSampleOperatorCode?(name: string, code: string): boolean
  /** Only a demo does, since its sample members have 1234. */
  takesCommonPins?: boolean
  providers: Provider[]
  /** Where providers reach this server, with no final slash. Empty in a demo: paths stay relative. */
  publicUrl: string
  isRateLimited: boolean
  /** How long a deleted member's sealed record is kept, where a licence demands more than 30 days. */
  deletedRecordDays?: number
  /** An app that gives a lower version is told to update. */
  oldestAppVersion: number
}

/** The same parts, with other connections to the database. */
export function onPool(deps: Deps, name: keyof Pool['pools']): Deps {
  return { ...deps, db: deps.db.pools[name] }
}
