import { mediaLimits, type PostKind } from '@snp/contract'
import { isCancel } from 'axios'
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker'
import { translate } from '../../i18n/strings'
import { refusalOf } from '../../services/http'
import { keepFile } from '../../services/media/kept-files'
import { type PickOptions, pickAssets } from '../../services/media/pick'
import { prepareMedia } from '../../services/media/prepare'
import { createMemberStore } from '../../stores/member-store'
import { useSession } from '../../stores/session'
import type { DraftItem } from './draft'
import {
  addSlides,
  changeDraft,
  changeSlide,
  currentDraft,
  currentSlide,
  useDrafts,
} from './drafts'
import { blankSlide, maxSlides, withPicture } from './slides'
import { composerStrings } from './strings'

interface Adding {
  /** Which of the picked files is being compressed. */
  preparing: { position: number; total: number } | null
  /** Why some of the last pick was left out. */
  problem: string | null
}

export const useAdding = createMemberStore<Adding>({ preparing: null, problem: null })

interface Holder {
  max: number
  room(): number
  add(item: DraftItem): void
}

const holders: Record<PostKind, Holder> = {
  post: {
    max: mediaLimits.photosPerPost,
    room: () => mediaLimits.photosPerPost - currentDraft().items.length,
    add: (item) => changeDraft({ items: [...currentDraft().items, item] }),
  },
  story: {
    max: maxSlides,
    room: () =>
      maxSlides - useDrafts.getState().slides.length + Number(currentSlide().items.length === 0),
    add(item) {
      if (currentSlide().items.length === 0) changeSlide(withPicture(currentSlide(), item))
      else addSlides([withPicture(blankSlide, item)])
    },
  },
}

function whyNoRoomFor(kind: PostKind, asset: ImagePickerAsset): string | null {
  const [first] = currentDraft().items
  if (kind === 'post' && first && (asset.type === 'video' || first.type === 'video')) {
    return translate(composerStrings, 'videoAlone')
  }
  const { room, max } = holders[kind]
  return room() > 0 ? null : translate(composerStrings, 'tooManyPhotos', { max })
}

/** One at a time: two decoded photos can be more than a cheap phone has room for. */
async function addAssets(kind: PostKind, assets: ImagePickerAsset[]): Promise<void> {
  const { session } = useSession.getState()
  for (const [index, asset] of assets.entries()) {
    const noRoom = whyNoRoomFor(kind, asset)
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
      holders[kind].add(item)
    } catch (error) {
      if (isCancel(error)) continue
      const problem = refusalOf(error)?.message ?? translate(composerStrings, 'cannotKeep')
      useAdding.setState({ problem })
    }
  }
  useAdding.setState({ preparing: null })
}

export async function addMedia(
  kind: PostKind,
  options: Pick<PickOptions, 'from' | 'types'>,
): Promise<void> {
  useAdding.setState({ problem: null })
  useDrafts.setState({ pickingFor: kind })
  const limit = options.from === 'gallery' ? holders[kind].room() : 1
  const assets = await pickAssets({ ...options, limit }).catch(() => {
    useAdding.setState({ problem: translate(composerStrings, 'cannotOpen') })
    return []
  })
  useDrafts.setState({ pickingFor: null })
  await addAssets(kind, assets)
}

/** Android, short of memory, may end the app behind the camera, and keeps the result for it. */
export async function recoverLostPick(): Promise<void> {
  const { pickingFor } = useDrafts.getState()
  if (!pickingFor) return
  useDrafts.setState({ pickingFor: null })
  const result = await getPendingResultAsync()
  if (result && 'assets' in result) await addAssets(pickingFor, result.assets ?? [])
}
