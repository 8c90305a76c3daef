import { Button, Column, EmptyState } from '@snp/ui'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactElement, ReactNode } from 'react'
import { PagedList } from '../../components/paged-list'
import type { List } from '../../data/core/lists'
import type { SuggestionEntry } from '../../data/discovery'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { SuggestionCard } from './card'
import { discoverStrings } from './strings'

interface SuggestionsProps {
  list: List<SuggestionEntry>
  /** Scrolls with the list, above it. */
  children: ReactNode
}

export function Suggestions({ list, children }: SuggestionsProps): ReactElement {
  const t = useStrings(discoverStrings)
  return (
    <PagedList
      list={list}
      renderItem={({ item }) => <SuggestionCard card={item} />}
      ListHeaderComponent={<Column gap={4}>{children}</Column>}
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
