import { readDayReport, toReportCsv } from '@snp/api'
import { dayOf, type Language, languageSchema } from '@snp/contract'
import { tablesOf } from '@snp/contract/support'
import { Command, Option } from 'commander'
import { connectToExisting } from '../database'
import { dataDirOption, parseDay } from '../options'
import { printTable } from '../table'

interface Flags {
  day?: string
  csv?: true
  language: Language
  dataDir: string
}

const dayMs = 86_400_000

async function runReport({ day, csv, language, dataDir }: Flags): Promise<void> {
  const now = new Date()
  const yesterday = dayOf(new Date(now.getTime() - dayMs))
  const db = await connectToExisting(dataDir)
  const report = await readDayReport(db, day ?? yesterday, now).finally(db.close)
  if (csv) return void process.stdout.write(toReportCsv(report, language))

  console.log(`${report.day} (UTC), in XOF.${report.isOver ? '' : ' This day is not over.'}`)
  for (const { headings, rows } of tablesOf(report, language)) printTable(headings, rows, language)
}

export const reportCommand = new Command('report')
  .description('print one day of the books: whose the money is, and at which operator')
  .option('--day <day>', 'a UTC day such as 2026-03-31 (default: yesterday)', parseDay)
  .option('--csv', 'print it as CSV')
  .addOption(
    new Option('--language <code>', 'of the labels; French CSV has semicolons')
      .choices(languageSchema.options)
      .default('en'),
  )
  .addOption(dataDirOption)
  .action(runReport)
