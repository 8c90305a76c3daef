import type { Me } from '@snp/contract'
import { Avatar, Column, type MenuItem, ProgressBar, showMenu, Text, Touch } from '@snp/ui'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { defineStrings, useStrings } from '../../i18n/strings'
import { type PickOptions, pickMedia } from '../../services/media/pick'
import { showFailure } from '../../services/toasts'
import { PersonAvatar } from '../people/person-avatar'

const strings = defineStrings('avatar-field', {
  addPhoto: { en: 'Add a photo', fr: 'Ajouter une photo' },
  changePhoto: { en: 'Change photo', fr: 'Changer la photo' },
  removePhoto: { en: 'Remove photo', fr: 'Retirer la photo' },
  camera: { en: 'Take a photo', fr: 'Prendre une photo' },
  gallery: { en: 'Choose from gallery', fr: 'Choisir dans la galerie' },
  sendingPhoto: { en: 'Sending your photo', fr: 'Envoi de votre photo' },
})

const size = 88

interface AvatarFieldProps {
  me: Me
  name: string
  /** A photo on this phone; null once removed; undefined while the saved one stays. */
  uri: string | null | undefined
  /** From 0 to 1 while the photo is being sent. */
  progress?: number
  onChange(uri: string | null): void
}

export function AvatarField({ me, name, uri, progress, onChange }: AvatarFieldProps): ReactNode {
  const t = useStrings(strings)
  const hasPhoto = Boolean(uri === undefined ? me.avatarUrl : uri)
  const label = t(hasPhoto ? 'changePhoto' : 'addPhoto')

  async function pick(from: PickOptions['from']): Promise<void> {
    const photo = await pickMedia({ from, types: ['images'], isAvatar: true }).catch(showFailure)
    if (photo) onChange(photo.uri)
  }

  const remove = { label: t('removePhoto'), icon: Trash, onPress: () => onChange(null) }
  const choices: MenuItem[] = [
    { label: t('camera'), icon: Camera, onPress: () => pick('camera') },
    { label: t('gallery'), icon: Images, onPress: () => pick('gallery') },
    ...(hasPhoto ? [{ ...remove, isDestructive: true }] : []),
  ]

  return (
    <Column gap={8}>
      <Touch
        aria-label={label}
        disabled={progress !== undefined}
        style={{ alignSelf: 'center', alignItems: 'center', gap: 8 }}
        onPress={() => showMenu(label, choices)}
      >
        {uri === undefined ? (
          <PersonAvatar person={{ ...me, displayName: name }} size={size} />
        ) : (
          <Avatar name={name} seed={me.id} source={uri ? { uri } : null} size={size} />
        )}
        <Text kind='captionStrong' tone='accent'>
          {label}
        </Text>
      </Touch>
      {progress !== undefined && <ProgressBar value={progress} label={t('sendingPhoto')} />}
    </Column>
  )
}
