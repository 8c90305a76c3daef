import { EmptyState } from '@snp/ui'
import Heart from 'lucide-react-native/icons/heart'
import type { ReactNode } from 'react'
import { PeoplePage } from '../../components/people/people-page'
import { postStrings } from '../../components/posts/strings'
import { useLikers } from '../../data/posts'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'

export function LikesScreen({ route: { params } }: RouteProps<'Likes'>): ReactNode {
  const t = useStrings(postStrings)
  return (
    <PeoplePage
      title={t('likes')}
      list={useLikers(params.id)}
      empty={<EmptyState icon={Heart} title={t('noLikes')} />}
    />
  )
}
