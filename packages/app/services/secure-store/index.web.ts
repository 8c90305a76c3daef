import { usePreferences } from '../../stores/preferences'
import { demoFrame } from '../frame'

/** The demo's two phones share a tab, and each needs a sign-in of its own. */
const keyOf = (name: string): string => (demoFrame ? `${demoFrame.name}/${name}` : name)

/** Another tab may have left a member of its own there. */
function removeLastingCopy(key: string): void {
  if (localStorage.getItem(key) === sessionStorage.getItem(key)) localStorage.removeItem(key)
}

/** A browser has no keychain, so each tab has its own sign-in, unless its member chose to stay. */
export const secureStore = {
  outlivesUninstall: false,
  async read(name: string): Promise<string | null> {
    const key = keyOf(name)
    const value = sessionStorage.getItem(key) ?? localStorage.getItem(key)
    if (value !== null) sessionStorage.setItem(key, value)
    return value
  },
  async write(name: string, value: string): Promise<void> {
    const key = keyOf(name)
    if (usePreferences.getState().staysSignedIn) localStorage.setItem(key, value)
    else removeLastingCopy(key)
    sessionStorage.setItem(key, value)
  },
  async remove(name: string): Promise<void> {
    const key = keyOf(name)
    removeLastingCopy(key)
    sessionStorage.removeItem(key)
  },
}
