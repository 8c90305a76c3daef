import type { ChildProcess } from 'node:child_process'
import { constants, getPriority, setPriority } from 'node:os'
import { bytesPerMegabyte } from '@snp/contract'
import pidusage from 'pidusage'
import { onNode } from '../../platform/node-limits'
import { isRefusal, refuse } from '../../platform/refusal'
import type { Queue } from '../../platform/turns'

/** How many converting processes run at once, and how large and long each may grow. */
export interface Lane extends Queue {
  megabytes: number
  seconds: number
}

export const quickLane: Lane = {
  name: 'quick lane',
  atOnce: 2,
  megabytes: 300,
  seconds: 20,
}
/** A progressive JPEG of 120 megapixels needs nearly all of this. */
export const slowLane: Lane = {
  name: 'slow lane',
  atOnce: 1,
  megabytes: 850,
  seconds: 600,
}

const measureEveryMs = 40

/** Tries a quick lane first. A file that is too heavy for it starts again in the slow lane. */
export async function inEitherLane<Result>(work: (lane: Lane) => Promise<Result>): Promise<Result> {
  try {
    return await onNode.inTurn(quickLane, () => work(quickLane))
  } catch (error) {
    if (!isRefusal(error) || error.refusal !== 'media_too_heavy') throw error
    return onNode.inTurn(slowLane, () => work(slowLane))
  }
}

/** Waits for a process's work, which yields the processor to payments and is killed past its lane's limits. */
export async function withinLimits<Result>(
  child: ChildProcess,
  { megabytes, seconds }: Lane,
  work: Promise<Result>,
): Promise<Result> {
  const { pid } = child
  if (pid === undefined) return work
  setPriority(pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))
  const deadlineMs = performance.now() + seconds * 1000
  let isWorking = true
  let hasOutgrown = false
  const meter = setInterval(async () => {
    const usage = await pidusage(pid).catch(() => undefined)
    const isTooLarge = (usage?.memory ?? 0) > megabytes * bytesPerMegabyte
    if (!isWorking || !(isTooLarge || performance.now() > deadlineMs)) return
    hasOutgrown = true
    child.kill('SIGKILL')
  }, measureEveryMs)
  try {
    return await work
  } catch (error) {
    if (hasOutgrown) throw refuse('media_too_heavy')
    // A SIGKILL that we did not send means that the machine ran out of memory. The file may be
    // fine.
    throw child.signalCode === 'SIGKILL' ? refuse('busy') : error
  } finally {
    isWorking = false
    clearInterval(meter)
  }
}
