import { EmptyState } from '@snp/ui'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useRelation } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { peopleStrings } from './strings'

/** In place of a private account's posts or lists. */
export function Locked({ id }: { id: string }): ReactNode {
  const t = useStrings(peopleStrings)
  const { isRequested } = useRelation(id)
  return (
    <EmptyState
      icon={Lock}
      title={t('locked')}
      body={t(isRequested ? 'lockedAsked' : 'lockedHelp')}
    />
  )
}
