import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import { checkStore } from '../src/platform/files/check'
import { createS3Store } from '../src/platform/files/s3'

/** A bucket as S3 shows it to a key without ListBucket: a file that is not there is denied. */
async function openBucket({ mayRead = true, code = 'AccessDenied' } = {}) {
  const objects = new Map()
  const server = createServer(async (request, response) => {
    const body = await text(request)
    if (request.method === 'PUT') objects.set(request.url, body)
    if (request.method !== 'GET') return void response.end()
    if (mayRead && objects.has(request.url)) return void response.end(objects.get(request.url))
    response.writeHead(403).end(`<?xml version="1.0"?><Error><Code>${code}</Code></Error>`)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const dataDir = await mkdtemp(join(tmpdir(), 'snp-data-'))
  onTestFinished(() => {
    server.close()
    return rm(dataDir, { recursive: true })
  })
  const key = { region: 'us-east-1', accessKeyId: 'a', secretAccessKey: 'b' }
  const endpoint = `http://127.0.0.1:${server.address().port}`
  return createS3Store({ ...key, endpoint, bucket: 'media' }, dataDir)
}

test('a key that may not list the bucket passes the check, and finds a missing file missing', async () => {
  const files = await openBucket()
  await checkStore(files)
  expect(await files.read('no/such.main')).toBeNull()
})

test('a key that may not read fails the check, so its denials never pass for missing files', async () => {
  await expect(checkStore(await openBucket({ mayRead: false }))).rejects.toThrow('cannot be read')
})

test('any other 403 is a fault', async () => {
  const files = await openBucket({ code: 'RequestTimeTooSkewed' })
  await expect(files.read('a.main')).rejects.toThrow('403 RequestTimeTooSkewed')
})
