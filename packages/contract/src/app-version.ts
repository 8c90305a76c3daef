/** Raise it in each release of the app. A server refuses versions below its `OLDEST_APP_VERSION`. */
export const appVersion = 2

/** Only the app sends it, so other programs are never refused for their age. */
export const appVersionHeader = 'x-app-version'
