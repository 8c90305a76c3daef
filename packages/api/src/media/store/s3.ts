import { createReadStream } from 'node:fs'
import { rm, stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import type { Readable } from 'node:stream'
import { NoSuchKey, S3 } from '@aws-sdk/client-s3'
import type { FileStore } from './file-store'

export interface S3Settings {
  endpoint: string
  region: string
  bucket: string
  accessKeyId: string
  secretAccessKey: string
}

/** A bucket on an S3-compatible server, which several nodes share. `dataDir` holds only scratch. */
export function createS3Store(settings: S3Settings, dataDir: string): FileStore {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = settings
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Trailing checksums are Amazon's own addition, which not every compatible server reads.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      // Each viewer on a slow network holds a socket for as long as they download.
      httpAgent: { maxSockets: 2_000 },
      httpsAgent: { maxSockets: 2_000 },
    },
  })

  return {
    scratchDir: resolve(dataDir, 'scratch'),
    async put(name, path) {
      const { size } = await stat(path)
      const body = createReadStream(path)
      await client
        .putObject({ Bucket: bucket, Key: name, Body: body, ContentLength: size })
        .finally(() => body.destroy())
      await rm(path)
    },
    async read(name, range) {
      const bytes = range && `bytes=${range.start}-${range.end}`
      try {
        const { Body } = await client.getObject({ Bucket: bucket, Key: name, Range: bytes })
        return Body as Readable
      } catch (error) {
        if (error instanceof NoSuchKey) return null
        throw error
      }
    },
    async remove(name) {
      await client.deleteObject({ Bucket: bucket, Key: name })
    },
  }
}
