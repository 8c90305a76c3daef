import type { Person } from '@snp/contract'
import { ListRow } from '@snp/ui'
import type { ReactNode } from 'react'
import { useMember } from '../../data/members'
import { useRelation } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { PersonAvatar } from './person-avatar'
import { peopleStrings } from './strings'

interface PersonRowProps {
  entry: { id: string; mutualFriendCount?: number }
  /** Such as a `FollowButton`. */
  action?(person: Person): ReactNode
  /** In place of the handle and the tie. */
  detail?: ReactNode
  /** In place of opening the profile. */
  onPress?(): void
}

/** A member in any list: name, handle, and their closest tie to the viewer. */
export function PersonRow({ entry, action, detail, onPress }: PersonRowProps): ReactNode {
  const t = useStrings(peopleStrings)
  const { isFriend, followsYou } = useRelation(entry.id)
  const person = useMember(entry.id)
  if (!person) return null
  const count = entry.mutualFriendCount ?? 0
  const tie = [
    isFriend && t('friend'),
    followsYou && t('followsYou'),
    count > 0 && t('mutual', { count }),
  ].find(Boolean)
  return (
    <ListRow
      title={person.displayName}
      titleLines={2}
      detail={detail ?? [`@${person.handle}`, tie].filter(Boolean).join(' · ')}
      leading={<PersonAvatar person={person} />}
      action={action?.(person)}
      onPress={onPress ?? (() => go('Profile', { id: person.id }))}
    />
  )
}
