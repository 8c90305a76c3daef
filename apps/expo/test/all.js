// Loading the app costs more than most of its tests, so `npm test` loads it once for each platform.
// To run one area by itself: npx jest money
const { readdirSync } = require('node:fs')

for (const name of readdirSync(__dirname).filter((each) => each.endsWith('.test.tsx'))) {
  describe(name, () => void require(`./${name}`))
}
