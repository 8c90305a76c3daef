import type { Post } from '@snp/contract'
import { Button, Column, Text } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { useStrings } from '../../i18n/strings'
import { postStrings } from './strings'
import { Words } from './words'

const shortLines = 3
const aloneType = { fontSize: 19, lineHeight: 26 }
/** About what fits on a line of the narrowest phone. */
const charactersPerLine = 36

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
  const t = useStrings(postStrings)
  const [isOpened, setIsOpened] = useState(false)
  if (!text) return null
  const maxLines = isAlone ? 3 * shortLines : shortLines
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / charactersPerLine) || 1), 0)
  const isCut = !isWhole && !isOpened && lines > maxLines + 1

  return (
    <Column alignItems='flex-start'>
      <Text
        maxWidth='100%'
        numberOfLines={isCut ? maxLines : undefined}
        userSelect={isWhole ? 'text' : undefined}
        {...(isAlone && aloneType)}
      >
        <Words
          text={text}
          mentions={mentions}
          fontSize={isAlone ? aloneType.fontSize : undefined}
        />
      </Text>
      {isCut && (
        <Button label={t('readMore')} kind='link' isSmall onPress={() => setIsOpened(true)} />
      )}
    </Column>
  )
}
