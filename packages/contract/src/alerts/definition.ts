import type { Wording } from '../core/language'

export const alertKinds = ['txn', 'follow', 'like', 'comment', 'message', 'security'] as const
export type AlertKind = (typeof alertKinds)[number]

/**
 * An alert's sentence, with `{name}` and `{amount}`, and the app path that it opens, with `{id}`.
 * Only the event's name is stored, so alerts follow a change of language or a deleted name.
 */
export type AlertCatalog = Record<
  string,
  Wording & {
    kind: AlertKind
    path: string
    /** What raises it also sends an SMS, so none follows when no app shows it. */
    hasOwnText?: true
  }
>
