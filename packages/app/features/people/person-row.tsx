import type { Person, PersonCard } from '@snp/contract'
import { ListRow } from '@snp/ui'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/person-avatar'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useRelation } from './relations'
import { peopleStrings } from './strings'

interface PersonRowProps {
  person: Person & Partial<PersonCard>
  /** Such as a `FollowButton`. */
  action?: ReactNode
  /** Puts the tie before the handle, since a narrow row cuts the end of that line. */
  isSuggested?: boolean
  /** In place of opening the profile. */
  onPress?(): void
}

/** A member in any list: name, handle, and their closest tie to the viewer. */
export function PersonRow({ person, action, isSuggested, onPress }: PersonRowProps): ReactNode {
  const t = useStrings(peopleStrings)
  const { isFriend, followsYou } = useRelation(person)
  const count = person.mutualFriendCount ?? 0
  const tie = [
    isFriend && t('friend'),
    followsYou && t('followsYou'),
    count > 0 && t('mutual', { count }),
  ].find(Boolean)
  const facts = [`@${person.handle}`, tie].filter(Boolean)
  return (
    <ListRow
      title={person.displayName}
      detail={(isSuggested ? facts.reverse() : facts).join(' · ')}
      leading={<PersonAvatar person={person} />}
      action={action}
      onPress={onPress ?? (() => go('Profile', { id: person.id }))}
    />
  )
}
