import type { ErrorCatalog } from './definition'

export const peopleErrors = {} satisfies ErrorCatalog
