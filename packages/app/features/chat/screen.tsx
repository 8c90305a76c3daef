import { Button, EmptyState } from '@snp/ui'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { PagedList } from '../../components/paged-list'
import { TabPage } from '../../components/tab-page'
import { type Outgoing, useOutbox } from '../../data/chat-outbox'
import type { ConversationEntry } from '../../data/conversations'
import { useConversations } from '../../data/conversations'
import type { Entry } from '../../data/core/overlays'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { ConversationRow, WaitingRow } from './conversation-row'
import { chatStrings } from './strings'

/** Each member who has a waiting message but no row, newest first. */
function unlisted(waiting: Outgoing[], rows: ConversationEntry[]): Entry[] {
  const ids = new Set(waiting.map(({ recipientId }) => recipientId))
  for (const { id } of rows) ids.delete(id)
  return [...ids].reverse().map((id) => ({ id, needs: [] }))
}

export function ChatsScreen(): ReactNode {
  const t = useStrings(chatStrings)
  const list = useConversations()
  const waiting = unlisted(useOutbox().items, list.items)
  return (
    <TabPage tab='Chats' layout='list'>
      <PagedList<ConversationEntry | Entry>
        list={list}
        items={[...waiting, ...list.items]}
        renderItem={({ item }) =>
          'lastMessage' in item ? (
            <ConversationRow conversation={item} />
          ) : (
            <WaitingRow recipientId={item.id} />
          )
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
