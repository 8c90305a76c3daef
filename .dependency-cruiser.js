/** Each group may import only those listed after it. Groups on one line may not import each other. */
const serverGroups = [
  ['demo', 'ops'],
  ['support'],
  ['account'],
  ['chat'],
  ['posts'],
  ['money'],
  ['people'],
  ['alerts'],
  ['members'],
  ['media'],
  ['platform'],
]

function inOrder(root, levels) {
  return levels.flatMap((level, depth) =>
    level.map((group) => {
      const forbidden = levels
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== group)
      return {
        name: `${group}-imports-downwards`,
        severity: 'error',
        from: { path: `^${root}/${group}/` },
        to: { path: `^${root}/(${forbidden.join('|')})/` },
      }
    }),
  )
}

export default {
  forbidden: [
    {
      name: 'no-circle-of-folders',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
    ...inOrder('packages/api/src', serverGroups),
  ],
  options: {
    tsPreCompilationDeps: true,
    includeOnly: '^(apps|packages)/',
    exclude: '/(node_modules|dist|test)/|^packages/app/',
  },
}
