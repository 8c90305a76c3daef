import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** A phone's timers stand still while it sleeps, so a long wait is taken in parts. */
const maxSleepMs = 10_000

/** What the server last said of itself. */
export const useServer = create(
  persist(() => ({ isDemo: false, clockAheadMs: 0 }), {
    name: 'server',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
)

/** Call it with a time that the server has just sent. */
export function syncClock(serverTime: string): void {
  const clockAheadMs = Date.parse(serverTime) - Date.now()
  const isNetworkDelay = Math.abs(clockAheadMs - useServer.getState().clockAheadMs) < 2_000
  if (!isNetworkDelay) useServer.setState({ clockAheadMs })
}

/** The server's time in milliseconds. Phones' clocks are often wrong. */
export function serverNow(): number {
  return Date.now() + useServer.getState().clockAheadMs
}

/** The server's time, rendered anew at this interval. */
export function useServerNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs)
    return () => clearInterval(timer)
  }, [everyMs])
  return now + useServer((server) => server.clockAheadMs)
}

/** Whether the server's clock has reached a time in milliseconds. It draws again when it does. */
export function useHasPassed(time: number | null): boolean {
  const clockAheadMs = useServer((server) => server.clockAheadMs)
  const [wakes, setWakes] = useState(0)
  useEffect(() => {
    const leftMs = time === null ? 0 : time - Date.now() - clockAheadMs
    if (!(leftMs > 0)) return
    const timer = setTimeout(() => setWakes(wakes + 1), Math.min(leftMs, maxSleepMs))
    return () => clearTimeout(timer)
  }, [time, clockAheadMs, wakes])
  return time !== null && serverNow() >= time
}
