#!/usr/bin/env node
import { Command } from 'commander'
import { demoCommand } from './commands/demo'
import { isStartupProblem } from './problem'

const program = new Command('snp')
  .description('Social Network Payments: the server and its tools')
  .addCommand(demoCommand)

try {
  await program.parseAsync()
} catch (error) {
  console.error(isStartupProblem(error) ? error.message : error)
  process.exit(1)
}
