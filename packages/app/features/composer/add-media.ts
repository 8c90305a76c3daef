import { mediaLimits } from '@snp/contract'
import { isCancel } from 'axios'
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker'
import { translate } from '../../i18n/strings'
import { refusalOf } from '../../services/http'
import { keepFile } from '../../services/media/kept-files'
import { type PickOptions, pickAssets } from '../../services/media/pick'
import { prepareMedia } from '../../services/media/prepare'
import { createMemberStore } from '../../stores/member-store'
import { useSession } from '../../stores/session'
import { changeDraft, currentDraft, useDraft } from './draft'
import { composerStrings } from './strings'

interface Adding {
  /** Which of the picked files is being compressed. */
  preparing: { position: number; total: number } | null
  /** Why some of the last pick was left out. */
  problem: string | null
}

export const useAdding = createMemberStore<Adding>({ preparing: null, problem: null })

const maxPhotos = mediaLimits.photosPerPost

function whyNoRoomFor(asset: ImagePickerAsset): string | null {
  const { items } = currentDraft()
  if (items.length > 0 && (asset.type === 'video' || items[0]?.type === 'video')) {
    return translate(composerStrings, 'videoAlone')
  }
  if (items.length < maxPhotos) return null
  return translate(composerStrings, 'tooManyPhotos', { max: maxPhotos })
}

/** One at a time: two decoded photos can be more than a cheap phone has room for. */
async function addAssets(assets: ImagePickerAsset[]): Promise<void> {
  const { session } = useSession.getState()
  for (const [index, asset] of assets.entries()) {
    const noRoom = whyNoRoomFor(asset)
    if (noRoom) {
      useAdding.setState({ problem: noRoom })
      continue
    }
    useAdding.setState({
      preparing: { position: index + 1, total: assets.length },
    })
    try {
      const { uri, ...facts } = await prepareMedia(asset)
      const item = { ...facts, fileId: await keepFile(uri), altText: '' }
      if (useSession.getState().session !== session) break
      changeDraft({ items: [...currentDraft().items, item] })
    } catch (error) {
      if (isCancel(error)) continue
      const problem = refusalOf(error)?.message ?? translate(composerStrings, 'cannotKeep')
      useAdding.setState({ problem })
    }
  }
  useAdding.setState({ preparing: null })
}

export async function addMedia(options: Pick<PickOptions, 'from' | 'types'>): Promise<void> {
  useAdding.setState({ problem: null })
  useDraft.setState({ isPicking: true })
  const limit = options.from === 'gallery' ? maxPhotos - currentDraft().items.length : 1
  const assets = await pickAssets({ ...options, limit }).catch(() => {
    useAdding.setState({ problem: translate(composerStrings, 'cannotOpen') })
    return []
  })
  useDraft.setState({ isPicking: false })
  await addAssets(assets)
}

/** Android, short of memory, may end the app behind the camera, and keeps the result for it. */
export async function recoverLostPick(): Promise<void> {
  if (!useDraft.getState().isPicking) return
  useDraft.setState({ isPicking: false })
  const result = await getPendingResultAsync()
  if (result && 'assets' in result) await addAssets(result.assets ?? [])
}
