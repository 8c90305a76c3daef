import { randomInt } from 'node:crypto'
import {
  endingOf,
  heldLinkPrefix,
  heldUntil,
  type Language,
  say,
  type Wording,
} from '@snp/contract'
import { heldPayments, users } from '@snp/db'
import { and, eq } from 'drizzle-orm'
import escapeHtml from 'escape-html'
import type { FastifyInstance } from 'fastify'
import type { Deps } from '../../platform/deps'
import { type PlainPage, sendPlainPage } from '../../platform/http/plain-page'
import { languageOf } from '../../platform/http/router'
import type { Vault } from '../../platform/vault'
import { paidNumberOf } from '../ledger/paid-number'
import { findHeld, isWaiting } from './read'

/** 60 bits, in characters that can be copied by hand from a phone with no browser. */
const codeAlphabet = '0123456789abcdefghjkmnpqrstvwxyz'
const codeLength = 12

const words = {
  title: { en: 'Money is waiting for you', fr: 'De l’argent vous attend' },
  amount: { en: '{amount} XOF', fr: '{amount} F CFA' },
  from: {
    en: 'From {name}, on {service}, for the number that ends in {ending}.',
    fr: 'De la part de {name}, sur {service}, pour le numéro qui finit par {ending}.',
  },
  notYours: {
    en: 'It is not yours until you accept it. Until then the sender can cancel, and on {date} it goes back.',
    fr: 'Il n’est à vous qu’une fois accepté. D’ici là, l’expéditeur peut annuler, et le {date} l’argent lui revient.',
  },
  accept: { en: 'Continue to accept it', fr: 'Continuer pour l’accepter' },
  inApp: { en: 'I have the app', fr: 'J’ai l’application' },
  how: {
    en: 'It is free. You prove your number with an SMS code. Never give that code to anyone.',
    fr: 'C’est gratuit. Vous confirmez votre numéro par un code SMS. Ne donnez ce code à personne.',
  },
  nothing: { en: 'Nothing is waiting at this link', fr: 'Rien n’attend sur ce lien' },
  nothingWhy: {
    en: 'The money was accepted or went back to its sender, or the link is incomplete.',
    fr: 'L’argent a été accepté ou est retourné à l’expéditeur, ou le lien est incomplet.',
  },
  open: { en: 'Open {service}', fr: 'Ouvrir {service}' },
} satisfies Record<string, Wording>

function digestOfCode(vault: Vault, code: string): string {
  return vault.digest('held-link', code.toLowerCase())
}

export function newLink(vault: Vault): Record<'linkPath' | 'linkDigest', string> {
  const code = Array.from(
    { length: codeLength },
    () => codeAlphabet[randomInt(codeAlphabet.length)],
  ).join('')
  return { linkPath: heldLinkPrefix + code, linkDigest: digestOfCode(vault, code) }
}

/** Anyone may hold the link, so it shows only a first name, or the initial of a one-word name. */
function shortNameOf(displayName: string): string {
  const [first = '', second] = displayName.match(/[\p{L}\p{M}'’-]+/gu) ?? []
  return second ? first : `${[...first][0] ?? ''}.`
}

/**
 * The page must not reveal whether the number is a member's, since the sender can open her own
 * link.
 */
async function readWaiting(
  { db, vault, clock }: Deps,
  code: string,
  language: Language,
): Promise<object | null> {
  const held = await findHeld(db, eq(heldPayments.linkDigest, digestOfCode(vault, code)))
  if (!held || !isWaiting(held.send, clock.now())) return null
  const { userId, amount, createdAt } = held.send
  const [sender] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.status, 'active')))
  if (!sender) return null
  return {
    amount,
    name: shortNameOf(sender.displayName),
    ending: endingOf(paidNumberOf(vault, held.send)?.phone ?? ''),
    date: heldUntil(createdAt).toLocaleDateString(language, {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
  }
}

async function pageFor(deps: Deps, code: string, language: Language): Promise<PlainPage> {
  const waiting = await readWaiting(deps, code, language)
  const t = (name: keyof typeof words): string =>
    escapeHtml(say(words[name], language, { ...waiting, service: deps.service.name }))
  if (!waiting) {
    const body = `<p>${t('nothingWhy')}</p><a class="button main" href="/app/claims">${t('open')}</a>`
    return { language, title: t('nothing'), body }
  }
  const body = `<strong>${t('amount')}</strong><p>${t('from')}</p><p>${t('notYours')}</p>
<a class="button main" href="/app/claims">${t('accept')}</a>
<a class="button" href="snp://claims">${t('inApp')}</a><p>${t('how')}</p>`
  return { language, title: t('title'), body }
}

/** The page behind the text's link. It has no script, so it opens at once on any network. */
export function serveLinkPage(app: FastifyInstance, deps: Deps): void {
  app.get<{ Params: { code: string } }>(
    `${heldLinkPrefix}:code`,
    { schema: { hide: true } },
    async (request, reply) =>
      sendPlainPage(reply, await pageFor(deps, request.params.code, languageOf(request))),
  )
}
