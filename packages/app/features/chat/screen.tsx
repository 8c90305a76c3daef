import type { Conversation } from '@snp/contract'
import { Button, EmptyState } from '@snp/ui'
import { useInfiniteQuery } from '@tanstack/react-query'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { PagedList } from '../../components/paged-list'
import { TabPage } from '../../components/tab-page'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { itemsOf } from '../../provider/query/pages'
import { ConversationRow, WaitingRow } from './conversation-row'
import { conversationsQuery } from './conversations'
import { type Outgoing, useOutbox } from './outbox/store'
import { chatStrings } from './strings'

/** One waiting message for each member who has no row, newest first. */
function unlisted(waiting: Outgoing[], rows: Conversation[]): Outgoing[] {
  const byRecipient = new Map(waiting.map((item) => [item.recipientId, item]))
  for (const { peer } of rows) byRecipient.delete(peer.id)
  return [...byRecipient.values()].reverse()
}

export function ChatsScreen(): ReactNode {
  const t = useStrings(chatStrings)
  const query = useInfiniteQuery(conversationsQuery)
  const rows = itemsOf(query.data)
  const waiting = unlisted(useOutbox().items, rows)
  return (
    <TabPage tab='Chats' layout='list'>
      <PagedList<Conversation | Outgoing>
        query={query}
        items={[...waiting, ...rows]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'peer' in item ? <ConversationRow conversation={item} /> : <WaitingRow item={item} />
        }
        empty={
          <EmptyState icon={MessageCircle} title={t('noChats')} body={t('noChatsHelp')}>
            <Button label={t('findPeople')} isSmall onPress={() => goToTab('Discover')} />
          </EmptyState>
        }
      />
    </TabPage>
  )
}
