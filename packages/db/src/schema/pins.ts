/** A new PIN during its 24-hour wait. Times are ISO 8601. */
export interface PendingReset {
  /** Null while support's reset waits for the member to choose one. */
  pinHash: string | null
  /** The session that chose it. */
  sessionId: string | null
  isBySupport: boolean
  askedAt: string
  dueAt: string
  /** The hold on outgoing money from before this reset, which a cancel puts back. */
  earlierHold: string | null
}

/** What wrong PINs and cancelled resets have left behind, besides the confirmed sessions' count. */
export interface PinTrouble {
  /** The count that unconfirmed sessions share. */
  newDevices?: { wrong: number; lockedUntil: string | null }
  /** By session id, since that session's last right PIN. */
  strikes?: Record<string, { wrong: number; locks: number }>
  /** Someone other than its asker cancelled a reset, and no right PIN has been given since. */
  isContested?: boolean
}
