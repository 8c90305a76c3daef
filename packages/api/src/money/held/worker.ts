import { heldLimits, heldUntil } from '@snp/contract'
import { heldPayments } from '@snp/db'
import { lte } from 'drizzle-orm'
import { day, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { type Books, latestOf } from '../ledger/books'
import { writeBooks } from '../ledger/write'
import { returnToSender } from './end'
import { giveNotice, withdrawNotice } from './notices'
import { isWaiting, readHeld, updateJob } from './read'

const jobsPerRead = 100

/** Runs under the sender's wallet lock and calls nothing outside, so it needs no lease. */
async function takeStep(books: Books, id: string): Promise<void> {
  const { tx, now } = books
  const held = await readHeld(tx, id)
  const { send, job } = held
  if (!job.dueAt || job.dueAt > now) return

  if (!isWaiting(send, now) || job.nextStep === 'expire') {
    if (send.status === 'pending') await returnToSender(books, held, 'expired')
    await withdrawNotice(books, { job, send: latestOf(books, send) })
    return updateJob(tx, held, { dueAt: null })
  }
  await giveNotice(books, held, job.nextStep)
  const remindAt = secondsAfter(send.createdAt, heldLimits.reminderAfterDays * day)
  await updateJob(
    tx,
    held,
    now < remindAt
      ? { nextStep: 'remind', dueAt: remindAt }
      : { nextStep: 'expire', dueAt: heldUntil(send.createdAt) },
  )
}

/** Takes one payment's step, if it is due. False after a fault, which leaves it due for the next tick. */
async function stepHeld(deps: Deps, senderId: string, id: string): Promise<boolean> {
  try {
    await writeBooks(deps, [senderId], (books) => takeStep(books, id))
    return true
  } catch (error) {
    deps.log.error({ err: error, transactionId: id }, 'held payment step failed')
    return false
  }
}

/** Runs only on the scheduler's tick. Run right after a send, its load could reveal who is a member. */
export async function stepDueHeld(deps: Deps): Promise<void> {
  const due = await deps.db
    .select()
    .from(heldPayments)
    .where(lte(heldPayments.dueAt, deps.clock.now()))
    .orderBy(heldPayments.dueAt)
    .limit(jobsPerRead)
  let taken = 0
  for (const { senderId, transactionId } of due)
    taken += Number(await stepHeld(deps, senderId, transactionId))
  if (taken === jobsPerRead) await stepDueHeld(deps)
}
