import { type Interest, interestLabels } from '@snp/contract'
import { Button, EmptyState, SectionLabel } from '@snp/ui'
import Compass from 'lucide-react-native/icons/compass'
import { type ReactNode, useEffect } from 'react'
import { PagedList } from '../../components/paged-list'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { itemsOf } from '../../provider/query/pages'
import { isRefusedWith } from '../../services/http'
import { SuggestionCard } from './card'
import { useDismissed, useSuggestions } from './queries'
import { discoverStrings } from './strings'

interface SuggestionsProps {
  interest?: Interest
  above: ReactNode
}

export function Suggestions({ interest, above }: SuggestionsProps): ReactNode {
  const t = useStrings(discoverStrings)
  const language = useLanguage()
  const query = useSuggestions(interest)
  const dismissed = useDismissed()
  const label = interest
    ? t('byInterest', { interest: interestLabels[interest][language] })
    : t('suggested')
  const hasExpired = isRefusedWith(query.error, 'suggestions_expired')

  // The server has dropped this order, so asking for its next page again could never work.
  useEffect(() => {
    if (hasExpired) void query.refetch()
  }, [hasExpired])

  return (
    <PagedList
      query={query}
      items={itemsOf(query.data).filter(({ id }) => !dismissed[id])}
      keyExtractor={(person) => person.id}
      renderItem={({ item }) => <SuggestionCard person={item} />}
      ListHeaderComponent={
        <>
          {above}
          <SectionLabel label={label} />
        </>
      }
      empty={
        <EmptyState icon={Compass} title={t('allSeen')} body={t('allSeenHelp')}>
          <Button
            label={t('editInterests')}
            kind='secondary'
            isSmall
            onPress={() => go('EditProfile')}
          />
        </EmptyState>
      }
    />
  )
}
