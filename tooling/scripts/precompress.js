// Writes .br and .gz beside each text file of a web build, so the server never compresses them.
import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

const [folder] = process.argv.slice(2)
const names = await readdir(folder, { recursive: true })
const formats = [
  // The last level takes twice as long, but a first visit gains every kilobyte.
  ['br', promisify(brotliCompress), { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }],
  ['gz', promisify(gzip), { level: 9 }],
]

async function compress(path) {
  const bytes = await readFile(path)
  for (const [extension, encode, options] of formats) {
    await writeFile(`${path}.${extension}`, await encode(bytes, options))
  }
}

const compressible = names.filter((name) => /\.(js|css|html|json|svg|ttf|ico|wasm)$/.test(name))
await Promise.all(compressible.map((name) => compress(join(folder, name))))
