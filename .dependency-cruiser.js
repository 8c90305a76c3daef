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
  ['texts'],
  ['members'],
  ['media'],
  ['platform'],
]

const appLayers = [
  ['shell'],
  ['features'],
  ['components'],
  ['data'],
  ['navigation'],
  ['services'],
  ['i18n'],
  ['stores'],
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
    ...inOrder('packages/app', appLayers),
    {
      name: 'features-meet-by-navigating',
      comment: 'What two features draw belongs in components/, and what they read in data/.',
      severity: 'error',
      from: { path: '^packages/app/features/([^/]+)/' },
      to: { path: '^packages/app/features/', pathNot: '^packages/app/features/$1/' },
    },
  ],
  options: {
    tsPreCompilationDeps: true,
    includeOnly: '^(apps|packages)/',
    exclude: '/(node_modules|dist|test)/',
  },
}
