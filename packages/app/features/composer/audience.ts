import type { Audience } from '@snp/contract'
import type { Glyph } from '@snp/ui'
import Globe from 'lucide-react-native/icons/globe'
import Users from 'lucide-react-native/icons/users'

export const audienceIcons: Record<Audience, Glyph> = { everyone: Globe, friends: Users }
