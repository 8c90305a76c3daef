import type { ExpoConfig } from 'expo/config'

const applicationId = 'example.socialnetworkpayments.app'
const cameraPermission = 'The camera takes your photos and videos, and scans pay codes.'
const microphonePermission = 'The microphone records your voice notes and the sound of your videos.'
const photosPermission = 'Your photos are opened only when you choose one to share.'

const config: ExpoConfig = {
  name: 'SNP',
  slug: 'social-network-payments',
  version: '0.1.0',
  scheme: 'snp',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId },
  android: { package: applicationId, allowBackup: false },
  web: { output: 'single', name: 'Social Network Payments', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-av', { microphonePermission }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    'expo-secure-store',
  ],
}

export default config
