#!/usr/bin/env node
import { Command } from 'commander'
import shipped from '../../../package.json' with { type: 'json' }
import { isStartupProblem } from './problem'

/** Only the command that runs is loaded, so stand-ins and real operators never share a process. */
const commands = new Map<string, () => Promise<Command>>([
  ['demo', async () => (await import('./commands/demo')).demoCommand],
  ['serve', async () => (await import('./commands/serve')).serveCommand],
  ['migrate', async () => (await import('./commands/migrate')).migrateCommand],
  ['audit', async () => (await import('./commands/audit')).auditCommand],
  ['operator', async () => (await import('./commands/operator')).operatorCommand],
  ['backup', async () => (await import('./commands/backup')).backupCommand],
  ['restore', async () => (await import('./commands/restore')).restoreCommand],
  ['freeze', async () => (await import('./commands/freeze')).freezeCommand],
  ['report', async () => (await import('./commands/report')).reportCommand],
  ['reconcile', async () => (await import('./commands/reconcile')).reconcileCommand],
  ['pause', async () => (await import('./commands/pause')).pauseCommand],
  ['resume', async () => (await import('./commands/pause')).resumeCommand],
  ['keys', async () => (await import('./commands/keys')).keysCommand],
  ['providers', async () => (await import('./commands/providers')).providersCommand],
])

const program = new Command('snp')
  .description('Social Network Payments: the server and its tools')
  .version(shipped.version)
const named = commands.get(process.argv[2] ?? '')

try {
  for (const load of named ? [named] : commands.values()) program.addCommand(await load())
  await program.parseAsync()
} catch (error) {
  console.error(isStartupProblem(error) ? error.message : error)
  process.exit(1)
}
