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
  /** In place of opening the profile. */
  onPress?(): void
}

/** A member in any list: name, handle, and their closest tie to the viewer. */
export function PersonRow({ person, action, onPress }: PersonRowProps): ReactNode {
  const t = useStrings(peopleStrings)
  const { isFriend, followsYou } = useRelation(person)
  const count = person.mutualFriendCount ?? 0
  const tie = [
    isFriend && t('friend'),
    followsYou && t('followsYou'),
    count > 0 && t('mutual', { count }),
  ].find(Boolean)
  return (
    <ListRow
      title={person.displayName}
      // The tie comes first because a narrow row cuts the end of this line.
      detail={tie ? `${tie} · @${person.handle}` : `@${person.handle}`}
      leading={<PersonAvatar person={person} />}
      action={action}
      onPress={onPress ?? (() => go('Profile', { id: person.id }))}
    />
  )
}
