import type { Mention } from '@snp/contract'
import { confirm, fontFamilies, usePalette } from '@snp/ui'
import { type ReactNode, useMemo } from 'react'
import { Linking, Text, type TextStyle } from 'react-native'
import { useIsGone, useName } from '../../data/members'
import { translate } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { linkTo, openPath } from '../../navigation/links'
import { showFailure } from '../../services/toasts'
import { labelOf, type Span, toSpans, type WebLink } from './spans'
import { postStrings } from './strings'

async function followLink({ url, host }: WebLink): Promise<void> {
  const home = linkTo('')
  if (url.startsWith(home) && openPath(url.slice(home.length))) return
  const isWanted = await confirm({
    title: translate(postStrings, 'leaveApp'),
    body: translate(postStrings, 'leaveAppBody', { host }),
    action: translate(postStrings, 'openHost', { host }),
  })
  if (isWanted) await Linking.openURL(url).catch(showFailure)
}

interface LeadProps {
  style: TextStyle
  /** Without it the span is only drawn. */
  onPress?(): unknown
  children: string
}

/** A browser would otherwise hand the tap to a story's own touch area too. */
const takesTouch = { onStartShouldSetResponder: () => true } as object

function Lead({ onPress, ...text }: LeadProps): ReactNode {
  return <Text {...text} {...(onPress && { ...takesTouch, role: 'link', onPress })} />
}

function MentionLead({ memberId, children, ...lead }: LeadProps & { memberId: string }): ReactNode {
  const handle = useName(memberId)?.handle
  if (useIsGone(memberId)) return children
  return <Lead {...lead}>{handle ? `@${handle}` : children}</Lead>
}

interface WordsProps {
  text: string
  mentions: Mention[]
  /** That of the `Text` around it, which a span does not inherit in a browser. */
  fontSize?: number
  /** On a story's canvas the author chose the colour and weight, so a span is only underlined. */
  isOnCanvas?: boolean
  /** For a preview, which is one target as a whole. */
  isInert?: boolean
  /** Runs before a span opens anything. */
  onLeave?(): void
}

/** A member's text with its mentions, tags and links. Put it inside a `Text`. */
export function Words({
  text,
  mentions,
  fontSize = 16,
  isOnCanvas,
  isInert,
  onLeave,
}: WordsProps): ReactNode {
  const { accent } = usePalette()
  const spans = useMemo(() => toSpans(text, mentions), [text, mentions])

  function propsOf(span: Span, open: () => unknown): Omit<LeadProps, 'children'> {
    const underline = { textDecorationLine: 'underline' } as const
    const mark =
      span.kind === 'link'
        ? { ...underline, fontFamily: fontFamilies.body }
        : { fontFamily: fontFamilies.strong }
    const onPress = (): void => {
      onLeave?.()
      open()
    }
    return {
      style: isOnCanvas ? underline : { ...mark, fontSize, color: accent },
      ...(!isInert && { onPress }),
    }
  }

  return spans.map((span) => {
    switch (span.kind) {
      case 'mention':
        return (
          <MentionLead
            key={span.start}
            memberId={span.memberId}
            {...propsOf(span, () => go('Profile', { id: span.memberId }))}
          >
            {span.text}
          </MentionLead>
        )
      case 'tag':
        return (
          <Lead key={span.start} {...propsOf(span, () => go('Tag', { tag: span.tag }))}>
            {span.text}
          </Lead>
        )
      case 'link':
        return (
          <Lead key={span.start} {...propsOf(span, () => followLink(span))}>
            {labelOf(span)}
          </Lead>
        )
      default:
        return span.text
    }
  })
}
