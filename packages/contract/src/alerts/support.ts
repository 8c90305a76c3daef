import type { AlertCatalog } from './definition'

export const supportAlerts = {} satisfies AlertCatalog
