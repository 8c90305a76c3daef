import type { Language, Wording } from '@snp/contract'
import { type Db, smsCodes } from '@snp/db'
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm'
import { minute, secondsAfter } from '../../platform/clock'
import type { Deps } from '../../platform/deps'
import { refuse } from '../../platform/refusal'
import { sendText } from '../../texts/send'
import { type CodeSubject, chooseShare, countForAddress, countForNumber } from './code-limits'

export const codeLifeSeconds = 5 * minute
const maxTries = 5

export const codeTexts: Record<CodeSubject['purpose'], Wording> = {
  signIn: {
    en: '{service} sign-in code: {code}. Never share it.',
    fr: 'Code de connexion {service} : {code}. Ne le partagez jamais.',
  },
  resetPin: {
    en: '{service} code to reset your PIN: {code}. Never share it.',
    fr: 'Code {service} pour changer votre PIN : {code}. Ne le partagez jamais.',
  },
  changeNumber: {
    en: '{service} code to move an account to this number: {code}. Never share it.',
    fr: 'Code {service} pour transférer un compte sur ce numéro : {code}. Ne le partagez jamais.',
  },
}

export async function sendCode(
  deps: Deps,
  subject: CodeSubject,
  { language, address }: { language: Language; address: string },
): Promise<void> {
  const { db, vault, clock } = deps
  const { purpose, phone } = subject
  await countForNumber(deps, subject, 1)
  await countForAddress(deps, address, 1)

  const code = deps.makeCode()
  const share = await chooseShare(deps, subject)
  const wording = codeTexts[purpose]
  const outcome = await sendText(deps, { phone, share, language, wording, values: { code } })
  if (outcome === 'overBudget' || outcome === 'failed') {
    // Give the try back, so that an outage cannot lock the number out. No code was stored to be
    // guessed.
    await countForNumber(deps, subject, -1)
    // This refusal can reveal whether a number is a member's, so it still counts against the IP
    // address.
    if (outcome === 'overBudget') throw refuse('sms_budget_spent')
    await countForAddress(deps, address, -1)
    throw refuse('sms_unavailable')
  }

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

/**
 * Spends the code, or says why it cannot. One statement counts the try, so parallel guesses still
 * get only five.
 */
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
