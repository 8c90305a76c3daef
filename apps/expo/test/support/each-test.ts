import { forgetSession } from '@snp/app/data/session'
import { usePreferences } from '@snp/app/stores/preferences'
import { cleanupAsync, configure } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import { files } from './file-system'
import { granted } from './permissions'

configure({ asyncUtilTimeout: 30_000 })

// Replies and frames from the real server arrive when they will, not inside act().
const { error: logError } = console
jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
  // React warns of this only once, so no single test can watch for it.
  expect([message, ...rest].join()).not.toMatch(/while rendering.*NavigationContainer/s)
  if (!String(message).includes('act(')) logError(message, ...rest)
})

afterEach(async () => {
  await cleanupAsync()
  await forgetSession()
  usePreferences.setState(usePreferences.getInitialState())
  jest.clearAllMocks()
  files.clear()
  Object.assign(granted, { camera: true, microphone: true, contacts: false })
  getLinkingURL.mockReturnValue(null)
})

// The query cache is saved at most once a second, and two saves can be waiting. Jest would end a
// worker that they keep alive, and warn of it.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 2_000)))
