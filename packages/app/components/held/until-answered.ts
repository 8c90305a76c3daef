import { translate } from '../../i18n/strings'
import { isDefiniteRefusal, localFailure } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { heldStrings } from './strings'

const maxRepeats = 2

/**
 * For the mutation of an accept, a decline or a cancel. Each is safe to repeat, so a lost reply is
 * asked for again. One that stays unanswered may have happened, and is not called failed.
 */
export const untilAnswered = {
  retry: (repeats: number, error: unknown): boolean =>
    repeats < maxRepeats && !isDefiniteRefusal(error),
  onError: (error: unknown): void =>
    showFailure(isDefiniteRefusal(error) ? error : localFailure(translate(heldStrings, 'unsure'))),
}
