// Runs on bare Node, before anything is installed. Does nothing when the install is current,
// which is what lets a second `npm start` begin at once.
import { execSync } from 'node:child_process'
import { copyFileSync, existsSync, readFileSync } from 'node:fs'

const installedLock = 'node_modules/.installed-lock.yaml'
const isCurrent =
  existsSync(installedLock) && readFileSync(installedLock).equals(readFileSync('pnpm-lock.yaml'))

if (!isCurrent) {
  const { packageManager } = JSON.parse(readFileSync('package.json', 'utf8'))
  execSync(`npx --yes ${packageManager} install --frozen-lockfile`, {
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, CI: 'true' },
  })
  copyFileSync('pnpm-lock.yaml', installedLock)
}
