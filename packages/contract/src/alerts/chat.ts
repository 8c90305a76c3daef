import type { AlertCatalog } from './definition'

export const chatAlerts = {} satisfies AlertCatalog
