import { showToast } from '@snp/ui'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import {
  changeOutgoing,
  findOutgoing,
  type Outgoing,
  useOutbox,
  useUploadProgress,
} from '../../../data/chat-outbox'
import { translate } from '../../../i18n/strings'
import { isShowing, openPath } from '../../../navigation/links'
import { isDefiniteRefusal, isRefusedWith, messageOf } from '../../../services/http'
import { openKeptFile } from '../../../services/media/kept-files'
import { checkSocket, onFrame, sendFrame } from '../../../services/socket'
import { uploadMedia } from '../../../services/upload'
import { isOffline, useConnection } from '../../../stores/connection'
import { chatStrings } from '../strings'

const maxAttempts = 3
const answerWithinMs = 15_000

export function canDeliver(connection = useConnection.getState()): boolean {
  return connection.isLive && !isOffline(connection)
}

function fail({ id, recipientId }: Outgoing, reason: string): void {
  changeOutgoing(id, { localState: 'failed', reason })
  const path = `chats/${recipientId}`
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

async function upload(item: Outgoing, signal: AbortSignal): Promise<string | undefined> {
  if (!item.file) return undefined
  const { keptId, type, name } = item.file
  try {
    const uri = await openKeptFile(keptId)
    if (!uri) return void fail(item, translate(chatStrings, 'fileGone'))
    const { key } = await uploadMedia(uri, {
      as: type === 'voice' || type === 'file' ? type : undefined,
      usedIn: 'chat',
      name,
      signal,
      onProgress: (fraction) => useUploadProgress.setState({ [item.id]: fraction }),
    })
    changeOutgoing(item.id, { mediaKey: key })
    return key
  } catch (error) {
    // Trying again would spend the member's data, and end by blaming their network.
    if (isDefiniteRefusal(error) || isRefusedWith(error, 'storage_full'))
      fail(item, messageOf(error))
    return undefined
  }
}

/** Runs until `signal` says that the message is settled, or that the network has gone. */
async function deliver(item: Outgoing, signal: AbortSignal): Promise<void> {
  const { id, recipientId, text, file, postId } = item
  let { mediaKey } = item
  for (let attempt = 0; attempt < maxAttempts; attempt++) {
    mediaKey ??= await upload(item, signal)
    if (signal.aborted) return
    if (mediaKey || !file)
      sendFrame({ type: 'message.send', id, recipientId, text, mediaKey, postId })
    await pause(signal)
    if (signal.aborted) return
    checkSocket()
  }
  fail(item, translate(chatStrings, 'noAnswer'))
}

/** The oldest queued message of each conversation. The others wait, which keeps their order. */
function firstInLine(): Outgoing[] {
  const queued = useOutbox.getState().items.filter(({ localState }) => localState === 'queued')
  return [...new Map(queued.reverse().map((item) => [item.recipientId, item])).values()]
}

/** Sends what is queued whenever it can, until the returned function is called. */
export function runOutbox(): () => void {
  const underWay = new Map<string, AbortController>()

  function keepOnly(due: Outgoing[]): void {
    for (const [id, delivery] of underWay) {
      if (due.some((item) => item.id === id)) continue
      underWay.delete(id)
      delivery.abort()
    }
    for (const item of due) {
      if (underWay.has(item.id)) continue
      const delivery = new AbortController()
      underWay.set(item.id, delivery)
      void deliver(item, delivery.signal)
    }
  }

  function review(): void {
    // A socket that blinks must not cost the member a half-done upload.
    const mayGoOn = ({ id, file, mediaKey }: Outgoing): boolean =>
      underWay.has(id) && file !== undefined && !mediaKey && !isOffline(useConnection.getState())
    keepOnly(firstInLine().filter((item) => canDeliver() || mayGoOn(item)))
  }

  const stops = [
    useOutbox.subscribe(review),
    useConnection.subscribe(review),
    onFrame('message.refused', ({ id, code, message }) => {
      const item = findOutgoing(id)
      if (item) fail(item, message)
      if (code === 'media_unavailable') changeOutgoing(id, { mediaKey: undefined })
    }),
  ]
  review()
  return () => {
    for (const stop of stops) stop()
    keepOnly([])
  }
}
