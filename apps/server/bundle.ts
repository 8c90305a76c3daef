import type { BuildOptions } from 'esbuild'
import shipped from '../../package.json' with { type: 'json' }

export const bundleOptions = {
  entryPoints: {
    snp: 'src/snp.ts',
    decoder: '../../packages/api/src/media/decoder/program.ts',
  },
  outdir: 'dist/bin',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These have native code or data files. The rest ship in the bundle, at their tested versions.
  external: Object.keys(shipped.dependencies),
  // Bundled CommonJS libraries still `require` Node's own modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
} satisfies BuildOptions
