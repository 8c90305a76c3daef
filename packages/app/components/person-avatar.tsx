import type { Person } from '@snp/contract'
import { Avatar } from '@snp/ui'
import { type ReactNode, useMemo } from 'react'
import { requestHeaders, serverUrl } from '../services/http'

export function PersonAvatar({ person, size }: { person: Person; size?: number }): ReactNode {
  const { id, displayName, avatarUrl } = person
  const source = useMemo(
    () => (avatarUrl ? { uri: serverUrl + avatarUrl, headers: requestHeaders() } : null),
    [avatarUrl],
  )
  return <Avatar name={displayName} seed={id} source={source} size={size} />
}
