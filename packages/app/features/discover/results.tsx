import { Column, RowsSkeleton } from '@snp/ui'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { PagedList } from '../../components/paged-list'
import { go } from '../../navigation/go'
import { FollowButton } from '../people/follow-button'
import { PersonRow } from '../people/person-row'
import { NoMatch } from '../people/search'
import { SharedInterests } from './card'
import { useSearch } from './queries'
import { rememberSearch } from './recent'

export function SearchResults({ text }: { text: string }): ReactNode {
  const query = useSearch(text)

  function open(id: string): void {
    rememberSearch(text)
    Keyboard.dismiss()
    go('Profile', { id })
  }

  return (
    <PagedList
      query={query}
      keyExtractor={(person) => person.id}
      renderItem={({ item: person }) => (
        <Column paddingBottom={person.sharedInterests.length > 0 ? 8 : 0}>
          <PersonRow
            person={person}
            action={<FollowButton person={person} />}
            onPress={() => open(person.id)}
          />
          <SharedInterests person={person} />
        </Column>
      )}
      empty={query.isPlaceholderData ? <RowsSkeleton /> : <NoMatch text={text} />}
    />
  )
}
