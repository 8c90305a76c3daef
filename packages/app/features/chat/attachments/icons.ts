import type { MediaType } from '@snp/contract'
import type { Glyph } from '@snp/ui'
import File from 'lucide-react-native/icons/file'
import Image from 'lucide-react-native/icons/image'
import Mic from 'lucide-react-native/icons/mic'
import Video from 'lucide-react-native/icons/video'

export const attachmentIcons: Record<MediaType, Glyph> = {
  image: Image,
  video: Video,
  voice: Mic,
  file: File,
}
