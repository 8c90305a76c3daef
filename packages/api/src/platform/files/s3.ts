import { openAsBlob } from 'node:fs'
import { rm } from 'node:fs/promises'
import { resolve } from 'node:path'
import { Readable } from 'node:stream'
import type { ReadableStream } from 'node:stream/web'
import { AwsClient } from 'aws4fetch'
import type { FileStore } from './file-store'

export interface S3Settings {
  endpoint: string
  region: string
  bucket: string
  accessKeyId: string
  secretAccessKey: string
}

const retries = 3

async function expectSuccess(response: Response): Promise<Response> {
  if (response.ok) return response
  const code = /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1] ?? ''
  throw new Error(`The file store answered ${response.status} ${code}`)
}

/** A bucket on an S3-compatible server, which several nodes share. `dataDir` holds only scratch. */
export function createS3Store(settings: S3Settings, dataDir: string): FileStore {
  const { endpoint, bucket, ...signing } = settings
  const client = new AwsClient({ ...signing, service: 's3', retries })
  // To be able to follow a redirect, fetch would keep a copy of the whole body in memory.
  const call = (name: string, init: RequestInit): Promise<Response> =>
    client.fetch(`${endpoint}/${bucket}/${name}`, { ...init, redirect: 'error' })

  return {
    scratchDir: resolve(dataDir, 'scratch'),
    async put(name, path) {
      await call(name, { method: 'PUT', body: await openAsBlob(path) }).then(expectSuccess)
      await rm(path)
    },
    async read(name, range) {
      const response = await call(name, {
        headers: range ? { range: `bytes=${range.start}-${range.end}` } : {},
      })
      if (response.status === 404) return response.text().then(() => null)
      const { body } = await expectSuccess(response)
      return Readable.fromWeb(body as ReadableStream)
    },
    async remove(name) {
      await call(name, { method: 'DELETE' }).then(expectSuccess)
    },
  }
}
