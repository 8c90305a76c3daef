// An import from a package's index would bundle and run every file that the index lists. For a
// release, Babel gives each name an import of its own, and Metro sends it to the file that has it.
const { existsSync, readFileSync } = require('node:fs')
const { createRequire } = require('node:module')
const { dirname, join } = require('node:path')

const packages = ['@snp/contract', '@snp/ui']

/** Each value that a module exports, with the module that declares it. Paths have no extension. */
function listExports(path) {
  const file = ['.ts', '.tsx', '/index.ts'].map((ending) => path + ending).find(existsSync)
  const source = readFileSync(file, 'utf8')
  const declared = source.matchAll(/^export (?:const|(?:async )?function\*?) (\w+)/gm)
  const passedOn = source.matchAll(/^export (?:\*|\{([^}]*)\}) from '(.+)'/gm)
  return [
    ...[...declared].map(([, name]) => [name, path]),
    ...[...passedOn].flatMap(([, names, from]) =>
      listExports(join(dirname(file), from)).filter(
        ([name]) => !names || names.split(/\W+/).includes(name),
      ),
    ),
  ]
}

/** From an import that `splitImports` wrote to its module. */
function mapDirectImports() {
  const requireInApp = createRequire(require.resolve('@snp/app'))
  return new Map(
    packages.flatMap((from) =>
      listExports(dirname(requireInApp.resolve(from))).map(([name, path]) => [
        `${from}/${name}`,
        path,
      ]),
    ),
  )
}

/** A Babel plugin: `import { Row } from '@snp/ui'` becomes `import { Row } from '@snp/ui/Row'`. */
function splitImports({ types }) {
  const isValue = ({ importKind }) => importKind !== 'type'
  function split(node) {
    if (!types.isImportDeclaration(node) || !packages.includes(node.source.value)) return node
    return (isValue(node) ? node.specifiers : []).filter(isValue).map((specifier) => {
      const source = types.stringLiteral(`${node.source.value}/${specifier.imported.name}`)
      return types.importDeclaration([specifier], source)
    })
  }
  return {
    visitor: {
      Program(path) {
        path.node.body = path.node.body.flatMap(split)
        path.scope.crawl()
      },
    },
  }
}

module.exports = { mapDirectImports, splitImports }
