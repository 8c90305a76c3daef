import { idSchema } from '@snp/contract'
import { linkTo, pathsOfLinksIn } from '../../navigation/links'

/** What a pay code fills in for whoever scans it. The label becomes the payment's note. */
export interface CodeTerms {
  amount: number | null
  label: string
}

/** Also the punctuation that would end a link in a message. */
function encodeFully(text: string): string {
  return encodeURIComponent(text).replace(
    /[^\w%]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16)}`,
  )
}

/** By id, not handle: a printed code must never pay whoever takes the handle later. */
export function payLinkOf(memberId: string, { amount, label }: CodeTerms): string {
  const parts = [
    `to=${memberId}`,
    amount && `amount=${amount}`,
    label && `note=${encodeFully(label)}`,
  ]
  return linkTo(`send?${parts.filter(Boolean).join('&')}`)
}

/** The recipient, amount and note in a pay link of this server, even inside a pasted message. */
export function readPayLink(text: string): { to: string; amount?: string; note?: string } | null {
  const path = pathsOfLinksIn(text).find((each) => each.startsWith('send?'))
  const { to, amount, note } = Object.fromEntries(new URLSearchParams(path?.slice('send?'.length)))
  return to && idSchema.safeParse(to).success ? { to, amount, note } : null
}
