import { authRoutes, type Post, postRoutes } from '@snp/contract'
import { isCancel } from 'axios'
import { translate } from '../../i18n/strings'
import { call, isDefiniteRefusal, isRefusedWith, refusalOf } from '../../services/http'
import { failureWith } from '../../services/http/refuse'
import { openKeptFile } from '../../services/media/kept-files'
import { uploadMedia } from '../../services/upload'
import { isOffline, useConnection } from '../../stores/connection'
import { type DraftItem, toNewPost, withItemChanged } from './draft'
import { changeOutgoing, findOutgoing, type Outgoing, useFileProgress } from './outbox'
import { composerStrings } from './strings'

async function uploadItem(clientId: string, item: DraftItem, signal: AbortSignal): Promise<void> {
  const uri = await openKeptFile(item.fileId)
  if (!uri) {
    throw failureWith(400, {
      code: 'media_missing',
      message: translate(composerStrings, 'fileGone'),
    })
  }
  const onProgress = (fraction: number): void => useFileProgress.setState({ clientId, fraction })
  const { key } = await uploadMedia(uri, { signal, onProgress }).finally(() => onProgress(0))
  changeOutgoing(clientId, ({ items }) => ({ items: withItemChanged(items, item.fileId, { key }) }))
}

/** One failure does not hold back the other files, unless the network is gone. */
async function uploadMissing({ clientId, items }: Outgoing, signal: AbortSignal): Promise<void> {
  const failures: unknown[] = []
  for (const item of items.filter(({ key }) => !key)) {
    try {
      await uploadItem(clientId, item, signal)
    } catch (error) {
      if (isCancel(error) || isOffline(useConnection.getState())) throw error
      failures.push(error)
    }
  }
  if (failures.length > 0) throw failures.find(isDefiniteRefusal) ?? failures[0]
}

async function createPost(outgoing: Outgoing): Promise<Post> {
  const { clientId, isInDoubt } = outgoing
  changeOutgoing(clientId, () => ({ isInDoubt: true }))
  try {
    return await call(postRoutes.create, { body: { ...toNewPost(outgoing), clientId } })
  } catch (error) {
    // Go back to the earlier `isInDoubt`: this try was refused, but an unanswered one may have
    // posted.
    if (isDefiniteRefusal(error)) changeOutgoing(clientId, () => ({ isInDoubt }))
    throw error
  }
}

function forgetExpiredKeys(clientId: string, error: unknown): void {
  const expired = (refusalOf(error)?.details?.keys ?? []) as unknown[]
  changeOutgoing(clientId, ({ items }) => ({
    items: items.map((item) => (expired.includes(item.key) ? { ...item, key: undefined } : item)),
  }))
}

/** Uploads what the server lacks, then asks for the post. Null if it was stopped on the way. */
export async function publish(clientId: string, signal: AbortSignal): Promise<Post | null> {
  async function attempt(): Promise<Post | null> {
    const before = findOutgoing(clientId)
    if (before?.items.some(({ key }) => !key)) await uploadMissing(before, signal)
    // Check the network first, so that a post which cannot leave is never marked as in doubt.
    else await call(authRoutes.health)
    const uploaded = findOutgoing(clientId)
    return uploaded && !signal.aborted ? createPost(uploaded) : null
  }

  return attempt().catch((error: unknown) => {
    // The server sweeps uploads that wait more than a day.
    if (!isRefusedWith(error, 'media_unavailable')) throw error
    forgetExpiredKeys(clientId, error)
    return attempt()
  })
}
