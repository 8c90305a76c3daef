import { Button, Column, Row, SectionLabel, Text, Touch } from '@snp/ui'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { type ReactNode, useState } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import { isGone } from '../../data/core/presence'
import { useStored } from '../../data/core/tables'
import { type SuggestionEntry, useDismissed } from '../../data/discovery'
import { useMember } from '../../data/members'
import { useProfile } from '../../data/people'
import { relationWith, setFollowing } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { go, goToTab } from '../../navigation/go'
import { useMemberId } from '../../stores/session'
import { discoverStrings } from './strings'

const starterCount = 5

/** The best suggestions that can fill a feed at once: no private accounts, and those with pictures first. */
function chooseStarters(suggestions: SuggestionEntry[]): string[] {
  const open = suggestions.filter(({ id }) => !relationWith(id).isPrivate)
  const posting = open.filter(({ pictures }) => pictures.length > 0)
  return [...new Set([...posting, ...open])].slice(0, starterCount).map(({ id }) => id)
}

function Starter({ id }: { id: string }): ReactNode {
  const person = useMember(id)
  if (!person) return null
  return (
    <Touch
      aria-label={person.displayName}
      style={{ width: '20%', alignItems: 'center', gap: 4 }}
      onPress={() => go('Profile', { id })}
    >
      <PersonAvatar person={person} size={52} />
      <Text kind='small' tone='muted' numberOfLines={1} maxWidth='96%'>
        {person.displayName.split(' ')[0]}
      </Text>
    </Touch>
  )
}

/** For a member who follows almost nobody: five people in one tap, and then the way to her feed. */
export function Starters({ suggestions }: { suggestions: SuggestionEntry[] }): ReactNode {
  const t = useStrings(discoverStrings)
  const followingCount = useProfile(useMemberId()).data?.followingCount ?? starterCount
  const dismissed = useDismissed()
  // Once tapped, the same five stay, though they are no longer suggested.
  const [tappedIds, setTappedIds] = useState<string[]>()
  const [isSaving, setIsSaving] = useState(false)
  const offered =
    followingCount < starterCount ? suggestions.filter(({ id }) => !dismissed[id]) : []
  const ids = useStored(() => (tappedIds ?? chooseStarters(offered)).filter((id) => !isGone(id)))
  const left = useStored(() =>
    ids.filter((id) => !relationWith(id).isFollowing && !relationWith(id).isRequested),
  )
  if (ids.length === 0) return null

  async function followAll(): Promise<void> {
    setTappedIds(ids)
    setIsSaving(true)
    await Promise.all(left.map((id) => setFollowing(id, true)))
    setIsSaving(false)
  }

  function openFeed(): void {
    setTappedIds(undefined)
    goToTab('Feed')
  }

  return (
    <Column gap={4} paddingBottom={4}>
      <SectionLabel label={t('starters')} />
      <Row paddingBottom={8} alignItems='flex-start'>
        {ids.map((id) => (
          <Starter key={id} id={id} />
        ))}
      </Row>
      {left.length > 0 ? (
        <Button
          label={t('followAll', { count: left.length })}
          isLoading={isSaving}
          onPress={followAll}
        />
      ) : (
        <Button label={t('seeFeed')} icon={ArrowRight} onPress={openFeed} />
      )}
    </Column>
  )
}
