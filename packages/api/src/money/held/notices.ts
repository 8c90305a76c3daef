import { heldLimits, type Wording } from '@snp/contract'
import { alerts, heldPayments, users } from '@snp/db'
import { and, eq, gt, inArray, sql } from 'drizzle-orm'
import { raiseAlert, tellAlertsChanged } from '../../alerts/raise'
import { isBlockedEitherWay } from '../../members/visibility'
import { day, secondsAfter } from '../../platform/clock'
import { type Commit, tell } from '../../platform/commit'
import { found } from '../../platform/refusal'
import { queueText, withdrawTexts } from '../../texts/queue'
import type { Books } from '../ledger/books'
import { paidNumberOf } from '../ledger/paid-number'
import { type Held, hasProvedNumber, updateJob } from './read'

/** Limits on texts to one number about unaccepted money. Two a day lets a sender correct an amount. */
const maxTexts = { fromSenderPerDay: 2, fromSenderPerMonth: 6, perDay: 6 }
/** Accepted payments included, so that two members cannot empty the share by paying each other. */
const maxTextsPerDayInAll = 10
const monthDays = 30

/** They leave out the sender's name, or a fraudster could write his own message in it. */
export const heldTexts = {
  announce: {
    en: '{service}: {amount} XOF is waiting. It is not yours until you accept it: {site}{linkPath}',
    fr: '{service} : {amount} F CFA en attente. Ils ne sont à vous qu’une fois acceptés : {site}{linkPath}',
  },
  remind: {
    en: '{service}: {amount} XOF goes back soon. It is not yours until you accept it: {site}{linkPath}',
    fr: '{service} : dernier rappel, {amount} F CFA ne sont à vous qu’une fois acceptés : {site}{linkPath}',
  },
} satisfies Record<string, Wording>

async function mayText({ tx, now }: Books, { job }: Held): Promise<boolean> {
  const ago = (days: number): string => secondsAfter(now, -days * day).toISOString()
  // Lock the number itself, since two senders who pay it lock different wallets.
  await tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${job.phoneDigest}, 0))`)
  const all = await tx.rows<Record<'isSenders' | 'isRecent' | 'isAccepted', boolean>>(
    sql`select sender_id = ${job.senderId} as "isSenders", sent_at > ${ago(1)} as "isRecent",
          accepted_at is not null as "isAccepted"
        from held_payments, unnest(array[announced_at, reminded_at]) as sent_at
        where phone_digest = ${job.phoneDigest}
          and created_at > ${ago(monthDays + heldLimits.waitDays)} and sent_at > ${ago(monthDays)}`,
  )
  const texts = all.filter(({ isAccepted }) => !isAccepted)
  const recent = texts.filter(({ isRecent }) => isRecent)
  return (
    all.filter(({ isRecent }) => isRecent).length < maxTextsPerDayInAll &&
    recent.length < maxTexts.perDay &&
    recent.filter(({ isSenders }) => isSenders).length < maxTexts.fromSenderPerDay &&
    texts.filter(({ isSenders }) => isSenders).length < maxTexts.fromSenderPerMonth
  )
}

function alertKeyOf({ send }: Held): string {
  return `claim ${send.id}`
}

/** Removes the alert that says money is waiting, or rewords it if the recipient missed the money. */
async function withdrawAlert(books: Books, held: Held): Promise<void> {
  const { alertedId } = held.job
  if (!alertedId) return
  const isIt = and(eq(alerts.userId, alertedId), eq(alerts.onceKey, alertKeyOf(held)))
  const { failureReason } = held.send
  if (failureReason === 'cancelled' || failureReason === 'expired') {
    await books.tx.update(alerts).set({ event: 'claim.gone' }).where(isIt)
  } else await books.tx.delete(alerts).where(isIt)
  tellAlertsChanged(books, alertedId)
}

/** Withdraws the text and alert of a send that has ended, and tells whoever has the number now. */
export async function withdrawNotice(books: Books, held: Held): Promise<void> {
  await withdrawTexts(books.tx, held.send.id)
  await withdrawAlert(books, held)
  const phone = paidNumberOf(books.vault, held.send)?.phone ?? ''
  const [member] = await books.tx.select({ id: users.id }).from(users).where(eq(users.phone, phone))
  if (member) tell(books, member.id, { type: 'claims.changed' })
}

/** Tells the number by text, and its member by an alert too. The sender sees nothing of either. */
export async function giveNotice(
  books: Books,
  held: Held,
  step: keyof typeof heldTexts,
): Promise<void> {
  const { tx, now, vault } = books
  const { id, userId: senderId, amount } = held.send
  const { phone, linkPath } = found(paidNumberOf(vault, held.send))
  const sender = found(books.owners.get(senderId))
  const [match] = await tx
    .select({ member: users, isBlocked: isBlockedEitherWay(senderId, sql`users.id`) })
    .from(users)
    .where(eq(users.phone, phone))
  if (match?.isBlocked || sender.status !== 'active') return

  if (await mayText(books, held)) {
    const { language } = match?.member ?? sender
    const values = { amount, linkPath: found(linkPath) }
    await queueText(books, {
      phone,
      share: 'invitations',
      language,
      wording: heldTexts[step],
      values,
      refId: id,
    })
    await updateJob(tx, held, step === 'announce' ? { announcedAt: now } : { remindedAt: now })
  }
  if (!match) return

  const { member } = match
  await withdrawAlert(books, held)
  await raiseAlert(books, {
    ...(hasProvedNumber(member, now)
      ? { event: 'claim.waiting', actorId: senderId }
      : { event: 'claim.unnamed' }),
    userId: member.id,
    refId: id,
    amount,
    onceKey: alertKeyOf(held),
  })
  await updateJob(tx, held, { alertedId: member.id })
  tell(books, member.id, { type: 'claims.changed' })
}

/** For a block. A text can wait for hours, when the gateway is down or the day's budget is spent. */
export async function withdrawTextsBetween(
  { tx, now }: Commit,
  one: string,
  other: string,
): Promise<void> {
  const { transactionId, senderId, alertedId, createdAt } = heldPayments
  const between = await tx
    .select({ id: transactionId })
    .from(heldPayments)
    .where(
      and(
        inArray(senderId, [one, other]),
        inArray(alertedId, [one, other]),
        gt(createdAt, secondsAfter(now, -heldLimits.waitDays * day)),
      ),
    )
  for (const { id } of between) await withdrawTexts(tx, id)
}
