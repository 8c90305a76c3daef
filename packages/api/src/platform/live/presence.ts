/** Who has connected to a node, or left it, since its last bulletin to all. */
export interface PresenceNews {
  /** Rises by one with each, so that a listener can tell when it has missed one. */
  serial: number
  /** `came` is everyone who is connected. */
  isWhole: boolean
  came: string[]
  went: string[]
}

/** The members who have a socket on this node. */
export interface Presence {
  /** Says whether other nodes rely on hearing of the change. */
  set(memberId: string, isPresent: boolean, processId: number): boolean
  takeNews(isWhole: boolean): PresenceNews
}

export function createPresence(): Presence {
  const membersByProcess = new Map<number, Set<string>>()
  const changed = new Set<string>()
  let isReliedOn = false
  let serial = 0

  return {
    set(memberId, isPresent, processId) {
      const members = membersByProcess.get(processId) ?? new Set()
      membersByProcess.set(processId, members)
      members[isPresent ? 'add' : 'delete'](memberId)
      if (isReliedOn) changed.add(memberId)
      return isReliedOn
    },
    takeNews(isWhole) {
      const lists = [...membersByProcess.values()]
      const isHere = (id: string): boolean => lists.some((members) => members.has(id))
      const ids = isWhole ? lists.flatMap((members) => [...members]) : [...changed]
      changed.clear()
      isReliedOn ||= isWhole
      return {
        serial: ++serial,
        isWhole,
        came: ids.filter(isHere),
        went: ids.filter((id) => !isHere(id)),
      }
    },
  }
}
