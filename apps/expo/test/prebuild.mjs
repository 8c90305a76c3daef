// Generates the Android and iOS projects in a scratch folder, and checks what they declare.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { fileURLToPath } from 'node:url'

const require = createRequire(import.meta.url)
const { AndroidConfig } = require('expo/config-plugins')
const { parse: parsePlist } = require('@expo/plist').default

const app = fileURLToPath(new URL('..', import.meta.url))
const modules = join(require.resolve('expo/package.json'), '../..')
const scratch = mkdtempSync(join(tmpdir(), 'snp-prebuild-'))
after(() => rmSync(scratch, { recursive: true }))

const run = (cwd, program, ...args) =>
  execFileSync(process.execPath, [require.resolve(program), ...args], { cwd, encoding: 'utf8' })
const read = (path) => readFileSync(join(scratch, path), 'utf8')
const readManifest = async (folder) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestIn(folder))).manifest
const manifestIn = (folder) => join(folder, 'src/main/AndroidManifest.xml')

for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(join(app, name), join(scratch, name), { recursive: true })
}
symlinkSync(modules, join(scratch, 'node_modules'))
process.env.EXPO_PUBLIC_SERVER_URL = 'https://wallet.example'
run(scratch, 'expo/bin/cli', 'prebuild', '--no-install')

function linkedOn(platform) {
  const ask = (command) =>
    JSON.parse(run(app, 'expo/bin/autolinking', command, '--platform', platform, '--json'))
  const expoModules = ask('resolve').modules.map(({ packageName }) => packageName)
  return [...expoModules, ...Object.keys(ask('react-native-config').dependencies)]
}

const linked = { android: linkedOn('android'), ios: linkedOn('ios') }
const manifest = await readManifest(join(scratch, 'android/app'))
const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest })
const plist = parsePlist(read('ios/SNP/Info.plist'))

test('every native module of the workspace is linked', () => {
  const native = ['../../../packages/app', '../../../packages/ui', '..']
    .flatMap((folder) => Object.keys(require(`${folder}/package.json`).dependencies))
    .filter((name) => existsSync(join(modules, name, 'android')))
  assert.ok(native.includes('expo-camera'))
  for (const names of Object.values(linked)) {
    assert.deepEqual(
      native.filter((name) => !names.includes(name)),
      [],
    )
  }
})

test('Android gets no permission beyond what the app uses, with its libraries merged in', async () => {
  const libraries = linked.android
    .map((name) => join(modules, name, 'android'))
    .filter((folder) => existsSync(manifestIn(folder)))
  const granted = new Map()
  // The app's own word comes last, as in Gradle's merge.
  for (const each of [...(await Promise.all(libraries.map(readManifest))), manifest]) {
    for (const { $ } of each['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '')
      if ($['tools:node'] === 'remove') granted.delete(name)
      else granted.set(name, $['android:maxSdkVersion'] ?? 'always')
    }
  }
  assert.deepEqual(Object.fromEntries(granted), {
    ACCESS_NETWORK_STATE: 'always',
    ACCESS_WIFI_STATE: 'always',
    CAMERA: 'always',
    // expo-screen-capture uses it at each start from Android 14 on, and would crash without it.
    DETECT_SCREEN_CAPTURE: 'always',
    INTERNET: 'always',
    MODIFY_AUDIO_SETTINGS: 'always',
    READ_CONTACTS: 'always',
    RECORD_AUDIO: 'always',
    VIBRATE: 'always',
    WRITE_EXTERNAL_STORAGE: '28',
  })
})

test('iOS gives a reason for each permission, in English and in French', () => {
  const keys = Object.keys(plist).filter((key) => key.endsWith('UsageDescription'))
  assert.deepEqual(keys.map((key) => key.replace(/^NS|UsageDescription$/g, '')).sort(), [
    'Camera',
    'Contacts',
    'Microphone',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ])
  const [english, french] = ['en', 'fr'].map((language) =>
    read(`ios/SNP/Supporting/${language}.lproj/InfoPlist.strings`),
  )
  for (const key of keys) {
    assert.ok(english.includes(`${key} = "${plist[key]}"`), key)
    assert.ok(french.includes(`${key} = "`) && !french.includes(plist[key]), key)
  }
})

test('both apps carry the product’s version', () => {
  const { version } = require('../../../package.json')
  assert.equal(plist.CFBundleShortVersionString, version)
  assert.ok(read('android/app/build.gradle').includes(`versionName "${version}"`))
})

test('snp:// links open the app', () => {
  assert.ok(AndroidConfig.Scheme.getSchemesFromManifest({ manifest }).includes('snp'))
  assert.ok(
    plist.CFBundleURLTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('snp')),
  )
})

test('the server’s shared and texted links open the app, and its other pages do not', () => {
  const filters = activity['intent-filter'].filter(({ $ }) => $?.['android:autoVerify'] === 'true')
  const addressOf = ({ $ }) =>
    `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`
  assert.deepEqual(
    filters.flatMap(({ data }) => data.map(addressOf)),
    ['https://wallet.example/app/', 'https://wallet.example/c/'],
  )
  const entitlements = parsePlist(read('ios/SNP/SNP.entitlements'))
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:wallet.example',
  ])
})

// The keyboard controller goes back to this mode whenever a screen closes.
test('Android never pans the window for the keyboard', () => {
  assert.equal(activity.$['android:windowSoftInputMode'], 'adjustResize')
})

test('a release allows no plain HTTP, and Android keeps the app out of backups', () => {
  const [{ $: application }] = manifest.application
  assert.equal(application['android:allowBackup'], 'false')
  // TAndroidLame, which Gradle fetches for the video encoder, declares the opposite.
  assert.equal(application['tools:replace'], 'android:allowBackup')
  assert.equal(application['android:usesCleartextTraffic'], undefined)
  assert.equal(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false)
})
