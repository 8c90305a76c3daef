import type { Post } from '@snp/contract'
import { Column, Text } from '@snp/ui'
import type { ReactNode } from 'react'
import { useReadMore } from './read-more'
import { Words } from './words'

const shortLines = 3
const aloneType = { fontSize: 19, lineHeight: 26 }

interface CaptionProps {
  post: Post
  isWhole?: boolean
  /** The post has no picture, so its words take the picture's place. */
  isAlone: boolean
}

export function Caption({
  post: { caption: text, mentions },
  isWhole,
  isAlone,
}: CaptionProps): ReactNode {
  const maxLines = isAlone ? 3 * shortLines : shortLines
  const { numberOfLines, button } = useReadMore(text, isWhole ? Number.POSITIVE_INFINITY : maxLines)
  if (!text) return null

  return (
    <Column alignItems='flex-start'>
      <Text
        maxWidth='100%'
        numberOfLines={numberOfLines}
        userSelect={isWhole ? 'text' : undefined}
        {...(isAlone && aloneType)}
      >
        <Words
          text={text}
          mentions={mentions}
          fontSize={isAlone ? aloneType.fontSize : undefined}
        />
      </Text>
      {button}
    </Column>
  )
}
