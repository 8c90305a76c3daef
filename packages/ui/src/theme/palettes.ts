export const brand = { lime: '#D4FF9C', cyan: '#9EF9FE', ink: '#003239' } as const

const dark = {
  background: '#111111',
  sheet: '#1C1C1C',
  control: '#292929',
  /** Laid over a blur, and opaque enough to read on where there is no blur. */
  glass: 'rgba(17, 17, 17, 0.86)',
  pill: 'rgba(41, 41, 41, 0.9)',
  line: '#2E2E2E',
  outline: '#4A4A4A',
  halo: '#9EF9FE22',
  color: '#FFFFFF',
  muted: '#A3A3A3',
  accent: brand.cyan as string,
  positive: brand.lime as string,
  danger: '#FF9A8F',
  onAccent: brand.ink as string,
  onMedia: '#FFFFFF',
  lime: brand.lime as string,
}

export type Palette = typeof dark

const light: Palette = {
  ...dark,
  background: '#FFFFFF',
  sheet: '#FFFFFF',
  control: '#F1F1F1',
  glass: 'rgba(255, 255, 255, 0.9)',
  pill: 'rgba(238, 238, 238, 0.92)',
  line: '#EBEBEB',
  outline: '#C9C9C9',
  halo: '#9EF9FE40',
  color: '#111111',
  muted: '#666666',
  accent: '#00707A',
  positive: '#3D6B00',
  danger: '#B3261E',
}

export const palettes = { dark, light }
export type Scheme = keyof typeof palettes

/** The colours that text and icons may take. */
export type Tone = 'color' | 'muted' | 'accent' | 'positive' | 'danger' | 'onAccent' | 'onMedia'

/** Behind initials. White text keeps AA contrast on each. */
export const avatarColors = [
  '#2F6580',
  '#80492F',
  '#7F2F80',
  '#2B7539',
  '#4A2F80',
  '#75672A',
  '#802F49',
]
