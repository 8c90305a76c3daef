import type { Plugin } from 'esbuild'

/** Bundles the workspace's own packages, and leaves the others to node_modules. */
export const externalPackages: Plugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      path.startsWith('@snp/') || kind === 'entry-point' ? undefined : { external: true },
    )
  },
}
