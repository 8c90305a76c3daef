// npm runs this for `npm pack`, and in its own clone when it installs from a git URL.
import { execSync } from 'node:child_process'

/** How npm was told to install the package says nothing of how to build it. */
const installFlags = /^npm_config_(global|location|prefix|omit|production|only|dry_run)$/i

// pnpm runs it too, at the end of the very install that it starts.
if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  const env = Object.entries(process.env).filter(([name]) => !installFlags.test(name))
  execSync('npm run -s prestart', {
    stdio: ['ignore', process.stderr, process.stderr],
    env: Object.fromEntries(env),
  })
}
