import { translate } from '../../i18n/strings'
import { isDefiniteRefusal, localFailure } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { heldStrings } from './strings'

const maxRepeats = 2

/**
 * Mutation options for accepting, declining or cancelling held money. These are safe to repeat, so
 * a lost reply is retried. An unanswered call may have worked, so it is never shown as failed.
 */
export const untilAnswered = {
  retry: (repeats: number, error: unknown): boolean =>
    repeats < maxRepeats && !isDefiniteRefusal(error),
  onError: (error: unknown): void =>
    showFailure(isDefiniteRefusal(error) ? error : localFailure(translate(heldStrings, 'unsure'))),
}
