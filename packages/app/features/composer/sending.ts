import { isCancel } from 'axios'
import { useEffect } from 'react'
import { v4 as uuid } from 'uuid'
import { showOwnPost } from '../../data/feed'
import { translate } from '../../i18n/strings'
import { isUnreachable, messageOf } from '../../services/http'
import { showDone } from '../../services/toasts'
import { isOffline, useConnection } from '../../stores/connection'
import { recoverLostPick } from './add-media'
import { type Draft, dropFiles } from './draft'
import {
  changeOutgoing,
  findOutgoing,
  type Halt,
  type Outgoing,
  removeOutgoing,
  useOutbox,
} from './outbox'
import { publish } from './publish'
import { composerStrings } from './strings'

/** Posts for which a dialog is open, such as "Delete?". They must not be sent before it is answered. */
const held = new Set<string>()
let underWay: { clientId: string; stopper: AbortController } | null = null

async function send({ clientId, kind, items }: Outgoing, signal: AbortSignal): Promise<void> {
  try {
    const post = await publish(clientId, signal)
    if (!post) return
    removeOutgoing(clientId)
    dropFiles(items)
    showOwnPost(post)
    showDone(translate(composerStrings, `${kind}Shared`))
  } catch (error) {
    if (isCancel(error) || !findOutgoing(clientId)) return
    const halt: Halt = isUnreachable(error)
      ? { cause: 'interrupted' }
      : { cause: 'failed', message: messageOf(error) }
    changeOutgoing(clientId, (current) => ({ halt: current.halt ?? halt }))
  }
}

/** One post and one file at a time: on a weak network, several at once all time out. */
function sendNext(): void {
  const next = useOutbox
    .getState()
    .outgoing.find(({ halt, clientId }) => !halt && !held.has(clientId))
  if (underWay || !next) return
  underWay = { clientId: next.clientId, stopper: new AbortController() }
  void send(next, underWay.stopper.signal).finally(() => {
    underWay = null
    sendNext()
  })
}

/** Puts drafts in the outbox, which then owns their files. */
export function share(drafts: Draft[]): void {
  const shared = drafts.map((draft) => ({
    ...draft,
    clientId: uuid(),
    halt: null,
    isInDoubt: false,
  }))
  useOutbox.setState(({ outgoing }) => ({ outgoing: [...outgoing, ...shared] }))
  sendNext()
}

/** Keeps a post back until `decide` ends. Unless that withdrew it, it then goes on as before. */
export async function holdWhile(clientId: string, decide: () => Promise<void>): Promise<void> {
  held.add(clientId)
  await decide().finally(() => held.delete(clientId))
  sendNext()
}

export function retry(clientId: string): void {
  changeOutgoing(clientId, () => ({ halt: null }))
  sendNext()
}

export function stop(clientId: string): void {
  changeOutgoing(clientId, () => ({ halt: { cause: 'stopped' } }))
  if (underWay?.clientId === clientId) underWay.stopper.abort()
}

/** Takes a post out of the outbox and returns it, unless it has gone out meanwhile. */
export function withdraw(clientId: string): Outgoing | undefined {
  const outgoing = findOutgoing(clientId)
  stop(clientId)
  removeOutgoing(clientId)
  return outgoing
}

/** Keeps shared posts moving on any screen: after a restart, and each time the server is back. */
export function usePostSending(): void {
  const isLive = useConnection((connection) => connection.isLive && !isOffline(connection))
  useEffect(() => void recoverLostPick(), [])
  useEffect(() => {
    if (!isLive) return
    for (const { clientId, halt } of useOutbox.getState().outgoing) {
      if (halt?.cause === 'interrupted') retry(clientId)
    }
  }, [isLive])
  useEffect(sendNext, [])
}
