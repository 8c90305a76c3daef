import { EmptyState } from '@snp/ui'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PersonRow } from '../../components/people/person-row'
import { RequestAnswer } from '../../components/people/request-answer'
import { peopleStrings } from '../../components/people/strings'
import { useFollowRequests } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import { privacyStrings } from './strings'

export function FollowRequestsScreen(): ReactNode {
  const t = useStrings(privacyStrings)
  const people = useStrings(peopleStrings)
  return (
    <Page title={people('requests')} layout='list'>
      <PagedList
        list={useFollowRequests()}
        renderItem={({ item }) => (
          <PersonRow entry={item} action={(person) => <RequestAnswer person={person} />} />
        )}
        empty={<EmptyState icon={UserPlus} title={t('noRequests')} body={t('noRequestsHelp')} />}
      />
    </Page>
  )
}
