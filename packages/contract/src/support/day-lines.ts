import type { Language, Wording } from '../core/language'
import { lookUp } from '../core/look-up'
import { type DayReport, operatorFlows } from './books'

const words: Record<string, Wording> = {
  account: { en: 'Account', fr: 'Compte' },
  operator: { en: 'Operator', fr: 'Opérateur' },
  opening: { en: 'Opening', fr: 'Ouverture' },
  change: { en: 'Change', fr: 'Variation' },
  closing: { en: 'Closing', fr: 'Clôture' },
  total: { en: 'Total', fr: 'Total' },
  wallets: { en: 'Owed to members', fr: 'Dû aux membres' },
  held: { en: 'Held for a recipient', fr: 'Retenu pour un destinataire' },
  underWay: { en: 'Withdrawals under way', fr: 'Retraits en cours' },
  suspense: { en: 'Suspense', fr: 'Compte d’attente' },
  debts: { en: 'Owed by members', fr: 'Dû par des membres' },
  adjustments: { en: 'Adjustments', fr: 'Régularisations' },
  'write-offs': { en: 'Written off', fr: 'Passé en perte' },
  owner: { en: 'The owner’s money', fr: 'Fonds du propriétaire' },
  pendingTopUps: { en: 'Top-ups under way (not counted)', fr: 'Recharges en cours (hors total)' },
  topUps: { en: 'Top-ups', fr: 'Recharges' },
  withdrawals: { en: 'Withdrawals', fr: 'Retraits' },
  fees: { en: 'Fees', fr: 'Frais' },
  funding: { en: 'Funding', fr: 'Apports' },
  sweeps: { en: 'Taken out', fr: 'Prélevé' },
}

export type ReportRow = [label: string, ...amounts: number[]]

export interface ReportTable {
  headings: string[]
  rows: ReportRow[]
}

/** The report's two tables, as the console, the command and the CSV all show them. */
export function tablesOf(report: DayReport, language: Language): ReportTable[] {
  const word = (key: string): string => lookUp(words, key)?.[language] ?? key
  const spanRow = ({ id, opening, closing }: DayReport['pendingTopUps']): ReportRow => [
    word(id),
    opening,
    closing - opening,
    closing,
  ]
  function table(keys: string[], rows: ReportRow[], ...notes: ReportRow[]): ReportTable {
    const totals = keys
      .slice(1)
      .map((_, column) => rows.reduce((sum, row) => sum + Number(row[column + 1]), 0))
    return { headings: keys.map(word), rows: [...rows, [word('total'), ...totals], ...notes] }
  }
  return [
    table(
      ['account', 'opening', 'change', 'closing'],
      report.accounts.map(spanRow),
      spanRow(report.pendingTopUps),
    ),
    table(
      ['operator', 'opening', ...operatorFlows, 'closing'],
      report.operators.map(({ id, opening, flows, closing }) => [
        id,
        opening,
        ...operatorFlows.map((flow) => flows[flow]),
        closing,
      ]),
    ),
  ]
}
