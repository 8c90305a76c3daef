import { interestLabels } from '@snp/contract'
import { Chip, IconButton, Meta, Row, SwipeRow } from '@snp/ui'
import EyeOff from 'lucide-react-native/icons/eye-off'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { FollowButton } from '../../components/people/follow-button'
import { PersonRow } from '../../components/people/person-row'
import { useMember } from '../../data/members'
import type { CardEntry } from '../../data/people'
import { dismiss } from '../../data/people'
import { useLanguage, useStrings } from '../../i18n/strings'
import { discoverStrings } from './strings'

const maxChips = 3
/** The avatar and its gap, so that the chips line up with the name. */
const indent = 56

export function SharedInterests({ card }: { card: CardEntry }): ReactNode {
  const language = useLanguage()
  const extra = card.sharedInterests.length - maxChips
  return (
    <Row flexShrink={1} flexWrap='wrap' gap={6} marginLeft={indent}>
      {card.sharedInterests.slice(0, maxChips).map((interest) => (
        <Chip key={interest} label={interestLabels[interest][language]} />
      ))}
      {extra > 0 && <Chip label={`+${extra}`} />}
    </Row>
  )
}

/** A suggested member, with why they are suggested. */
export function SuggestionCard({ card }: { card: CardEntry }): ReactNode {
  const t = useStrings(discoverStrings)
  const person = useMember(card.id)
  if (!person) return null
  return (
    <SwipeRow icon={EyeOff} onSwipe={() => dismiss(person.id)}>
      <PersonRow entry={card} isSuggested action={() => <FollowButton person={person} />} />
      <Row marginTop={-6} paddingBottom={4}>
        <Row flex={1}>
          <SharedInterests card={card} />
          {card.sharedInterests.length === 0 && <Meta text={t('noneShared')} />}
        </Row>
        <IconButton
          icon={X}
          tone='muted'
          label={t('dismiss', { name: person.displayName })}
          onPress={() => dismiss(person.id)}
        />
      </Row>
    </SwipeRow>
  )
}
