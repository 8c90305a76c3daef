import { type Direction, formatNumber } from '@snp/contract'
import { isFloatLow } from '@snp/contract/support'
import { causeOf, type RealProvider } from '@snp/providers/real'
import { Command } from 'commander'
import { pino } from 'pino'
import { readEnvironment } from '../serve/environment'
import { createGateways } from '../serve/gateways'
import { settingsSchema } from '../serve/settings'

const gatewaySettingsSchema = settingsSchema.omit({
  DATABASE_URL: true,
  ENCRYPTION_KEYS: true,
  HASHING_KEY: true,
  SERVICE: true,
})

type Line = [verdict: 'ok' | 'FAILED' | 'WARNING', text: string]

const accountNames = { collect: 'top-up account', payout: 'withdrawal account' }

function runProbes({ id, probes }: Pick<RealProvider, 'id' | 'probes'>): Promise<Line[]> {
  const lines = probes.map(({ subject, run }) =>
    run().then(
      (): Line => ['ok', `${id} ${subject}`],
      (error: unknown): Line => ['FAILED', `${id} ${subject}: ${causeOf(error)}`],
    ),
  )
  return Promise.all(lines)
}

async function checkBalance({ id, balances }: RealProvider, direction: Direction): Promise<Line[]> {
  const balance = await balances?.[direction]?.()
  const account = `${id} ${accountNames[direction]}`
  if (!balance) return []
  if (balance.state === 'unknown') return [['WARNING', `${account} was not read: ${balance.cause}`]]
  const isLow = isFloatLow(direction, balance.amount)
  const holds = `${account} holds ${formatNumber(balance.amount, 'en')} XOF`
  return [isLow ? ['WARNING', `${holds}, less than the largest withdrawal`] : ['ok', holds]]
}

async function checkProvider(provider: RealProvider): Promise<Line[]> {
  const { id, canPayOut, payoutNeeds } = provider
  const lines = await runProbes(provider)
  if (lines.every(([verdict]) => verdict === 'ok')) {
    for (const direction of ['collect', 'payout'] as const) {
      lines.push(...(await checkBalance(provider, direction)))
    }
  }
  if (!canPayOut) {
    lines.push([
      'WARNING',
      `${id} takes top-ups, but nobody can withdraw to it: set ${payoutNeeds}`,
    ])
  }
  return lines
}

async function runCheck(): Promise<void> {
  const settings = readEnvironment(gatewaySettingsSchema, process.env)
  const { providers, sms } = createGateways(settings, pino({ enabled: false }))
  for (const check of [...providers.map(checkProvider), runProbes({ id: 'kannel', ...sms })]) {
    for (const [verdict, text] of await check) {
      if (verdict === 'FAILED') process.exitCode = 1
      console.log(`${verdict.padEnd(8)}${text}`)
    }
  }
}

export const providersCommand = new Command('providers').description('operators and SMS')
providersCommand
  .command('check')
  .description('try each credential in the settings, without moving money or sending an SMS')
  .action(runCheck)
