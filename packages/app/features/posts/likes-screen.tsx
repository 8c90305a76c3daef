import { postRoutes } from '@snp/contract'
import { EmptyState } from '@snp/ui'
import Heart from 'lucide-react-native/icons/heart'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { call } from '../../services/http'
import { PeoplePage } from './people-page'
import { postStrings } from './strings'

export function LikesScreen({ route: { params } }: RouteProps<'Likes'>): ReactNode {
  const t = useStrings(postStrings)
  return (
    <PeoplePage
      title={t('likes')}
      queryKey={['likers', params.id]}
      read={(cursor) => call(postRoutes.likers, { params, query: { cursor } })}
      empty={<EmptyState icon={Heart} title={t('noLikes')} />}
    />
  )
}
