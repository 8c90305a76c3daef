import { defineConfig } from 'vitest/config'

const serverTests = ['packages/api/test/**/*.test.ts', 'apps/server/test/**/*.test.ts']
const appRuleTests = 'packages/app/test/{contrast,crop,spans}.test.ts'

/** These tests have no races and no driver-specific code, so they skip real PostgreSQL. */
const embeddedOnly = [
  'access-walk',
  'blocks',
  'conformance',
  'conversations-on-posts',
  'data-copy',
  'demo',
  'discover',
  'group-commit',
  'heartbeat',
  'hostile-text',
  'media-lanes',
  'media-uploads',
  'methods',
  'newer-release',
  'number-change',
  'operator',
  'operator-quirks',
  'pin-reset',
  'privacy-walk',
  'profiles',
  's3-denials',
  'seed',
  'service',
  'settings',
  'stories',
  'takeover',
]

const shared = {
  // Loading the server costs more than most files' tests. Each file has a database of its own.
  isolate: false,
  // Optimising the embedded database's WebAssembly takes longer than it saves in a test.
  execArgv: ['--liftoff-only'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
}

export default defineConfig({
  test: {
    // Tests often wait on a database or a socket, so no core is held back for the runner.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...shared,
          name: 'unit',
          include: [
            'packages/{contract,providers,statements}/test/**/*.test.ts',
            appRuleTests,
            ...serverTests,
          ],
          exclude: ['**/*.system.test.ts'],
          globalSetup: 'packages/api/test/support/embedded-template.ts',
        },
      },
      {
        // The app's data layer with no screens, against a real server.
        test: {
          ...shared,
          name: 'data',
          // The app keeps its data in its modules.
          isolate: true,
          include: ['packages/app/test/**/*.test.ts'],
          exclude: [appRuleTests],
          setupFiles: [
            'packages/app/test/support/phone.ts',
            'packages/app/test/support/network.ts',
          ],
          globalSetup: 'packages/api/test/support/embedded-template.ts',
        },
      },
      {
        // The same tests on real PostgreSQL, where races are real, and those that need programs.
        test: {
          ...shared,
          name: 'postgres',
          include: serverTests,
          exclude: embeddedOnly.map((name) => `**/${name}.test.ts`),
          globalSetup: [
            'packages/api/test/support/postgres-template.ts',
            'apps/server/test/support/certificate.ts',
          ],
        },
      },
    ],
  },
})
