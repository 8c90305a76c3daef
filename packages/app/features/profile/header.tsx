import type { Person, Profile } from '@snp/contract'
import { Cloth, Column, hueOf, Meta, Notice, Row, Text, Touch, useIsShortScreen } from '@snp/ui'
import Lock from 'lucide-react-native/icons/lock'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'
import { InterestLinks } from '../../components/people/interest-links'
import { PersonAvatar } from '../../components/people/person-avatar'
import { RequestAnswer } from '../../components/people/request-answer'
import { peopleStrings } from '../../components/people/strings'
import { useMe } from '../../data/me'
import { useRelation } from '../../data/relations'
import { formatCount } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useMemberId } from '../../stores/session'
import { OtherActions, OwnActions } from './actions'
import { BetweenYou } from './between-you'
import { profileStrings } from './strings'

const bioLines = 3
/** A bio longer than this may not fit those lines on a small phone. */
const shortBio = 90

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
    <Row flexWrap='wrap' columnGap={18}>
      {counts.map(([list, count]) => (
        <Touch
          key={list}
          aria-label={`${formatCount(count)} ${t(list, { count })}`}
          onPress={() => go('PeopleList', { id: profile.id, list })}
        >
          <Text kind='caption' tone='muted'>
            <Text kind='heading'>{formatCount(count)}</Text> {t(list, { count })}
          </Text>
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
      <Meta icon={Users} text={count > mutualFriends.length ? `${text}…` : text} />
    </Touch>
  )
}

/** Blank lines are dropped, and a long bio opens on a tap, so that the pictures stay in sight. */
function Bio({ bio }: { bio: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const text = bio.replace(/\s*[\n\u2028\u2029]\s*/g, '\n')
  if (!text) return null
  if (text.length <= shortBio && text.split('\n').length <= bioLines) {
    return (
      <Text userSelect='text' paddingTop={8}>
        {text}
      </Text>
    )
  }
  return (
    <Touch aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
      <Text numberOfLines={isOpen ? undefined : bioLines} paddingTop={8}>
        {text}
      </Text>
    </Touch>
  )
}

function Identity({
  profile,
}: {
  profile: Person & Pick<Profile, 'bio' | 'isPrivate'>
}): ReactNode {
  const t = useStrings(profileStrings)
  const people = useStrings(peopleStrings)
  const { isFriend, followsYou, mutesPosts, mutesStories } = useRelation(profile.id)
  const isShort = useIsShortScreen()
  const facts = [
    followsYou && !isFriend && people('followsYou'),
    profile.isPrivate && t('private'),
    (mutesPosts || mutesStories) && t('muted'),
  ].filter(Boolean)
  return (
    <>
      <Column
        height={isShort ? 64 : 104}
        borderRadius={22}
        overflow='hidden'
        backgroundColor={hueOf(profile.id)}
      >
        <Cloth seed={profile.id} />
      </Column>
      <Column
        alignSelf='flex-start'
        marginTop={-46}
        marginLeft={12}
        padding={4}
        borderRadius={44}
        backgroundColor='$background'
      >
        <PersonAvatar person={profile} size={72} />
      </Column>
      <Column gap={1} paddingTop={2}>
        <Text kind={isShort ? 'heading' : 'title'}>{profile.displayName}</Text>
        <Text kind='caption' tone='muted'>
          @{profile.handle}
        </Text>
        {facts.length > 0 && (
          <Meta
            icon={profile.isPrivate ? Lock : undefined}
            tone='accent'
            lines={2}
            text={facts.join(' · ')}
          />
        )}
      </Column>
      <Bio bio={profile.bio} />
    </>
  )
}

/** One's own profile until its counts have loaded, so that Settings can be reached offline. */
export function OwnHeader(): ReactNode {
  return (
    <Column gap={8}>
      <Identity profile={useMe()} />
      <OwnActions />
    </Column>
  )
}

/** Everything on a profile above its posts. */
export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const isMine = useMemberId() === profile.id
  const { asksYou } = useRelation(profile.id)
  return (
    <Column paddingBottom={6}>
      {asksYou && (
        <Column paddingBottom={12}>
          <Notice icon={UserPlus} text={t('asksYou')} action={<RequestAnswer person={profile} />} />
        </Column>
      )}
      <Identity profile={profile} />
      <Counts profile={profile} />
      {isMine ? <OwnActions /> : <OtherActions profile={profile} />}
      {!isMine && <BetweenYou id={profile.id} />}
      <InterestLinks
        shared={isMine ? profile.interests : profile.sharedInterests}
        others={profile.interests}
      />
      <MutualFriends profile={profile} />
    </Column>
  )
}
