import { auditBooks } from '@snp/api'
import { formatNumber } from '@snp/contract'
import { Command } from 'commander'
import { connectToExisting } from '../database'
import { dataDirOption } from '../options'

async function runAudit({ dataDir, json }: { dataDir: string; json?: true }): Promise<void> {
  const db = await connectToExisting(dataDir)
  const report = await auditBooks(db).finally(db.close)
  process.exitCode = report.isClean ? 0 : 1
  if (json) return console.log(JSON.stringify(report, null, 2))

  console.log(`Checked ${report.wallets} wallets and ${report.transactions} transactions.`)
  for (const [name, total] of Object.entries(report.accounts)) {
    console.log(`  ${name.padEnd(28)}${formatNumber(total, 'en').padStart(16)} XOF`)
  }
  for (const { check, count, examples } of report.faults) {
    console.log(`FAULT ${check}: ${count}, such as ${examples.join(', ')}`)
  }
  console.log(report.isClean ? 'The books are clean.' : 'The books are NOT clean.')
}

export const auditCommand = new Command('audit')
  .description('recompute every balance from the ledger; exits with 1 on any fault')
  .addOption(dataDirOption)
  .option('--json', 'print the report as JSON')
  .action(runAudit)
