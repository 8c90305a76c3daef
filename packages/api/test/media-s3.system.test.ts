import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { day } from '../src/platform/clock'
import { checkStore } from '../src/platform/files/check'
import { createS3Store } from '../src/platform/files/s3'
import { listFiles, readFixture, startObjectStore, startServer, upload } from './support'

const bucket = await startObjectStore()
const dataDir = await mkdtemp(join(tmpdir(), 'snp-data-'))
afterAll(() => Promise.all([bucket.stop(), rm(dataDir, { recursive: true })]))
const files = createS3Store(bucket.settings, dataDir)
const server = await startServer({ files, hasFfmpeg: true })

test('a video lives in the bucket, answers ranges from it, and is swept from it', async () => {
  const awa = await server.member()
  const { url, sizeBytes } = (await upload(awa, await readFixture('clip.mp4'))).body
  await server.advance(0)
  expect(await bucket.list()).toHaveLength(6)
  expect(await listFiles(dataDir)).toEqual([])

  const whole = (await awa.get(url)).bytes
  expect(whole).toHaveLength(sizeBytes)
  expect((await awa.get(url, { range: 'bytes=4-99' })).bytes).toEqual(whole.subarray(4, 100))
  expect((await awa.get(`${url}?copy=compact`)).status).toBe(200)

  await server.advance(day)
  expect(await bucket.list()).toEqual([])
})

test('a missing file reads as nothing, and can be removed again', async () => {
  expect(await files.read('no/such.main')).toBeNull()
  await expect(files.remove('no/such.main')).resolves.toBeUndefined()
})

test('a wrong secret fails the check at the start', async () => {
  const wrong = createS3Store({ ...bucket.settings, secretAccessKey: 'wrong' }, dataDir)
  await expect(checkStore(wrong)).rejects.toThrow(/signature/i)
})
