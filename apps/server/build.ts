import { cp, rm } from 'node:fs/promises'
import { build } from 'esbuild'
import { externalPackages } from './external-packages'

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: ['src/snp.ts'],
  outdir: 'dist/bin',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [externalPackages],
})
await cp('../../packages/db/migrations', 'dist/migrations', { recursive: true })
