import type { Person } from '@snp/contract'
import { Avatar } from '@snp/ui'
import { type ReactNode, useMemo } from 'react'
import { pictureSource } from '../../services/media/addresses'

export function PersonAvatar({ person, size = 44 }: { person: Person; size?: number }): ReactNode {
  const { id, displayName, avatarUrl } = person
  const source = useMemo(
    () => (avatarUrl ? pictureSource(avatarUrl, size) : null),
    [avatarUrl, size],
  )
  return <Avatar name={displayName} seed={id} source={source} size={size} />
}
