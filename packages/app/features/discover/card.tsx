import { interestLabels, type PersonCard } from '@snp/contract'
import { Chip, IconButton, Meta, Row, SwipeRow } from '@snp/ui'
import EyeOff from 'lucide-react-native/icons/eye-off'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useLanguage, useStrings } from '../../i18n/strings'
import { FollowButton } from '../people/follow-button'
import { PersonRow } from '../people/person-row'
import { dismiss } from './queries'
import { discoverStrings } from './strings'

const maxChips = 3
/** The avatar and its gap, so that the chips line up with the name. */
const indent = 56

export function SharedInterests({ person }: { person: PersonCard }): ReactNode {
  const language = useLanguage()
  const extra = person.sharedInterests.length - maxChips
  return (
    <Row flexShrink={1} flexWrap='wrap' gap={6} marginLeft={indent}>
      {person.sharedInterests.slice(0, maxChips).map((interest) => (
        <Chip key={interest} label={interestLabels[interest][language]} />
      ))}
      {extra > 0 && <Chip label={`+${extra}`} />}
    </Row>
  )
}

/** A suggested member, with why they are suggested. */
export function SuggestionCard({ person }: { person: PersonCard }): ReactNode {
  const t = useStrings(discoverStrings)
  return (
    <SwipeRow icon={EyeOff} onSwipe={() => dismiss(person.id)}>
      <PersonRow person={person} isSuggested action={<FollowButton person={person} />} />
      <Row marginTop={-6} paddingBottom={4}>
        <Row flex={1}>
          <SharedInterests person={person} />
          {person.sharedInterests.length === 0 && <Meta text={t('noneShared')} />}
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
