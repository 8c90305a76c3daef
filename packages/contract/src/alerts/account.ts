import type { AlertCatalog } from './definition'

export const accountAlerts = {} satisfies AlertCatalog
