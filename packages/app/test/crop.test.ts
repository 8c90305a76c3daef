import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  keptPart,
  noCrop,
  shapes,
  slid,
  turned,
  turnedSize,
  zoomed,
} from '../features/composer/crop-geometry'

test('no run of turns, zooms and drags keeps anything outside the photo', () => {
  const side = fc.integer({ min: 1, max: 6_000 })
  const amount = fc.double({ min: -3, max: 3, noNaN: true })
  const step = fc.tuple(fc.nat(3), amount, amount, fc.constantFrom(...Object.keys(shapes)))
  fc.assert(
    fc.property(side, side, fc.array(step), (width, height, steps) => {
      const photo = { width, height }
      let crop = noCrop
      for (const [choice, a, b, shape] of steps) {
        crop = [turned(crop), zoomed(crop, 2 ** a), slid(photo, crop, a, b), { ...crop, shape }][
          choice
        ]
      }
      const [kept, whole] = [keptPart(photo, crop), turnedSize(photo, crop)]
      const room = [
        kept.originX,
        kept.originY,
        kept.width - 1,
        kept.height - 1,
        whole.width - kept.originX - kept.width,
        whole.height - kept.originY - kept.height,
      ]
      expect(room.filter((pixels) => !Number.isInteger(pixels) || pixels < 0)).toEqual([])
    }),
    { seed: 19 },
  )
})
