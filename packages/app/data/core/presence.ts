import { isRefusedWith } from '../../services/http'
import { type Row, tableNamed } from './tables'

/** Whether the member may still see a thing: the server's last word on it, by version. */
const presence = tableNamed<Row & { isGone: boolean }>('presence')

export function markPresent({ id, version }: Row): void {
  presence.accept({ id, version, isGone: false })
}

/** False for a comment or a claim that is still there: the server watches only members and posts. */
export function hasPresence(id: string): boolean {
  return presence.get(id) !== undefined
}

/** The last version at which the server showed it. */
export function heldVersionOf(id: string): number {
  return Math.floor(presence.get(id)?.version ?? 0)
}

/**
 * Marks a thing as deleted, blocked or hidden. The server gives no version for that, so the marker
 * gets one just above the version held when we asked. Only a newer copy brings the thing back.
 */
export function markGone(id: string, heldVersion = heldVersionOf(id)): void {
  presence.accept({ id, version: heldVersion + 0.5, isGone: true })
}

export function isGone(id: string): boolean {
  return presence.get(id)?.isGone ?? false
}

/** Makes a call about one thing, and marks that thing as gone if the answer is 404. */
export async function askAbout<Reply>(id: string, ask: () => Promise<Reply>): Promise<Reply> {
  const heldVersion = heldVersionOf(id)
  return ask().catch((error: unknown) => {
    if (isRefusedWith(error, 'not_found')) markGone(id, heldVersion)
    throw error
  })
}
