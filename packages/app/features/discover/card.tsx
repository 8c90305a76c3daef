import { interestLabels, type Person } from '@snp/contract'
import {
  Button,
  Chip,
  Column,
  IconButton,
  Meta,
  metrics,
  Notice,
  Row,
  SwipeRow,
  Text,
  Touch,
  useAppWidth,
} from '@snp/ui'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Sparkles from 'lucide-react-native/icons/sparkles'
import UserCheck from 'lucide-react-native/icons/user-check'
import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { MediaImage } from '../../components/media-image'
import { FollowButton } from '../../components/people/follow-button'
import { interestHues } from '../../components/people/interest-hues'
import { interestIcons } from '../../components/people/interest-icons'
import { PersonRow } from '../../components/people/person-row'
import { peopleStrings } from '../../components/people/strings'
import { isGone } from '../../data/core/presence'
import { useStored } from '../../data/core/tables'
import { type SuggestionEntry, setDismissed, useIsDismissed } from '../../data/discovery'
import { useMember } from '../../data/members'
import type { CardEntry } from '../../data/people'
import { useIsLocked, useRelation } from '../../data/relations'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { discoverStrings } from './strings'

const maxChips = 3
const picturesAcross = 3
const pictureGap = 4
/** The card's padding and its border. */
const inset = 13

export function SharedInterests({ card }: { card: CardEntry }): ReactNode {
  const language = useLanguage()
  const extra = card.sharedInterests.length - maxChips
  return (
    <Row flex={1} flexWrap='wrap' gap={6}>
      {card.sharedInterests.slice(0, maxChips).map((interest) => (
        <Chip
          key={interest}
          label={interestLabels[interest][language]}
          icon={interestIcons[interest]}
          hue={interestHues[interest]}
        />
      ))}
      {extra > 0 && <Chip label={`+${extra}`} />}
    </Row>
  )
}

/** The closest thing that the member has in common with the viewer. */
function Reason({ card }: { card: CardEntry }): ReactNode {
  const t = useStrings(discoverStrings)
  const people = useStrings(peopleStrings)
  const { followsYou } = useRelation(card.id)
  const { mutualFriendCount, sharedInterests } = card
  if (followsYou) return <Meta icon={UserCheck} text={people('followsYou')} />
  if (mutualFriendCount > 0)
    return <Meta icon={Users} text={people('mutual', { count: mutualFriendCount })} />
  const count = sharedInterests.length
  return <Meta icon={Sparkles} text={count > 0 ? t('shared', { count }) : t('noneShared')} />
}

function Pictures({ card, person }: { card: SuggestionEntry; person: Person }): ReactNode {
  const t = useStrings(discoverStrings)
  const size =
    (useAppWidth() - 2 * (metrics.gutter + inset) + pictureGap) / picturesAcross - pictureGap
  const pictures = useStored(() => card.pictures.filter(({ postId }) => !isGone(postId)))
  if (useIsLocked(card.id) || pictures.length === 0) return null
  return (
    <Row gap={pictureGap} paddingTop={8} paddingBottom={4}>
      {pictures.map(({ postId, media }) => (
        <Touch
          key={media.key}
          aria-label={t('postBy', { name: person.displayName })}
          onPress={() => go('Post', { id: postId })}
        >
          <MediaImage media={media} width={size} height={size} radius={10} />
        </Touch>
      ))}
    </Row>
  )
}

/** A suggested member: who they are, why they are suggested, and what they post. */
export function SuggestionCard({ card }: { card: SuggestionEntry }): ReactNode {
  const t = useStrings(discoverStrings)
  const person = useMember(card.id)
  const isDismissed = useIsDismissed(card.id)
  if (!person) return null
  const name = person.displayName
  const dismiss = (): unknown => setDismissed(person.id, true)
  if (isDismissed) {
    return (
      <Column paddingVertical={6}>
        <Notice
          icon={EyeOff}
          text={t('dismissed', { name })}
          action={
            <Button
              label={t('undo')}
              kind='link'
              isSmall
              onPress={() => setDismissed(person.id, false)}
            />
          }
        />
      </Column>
    )
  }
  return (
    <SwipeRow icon={EyeOff} onSwipe={dismiss}>
      <Column
        marginBottom={10}
        paddingTop={3}
        paddingBottom={6}
        paddingHorizontal={inset - 1}
        borderRadius={22}
        borderWidth={1}
        borderColor='$line'
        backgroundColor='$sheet'
      >
        <PersonRow
          entry={card}
          detail={<Reason card={card} />}
          action={() => <FollowButton person={person} />}
        />
        {card.bio !== '' && (
          <Text kind='caption' numberOfLines={1}>
            {card.bio.replace(/\s+/g, ' ')}
          </Text>
        )}
        {/* The interests stand beside a single picture, and under several. */}
        <Row flexWrap='wrap' columnGap={12}>
          <Pictures card={card} person={person} />
          <Row flexGrow={1} flexBasis={160} paddingVertical={3} marginRight={-8}>
            <SharedInterests card={card} />
            <IconButton icon={X} tone='muted' label={t('dismiss', { name })} onPress={dismiss} />
          </Row>
        </Row>
      </Column>
    </SwipeRow>
  )
}
