import { createFont, createTamagui, useThemeName } from '@tamagui/core'
import { fontStack } from './font-files'
import { type Palette, palettes, type Scheme } from './palettes'

export const fontFamilies = {
  body: fontStack('Inter400'),
  strong: fontStack('Inter600'),
  heading: fontStack('Inter700'),
}

const size = { true: 16 }

export const tamaguiConfig = createTamagui({
  themes: palettes,
  tokens: { color: {}, size, space: size, radius: size, zIndex: { true: 0 } },
  fonts: {
    body: createFont({ family: fontFamilies.body, size }),
    strong: createFont({ family: fontFamilies.strong, size }),
    heading: createFont({ family: fontFamilies.heading, size }),
  },
  settings: {
    defaultFont: 'body',
    disableSSR: true,
    styleCompat: 'react-native',
  },
})

type AppConfig = typeof tamaguiConfig

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppConfig {}
}

export const metrics = { gutter: 16, touchTarget: 44, headerHeight: 52, tabBarHeight: 60 } as const

export function useScheme(): Scheme {
  return useThemeName() === 'light' ? 'light' : 'dark'
}

/** Plain colour values, for what is not a Tamagui component. Those take `$accent` and the like. */
export function usePalette(): Palette {
  return palettes[useThemeName() as keyof typeof palettes]
}
