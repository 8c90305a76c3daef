import { QueryClientProvider } from '@tanstack/react-query'
import { createElement } from 'react'
import { create } from 'react-test-renderer'
import { useAlerts } from '../../data/alerts'
import { useConversations } from '../../data/conversations'
import { queryClient } from '../../data/core/client'
import { useFeed } from '../../data/feed'
import { hearFrames } from '../../data/frames'
import { useHistory } from '../../data/history'
import { usePost } from '../../data/posts'
import { beginSession } from '../../data/session'
import { useTransaction } from '../../data/transactions'
import { useWallet } from '../../data/wallet'
import { keepSocketOpen } from '../../services/socket'
import { settle, socket } from './globals'
import storage from './phone.cjs'

/** What a member's screens would show before and after these frames, and what is then saved. */
export async function followFrames({ frames }) {
  let shown = {}
  function Screens() {
    const payment = useTransaction(useHistory().items[0]?.id)
    shown = {
      balance: useWallet().data?.balance,
      payment: `${payment?.amount} ${payment?.counterparty?.displayName}`,
      post: usePost(useFeed().items[0]?.id)?.caption,
      chat: useConversations().items[0]?.lastMessage.text,
      alert: useAlerts().items[0]?.event,
    }
    return null
  }
  hearFrames()
  await beginSession('token')
  keepSocketOpen('token')
  create(createElement(QueryClientProvider, { client: queryClient }, createElement(Screens)))
  await settle()
  const before = shown
  for (const frame of frames) socket.onmessage({ data: JSON.stringify(frame) })
  await settle()
  const saved = await Promise.all((await storage.getAllKeys()).map(storage.getItem))
  return { before, after: shown, saved: saved.join() }
}
