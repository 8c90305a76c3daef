import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'
import { build } from 'esbuild'

const here = (name) => fileURLToPath(new URL(name, import.meta.url))
const ofThePhone =
  /^(@snp\/ui|@react-native|expo|lucide)|\/(toasts|kept-files|local-files|server-url|secure-store|services\/contacts)$/

const characters = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code)).join('')

function rangesOf(property) {
  const runs = characters.match(new RegExp(`${property}+`, 'gu')).map((run) => [...run])
  return runs.map((run) => `${run[0]}-${run.at(-1)}`).join('')
}

/** The app's Hermes knows `\p{L}` and this older one does not. Babel spells out only literals. */
function spellOutProperties(source) {
  return source.replace(/String\.raw`[^`]*`/g, (pattern) =>
    pattern
      .replace(/\[[^\]]*\]/g, (set) => set.replace(/\\p\{\w+\}/g, rangesOf))
      .replace(/\\p\{\w+\}/g, (property) => `[${rangesOf(property)}]`),
  )
}

/** One script, through the Babel preset that makes the app's own bundle. */
export async function bundleForHermes() {
  const { outputFiles } = await build({
    entryPoints: [here('main.ts')],
    bundle: true,
    write: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"' },
    plugins: [
      {
        name: 'phone',
        setup({ onResolve, onLoad }) {
          onResolve({ filter: ofThePhone }, () => ({ path: here('phone.cjs') }))
          onLoad({ filter: /contract\/src\/rules\// }, async ({ path }) => ({
            contents: spellOutProperties(await readFile(path, 'utf8')),
            loader: 'ts',
          }))
          // Metro leaves these out too.
          onLoad({ filter: /zod\/v4\/locales\/index\.js$/ }, () => ({ contents: '' }))
        },
      },
    ],
  })
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    caller: { name: 'metro', platform: 'android', engine: 'hermes' },
    presets: [
      ['babel-preset-expo', { enableBabelRuntime: false, reanimated: false, worklets: false }],
    ],
    compact: false,
  })
  return code
}
