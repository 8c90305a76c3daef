import type { ErrorCatalog } from './definition'

export const supportErrors = {} satisfies ErrorCatalog
