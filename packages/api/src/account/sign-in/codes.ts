import type { Language } from '@snp/contract'
import { type Db, smsCodes } from '@snp/db'
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm'
import { sendText } from '../../members/texts'
import { day, hour, minute, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { spendQuota } from '../../platform/quota'
import { refuse } from '../../platform/refusal'

export const codeLifeSeconds = 5 * minute
const maxTries = 5
const codeRates = {
  numberHourly: { max: 10, perSeconds: hour },
  numberDaily: { max: 20, perSeconds: day },
  // A whole mobile carrier can sit behind one address.
  address: { max: 2_000, perSeconds: hour },
}

/** A code works only for the purpose that it was sent for. */
export interface CodeSubject {
  purpose: 'signIn' | 'resetPin' | 'changeNumber'
  phone: string
}

export async function sendCode(
  deps: Deps,
  { purpose, phone }: CodeSubject,
  { language, address }: { language: Language; address: string },
): Promise<void> {
  const { db, vault, clock, log } = deps
  // By purpose, since anyone can ask for a number's sign-in codes.
  async function countForNumber(codes: 1 | -1): Promise<void> {
    await spendQuota(deps, `codes-hourly ${purpose} ${phone}`, codeRates.numberHourly, codes)
    await spendQuota(deps, `codes-daily ${purpose} ${phone}`, codeRates.numberDaily, codes)
  }
  await countForNumber(1)
  await spendQuota(deps, `codes-from ${address}`, codeRates.address)

  const code = deps.makeCode()
  await sendText(deps, { phone, kind: purpose, language, code }).catch(async (error: unknown) => {
    log.error({ err: error }, 'SMS not sent')
    // An outage must not lock the number out. The code is never stored, so this gives no guesses.
    await countForNumber(-1)
    throw refuse('sms_unavailable')
  })

  const subjectHash = vault.digest(purpose, phone)
  const fresh = {
    codeHash: vault.digest(subjectHash, code),
    tries: 0,
    expiresAt: secondsAfter(clock.now(), codeLifeSeconds),
  }
  await db
    .insert(smsCodes)
    .values({ subjectHash, ...fresh })
    .onConflictDoUpdate({ target: smsCodes.subjectHash, set: fresh })
}

/** Uses the code up, or says why not. One statement counts the try, so racing guesses get five. */
export async function tryCode(
  { db, vault, clock }: Pick<Deps, 'vault' | 'clock'> & { db: Db },
  { purpose, phone }: CodeSubject,
  code: string,
): Promise<'code_expired' | 'wrong_code' | null> {
  const subjectHash = vault.digest(purpose, phone)
  const isRight = sql<boolean>`${smsCodes.codeHash} = ${vault.digest(subjectHash, code)}`
  const [attempt] = await db
    .update(smsCodes)
    .set({ tries: sql`case when ${isRight} then ${maxTries} else ${smsCodes.tries} + 1 end` })
    .where(
      and(
        eq(smsCodes.subjectHash, subjectHash),
        gt(smsCodes.expiresAt, clock.now()),
        lt(smsCodes.tries, maxTries),
      ),
    )
    .returning({ isRight })
  if (!attempt) return 'code_expired'
  return attempt.isRight ? null : 'wrong_code'
}

export async function redeemCode(deps: Deps, subject: CodeSubject, code: string): Promise<void> {
  const problem = await tryCode(deps, subject, code)
  if (problem) throw refuse(problem)
}

export async function sweepCodes({ db, clock }: Deps): Promise<void> {
  await db.delete(smsCodes).where(lte(smsCodes.expiresAt, clock.now()))
}
