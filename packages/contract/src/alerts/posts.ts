import type { AlertCatalog } from './definition'

export const postsAlerts = {} satisfies AlertCatalog
