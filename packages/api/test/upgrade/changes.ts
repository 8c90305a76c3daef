import { moneyChanges } from './money-changes'
import type { Reply } from './recording'

/** Worked out afresh for each reply, from the time or from the rules and wording of the release. */
const unstoredFields = ['asOf', 'nextCursor', 'body', 'message', 'actions']

/**
 * Where today's release answers otherwise on purpose. Each is given every object of a recorded
 * reply, and rewrites those that it is about. Each has its line in the changelog.
 */
const deliberateChanges: ((recorded, ids: Record<string, string>, asked) => void)[] = [
  ...moneyChanges,
  // The two likes of Awa's album are one alert, and the alert of its hidden comment is not listed.
  (recorded, _, { reader, path }) => {
    if (!reader.startsWith('awa') || !path.startsWith('/notifications')) return
    if ('count' in recorded) recorded.count -= 2
    if (!recorded.items) return
    const olderLike = recorded.items.findLast(({ event }) => event === 'post.liked')
    const hiddenComment = recorded.items.find(({ event }) => event === 'post.commented')
    recorded.items = recorded.items.filter((alert) => ![olderLike, hiddenComment].includes(alert))
  },
  // A device is not alerted to its own sign-in.
  (recorded, _, { reader, path }) => {
    const isLaterDevice = ['awaElsewhere', 'forgetfulNewPhone'].includes(reader)
    if (!isLaterDevice || !path.startsWith('/notifications')) return
    if ('count' in recorded) recorded.count -= 1
    recorded.items &&= recorded.items.filter(({ event }) => event !== 'session.started')
  },
  // Any session can cancel a PIN reset, the one that asked included.
  (recorded) => {
    if ('canCancel' in recorded) recorded.canCancel = true
  },
]

/** What today's release must answer at least, given what an earlier one answered. */
export function expectedToday({ body, ...reply }: Reply, ids: Record<string, string>): Reply {
  const expected = JSON.parse(JSON.stringify(body), (_, value) => {
    if (!value || typeof value !== 'object' || Array.isArray(value)) return value
    for (const change of deliberateChanges) change(value, ids, reply)
    // A dispute's message is the member's own, and a refusal's is wording.
    const isKept = (field) => field === 'message' && !('code' in value)
    for (const field of unstoredFields) if (!isKept(field)) delete value[field]
    return value
  })
  return { ...reply, body: expected }
}
