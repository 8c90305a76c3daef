import { isUnreachable } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { createMemberStore } from '../../stores/member-store'

export interface Toggle {
  /** What was last tapped while the server has yet to confirm it; otherwise undefined. */
  useWish(id: string): boolean | undefined
  set(id: string, isOn: boolean): Promise<void>
}

/**
 * A switch for each id, such as a follow or a like, that shows at once on every screen. One call
 * is under way at a time and the last tap wins; a failure rolls back with a message. `save` must
 * accept the server's answer before it resolves. Create it when its module loads.
 */
export function createToggle(save: (id: string, isOn: boolean) => Promise<unknown>): Toggle {
  const useWishes = createMemberStore<Record<string, boolean | undefined>>({})
  const wishFor = (id: string): boolean | undefined => useWishes.getState()[id]

  async function sendUntilSettled(id: string, isOn: boolean): Promise<void> {
    // A lost reply may hide a change that was made. Repeating it is safe, and learns the truth.
    await save(id, isOn)
      .catch((error: unknown) => (isUnreachable(error) ? save(id, isOn) : Promise.reject(error)))
      .catch((error: unknown) => {
        if (wishFor(id) === isOn) showFailure(error)
      })
    if (wishFor(id) === !isOn) return sendUntilSettled(id, !isOn)
    useWishes.setState({ [id]: undefined })
  }

  return {
    useWish: (id) => useWishes((wishes) => wishes[id]),
    async set(id, isOn) {
      const isUnderWay = wishFor(id) !== undefined
      useWishes.setState({ [id]: isOn })
      if (!isUnderWay) await sendUntilSettled(id, isOn)
    },
  }
}
