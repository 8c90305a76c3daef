import type { IncomingMessage } from 'node:http'
import { bytesPerMegabyte, type MediaType, type Rate } from '@snp/contract'
import type { Caller } from '../platform/callers'
import { day, hour } from '../platform/clock'
import type { Deps } from '../platform/deps'
import { requireActive } from '../platform/http/router'
import { spendQuota } from '../platform/quota'
import { refuse } from '../platform/refusal'

const uploadRate: Rate = { max: 300, perSeconds: hour }
const megabyteRate: Rate = { max: 3000, perSeconds: day }
const silenceMs = 120_000
const drainMs = 30_000

export async function countUpload(deps: Deps, caller: Caller): Promise<void> {
  if (caller.status !== 'active') throw refuse('account_suspended')
  await spendQuota(deps, `uploads:${caller.id}`, uploadRate)
}

export function countBytes(deps: Deps, caller: Caller, sizeBytes: number): Promise<void> {
  const megabytes = Math.ceil(sizeBytes / bytesPerMegabyte)
  return spendQuota(deps, `upload-megabytes:${caller.id}`, megabyteRate, megabytes)
}

/** A newcomer has no profile yet, and uploads only its picture. */
export function requireMaySend(caller: Caller, type: MediaType): void {
  if (type !== 'image') requireActive(caller)
}

/** Many clients read a refusal only after they have sent everything, so let them, for a while. */
export async function withBody<Result>(
  message: IncomingMessage,
  read: () => Promise<Result>,
): Promise<Result> {
  message.setTimeout(silenceMs)
  try {
    return await read()
  } finally {
    message.unpipe().resume()
    setTimeout(() => message.complete || message.destroy(), drainMs).unref()
  }
}
