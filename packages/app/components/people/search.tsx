import { EmptyState } from '@snp/ui'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useDebounce } from 'use-debounce'
import { useStrings } from '../../i18n/strings'
import { peopleStrings } from './strings'

const typingPauseMs = 250

/** What was typed once typing pauses, so that a weak network is not asked at every letter. */
export function useSettledText(typed: string): string {
  const [settled] = useDebounce(typed.trim(), typingPauseMs)
  return typed.trim() && settled
}

export function NoMatch({ text }: { text: string }): ReactNode {
  const t = useStrings(peopleStrings)
  return <EmptyState icon={SearchX} title={t('noMatch', { text })} body={t('noMatchHelp')} />
}
