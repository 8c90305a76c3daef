import type { Person } from '@snp/contract'
import { Button, IconButton } from '@snp/ui'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import UserCheck from 'lucide-react-native/icons/user-check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'
import { setFollowing, useRelation } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { useMemberId } from '../../stores/session'
import { askToUnfollow } from './actions'
import { peopleStrings } from './strings'

interface FollowButtonProps {
  person: Person
  /** `wide` is a profile's main button; `icon` leaves a narrow row's room to the name. */
  shape?: 'wide' | 'icon'
}

export function FollowButton({ person, shape }: FollowButtonProps): ReactNode {
  const t = useStrings(peopleStrings)
  const { isFollowing, followsYou, isRequested, isPrivate } = useRelation(person.id)
  if (useMemberId() === person.id) return null
  const isOn = isFollowing || isRequested
  const whenOff = isRequested ? 'requested' : followsYou ? 'followBack' : 'follow'
  const label = t(isFollowing ? (followsYou ? 'friends' : 'isFollowing') : whenOff)
  const spokenLabel = t('withName', { action: label, name: person.displayName })

  function toggle(): unknown {
    // Ask first in these two cases: following again would not quietly undo the tap.
    if (isFollowing && followsYou) return askToUnfollow(person, 'endFriendship')
    if (isFollowing && isPrivate) return askToUnfollow(person, 'leavePrivate')
    return setFollowing(person.id, !isOn)
  }

  if (shape === 'icon') {
    const icon = isFollowing ? UserCheck : isRequested ? Clock : UserPlus
    return <IconButton icon={icon} label={spokenLabel} isSoft={!isOn} onPress={toggle} />
  }
  return (
    <Button
      label={label}
      spokenLabel={spokenLabel}
      kind={isOn ? 'secondary' : shape === 'wide' ? 'primary' : 'soft'}
      icon={isFollowing ? Check : undefined}
      isSmall
      isWide={shape === 'wide'}
      onPress={toggle}
    />
  )
}
