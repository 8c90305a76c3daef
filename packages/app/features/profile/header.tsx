import { interestLabels, type Person, type Profile } from '@snp/contract'
import { Chip, Column, Meta, Row, SectionLabel, Text, Touch } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import Tag from 'lucide-react-native/icons/tag'
import UserCheck from 'lucide-react-native/icons/user-check'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import { peopleStrings } from '../../components/people/strings'
import { useMe } from '../../data/me'
import { useRelation } from '../../data/relations'
import { formatCount } from '../../i18n/format'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useMemberId } from '../../stores/session'
import { OtherActions, OwnActions } from './actions'
import { profileStrings } from './strings'

function Counts({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const now = useRelation(profile.id)
  // The viewer's own tap counts at once, before the profile is read again.
  const gain = (tie: keyof typeof now): number => Number(now[tie]) - Number(profile[tie])
  const counts = [
    ['followers', profile.followerCount + gain('isFollowing')],
    ['following', profile.followingCount + gain('followsYou')],
    ['friends', profile.friendCount + gain('isFriend')],
  ] as const
  return (
    <Row flexWrap='wrap' columnGap={24}>
      {counts.map(([list, count]) => (
        <Touch
          key={list}
          aria-label={`${formatCount(count)} ${t(list, { count })}`}
          onPress={() => go('PeopleList', { id: profile.id, list })}
        >
          <Text kind='heading'>{formatCount(count)}</Text>
          <Meta text={t(list, { count })} />
        </Touch>
      ))}
    </Row>
  )
}

function MutualFriends({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const people = useStrings(peopleStrings)
  const { id, mutualFriends, mutualFriendCount: count } = profile
  if (count === 0) return null
  const names = mutualFriends.map(({ displayName }) => displayName).join(', ')
  const text = t('mutual', { total: people('mutual', { count }), names })
  return (
    <Touch onPress={() => go('PeopleList', { id, list: 'mutual-friends' })}>
      <Meta icon={Users} lines={2} text={count > mutualFriends.length ? `${text}…` : text} />
    </Touch>
  )
}

function Interests({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const language = useLanguage()
  const shared = profile.sharedInterests
  return (
    <Column>
      <SectionLabel
        label={shared.length > 0 ? t('shared', { count: shared.length }) : t('interests')}
      />
      <Row flexWrap='wrap' gap={8}>
        {[...new Set([...shared, ...profile.interests])].map((interest) => (
          <Chip
            key={interest}
            label={interestLabels[interest][language]}
            icon={shared.includes(interest) ? Check : Tag}
            isSelected={shared.includes(interest)}
          />
        ))}
      </Row>
    </Column>
  )
}

function Identity({ profile }: { profile: Person & Pick<Profile, 'bio'> }): ReactNode {
  const people = useStrings(peopleStrings)
  const { isFriend, followsYou } = useRelation(profile.id)
  return (
    <>
      <Row gap={16}>
        <PersonAvatar person={profile} size={80} />
        <Column flex={1} gap={2}>
          <Text kind='heading'>{profile.displayName}</Text>
          <Text tone='muted'>@{profile.handle}</Text>
          {followsYou && (
            <Meta
              icon={isFriend ? Users : UserCheck}
              tone='accent'
              text={people(isFriend ? 'friends' : 'followsYou')}
            />
          )}
        </Column>
      </Row>
      {profile.bio !== '' && <Text userSelect='text'>{profile.bio}</Text>}
    </>
  )
}

/** One's own profile until its counts have loaded, so that Settings can be reached offline. */
export function OwnHeader(): ReactNode {
  return (
    <Column gap={12} paddingBottom={16}>
      <Identity profile={useMe()} />
      <OwnActions />
    </Column>
  )
}

/** Everything on a profile above its posts. */
export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const isMine = useMemberId() === profile.id
  return (
    <Column gap={12} paddingBottom={16}>
      <Identity profile={profile} />
      <Counts profile={profile} />
      <MutualFriends profile={profile} />
      {isMine ? <OwnActions /> : <OtherActions profile={profile} />}
      <Interests profile={profile} />
    </Column>
  )
}
