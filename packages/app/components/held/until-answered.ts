import { translate } from '../../i18n/strings'
import { isDefiniteRefusal, localFailure, retryUnanswered } from '../../services/http'
import { showFailure } from '../../services/toasts'
import { heldStrings } from './strings'

/**
 * Mutation options for accepting, declining or cancelling held money. These are safe to repeat, so
 * a lost reply is retried. An unanswered call may have worked, so it is never shown as failed.
 */
export const untilAnswered = {
  retry: retryUnanswered,
  onError: (error: unknown): void =>
    showFailure(isDefiniteRefusal(error) ? error : localFailure(translate(heldStrings, 'unsure'))),
}
