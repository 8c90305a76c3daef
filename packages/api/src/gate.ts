import { confirmSession } from './account/confirmation'
import { createSessionFinder, explainToken } from './members/sessions'
import type { Gate } from './platform/callers'
import type { Deps } from './platform/deps'
import { refuse } from './platform/refusal'
import { findOperator } from './support/sign-in'

export function createGate(deps: Deps): Gate {
  const findSession = createSessionFinder(deps)
  return {
    findSession,
    async findCaller(token) {
      const caller = await findSession(token)
      if (caller && !caller.isConfirmed) throw refuse('confirmation_required')
      return caller
    },
    explainToken: (token) => explainToken(deps.db, token),
    confirm: (caller, pin) => confirmSession(deps, caller, pin),
    findOperator: (token) => findOperator(deps, token),
  }
}
