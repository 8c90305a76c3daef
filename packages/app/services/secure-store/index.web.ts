/** A browser has no keychain, so a sign-in lasts as long as its tab, and each tab has its own. */
export const secureStore = {
  read: async (key: string): Promise<string | null> => sessionStorage.getItem(key),
  write: async (key: string, value: string): Promise<void> => sessionStorage.setItem(key, value),
  remove: async (key: string): Promise<void> => sessionStorage.removeItem(key),
}
