const { dirname, join } = require('node:path')

const modules = dirname(dirname(require.resolve('expo/package.json')))
const shipsUntransformed =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|@?tamagui|uuid|uqr'

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/native-modules.js', '<rootDir>/test/support/connections.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/each-test.ts'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', { platform }] },
  transformIgnorePatterns: [`node_modules/(?!${shipsUntransformed})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': join(modules, 'lucide-react-native/dist/cjs/icons/$1.js'),
    // Metro takes these from source, where Babel finds their worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$': join(
      modules,
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    ),
    '^(react-native-(keyboard-controller|webview))$': join(modules, '$1/src'),
    // These tests talk to a real server, over Node's own sockets.
    '^axios$': join(modules, 'axios/dist/node/axios.cjs'),
    '^ws$': join(modules, 'ws/index.js'),
    '^@snp/app/(.+)$': '<rootDir>/../../packages/app/$1',
  },
})

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/support/start-server.mjs',
  globalTeardown: '<rootDir>/test/support/stop-server.mjs',
  testTimeout: 120_000,
  // In one process, the platforms share what Babel has transformed.
  maxWorkers: 1,
}
