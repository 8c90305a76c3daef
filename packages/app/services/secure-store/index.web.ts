import { usePreferences } from '../../stores/preferences'

/** Another tab may have left a member of its own there. */
function removeLastingCopy(key: string): void {
  if (localStorage.getItem(key) === sessionStorage.getItem(key)) localStorage.removeItem(key)
}

/** A browser has no keychain, so each tab has its own sign-in, unless its member chose to stay. */
export const secureStore = {
  async read(key: string): Promise<string | null> {
    const value = sessionStorage.getItem(key) ?? localStorage.getItem(key)
    if (value !== null) sessionStorage.setItem(key, value)
    return value
  },
  async write(key: string, value: string): Promise<void> {
    if (usePreferences.getState().staysSignedIn) localStorage.setItem(key, value)
    else removeLastingCopy(key)
    sessionStorage.setItem(key, value)
  },
  async remove(key: string): Promise<void> {
    removeLastingCopy(key)
    sessionStorage.removeItem(key)
  },
}
