import { QueryClientProvider } from '@tanstack/react-query'
import { createElement } from 'react'
import { create } from 'react-test-renderer'
import { afterEach, expect } from 'vitest'
import { queryClient } from '../../data/core/client'
import { hearFrames } from '../../data/frames'
import { forgetSession, resumeSession } from '../../data/session'
import { keepSocketOpen } from '../../services/socket'
import { useConnection } from '../../stores/connection'
import { network } from './network'
import { server, storage } from './phone'

export { network, server, storage }

hearFrames()
const drawn: { unmount(): void }[] = []

export function untilLive() {
  return expect.poll(() => useConnection.getState().isLive).toBe(true)
}

/** Starts the data layer for this member, as the app does at a start. */
export async function signIn({ id, token }, { isLive = true } = {}) {
  storage.set('keychain/session', JSON.stringify({ token, memberId: id }))
  await resumeSession()
  if (!isLive) return
  keepSocketOpen(token)
  await untilLive()
}

/** Closes the app without signing out, so that only what it saved is left. */
export async function closeApp() {
  const kept = new Map(storage)
  for (const each of drawn.splice(0)) each.unmount()
  keepSocketOpen(null)
  await forgetSession()
  for (const [key, value] of kept) storage.set(key, value)
}

function mount(component) {
  const root = createElement(QueryClientProvider, { client: queryClient }, createElement(component))
  drawn.push(create(root, { unstable_isConcurrent: true }))
}

/** Keeps hooks running as a screen would. The function that it returns gives their latest value. */
export function draw<Value>(useValue: () => Value): () => Value {
  let latest: Value
  function Probe() {
    latest = useValue()
    return null
  }
  mount(Probe)
  return () => latest
}

/** Like `draw`, for a list whose rows each subscribe to their own member, post or payment. */
export function drawRows(useList, useRow) {
  const rows = new Map()
  function Row({ entry }) {
    rows.set(entry.id, useRow(entry))
    return null
  }
  let items = []
  function Rows() {
    items = useList().items
    return items.map((entry) => createElement(Row, { key: entry.id, entry }))
  }
  mount(Rows)
  return () => items.map(({ id }) => rows.get(id))
}

export function untilHeld(name: string) {
  return expect.poll(() => network.held.map((each) => each.name)).toContain(name)
}

afterEach(async () => {
  network.heal()
  network.requests.length = 0
  await closeApp()
  storage.clear()
})
