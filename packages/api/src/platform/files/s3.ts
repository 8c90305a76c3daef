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

/** To a key that may not list the bucket, S3 denies a missing file. `checkStore` proves the right to read. */
const missingFile = /^(404|403 AccessDenied)\b/

async function refusalOf(response: Response): Promise<string> {
  return `${response.status} ${/<Code>(\w+)<\/Code>/.exec(await response.text())?.[1] ?? ''}`
}

function storeFault(refusal: string): Error {
  return new Error(`The file store answered ${refusal}`)
}

async function expectSuccess(response: Response): Promise<void> {
  if (!response.ok) throw storeFault(await refusalOf(response))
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
      if (response.ok) return Readable.fromWeb(response.body as ReadableStream)
      const refusal = await refusalOf(response)
      if (missingFile.test(refusal)) return null
      throw storeFault(refusal)
    },
    async remove(name) {
      await call(name, { method: 'DELETE' }).then(expectSuccess)
    },
  }
}
