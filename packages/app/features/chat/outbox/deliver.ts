import { showToast } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import {
  changeOutgoing,
  type Failure,
  failOutgoing,
  findOutgoing,
  type Outgoing,
  useOutbox,
  useUploadProgress,
} from '../../../data/chat-outbox'
import { translate } from '../../../i18n/strings'
import { isShowing, openPath } from '../../../navigation/links'
import { isDefiniteRefusal, isOutage, refusalOf } from '../../../services/http'
import { openKeptFile } from '../../../services/media/kept-files'
import { checkSocket, onFrame, sendFrame } from '../../../services/socket'
import { uploadMedia } from '../../../services/upload'
import { isOffline, useConnection } from '../../../stores/connection'
import { chatStrings } from '../strings'

const maxAttempts = 3
const answerWithinMs = 15_000

/** One message on its way. */
interface Delivery {
  stopper: AbortController
  /** What to say if the attempts run out: the network, unless the server owned up to a fault. */
  cause: Failure
}

export function canDeliver(connection = useConnection.getState()): boolean {
  return connection.isLive && !isOffline(connection)
}

function fail(item: Outgoing, failure: Failure): void {
  failOutgoing(item, failure)
  const path = `chats/${item.recipientId}`
  if (isShowing(path)) return
  const text = translate(chatStrings, 'notSentToast')
  showToast({ text, icon: CircleAlert, tone: 'danger', onPress: () => openPath(path) })
}

function pause(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, answerWithinMs)
    signal.addEventListener('abort', () => {
      clearTimeout(timer)
      resolve()
    })
  })
}

async function upload(item: Outgoing, delivery: Delivery): Promise<string | undefined> {
  if (!item.file) return undefined
  const { keptId, type, name } = item.file
  try {
    const uri = await openKeptFile(keptId)
    if (!uri) return void fail(item, { code: 'file_gone' })
    const { key } = await uploadMedia(uri, {
      as: type === 'voice' || type === 'file' ? type : undefined,
      usedIn: 'chat',
      name,
      signal: delivery.stopper.signal,
      onProgress: (fraction) => useUploadProgress.setState({ [item.id]: fraction }),
    })
    changeOutgoing(item.id, { mediaKey: key })
    return key
  } catch (error) {
    delivery.cause = refusalOf(error) ?? { code: isOutage(error) ? 'internal' : 'no_answer' }
    // Trying again would only spend the member's data.
    if (isDefiniteRefusal(error) || delivery.cause.code === 'storage_full')
      fail(item, delivery.cause)
    return undefined
  }
}

/** Runs until it is stopped because the message is settled, or the network has gone. */
async function deliver(item: Outgoing, delivery: Delivery): Promise<void> {
  const { signal } = delivery.stopper
  const { id, recipientId, text, file, postId } = item
  let { mediaKey } = item
  for (let attempt = 0; attempt < maxAttempts; attempt++) {
    mediaKey ??= await upload(item, delivery)
    if (signal.aborted) return
    if (mediaKey || !file) {
      changeOutgoing(id, { mayHaveArrived: true })
      sendFrame({ type: 'message.send', id, recipientId, text, mediaKey, postId })
    }
    await pause(signal)
    if (signal.aborted) return
    checkSocket()
  }
  fail(item, delivery.cause)
}

/** The oldest queued message of each conversation. The others wait, which keeps their order. */
function firstInLine(): Outgoing[] {
  const queued = useOutbox.getState().items.filter(({ localState }) => localState === 'queued')
  return [...new Map(queued.reverse().map((item) => [item.recipientId, item])).values()]
}

/** Sends what is queued whenever it can, until the returned function is called. */
export function runOutbox(): () => void {
  const underWay = new Map<string, Delivery>()

  function keepOnly(due: Outgoing[]): void {
    for (const [id, delivery] of underWay) {
      if (due.some((item) => item.id === id)) continue
      underWay.delete(id)
      delivery.stopper.abort()
    }
    for (const item of due) {
      if (underWay.has(item.id)) continue
      const delivery: Delivery = { stopper: new AbortController(), cause: { code: 'no_answer' } }
      underWay.set(item.id, delivery)
      void deliver(item, delivery)
    }
  }

  function review(): void {
    // An upload goes on through a brief drop of the socket, since it does not use the socket.
    const mayGoOn = ({ id, file, mediaKey }: Outgoing): boolean =>
      underWay.has(id) && file !== undefined && !mediaKey && !isOffline(useConnection.getState())
    keepOnly(firstInLine().filter((item) => canDeliver() || mayGoOn(item)))
  }

  const stops = [
    useOutbox.subscribe(review),
    useConnection.subscribe(review),
    // An `error` frame has no message id, so it becomes the cause for every message under way.
    onFrame('error', ({ code, details, message }) => {
      if (code === 'invalid_request') return
      for (const delivery of underWay.values()) delivery.cause = { code, details, message }
    }),
    onFrame('message.refused', ({ id, code, details, message }) => {
      const item = findOutgoing(id)
      if (item) fail(item, { code, details, message })
      changeOutgoing(id, { mayHaveArrived: false })
      if (code === 'media_unavailable') changeOutgoing(id, { mediaKey: undefined })
    }),
  ]
  review()
  return () => {
    for (const stop of stops) stop()
    keepOnly([])
  }
}
