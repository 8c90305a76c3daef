import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'
import { quickLane, slowLane, withinLimits } from '../src/media/convert/lanes'
import { inMembersTurn } from '../src/media/convert/turns'
import { drawPhoto, startServer, upload } from './support'

const server = await startServer()
const [awa, moussa] = [await server.member(), await server.member()]

function runNode(script, limits) {
  const running = promisify(execFile)(process.execPath, ['-e', script])
  return withinLimits(running.child, { ...quickLane, ...limits }, running)
}

function shrink(lane, limits) {
  const usual = { ...lane }
  Object.assign(lane, limits)
  onTestFinished(() => void Object.assign(lane, usual))
}

test.each([
  ['memory', 'const b = Buffer.alloc(2e8, 1); setInterval(() => b, 9)', { megabytes: 100 }],
  ['time', 'setInterval(() => {}, 9)', { seconds: 0.1 }],
])('a process past its %s is ended', async (_, script, limits) => {
  await expect(runNode(script, limits)).rejects.toMatchObject({ refusal: 'media_too_heavy' })
})

test('a process that the system kills says nothing of the file', async () => {
  const killed = runNode('process.kill(process.pid, "SIGKILL")')
  await expect(killed).rejects.toMatchObject({ refusal: 'busy' })
})

test('a photo too heavy for the quick lane is taken in the slow one, or refused as heavy', async () => {
  const photo = await drawPhoto(4000, 3000).jpeg({ progressive: true }).toBuffer()
  shrink(quickLane, { megabytes: 1 })
  expect((await upload(awa, photo)).body).toMatchObject({ width: 1440 })
  shrink(slowLane, { megabytes: 1 })
  expect((await upload(awa, photo)).body.code).toBe('media_too_heavy')
})

test('a member’s files wait for each other, up to 30, and hold up nobody else', async () => {
  const photo = await drawPhoto().toBuffer()
  let release = () => {}
  const held = new Promise((resolve) => (release = resolve))
  const waiting = Array.from({ length: 30 }, () => inMembersTurn(awa.id, () => held))
  expect((await upload(awa, photo)).body.code).toBe('busy')
  expect((await upload(moussa, photo)).status).toBe(201)
  release()
  await Promise.all(waiting)
  expect((await upload(awa, photo)).status).toBe(201)
})
