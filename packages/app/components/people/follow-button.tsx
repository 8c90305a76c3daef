import type { Person } from '@snp/contract'
import { Button } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { setFollowing, useRelation } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { useMemberId } from '../../stores/session'
import { peopleStrings } from './strings'

interface FollowButtonProps {
  person: Person
  /** As a screen's main action, rather than at the end of a row. */
  isLarge?: boolean
}

export function FollowButton({ person, isLarge }: FollowButtonProps): ReactNode {
  const t = useStrings(peopleStrings)
  const { isFollowing, followsYou } = useRelation(person.id)
  if (useMemberId() === person.id) return null
  const label = isFollowing
    ? t(followsYou ? 'friends' : 'isFollowing')
    : t(followsYou ? 'followBack' : 'follow')
  return (
    <Button
      label={label}
      spokenLabel={t('withName', { action: label, name: person.displayName })}
      kind={isFollowing ? 'secondary' : 'primary'}
      icon={isFollowing ? Check : undefined}
      isSmall={!isLarge}
      isWide={isLarge}
      onPress={() => setFollowing(person.id, !isFollowing)}
    />
  )
}
