import { idSchema, watchLimits } from '@snp/contract'
import { useEffect } from 'react'
import { sendFrame } from '../../services/socket'
import { useConnection } from '../../stores/connection'
import { heldVersionOf } from './presence'

/** Rows that are drawn together share a frame, and a busy post is asked about twice a second at most. */
const waitMs = { least: 50, betweenFrames: 500 }

/** How many components draw each member or post. */
const drawn = new Map<string, number>()
/** What the server was asked to watch on this socket, and has not reported since. */
const watched = new Set<string>()
let timer: ReturnType<typeof setTimeout> | undefined
let sentAt = 0

function sendWatches(): void {
  timer = undefined
  if (!useConnection.getState().isLive) return
  const { perFrame, perSocket } = watchLimits
  const unwatched = [...drawn.keys()].filter((id) => !watched.has(id))
  const isAfresh = watched.size + unwatched.length > perSocket
  const ids = isAfresh ? [...drawn.keys()].slice(-perSocket) : unwatched
  if (isAfresh) watched.clear()
  for (let start = 0; start < ids.length; start += perFrame) {
    const held = ids
      .slice(start, start + perFrame)
      .map((id) => ({ id, version: heldVersionOf(id) }))
    sendFrame({ type: 'watch', held, isAfresh: (isAfresh && start === 0) || undefined })
    for (const { id } of held) watched.add(id)
    sentAt = Date.now()
  }
}

function sendSoon(): void {
  const untilNextFrame = Math.min(waitMs.betweenFrames, sentAt + waitMs.betweenFrames - Date.now())
  if (!timer) timer = setTimeout(sendWatches, Math.max(waitMs.least, untilNextFrame))
}

/** Asks the server about these again, or about everything: now if drawn, else when they next are. */
export function watchAgain(ids: string[] = [...watched]): void {
  for (const id of ids) watched.delete(id)
  sendSoon()
}

/** An id from a link can be anything, and one bad id would have its whole frame refused. */
function isId(text: string): boolean {
  return idSchema.safeParse(text).success
}

/** Keeps members or posts true for as long as the component is drawn. */
export function useWatch(...ids: (string | null | undefined)[]): void {
  const joined = ids.filter((id) => id && isId(id)).join()
  useEffect(() => {
    const own = joined ? joined.split(',') : []
    for (const id of own) drawn.set(id, (drawn.get(id) ?? 0) + 1)
    if (own.some((id) => !watched.has(id))) sendSoon()
    return () => {
      for (const id of own) {
        const count = (drawn.get(id) ?? 1) - 1
        if (count > 0) drawn.set(id, count)
        else drawn.delete(id)
      }
    }
  }, [joined])
}
