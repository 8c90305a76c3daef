import { causeOf } from '@snp/providers/real'
import { Command } from 'commander'
import { pino } from 'pino'
import { readEnvironment } from '../serve/environment'
import { createGateways } from '../serve/gateways'
import { settingsSchema } from '../serve/settings'

const gatewaySettingsSchema = settingsSchema.omit({
  DATABASE_URL: true,
  ENCRYPTION_KEYS: true,
  HASHING_KEY: true,
})

async function runProbe(subject: string, probe: () => Promise<unknown>): Promise<string> {
  try {
    await probe()
    return `ok      ${subject}`
  } catch (error) {
    process.exitCode = 1
    return `FAILED  ${subject}: ${causeOf(error)}`
  }
}

async function runCheck(): Promise<void> {
  const settings = readEnvironment(gatewaySettingsSchema, process.env)
  const { providers, sms } = createGateways(settings, pino({ enabled: false }))
  const results = [...providers, { id: 'kannel', ...sms }].flatMap(({ id, probes }) =>
    Object.entries(probes).map(([credential, probe]) => runProbe(`${id} ${credential}`, probe)),
  )
  for (const result of results) console.log(await result)
}

export const providersCommand = new Command('providers').description('operators and SMS')
providersCommand
  .command('check')
  .description('try each credential in the settings, without moving money or sending an SMS')
  .action(runCheck)
