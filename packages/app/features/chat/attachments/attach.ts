import { chatLimits } from '@snp/contract'
import { showMenu } from '@snp/ui'
import { isCancel } from 'axios'
import { getDocumentAsync } from 'expo-document-picker'
import Camera from 'lucide-react-native/icons/camera'
import { enqueue, type OutgoingFile } from '../../../data/chat-outbox'
import { translate } from '../../../i18n/strings'
import { dropKeptFile, keepFile } from '../../../services/media/kept-files'
import { checkSize } from '../../../services/media/local-media'
import { type PickOptions, pickAssets } from '../../../services/media/pick'
import { prepareMedia } from '../../../services/media/prepare'
import { showFailure } from '../../../services/toasts'
import { chatStrings } from '../strings'
import { attachmentIcons } from './icons'

const megabytes = chatLimits.attachmentMegabytes

async function enqueueFile(
  peerId: string,
  uri: string,
  file: Omit<OutgoingFile, 'keptId'>,
): Promise<void> {
  const keptId = await keepFile(uri)
  if (!enqueue(peerId, { file: { ...file, keptId } })) await dropKeptFile(keptId)
}

async function attachMedia(peerId: string, options: PickOptions): Promise<void> {
  const [asset] = await pickAssets(options)
  if (!asset) return
  const { uri, type } = await prepareMedia(asset, { isForChat: true })
  await enqueueFile(peerId, uri, { type })
}

async function attachFile(peerId: string): Promise<void> {
  const { assets } = await getDocumentAsync({ base64: false })
  const [asset] = assets ?? []
  if (!asset) return
  checkSize(asset.size ?? 0, megabytes)
  await enqueueFile(peerId, asset.uri, { type: 'file', name: asset.name })
}

export function showAttachMenu(peerId: string): void {
  const picking = (options: PickOptions) => (): Promise<void> =>
    attachMedia(peerId, options).catch((error) =>
      isCancel(error) ? undefined : showFailure(error),
    )
  showMenu(translate(chatStrings, 'attach'), [
    {
      label: translate(chatStrings, 'gallery'),
      icon: attachmentIcons.image,
      onPress: picking({ from: 'gallery', types: ['images', 'videos'] }),
    },
    {
      label: translate(chatStrings, 'takePhoto'),
      icon: Camera,
      onPress: picking({ from: 'camera', types: ['images'] }),
    },
    {
      label: translate(chatStrings, 'takeVideo'),
      icon: attachmentIcons.video,
      onPress: picking({ from: 'camera', types: ['videos'] }),
    },
    {
      label: translate(chatStrings, 'file'),
      detail: translate(chatStrings, 'upTo', { count: megabytes }),
      icon: attachmentIcons.file,
      onPress: () => attachFile(peerId).catch(showFailure),
    },
  ])
}
