import { Button } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { useStrings } from '../../i18n/strings'
import { postStrings } from './strings'

/** About what fits on a line of the narrowest phone. */
const charactersPerLine = 36

/** Cuts a long text to some lines, and gives the button that opens it. */
export function useReadMore(
  text: string,
  maxLines: number,
): { numberOfLines?: number; button?: ReactNode } {
  const t = useStrings(postStrings)
  const [isOpened, setIsOpened] = useState(false)
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / charactersPerLine) || 1), 0)
  if (isOpened || lines <= maxLines + 1) return {}
  return {
    numberOfLines: maxLines,
    button: <Button label={t('readMore')} kind='link' isSmall onPress={() => setIsOpened(true)} />,
  }
}
