import { cp, rm } from 'node:fs/promises'
import { build, type Plugin } from 'esbuild'

/** Bundles the workspace's own packages, and leaves the others to node_modules. */
const externalPackages: Plugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      path.startsWith('@snp/') || kind === 'entry-point' ? undefined : { external: true },
    )
  },
}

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
