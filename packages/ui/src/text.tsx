import { Text as BaseText, styled } from '@tamagui/core'

export const Text = styled(BaseText, {
  name: 'Text',
  fontFamily: '$body',
  color: '$color',
  position: 'relative',
  // A browser centres the text inside a button.
  textAlign: 'left',
  maxFontSizeMultiplier: 1.6,
  variants: {
    kind: {
      display: { fontFamily: '$heading', fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
      title: { fontFamily: '$heading', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
      heading: { fontFamily: '$heading', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
      strong: { fontFamily: '$strong', fontSize: 16, lineHeight: 22 },
      body: { fontSize: 16, lineHeight: 22 },
      caption: { fontSize: 14, lineHeight: 19 },
      captionStrong: { fontFamily: '$strong', fontSize: 14, lineHeight: 19 },
      small: { fontSize: 12, lineHeight: 16 },
      label: {
        fontFamily: '$strong',
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.7,
        textTransform: 'uppercase',
      },
    },
    tone: {
      color: { color: '$color' },
      muted: { color: '$muted' },
      accent: { color: '$accent' },
      positive: { color: '$positive' },
      danger: { color: '$danger' },
      onAccent: { color: '$onAccent' },
      onMedia: { color: '$onMedia' },
    },
  } as const,
  defaultVariants: { kind: 'body' },
})
