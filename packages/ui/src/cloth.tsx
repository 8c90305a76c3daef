import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { pickBySeed } from './theme/hues'

const cell = 56
const columns = 10
const rows = 4

/** Rings, diamonds and chevrons, each drawn from the top left corner of its cell. */
const motifs = [
  'm4 28a24 24 0 1 0 48 0a24 24 0 1 0-48 0m10 0a14 14 0 1 0 28 0a14 14 0 1 0-28 0m11 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  'm0 28l28-28 28 28-28 28zm13 0l15-15 15 15-15 15zm12 0l3-3 3 3-3 3z',
  'm0 19l28-19 28 19m-56 18.5l28-19 28 19m-56 18.5l28-19 28 19',
]

/** One path for the whole cloth, which a slow phone draws in a single pass. */
const patterns = motifs.map((motif) =>
  Array.from(
    { length: columns * rows },
    (_, index) => `M${(index % columns) * cell} ${Math.floor(index / columns) * cell}${motif}`,
  ).join(''),
)

/** Fills its coloured parent with a faint pattern in the manner of printed cloth. */
export const Cloth = memo(function Cloth({
  seed,
  opacity = 0.18,
}: {
  seed: string
  opacity?: number
}): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width={columns * cell} height={rows * cell}>
        <Path
          d={pickBySeed(patterns, seed)}
          fill='none'
          stroke='white'
          strokeOpacity={opacity}
          strokeWidth={3}
        />
      </Svg>
    </View>
  )
})
