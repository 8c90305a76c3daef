import { startServer } from '@snp/api/testing'
import { vi } from 'vitest'

export const server = await startServer()

// The data layer runs here as it is. These stand in for the phone under it.

Object.assign(globalThis, { IS_REACT_NATIVE_TEST_ENVIRONMENT: true })

const saved = vi.hoisted(() => new Map<string, string>())
export const storage = saved

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => saved.get(key) ?? null,
    setItem: async (key, value) => void saved.set(key, value),
    removeItem: async (key) => void saved.delete(key),
    getAllKeys: async () => [...saved.keys()],
    multiRemove: async (keys) => keys.map((key) => saved.delete(key)),
  },
}))
vi.mock('@snp/ui', () => ({ closeDialog() {}, hideToast() {} }))
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }))
vi.mock('expo-image', () => ({ Image: { clearMemoryCache() {}, clearDiskCache() {} } }))
vi.mock('../../services/toasts', () => ({ showFailure() {} }))
vi.mock('../../services/media/kept-files', () => ({ dropKeptFiles() {} }))
vi.mock('../../services/media/local-files', () => ({ dropCopies() {} }))
vi.mock('../../services/http/server-url', () => ({ serverUrl: server.url }))
vi.mock('../../services/secure-store', () => ({
  secureStore: {
    read: async (key) => saved.get(`keychain/${key}`) ?? null,
    write: async (key, value) => void saved.set(`keychain/${key}`, value),
    remove: async (key) => void saved.delete(`keychain/${key}`),
  },
}))
