import { EmptyState, Meta } from '@snp/ui'
import Eye from 'lucide-react-native/icons/eye'
import type { ReactNode } from 'react'
import { PeoplePage } from '../../components/people/people-page'
import { useStoryViewers } from '../../data/stories'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { storyStrings } from './strings'

export function StoryViewersScreen({ route: { params } }: RouteProps<'StoryViewers'>): ReactNode {
  const t = useStrings(storyStrings)
  return (
    <PeoplePage
      title={t('viewers')}
      list={useStoryViewers(params.id)}
      empty={<EmptyState icon={Eye} title={t('noViewers')} />}
      trailing={({ seenAt }) => <Meta text={formatAge(seenAt)} />}
    />
  )
}
