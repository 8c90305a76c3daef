import type { Wording } from '../core/language'

/** A refusal's HTTP status and its sentence, whose placeholders are filled from `details`. */
export type ErrorCatalog = Record<string, Wording & { status: number }>
