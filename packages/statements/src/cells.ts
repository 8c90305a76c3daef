import { foldText, parseAmount } from '@snp/contract'
import { statementLimits } from '@snp/contract/support'
import { unreadable } from './problems'
import type { Row } from './rows'

const moved =
  /^(?:succes(?:s|sful)?|succeeded|completed?|paid|ok|ts|(?:reussi|effectue|valide|termine|paye|confirme)e?)$/
const notMoved =
  /^(?:fail(?:ed|ure)|rejected|declined|expired|cancell?ed|pending|initiated|tf|echec|en (?:cours|attente)|(?:echoue|rejete|refuse|expire|annule)e?)$/
const summary = /\b(?:(?:sub)?totals?|totaux|solde|balance|somme|sum)\b/

/** A total, a balance or a remark. It never has both a date and a reference. */
export function isSummary({
  date = '',
  reference = '',
  text,
  amount,
  credit,
  debit,
}: Row): boolean {
  if (/\d/.test(date) && reference && !summary.test(reference.toLowerCase())) return false
  const hasMoney = Boolean(amount || credit || debit)
  return !hasMoney || summary.test(foldText(text))
}

export function hasMoved(row: Row): boolean {
  if (row.status === undefined) return true
  const status = foldText(row.status)
  if (!moved.test(status) && !notMoved.test(status))
    throw unreadable('badStatus', row, { value: row.status })
  return moved.test(status)
}

/** A minus may come first or last, and accountants put brackets for it. */
function readSigned(row: Row, value: string): number {
  const unsigned = value.replace(/^\((.*)\)$|^(\D*)[-−–]|[-−–](\D*)$/, '$1$2$3')
  const amount = parseAmount(unsigned.replace(/^\+/, '').replace(/['’]/g, ' '))
  const max = statementLimits.amount
  if (amount === null || amount > max) throw unreadable('badAmount', row, { value, max })
  return unsigned === value ? amount : 0 - amount
}

function readOptional(row: Row, value = ''): number {
  return /^[-–—]?$/.test(value) ? 0 : readSigned(row, value)
}

export function readAmount(row: Row): number {
  if (row.amount !== undefined) return readSigned(row, row.amount)
  const [credit, debit] = [readOptional(row, row.credit), readOptional(row, row.debit)]
  if (credit !== 0 && debit !== 0) throw unreadable('twoAmounts', row)
  return credit - Math.abs(debit)
}

export function readFee(row: Row): number {
  return Math.abs(readOptional(row, row.fee))
}

/** Removes the number format that a spreadsheet gave an id, or its payment could be booked twice. */
function withoutNumberFormat(cell = ''): string {
  const text = cell.normalize('NFKC')
  const [, digits] = /^(\d+|\d{1,3}([ ,.'’])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/.exec(text) ?? []
  return digits?.replace(/\D/g, '') ?? text
}

export function readNumber({ number }: Row): string {
  return withoutNumberFormat(number)
    .replace(/[^\d+]/g, '')
    .slice(0, statementLimits.cellLength)
}

export function readReference(row: Row): string {
  const value = withoutNumberFormat(row.reference)
  const max = statementLimits.cellLength
  if (!value) throw unreadable('noReference', row)
  if (value.length > max) throw unreadable('longReference', row, { max })
  if (/^\d(?:[.,]\d+)?e\+\d+$/i.test(value)) throw unreadable('roundedReference', row, { value })
  return value
}
