import type { ErrorCatalog } from './definition'

export const chatErrors = {} satisfies ErrorCatalog
