/** The settings that `serve` needs of its owner. */
export const serviceSettings = {
  SERVICE_NAME: 'Wallet Sénégal',
  SERVICE_TERMS_URL: 'https://wallet.example/terms',
  SERVICE_PRIVACY_URL: 'https://wallet.example/privacy',
  SERVICE_TERMS_VERSION: '2026-01',
  SERVICE_SUPPORT_CONTACT: '+221 33 800 00 00',
}
