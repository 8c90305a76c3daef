import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins'

const applicationId = 'example.socialnetworkpayments.app'

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL
/** The app opens this host's links once the server has its `APP_LINKS_*` settings. */
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : []

/** Why iOS is asked for each permission. Android shows its own words. */
const reasons = {
  en: {
    NSCameraUsageDescription: 'The camera takes your photos and videos, and scans pay codes.',
    NSContactsUsageDescription:
      'Your contacts’ numbers find the people you know, to follow or pay them.',
    NSMicrophoneUsageDescription:
      'The microphone records your voice notes and the sound of your videos.',
    NSPhotoLibraryUsageDescription: 'Your photos are opened only when you choose one to share.',
    NSPhotoLibraryAddUsageDescription:
      'A receipt or pay code is added to your photos when you save it.',
  },
  fr: {
    NSCameraUsageDescription:
      'L’appareil photo prend vos photos et vidéos, et scanne les codes de paiement.',
    NSContactsUsageDescription:
      'Les numéros de vos contacts servent à retrouver vos proches, pour les suivre ou les payer.',
    NSMicrophoneUsageDescription:
      'Le micro enregistre vos messages vocaux et le son de vos vidéos.',
    NSPhotoLibraryUsageDescription:
      'Vos photos ne sont ouvertes que lorsque vous en choisissez une à partager.',
    NSPhotoLibraryAddUsageDescription:
      'Un reçu ou un code de paiement est ajouté à vos photos lorsque vous l’enregistrez.',
  },
}

/** The picker's camera needs to write to storage only up to Android 9. */
const withLegacyStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    for (const { $: permission } of android.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'].endsWith('WRITE_EXTERNAL_STORAGE')) {
        Object.assign(permission, { 'android:maxSdkVersion': '28' })
      }
    }
    return android
  })

/** A library under react-native-compressor allows backups, and Gradle stops at the conflict. */
const withOwnBackupRule: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults)
    application.$['tools:replace'] = 'android:allowBackup'
    return android
  })

const config: ExpoConfig = {
  name: process.env.SERVICE_NAME || 'SNP',
  slug: 'social-network-payments',
  version: '0.2.0',
  scheme: 'snp',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: reasons.en }, fr: { ios: reasons.fr } },
  ios: {
    bundleIdentifier: applicationId,
    infoPlist: reasons.en,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-arrow.png',
      monochromeImage: './assets/icon-arrow.png',
      backgroundImage: './assets/icon-ground.png',
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/app/', '/c/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // Expo's template and the libraries ask for these. The app needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  web: { output: 'single', name: 'Social Network Payments', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-image-picker',
    'expo-camera',
    'expo-av',
    'expo-contacts',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash.png', backgroundColor: '#111111' },
      },
    ],
  ],
}

export default withOwnBackupRule(withLegacyStorage(config))
