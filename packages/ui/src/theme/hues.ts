/** The colours of members and interests. White text keeps AA contrast on each. */
export const hues = {
  lagoon: '#0B7285',
  clay: '#C2410C',
  orchid: '#A21CAF',
  palm: '#15803D',
  indigo: '#5B4BDB',
  ochre: '#A16207',
  hibiscus: '#BE185D',
  sky: '#1D64C8',
} as const

export type Hue = (typeof hues)[keyof typeof hues]

/** The same seed always gives the same choice. */
export function pickBySeed<Choice>(choices: readonly Choice[], seed: string): Choice {
  const hash = [...seed].reduce((sum, letter) => sum + letter.charCodeAt(0), 0)
  return choices[hash % choices.length] as Choice
}

export function hueOf(seed: string): Hue {
  return pickBySeed(Object.values(hues), seed)
}

/** Sheer enough for ordinary text in both schemes. */
export function paleOf(hue: Hue): `#${string}` {
  return `${hue}2E`
}
