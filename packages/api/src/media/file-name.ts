import { cleanText, mediaLimits } from '@snp/contract'

const keptEnding = 12

/** A name that is safe to show and to save under. A long one loses its middle, not its ending. */
export function cleanFileName(name: string): string {
  const lastPart = name.split(/[\\/]/).at(-1) ?? ''
  const letters = [
    ...cleanText(lastPart)
      .replace(/\s+/g, ' ')
      .replace(/^[. ]+/, ''),
  ]
  const excess = letters.length - mediaLimits.fileName
  if (excess > 0) letters.splice(mediaLimits.fileName - keptEnding - 1, excess + 1, '…')
  return letters.join('') || 'file'
}
