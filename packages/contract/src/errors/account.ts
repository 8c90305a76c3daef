import type { ErrorCatalog } from './definition'

export const accountErrors = {} satisfies ErrorCatalog
