import { IconDisc, ListRow } from '@snp/ui'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { PagedList } from '../../components/paged-list'
import { TabPage } from '../../components/tab-page'
import { useConversations } from '../../data/conversations'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useChats } from './chats'
import { ConversationRow } from './conversation-row'
import { FriendsToGreet } from './friends'
import { chatStrings } from './strings'

export function ChatsScreen(): ReactNode {
  const t = useStrings(chatStrings)
  const conversations = useConversations()
  const chats = useChats(conversations)
  return (
    <TabPage tab='Chats' layout='list'>
      <PagedList
        list={{ ...conversations, items: chats, data: conversations.data && chats }}
        renderItem={({ item }) => <ConversationRow chat={item} />}
        ListHeaderComponent={
          <ListRow
            title={t('newChat')}
            tone='accent'
            leading={<IconDisc of={Plus} tone='accent' />}
            onPress={() => go('NewChat')}
          />
        }
        empty={<FriendsToGreet />}
      />
    </TabPage>
  )
}
