import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { freePorts } from '@snp/providers/testing'
import { AwsClient } from 'aws4fetch'
import { expect, vi } from 'vitest'
import { checkStore } from '../../src/platform/files/check'
import { createS3Store } from '../../src/platform/files/s3'

const services = ['master', 'volume', 'filer', 's3']
const portFlags = services.flatMap((service) => [`-${service}.port`, `-${service}.port.grpc`])

/** Starts SeaweedFS (`weed`, from PATH) on loopback, with one empty bucket. Call `stop` after. */
export async function startObjectStore() {
  const folder = await mkdtemp(join(tmpdir(), 'snp-s3-'))
  const ports = await freePorts(portFlags.length)
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' }
  const settings = {
    endpoint: `http://127.0.0.1:${ports[portFlags.indexOf('-s3.port')]}`,
    region: 'us-east-1',
    bucket: 'media',
    ...credentials,
  }
  const identity = {
    name: 'test',
    credentials: [{ accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  }
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }))

  const flags = [
    [
      'server',
      '-s3',
      '-dir=.',
      '-s3.config=s3.json',
      '-master.peers=none',
      '-master.telemetry=false',
    ],
    ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.ip.bind=127.0.0.1', '-s3.port.iceberg=0'],
    [`-filer.localSocket=${folder}/filer.sock`, `-s3.localSocket=${folder}/s3.sock`],
    ['-master.volumeSizeLimitMB=64', '-volume.max=20', '-volume.minFreeSpace=0'],
    portFlags.map((flag, index) => `${flag}=${ports[index]}`),
  ]
  const weed = spawn('weed', flags.flat(), { cwd: folder, stdio: 'ignore' })
  await once(weed, 'spawn')
  const exited = once(weed, 'exit')
  async function stop() {
    weed.kill('SIGKILL')
    await exited
    await rm(folder, { recursive: true })
  }

  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 })
  const bucketUrl = `${settings.endpoint}/${settings.bucket}`
  async function createBucket() {
    expect([200, 409]).toContain((await client.fetch(bucketUrl, { method: 'PUT' })).status)
  }
  const patience = { timeout: 90_000, interval: 250 }
  try {
    await vi.waitFor(createBucket, patience)
    await vi.waitFor(() => checkStore(createS3Store(settings, folder)), patience)
  } catch (error) {
    await stop()
    throw error
  }

  return {
    settings,
    stop,
    async list() {
      const listing = await (await client.fetch(`${bucketUrl}?list-type=2`)).text()
      return [...listing.matchAll(/<Key>(.*?)<\/Key>/g)].map(([, name]) => name)
    },
  }
}
