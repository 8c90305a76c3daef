import AsyncStorage from '@react-native-async-storage/async-storage'
import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { useSession } from './session'

interface MemberStorage {
  getItem(name: string): Promise<string | null>
  setItem(name: string, value: string): Promise<void>
  removeItem(name: string): Promise<void>
}

const forgetful = { getItem: () => null, setItem: () => undefined, removeItem: () => undefined }

const stores: { load(): unknown; reset(): void }[] = []

function prefixOf(memberId: string | undefined): string {
  return `member/${memberId}/`
}

function currentMemberId(): string | undefined {
  return useSession.getState().session?.memberId
}

/** One member's corner of the phone's storage. It takes no writes once they have signed out. */
export function memberStorage(
  memberIdOf: () => string | undefined = currentMemberId,
): MemberStorage {
  const keyOf = (name: string): string => prefixOf(memberIdOf()) + name
  return {
    getItem: (name) => AsyncStorage.getItem(keyOf(name)),
    removeItem: (name) => AsyncStorage.removeItem(keyOf(name)),
    async setItem(name, value) {
      if (memberIdOf() && memberIdOf() === currentMemberId())
        await AsyncStorage.setItem(keyOf(name), value)
    },
  }
}

/**
 * State that belongs to the signed-in member: loaded before their first screen, and wiped at
 * sign-out. With a `name` it is saved across restarts. Create it when its module loads.
 */
export function createMemberStore<State extends object>(
  initial: State,
  name?: string,
): UseBoundStore<StoreApi<State>> {
  const store = create(
    persist(() => initial, {
      name: name ?? '',
      storage: name ? createJSONStorage(() => memberStorage()) : forgetful,
      skipHydration: true,
    }),
  )
  stores.push({ load: () => store.persist.rehydrate(), reset: () => store.setState(initial, true) })
  return store
}

export async function loadMemberStores(): Promise<void> {
  await Promise.all(stores.map((store) => store.load()))
}

export async function wipeMemberStores(memberId: string): Promise<void> {
  for (const store of stores) store.reset()
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(memberId))))
}
