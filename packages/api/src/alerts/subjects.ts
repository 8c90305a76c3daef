import type { Alert, AlertEvent } from '@snp/contract'
import type { AlertRow, Db } from '@snp/db'
import type { SQL } from 'drizzle-orm'
import type { Viewer } from '../platform/callers'

export type AlertDetails = Partial<
  Pick<Alert, 'actor' | 'otherCount' | 'picture' | 'excerpt' | 'ties'>
>

/** Lets a domain such as posts say, at each read, whether its alerts still hold and what they show. */
export interface AlertSubject {
  events: AlertEvent[]
  /** For a query of `notifications`. An alert is listed only while this holds. */
  isTrue(viewer: Viewer): SQL
  /** By alert id. */
  readDetails(db: Db, viewer: Viewer, rows: AlertRow[]): Promise<Map<string, AlertDetails>>
}
