import { palettes } from '@snp/ui/palettes'
import { expect, test } from 'vitest'

function channelsOf(hex: string, under = [0, 0, 0]) {
  const read = (place: number) =>
    Number.parseInt(`${hex}FF`.slice(1 + 2 * place, 3 + 2 * place), 16) / 255
  return under.map((below, place) => read(place) * read(3) + below * (1 - read(3)))
}

function luminanceOf(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrastOf(...pair: number[][]) {
  const levels = pair.map((channels) => luminanceOf(channels) + 0.05)
  return Math.max(...levels) / Math.min(...levels)
}

// axe cannot judge text on a gradient, such as the top of each light screen.
test.each(Object.entries(palettes))('each %s tone has AA contrast on each ground', (_, colors) => {
  const tones = ['color', 'muted', 'accent', 'positive', 'danger']
  const grounds = [
    'background',
    'wash',
    'sheet',
    'control',
    'accentTint',
    'positiveTint',
    'dangerTint',
  ]
  const drawn = (name: string) => channelsOf(colors[name], channelsOf(colors.wash))
  const pairs = tones.flatMap((tone) => grounds.map((ground) => [tone, ground]))
  expect(pairs.filter((pair) => !(contrastOf(...pair.map(drawn)) >= 4.5))).toEqual([])
})
