import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { expect, test } from 'vitest'
import { createLocalBus } from '../src/platform/live/bus'
import { serveExtra } from '../src/platform/node/main'
import { onNode } from '../src/platform/node-limits'

test('the turns that an extra process holds or waits for end with it', async () => {
  const lane = { name: 'a lane', atOnce: 1 }
  const program = `
    import { joinMain } from './node/extra'
    import { onNode } from './node-limits'
    joinMain(async () => [])
    for (const _ of [1, 2]) onNode.inTurn(${JSON.stringify(lane)}, () => process.exit(0))`
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', program], {
    cwd: new URL('../src/platform', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  })
  serveExtra(child, createLocalBus(), () => {})
  expect(await once(child, 'close')).toEqual([0, null])
  expect(await onNode.inTurn(lane, async () => 'done')).toBe('done')
})
