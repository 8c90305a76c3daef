import { fileURLToPath } from 'node:url'

/** One folder above this code, both in the sources and in the server's bundle. */
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url))
