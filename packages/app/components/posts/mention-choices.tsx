import { findMentionAt, type MentionSpan } from '@snp/contract'
import { ChipStrip, Column, Row, Text, Touch } from '@snp/ui'
import { type ReactNode, type RefObject, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { useMember } from '../../data/members'
import { usePeopleList, usePeopleSearch } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { useMemberId } from '../../stores/session'
import { PersonAvatar } from '../people/person-avatar'
import { useSettledText } from '../people/search'
import { postStrings } from './strings'

const maxChoices = 8

/** Where an edit ended. Keyboards report the caret before or after the text, each in its own way. */
function caretAfter(before: string, after: string): number {
  let start = 0
  while (start < before.length && before[start] === after[start]) start++
  let end = after.length
  const shift = before.length - after.length
  while (end > start && end + shift > start && after[end - 1] === before[end + shift - 1]) end--
  return end
}

function Choice({ id, onPick }: { id: string; onPick(handle: string): void }): ReactNode {
  const t = useStrings(postStrings)
  const person = useMember(id)
  if (!person) return null
  const { displayName: name, handle } = person
  return (
    <Touch aria-label={t('mentionOf', { name, handle })} onPress={() => onPick(handle)}>
      <Row gap={8} padding={6} paddingRight={14} borderRadius={24} backgroundColor='$control'>
        <PersonAvatar person={person} size={34} />
        <Column maxWidth={150}>
          <Text kind='captionStrong' numberOfLines={1}>
            {name}
          </Text>
          <Text kind='small' tone='muted' numberOfLines={1}>{`@${handle}`}</Text>
        </Column>
      </Row>
    </Touch>
  )
}

function Choices({ typed, onPick }: { typed: string; onPick(handle: string): void }): ReactNode {
  const settled = useSettledText(typed)
  const followed = usePeopleList(useMemberId(), 'following', '')
  const found = usePeopleSearch(settled, { keepsPrevious: true })
  const { items } = settled ? found : followed
  if (items.length === 0) return null
  return (
    <ChipStrip>
      {items.slice(0, maxChoices).map(({ id }) => (
        <Choice key={id} id={id} onPick={onPick} />
      ))}
    </ChipStrip>
  )
}

interface Completion {
  /** Give it to the input. */
  ref: RefObject<TextInput | null>
  /** Members for the handle that is being typed. Draw them just above the keyboard. */
  choices: ReactNode
}

export function useMentionChoices(text: string, onChange: (text: string) => void): Completion {
  const ref = useRef<TextInput>(null)
  const [last, setLast] = useState<{ text: string; span?: MentionSpan }>({
    text: text.replace(/@$/, ''),
  })
  if (last.text !== text) setLast({ text, span: findMentionAt(text, caretAfter(last.text, text)) })
  const { span } = last
  if (!span) return { ref, choices: null }

  function pick(handle: string): void {
    if (!span) return
    const completed = `${text.slice(0, span.start)}@${handle} ${text.slice(span.end).replace(/^ /, '')}`
    onChange(completed)
    setLast({ text: completed })
    ref.current?.focus()
  }
  return { ref, choices: <Choices typed={span.handle} onPick={pick} /> }
}
