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

/** What the member's stores held at sign-in. A screen's module, and its store, may load much later. */
const saved = new Map<string, string | null>()

const storeKeyOf = (name: string): string => `store/${name}`

const savedStorage = createJSONStorage(() => ({
  getItem: (name) => saved.get(prefixOf(currentMemberId()) + storeKeyOf(name)) ?? null,
  setItem: (name, value) => memberStorage().setItem(storeKeyOf(name), value),
  removeItem: (name) => memberStorage().removeItem(storeKeyOf(name)),
}))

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
 * When its shape changes, append a step to `upgrades`: what an older release saved goes through the
 * steps that it lacks.
 */
export function createMemberStore<State extends object>(
  initial: State,
  name?: string,
  upgrades: ((saved: never) => object)[] = [],
): UseBoundStore<StoreApi<State>> {
  const store = create(
    persist(() => initial, {
      name: name ?? '',
      storage: name ? savedStorage : forgetful,
      version: upgrades.length,
      migrate: (saved, version) =>
        upgrades.slice(version).reduce((state, upgrade) => upgrade(state as never), saved) as State,
    }),
  )
  stores.push({ load: () => store.persist.rehydrate(), reset: () => store.setState(initial, true) })
  return store
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

export async function hasMemberData(memberId: string): Promise<boolean> {
  return (await keysUnder(prefixOf(memberId))).length > 0
}

export async function loadMemberStores(): Promise<void> {
  const keys = await keysUnder(prefixOf(currentMemberId()) + storeKeyOf(''))
  // One by one, so that a value that cannot be read costs only its own store.
  await Promise.allSettled(keys.map(async (key) => saved.set(key, await AsyncStorage.getItem(key))))
  for (const store of stores) store.load()
}

export async function wipeMemberStores(memberId: string): Promise<void> {
  for (const store of stores) store.reset()
  saved.clear()
  await AsyncStorage.multiRemove(await keysUnder(prefixOf(memberId)))
}
