import { cp, rm } from 'node:fs/promises'
import { build } from 'esbuild'
import { bundleOptions } from './bundle'

await rm('dist', { recursive: true, force: true })
await build(bundleOptions)
await cp('../../packages/db/migrations', 'dist/migrations', { recursive: true })
