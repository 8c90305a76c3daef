import { Column } from '@snp/ui'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { PagedList } from '../../components/paged-list'
import { FollowButton } from '../../components/people/follow-button'
import { PersonRow } from '../../components/people/person-row'
import { NoMatch } from '../../components/people/search'
import { usePeopleSearch } from '../../data/people'
import { go } from '../../navigation/go'
import { SharedInterests } from './card'
import { rememberSearch } from './recent'

export function SearchResults({ text }: { text: string }): ReactNode {
  const list = usePeopleSearch(text, { keepsPrevious: true })

  function open(id: string): void {
    rememberSearch(text)
    Keyboard.dismiss()
    go('Profile', { id })
  }

  return (
    <PagedList
      list={list}
      renderItem={({ item }) => (
        <Column paddingBottom={item.sharedInterests.length > 0 ? 8 : 0}>
          <PersonRow
            entry={item}
            action={(person) => <FollowButton person={person} />}
            onPress={() => open(item.id)}
          />
          <SharedInterests card={item} />
        </Column>
      )}
      empty={<NoMatch text={text} />}
    />
  )
}
