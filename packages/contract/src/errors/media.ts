import type { ErrorCatalog } from './definition'

export const mediaErrors = {} satisfies ErrorCatalog
