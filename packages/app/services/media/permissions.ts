import { confirm, showToast } from '@snp/ui'
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Linking, Platform } from 'react-native'
import { defineStrings, translate } from '../../i18n/strings'
import { microphonePermission } from '../av/microphone'

const strings = defineStrings('permissions', {
  camera: { en: 'The camera is off for this app', fr: 'L’appareil photo n’est pas autorisé' },
  cameraHelp: {
    en: 'Allow the camera in Settings to take photos and videos. You can still choose from your gallery.',
    fr: 'Autorisez l’appareil photo dans les réglages pour prendre des photos et des vidéos. Votre galerie reste disponible.',
  },
  microphone: { en: 'The microphone is off for this app', fr: 'Le micro n’est pas autorisé' },
  microphoneHelp: {
    en: 'Allow the microphone in Settings to record sound. You can still write, and choose from your gallery and files.',
    fr: 'Autorisez le micro dans les réglages pour enregistrer du son. Vous pouvez toujours écrire, et choisir dans votre galerie et vos fichiers.',
  },
  contacts: { en: 'Contacts are off for this app', fr: 'Les contacts ne sont pas autorisés' },
  contactsHelp: {
    en: 'Allow contacts in Settings to find the people you know. You can still search by name.',
    fr: 'Autorisez les contacts dans les réglages pour retrouver vos proches. Vous pouvez toujours chercher un nom.',
  },
  openSettings: { en: 'Open Settings', fr: 'Ouvrir les réglages' },
})

const permissions = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  microphone: microphonePermission,
}
type Device = keyof typeof permissions
type Subject = Device | 'contacts'

async function explainRefusal(device: Subject): Promise<void> {
  const body = translate(strings, `${device}Help`)
  // A page cannot open its browser's settings.
  if (Platform.OS === 'web') return showToast({ text: body, icon: CircleAlert })
  const title = translate(strings, device)
  if (await confirm({ title, body, action: translate(strings, 'openSettings') })) {
    await Linking.openSettings()
  }
}

type Ask = () => Promise<{ granted: boolean }>

/** Asks on first use. On a no, it explains and offers Settings. */
export async function isAllowed(
  subject: Subject,
  { get, request }: { get: Ask; request: Ask },
): Promise<boolean> {
  // On Android a request pauses the app, even for what was granted long ago.
  if ((await get()).granted) return true
  const { granted } = await request()
  if (!granted) void explainRefusal(subject)
  return granted
}

export function mayUse(device: Device): Promise<boolean> {
  return isAllowed(device, permissions[device])
}
