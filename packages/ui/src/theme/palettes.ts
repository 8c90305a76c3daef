export const brand = { lime: '#D4FF9C', cyan: '#9EF9FE', ink: '#003239' } as const

const dark = {
  background: '#111111',
  /** The colour at the top of a screen, which fades into the background. */
  wash: '#111111',
  sheet: '#1C1C1C',
  control: '#292929',
  /** Laid over a blur, and opaque enough to read on where there is no blur. */
  glass: 'rgba(17, 17, 17, 0.86)',
  pill: 'rgba(41, 41, 41, 0.92)',
  line: '#2E2E2E',
  outline: '#4A4A4A',
  halo: '#9EF9FE22',
  color: '#FFFFFF',
  muted: '#A3A3A3',
  accent: brand.cyan as string,
  positive: brand.lime as string,
  danger: '#FF9A8F',
  /** Each tint is a ground for text and icons in its own tone. */
  accentTint: '#17363A',
  positiveTint: '#28351A',
  dangerTint: '#3F211E',
  onAccent: brand.ink as string,
  onMedia: '#FFFFFF',
  lime: brand.lime as string,
}

export type Palette = typeof dark

/** Its neutrals lean toward the brand's ink, since plain greys look lifeless on white. */
const light: Palette = {
  ...dark,
  background: '#FFFFFF',
  wash: '#E4FBF8',
  sheet: '#FFFFFF',
  control: '#006A7514',
  glass: 'rgba(228, 251, 248, 0.94)',
  line: '#DFECED',
  outline: '#B9D2D4',
  halo: '#9EF9FE59',
  color: '#06262B',
  muted: '#4C666A',
  accent: '#006A75',
  positive: '#376600',
  danger: '#B3261E',
  accentTint: '#C6F5F8',
  positiveTint: '#E2FBC0',
  dangerTint: '#FFE4E0',
}

/** A deep teal panel, the same in both schemes. */
const ink: Palette = {
  ...dark,
  background: brand.ink,
  sheet: brand.ink,
  control: '#1A4D54',
  pill: 'rgba(0, 50, 57, 0.96)',
  line: '#1A4D54',
  outline: '#4C7A80',
  muted: '#AFCED1',
  accentTint: '#1A4D54',
}

export const palettes = { dark, light, ink }
export type Scheme = 'dark' | 'light'

/** The colours that text and icons may take. */
export type Tone = 'color' | 'muted' | 'accent' | 'positive' | 'danger' | 'onAccent' | 'onMedia'

export function groundOf(tone: Tone | undefined): `$${keyof Palette}` {
  return tone === 'accent' || tone === 'positive' || tone === 'danger' ? `$${tone}Tint` : '$control'
}
