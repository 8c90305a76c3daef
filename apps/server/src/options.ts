import { daySchema } from '@snp/contract/support'
import { InvalidArgumentError, Option } from 'commander'

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Use a number from 0 to 65535.')
  }
  return Number(text)
}

export function parseDay(text: string): string {
  if (!daySchema.safeParse(text).success)
    throw new InvalidArgumentError('Write it like 2026-03-31.')
  return text
}

export const portOption = new Option('--port <number>', 'port to listen on')
  .argParser(parsePort)
  .default(3000)

export const dataDirOption = new Option(
  '--data-dir <path>',
  'where the embedded database and media files live',
).default('.data')
