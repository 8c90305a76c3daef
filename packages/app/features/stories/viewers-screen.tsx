import { storyRoutes } from '@snp/contract'
import { EmptyState, Meta } from '@snp/ui'
import Eye from 'lucide-react-native/icons/eye'
import type { ReactNode } from 'react'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { call } from '../../services/http'
import { PeoplePage } from '../posts/people-page'
import { storyStrings } from './strings'

export function StoryViewersScreen({ route: { params } }: RouteProps<'StoryViewers'>): ReactNode {
  const t = useStrings(storyStrings)
  return (
    <PeoplePage
      title={t('viewers')}
      queryKey={['story-viewers', params.id]}
      read={(cursor) => call(storyRoutes.viewers, { params, query: { cursor } })}
      empty={<EmptyState icon={Eye} title={t('noViewers')} />}
      trailing={({ seenAt }) => <Meta text={formatAge(seenAt)} />}
    />
  )
}
