import type { ErrorCatalog } from './definition'

export const transfersErrors = {} satisfies ErrorCatalog
