import { idSchema } from '@snp/contract'
import { pathsOfLinksIn } from '../../navigation/links'

/** The recipient and amount in a pay link of this server, even inside a pasted message. */
export function readPayLink(text: string): { to: string; amount?: string } | null {
  const path = pathsOfLinksIn(text).find((each) => each.startsWith('send?'))
  const { to, amount } = Object.fromEntries(new URLSearchParams(path?.slice('send?'.length)))
  return to && idSchema.safeParse(to).success ? { to, amount } : null
}
