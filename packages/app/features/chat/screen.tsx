import { Button, EmptyState } from '@snp/ui'
import { useInfiniteQuery } from '@tanstack/react-query'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { PagedList } from '../../components/paged-list'
import { TabPage } from '../../components/tab-page'
import { useStrings } from '../../i18n/strings'
import { goToTab } from '../../navigation/go'
import { ConversationRow } from './conversation-row'
import { conversationsQuery } from './conversations'
import { chatStrings } from './strings'

export function ChatsScreen(): ReactNode {
  const t = useStrings(chatStrings)
  return (
    <TabPage tab='Chats' layout='list'>
      <PagedList
        query={useInfiniteQuery(conversationsQuery)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={
          <EmptyState icon={MessageCircle} title={t('noChats')} body={t('noChatsHelp')}>
            <Button label={t('findPeople')} isSmall onPress={() => goToTab('Discover')} />
          </EmptyState>
        }
      />
    </TabPage>
  )
}
