import {
  describeError,
  type ErrorCode,
  type ErrorDetails,
  isErrorCode,
  type MediaType,
  type Message,
  type Person,
  type PostKind,
} from '@snp/contract'
import { showToast } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { v4 as uuid } from 'uuid'
import { currentLanguage, defineStrings, translate } from '../i18n/strings'
import { dropKeptFile } from '../services/media/kept-files'
import { createMemberStore } from '../stores/member-store'
import { serverNow } from '../stores/server'
import { findConversation } from './conversations'
import { acceptName } from './members'
import { keepRowsOf } from './saved'

const strings = defineStrings('chat-outbox', {
  no_answer: { en: 'The network is too weak.', fr: 'Le réseau est trop faible.' },
  file_gone: {
    en: 'This file is no longer on your phone.',
    fr: 'Ce fichier n’est plus sur votre téléphone.',
  },
  outboxFull: {
    en: '{count} messages are already waiting. Reconnect or delete some first.',
    fr: '{count} messages sont déjà en attente. Reconnectez-vous ou supprimez-en d’abord.',
  },
})

export interface OutgoingFile {
  keptId: string
  type: MediaType
  name?: string
  seconds?: number
}

export type FailureCode = ErrorCode | 'no_answer' | 'file_gone'

/** Kept as a code, so that its words follow the language. */
export interface Failure {
  code?: FailureCode
  details?: ErrorDetails
  /** Shown where this release has no words for the code. */
  message?: string
}

/** A message that the server has not yet confirmed. It keeps its id however often it is sent. */
export interface Outgoing {
  id: string
  recipientId: string
  localState: 'queued' | 'failed'
  text?: string
  file?: OutgoingFile
  mediaKey?: string
  /** The post that it shares, or the story that it answers. */
  postId?: string
  postKind?: PostKind
  /** Where it is shown in the conversation if it fails. */
  placedAt: string
  /** Its frame went out and was not refused, so the server may have it. */
  mayHaveArrived?: boolean
  failure?: Failure
}

const maxOutgoing = 200

/** Release 0.1.0 kept a copy of the recipient in each message. */
function storeRecipients({ items }: { items: (Outgoing & { recipient?: Person })[] }): object {
  for (const { recipient } of items) if (recipient) acceptName({ ...recipient, version: 0 })
  return { items: items.map(({ recipient, ...item }) => item) }
}

function now(): string {
  return new Date(serverNow()).toISOString()
}

/** Release 0.1.0 kept no place, and a failure only in words. */
function placeMessages({ items }: { items: (Outgoing & { reason?: string })[] }): object {
  return {
    items: items.map(({ reason, ...item }) => ({
      ...item,
      placedAt: now(),
      mayHaveArrived: !item.file || Boolean(item.mediaKey),
      failure: item.localState === 'failed' ? { message: reason } : undefined,
    })),
  }
}

export const useOutbox = createMemberStore<{ items: Outgoing[] }>({ items: [] }, 'chat-outbox', [
  storeRecipients,
  placeMessages,
])
keepRowsOf(useOutbox.getState)

/** From 0 to 1, by message id. Kept apart so that an upload does not write to storage all along. */
export const useUploadProgress = createMemberStore<Record<string, number>>({})

/** Gives the message's id. When the outbox is full it gives none, and tells the member. */
export function enqueue(
  recipientId: string,
  content: Pick<Outgoing, 'text' | 'file' | 'postId' | 'postKind'>,
): string | undefined {
  const { items } = useOutbox.getState()
  if (items.length >= maxOutgoing) {
    showToast({
      text: translate(strings, 'outboxFull', { count: maxOutgoing }),
      icon: CircleAlert,
    })
    return undefined
  }
  const id = uuid()
  useOutbox.setState({
    items: [...items, { ...content, id, recipientId, localState: 'queued', placedAt: now() }],
  })
  return id
}

export function findOutgoing(id: string): Outgoing | undefined {
  return useOutbox.getState().items.find((item) => item.id === id)
}

export function changeOutgoing(id: string, change: Partial<Outgoing>): void {
  useOutbox.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...change } : item)),
  }))
}

/** It stays under the messages that were queued before it, and later ones pass it. */
export function failOutgoing({ id, recipientId, placedAt }: Outgoing, failure: Failure): void {
  const last = findConversation(recipientId)?.lastMessage
  const isOvertaken = last && last.senderId !== recipientId && last.sentAt > placedAt
  changeOutgoing(id, {
    localState: 'failed',
    failure,
    placedAt: isOvertaken ? last.sentAt : placedAt,
  })
}

export function describeNotSent({ code, details, message = '' }: Failure): string {
  if (code === 'no_answer' || code === 'file_gone') return translate(strings, code)
  return code && isErrorCode(code) ? describeError(code, currentLanguage(), details) : message
}

export function removeOutgoing(id: string): void {
  const removed = findOutgoing(id)
  if (!removed) return
  useOutbox.setState(({ items }) => ({ items: items.filter((item) => item !== removed) }))
  if (removed.file) void dropKeptFile(removed.file.keptId)
}

/** Removes messages from the outbox once the server is known to have them. */
export function settleOutgoing(stored: Message[]): void {
  for (const { id } of stored) removeOutgoing(id)
}
