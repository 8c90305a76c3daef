import { definitionOf, type Page, type Person, type Wallet } from '@snp/contract'
import type { QueryKey } from '@tanstack/react-query'
import { alertsList, unreadAlerts } from '../alerts'
import { conversationsList, unreadChats } from '../conversations'
import type { ListSource, Pages } from '../core/lists'
import type { Entry } from '../core/overlays'
import { feedList } from '../feed'
import { acceptMe } from '../me'
import { acceptMember } from '../members'
import { methodsList } from '../methods'
import { contactsList } from '../payees'
import { storiesList } from '../stories'
import { historyList, underWayList } from '../transactions'
import { acceptWallet } from '../wallet'
import type { SavedRead } from './format'

/** Release 0.1.0 saved whole replies, the member, and the latest likes and captions. */
export const format1Keys = ['queries', 'store/me', 'store/posts']

type Reply = Record<string, unknown>

const newPostFields = {
  canComment: true,
  mentions: [],
  canvas: null,
  price: null,
  isSold: false,
  isSaved: false,
}

/** By the start of the key that each had. */
const lists: Record<string, Pick<ListSource<never, Entry>, 'key' | 'accept'>> = {
  'post-lists feed': feedList,
  stories: storiesList,
  history: historyList,
  'under-way': underWayList,
  methods: methodsList,
  'payees contacts': contactsList,
  'notifications list': alertsList,
  'chat conversations': conversationsList,
}

function toPages(data: Reply | Reply[]): Pages<Reply> {
  if ('pages' in data) return data as unknown as Pages<Reply>
  const page = Array.isArray(data) ? { items: data, nextCursor: null } : data
  return { pages: [page as unknown as Page<Reply>], pageParams: [undefined] }
}

/** A payment then came back whole or not at all. */
function refundsOf({ isRefunded, status, amount }: Reply): Reply {
  const refunded = isRefunded ? amount : 0
  const [reversedAmount, returnedAmount] = status === 'reversed' ? [refunded, 0] : [0, refunded]
  return { reversedAmount, returnedAmount, debt: null }
}

/** Accepts what 0.1.0 saved as if the server had just sent it, at the lowest version. */
export function readFormat1([queries, me, posts]: (string | null)[]): SavedRead[] {
  const latestPosts: Record<string, Reply> = JSON.parse(posts ?? '{}').state?.byId ?? {}
  function addNewFields(_: string, value: Reply | null): unknown {
    if (typeof value?.id !== 'string') return value
    const { id, event, refId, relation } = value
    return {
      version: 0,
      ...value,
      ...('authorId' in value && {
        ...newPostFields,
        ...latestPosts[id],
        followsYou: relation === 'friend',
      }),
      ...('isRefunded' in value && refundsOf(value)),
      ...(typeof event === 'string' && {
        path: definitionOf(event).path.replace('{id}', String(refId)),
      }),
    }
  }

  const saved: { queryKey: QueryKey; state: { data: Reply } }[] =
    JSON.parse(queries ?? '{}', addNewFields).clientState?.queries ?? []
  const dataOf = (name: string): Reply | undefined =>
    saved.find(({ queryKey }) => queryKey[0] === name)?.state.data
  const account = JSON.parse(me ?? '{}', addNewFields).state?.me
  if (account) acceptMe({ mutedKinds: [], ...account, ...dataOf('alert-settings') })
  if (dataOf('wallet')) acceptWallet({ ...(dataOf('wallet') as Wallet), owed: 0 })

  return saved.flatMap(({ queryKey, state: { data } }) => {
    const name = queryKey
      .filter((part) => typeof part === 'string')
      .slice(0, 2)
      .join(' ')
    const asRead = (key: QueryKey, kept: unknown): SavedRead => ({ key, data: kept, updatedAt: 0 })
    if (name === 'notifications unread') return asRead(unreadAlerts.key, data)
    if (name === 'chat unread') return asRead(unreadChats.key, data)
    if (name === 'chat thread') {
      const { peer, ...thread } = data
      if (peer) acceptMember(peer as Person)
      return asRead(queryKey, thread)
    }
    const list = lists[name]
    if (!list) return []
    const { pages, pageParams } = toPages(data)
    const accepted = pages.map((page) => ({
      ...page,
      items: page.items.map((item) => list.accept(item as never)),
    }))
    return asRead(list.key, { pages: accepted, pageParams })
  })
}
