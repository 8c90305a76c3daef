import { countSmsParts, dayOf, type Language, say, toCheapText, type Wording } from '@snp/contract'
import type { TextShare } from '@snp/db'
import type { Deps } from '../platform/deps'
import { refundBudget, spendBudget } from './budget'

export interface Text {
  phone: string
  share: TextShare
  language: Language
  /** Besides `values`, it can name `{service}`, `{contact}` and the server's address, `{site}`. */
  wording: Wording
  values?: Record<string, string | number | null>
}

/** An `unanswered` text may have gone, so it is paid for. A `failed` one certainly did not go. */
export type TextOutcome = 'sent' | 'unanswered' | 'overBudget' | 'failed'

export function writeOut(
  { service, publicUrl }: Pick<Deps, 'service' | 'publicUrl'>,
  { wording, language, values }: Pick<Text, 'wording' | 'language' | 'values'>,
): string {
  const settings = { service: service.name, contact: service.supportContact, site: publicUrl }
  return toCheapText(say(wording, language, { ...settings, ...values }))
}

/** Every SMS leaves through here. Only a code, for which its member is waiting, skips `queueText`. */
export async function sendText(deps: Deps, text: Text): Promise<TextOutcome> {
  const words = writeOut(deps, text)
  const parts = countSmsParts(words)
  const purse = { day: dayOf(deps.clock.now()), share: text.share }
  if (!(await spendBudget(deps, purse, parts))) return 'overBudget'
  try {
    return await deps.sms.send(text.phone, words)
  } catch (error) {
    deps.log.warn({ err: error, share: text.share }, 'SMS not sent')
    await refundBudget(deps, purse, parts)
    return 'failed'
  }
}
