import { type Interest, interestLabels } from '@snp/contract'
import { Button, EmptyState, SectionLabel } from '@snp/ui'
import Compass from 'lucide-react-native/icons/compass'
import { type ReactNode, useEffect } from 'react'
import { PagedList } from '../../components/paged-list'
import { useSuggestions } from '../../data/people'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { isRefusedWith } from '../../services/http'
import { SuggestionCard } from './card'
import { discoverStrings } from './strings'

interface SuggestionsProps {
  interest?: Interest
  above: ReactNode
}

export function Suggestions({ interest, above }: SuggestionsProps): ReactNode {
  const t = useStrings(discoverStrings)
  const language = useLanguage()
  const list = useSuggestions(interest)
  const label = interest
    ? t('byInterest', { interest: interestLabels[interest][language] })
    : t('suggested')
  const hasExpired = isRefusedWith(list.error, 'suggestions_expired')

  // The server has dropped this order, so asking for its next page again could never work.
  useEffect(() => {
    if (hasExpired) void list.refresh()
  }, [hasExpired])

  return (
    <PagedList
      list={list}
      renderItem={({ item }) => <SuggestionCard card={item} />}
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
