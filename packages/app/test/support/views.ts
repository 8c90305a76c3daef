import { useAlerts } from '../../data/alerts'
import { useComments } from '../../data/comments'
import { useConversations } from '../../data/conversations'
import { useSuggestions } from '../../data/discovery'
import { useFeed } from '../../data/feed'
import { useHistory } from '../../data/history'
import { useMember, useName } from '../../data/members'
import { usePeopleList } from '../../data/people'
import { usePost } from '../../data/posts'
import { useRelation } from '../../data/relations'
import { useRequest, useRequests } from '../../data/requests'
import { useTransaction } from '../../data/transactions'
import { drawRows } from '.'

// Each draws one list as its screen does, and gives a line of text for each row.

export const postLine = (post) =>
  post &&
  `${post.author.displayName}: ${post.caption}, ${post.likeCount} ${post.isLiked}, ${post.commentCount}`
export const paymentLine = (paid) =>
  paid && `${paid.type} ${paid.amount} ${paid.status} ${paid.counterparty?.displayName}`
export const requestLine = (asked) =>
  asked && `${asked.counterparty.displayName} ${asked.amount} ${asked.status}`

export const drawFeed = () => drawRows(useFeed, ({ id }) => postLine(usePost(id)))
export const drawHistory = () => drawRows(useHistory, ({ id }) => paymentLine(useTransaction(id)))
export const drawRequests = () => drawRows(useRequests, ({ id }) => requestLine(useRequest(id)))
export const drawComments = (id) =>
  drawRows(
    () => useComments(id),
    ({ text }) => text,
  )
export const drawAlerts = () =>
  drawRows(useAlerts, ({ event, actorId }) => `${event} ${useName(actorId)?.displayName}`)
export const drawSuggestions = () =>
  drawRows(
    () => useSuggestions(undefined),
    ({ id }) => useMember(id)?.id,
  )
export const drawChats = () =>
  drawRows(
    useConversations,
    ({ id, lastMessage, unreadCount }) =>
      `${useMember(id)?.displayName}: ${lastMessage.text} (${unreadCount})`,
  )
export const drawPeople = (id, list) =>
  drawRows(
    () => usePeopleList(id, list, ''),
    ({ id }) => `${useMember(id)?.displayName} ${useRelation(id).isFollowing}`,
  )
