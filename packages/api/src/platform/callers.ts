import type { Language, Me } from '@snp/contract'

/** The member behind a request or a socket. */
export interface Caller {
  id: string
  sessionId: string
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

/** Who is looking, and when: a story ends by the clock alone, with no job to wait for. */
export interface Viewer {
  id: string
  now: Date
}

export type FindCaller = (token: string | undefined) => Promise<Caller | null>

/** How tokens are turned into callers. The domains that own the sessions supply both. */
export interface Gate {
  findCaller: FindCaller
  requireOperator(token: string | undefined): Promise<Operator>
}
