import { findMentions, findTags, type Mention } from '@snp/contract'
import { LinkifyIt } from 'linkify-it'

export interface WebLink {
  url: string
  host: string
}

/** A stretch of a text, and where it leads if it does. */
export type Span = { start: number; text: string } & (
  | { kind: 'plain' }
  | { kind: 'mention'; memberId: string }
  | { kind: 'tag'; tag: string }
  | ({ kind: 'link' } & WebLink)
)

/** Only common domain endings count without "https://", or "merci.je" would become a link. */
const usualEndings = 'com net org info me ly io app shop africa fr ci sn bj bf ml ne tg gw'.split(
  ' ',
)

let linkFinder: LinkifyIt | undefined

/** Only hosts in plain ASCII become links, since look-alike letters could imitate a bank's address. */
const plainAddress = /^(https?:\/\/)?([a-z0-9.-]+)(:\d+)?([/?#].*)?$/i

function findLinks(text: string): Span[] {
  if (!/\w\.\w/.test(text)) return []
  // Its expressions take a while to build, so a feed with no address never pays for them.
  linkFinder ??= new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false, tlds: usualEndings })
  return (linkFinder.match(text) ?? []).map(({ index: start, raw }): Span => {
    const [, scheme = 'https://', host, port = '', rest = ''] = plainAddress.exec(raw) ?? []
    if (!host) return { kind: 'plain', start, text: raw }
    const url = (scheme + host).toLowerCase() + port + rest
    return { kind: 'link', start, text: raw, url, host: host.toLowerCase() }
  })
}

/** Parts a text into spans that, joined, give it back whole. */
export function toSpans(text: string, mentions: Mention[]): Span[] {
  const found: Span[] = [
    ...findLinks(text),
    ...findMentions(text).flatMap(({ handle, start, end }): Span[] => {
      const memberId = mentions.find((mention) => mention.handle === handle)?.id
      return memberId ? [{ kind: 'mention', start, text: text.slice(start, end), memberId }] : []
    }),
    ...findTags(text).map(
      ({ tag, start, end }): Span => ({ kind: 'tag', start, text: text.slice(start, end), tag }),
    ),
  ]
  const spans: Span[] = []
  let done = 0
  function addPlainUpTo(end: number): void {
    if (end > done) spans.push({ kind: 'plain', start: done, text: text.slice(done, end) })
  }
  for (const span of found.sort((one, other) => one.start - other.start)) {
    if (span.start < done) continue
    addPlainUpTo(span.start)
    spans.push(span)
    done = span.start + span.text.length
  }
  addPlainUpTo(text.length)
  return spans
}

const maxPathShown = 18

/** The host is never cut, since its end says whose it is. */
export function labelOf({ url, host }: WebLink): string {
  const path = url.replace(/^\w+:\/\/[^/?#]+\/?/, '/').replace(/^\/$/, '')
  const shown = path.length > maxPathShown ? `${path.slice(0, maxPathShown)}…` : path
  return host.replace(/^www\.(?=.+\.)/, '') + shown
}
