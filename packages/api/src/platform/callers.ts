import type { Language, Me } from '@snp/contract'
import type { Refusal } from './refusal'

/** The member behind a request or a socket. */
export interface Caller {
  id: string
  sessionId: string
  /** The session has given the PIN. Only the routes of `roleBeforePin` ever see false. */
  isConfirmed: boolean
  status: Me['status']
  hasProfile: boolean
  language: Language
}

/** The support operator behind a request. */
export interface Operator {
  id: string
  name: string
  tokenHash: string
}

/** Who is looking, and at what time. The time decides whether a story has ended. */
export interface Viewer {
  id: string
  now: Date
}

export type FindCaller = (token: string | undefined) => Promise<Caller | null>

/** An unconfirmed session reads under its session id, so it sees only what a stranger would. */
export function viewerIdOf(caller: Pick<Caller, 'id' | 'sessionId' | 'isConfirmed'>): string {
  return caller.isConfirmed ? caller.id : caller.sessionId
}

/** Unconfirmed sessions are counted apart, so that a stranger cannot use up the owner's limits. */
export function limitKeyOf({ id, isConfirmed }: Caller): string {
  return isConfirmed ? id : `${id} unconfirmed`
}

/** How tokens are turned into callers. The domains that own the sessions supply it. */
export interface Gate {
  /** Refuses an unconfirmed session. For what is served outside the router. */
  findCaller: FindCaller
  /** Confirmed or not. */
  findSession: FindCaller
  /** The refusal for a token that is no session's, with the reason if it once was. */
  explainToken(token: string | undefined): Promise<Refusal>
  confirm(caller: Caller, pin: string): Promise<void>
  findOperator(token: string | undefined): Promise<Operator | null>
}
