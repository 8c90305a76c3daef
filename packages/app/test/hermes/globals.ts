// What React Native adds to Hermes, as far as the data layer uses it. The VM has no network.
const cancelled = new Set()
const soon = setImmediate
let timers = 0

Object.assign(globalThis, {
  window: globalThis,
  global: globalThis,
  // A phone's Hermes has a part of Intl, and this one has none. The plural rules need only this.
  Intl: {},
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
  console: { log: print, warn: print, error: (error) => print(error?.stack ?? error) },
  // The VM's own timers ignore their delay, so every time-out would fire at once.
  setTimeout(act, delayMs = 0) {
    const id = ++timers
    if (delayMs <= 1_000) soon(() => cancelled.has(id) || act())
    return id
  },
  clearTimeout: (id) => cancelled.add(id),
  setInterval: () => ++timers,
  clearInterval() {},
  queueMicrotask: (act) => Promise.resolve().then(act),
  AbortController: function AbortController() {
    return { signal: {}, abort() {} }
  },
  WebSocket: function WebSocket() {
    return socket
  },
})

// The app's Hermes has these two, which came after this one. Add nothing that it lacks.
Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((each) =>
      each.then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  )
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index]
  },
})

export const socket = { send() {}, close() {} }

/** Lets everything that waits on a promise or a short timer run. */
export async function settle() {
  for (let turn = 0; turn < 500; turn++) await new Promise((resolve) => soon(resolve))
}
