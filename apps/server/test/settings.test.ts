import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'
import { pino } from 'pino'
import { describe, expect, test } from 'vitest'
import { bundleOptions } from '../bundle'
import { readEnvironment } from '../src/serve/environment'
import { createGateways } from '../src/serve/gateways'
import { settingsSchema } from '../src/serve/settings'
import { serviceSettings } from './support/service'

const required = {
  DATABASE_URL: 'postgres://127.0.0.1/snp',
  PUBLIC_URL: 'https://wallet.example',
  ENCRYPTION_KEYS: `a:${'1'.repeat(64)}`,
  HASHING_KEY: '2'.repeat(64),
  KANNEL_URL: 'http://127.0.0.1:13013',
  KANNEL_USERNAME: 'snp',
  KANNEL_PASSWORD: 'secret',
  KANNEL_SENDER: 'SNP',
  ...serviceSettings,
}
const collection = {
  MTN_BJ_COLLECTION_SUBSCRIPTION_KEY: 's',
  MTN_BJ_COLLECTION_API_USER: 'u',
  MTN_BJ_COLLECTION_API_KEY: 'k',
}
const moov = {
  MOOV_ML_URL: 'https://pay.example:38443/apiaccess',
  MOOV_ML_USERNAME: 'u',
  MOOV_ML_PASSWORD: 'p',
}
const nameIt = 'If it moves real money, name its host in this operator’s REAL_MONEY_HOST'
const read = (env) => readEnvironment(settingsSchema, { ...required, ...env })
const providersOf = (env) => createGateways(read(env), pino({ enabled: false })).providers

function problemsOf(env) {
  try {
    return read(env)
  } catch (error) {
    return error.message.split('\n  ').slice(1)
  }
}

describe('settings', () => {
  test('everything missing or wrong is named at once, and no value is shown', () => {
    const env = {
      DATABASE_URL: ' ',
      HASHING_KEY: 'hunter2',
      KANNEL_URL: undefined,
      MOOV_BF_USERNAME: 'u',
    }
    expect(problemsOf(env)).toEqual([
      'DATABASE_URL is not set',
      'HASHING_KEY must be a key from "snp keys"',
      'KANNEL_URL is not set',
      'MOOV_BF_URL is not set',
      'MOOV_BF_PASSWORD is not set',
    ])
  })

  test('SMS has a small budget by default, and countries are read as people type them', () => {
    expect(read({ SMS_COUNTRIES: 'sn, CI' }).SMS).toEqual({
      DAILY_BUDGET: 2_000,
      COUNTRIES: ['CI', 'SN'],
    })
    expect(problemsOf({ SMS_COUNTRIES: 'SN,FR' })).toEqual([
      expect.stringMatching(/^SMS_COUNTRIES must be some of BJ/),
    ])
  })

  test.each([
    [{ PUBLIC_URL: 'http://wallet.example' }, 'PUBLIC_URL must be an https address'],
    [{ SERVICE_TERMS_URL: '' }, 'SERVICE_TERMS_URL is not set'],
    [
      { SERVICE_PRIVACY_URL: 'javascript:alert(1)' },
      'SERVICE_PRIVACY_URL must be an https address',
    ],
    [
      { SERVICE_SUPPORT_CONTACT: 'call us' },
      'SERVICE_SUPPORT_CONTACT must be a phone number, an e-mail address or an https address',
    ],
    [{ PUBLIC_URL: 'wallet.example' }, 'PUBLIC_URL must be an http or https address'],
    [{ PUBLIC_URL: 'https://wallet.example/api' }, 'PUBLIC_URL must have no path'],
    [{ ...collection, MTN_BJ_URL: 'http://mtn.example' }, 'MTN_BJ_URL must be an https address'],
    [
      { ...collection, MTN_BJ_URL: 'https://sandbox.momodeveloper.mtn.com' },
      `MTN_BJ_URL is not the operator’s live host. ${nameIt}`,
    ],
    [
      {
        ...collection,
        MTN_BJ_URL: 'https://proxy.momoapi.mtn.com:2010',
        MTN_BJ_REAL_MONEY_HOST: 'true',
      },
      `MTN_BJ_URL is not the operator’s live host. ${nameIt}`,
    ],
    [moov, `MOOV_ML_URL could be a test host. ${nameIt}`],
    [
      {
        ...moov,
        MOOV_ML_REAL_MONEY_HOST: 'pay.example',
        MOOV_ML_STATUS_URL: 'https://test.example',
      },
      `MOOV_ML_STATUS_URL could be a test host. ${nameIt}`,
    ],
    [
      { ...collection, MTN_BJ_CA_FILE: '/missing.pem' },
      'MTN_BJ_CA_FILE must be a readable file of PEM certificates',
    ],
    [
      { ENCRYPTION_KEYS: `a:${'1'.repeat(64)},a:${'3'.repeat(64)}` },
      'ENCRYPTION_KEYS repeats an id',
    ],
  ])('%j is refused', (env, problem) => {
    expect(problemsOf(env)).toEqual([problem])
  })

  test('values are read as people paste them', () => {
    const settings = read({
      PUBLIC_URL: ' https://wallet.example/\r',
      ENCRYPTION_KEYS: `new:${'A'.repeat(64)}, ${required.ENCRYPTION_KEYS}`,
    })
    expect(settings.PUBLIC_URL).toBe('https://wallet.example')
    expect(settings.ENCRYPTION_KEYS.map(({ id, key }) => [id, key.length])).toEqual([
      ['new', 32],
      ['a', 32],
    ])
  })

  test('a host is taken when it is the live one, or is asked for by name', () => {
    const live = { ...collection, MTN_BJ_URL: 'https://proxy.momoapi.mtn.com/' }
    const providers = providersOf({ ...live, ...moov, MOOV_ML_REAL_MONEY_HOST: 'Pay.Example' })
    expect(providers.map(({ id }) => id)).toEqual(['mtn-bj', 'moov-ml'])
  })

  test('an operator is offered only where it is set up, and pays out only with the keys for it', () => {
    expect(providersOf({ MTN_CI_COLLECTION_API_KEY: '' })).toEqual([])
    expect(providersOf(collection)).toMatchObject([
      { id: 'mtn-bj', countries: ['BJ'], canPayOut: false },
    ])
  })
})

test('demo loads no real adapter, and serve no stand-in', async () => {
  const serverDir = join(dirname(fileURLToPath(import.meta.url)), '..')
  const { metafile } = await build({
    absWorkingDir: serverDir,
    ...bundleOptions,
    write: false,
    metafile: true,
  })
  function loadedBy(command) {
    const entries = ['src/snp.ts', `src/commands/${command}.ts`]
    const chunks = new Set(
      Object.values(metafile.outputs).filter(({ entryPoint }) => entries.includes(entryPoint)),
    )
    for (const { imports } of chunks) {
      for (const { kind, external, path } of imports) {
        if (kind === 'import-statement' && !external) chunks.add(metafile.outputs[path])
      }
    }
    return [...chunks].flatMap(({ inputs }) => Object.keys(inputs))
  }
  const isReal = (source) => /providers\/src\/(mtn|orange|moov|sms)\//.test(source)
  const isPlay = (source) => /api\/src\/demo\/|(api|providers)\/src\/.*stand-in/.test(source)

  expect(loadedBy('demo').filter(isReal)).toEqual([])
  expect(loadedBy('serve').filter(isPlay)).toEqual([])
  expect(loadedBy('demo').some(isPlay) && loadedBy('serve').some(isReal)).toBe(true)
})
