import type { ErrorCatalog } from './definition'

export const postsErrors = {} satisfies ErrorCatalog
