import type { AlertCatalog } from './definition'

export const peopleAlerts = {} satisfies AlertCatalog
