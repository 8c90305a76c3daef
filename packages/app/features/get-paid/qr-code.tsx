import { Column, palettes, useIsShortScreen } from '@snp/ui'
import { type ReactNode, useMemo } from 'react'
import Svg, { Path } from 'react-native-svg'
import { encode } from 'uqr'

/** Dark on white in both themes, which is what scanners expect. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const size = useIsShortScreen() ? 168 : 232
  const { modules, path } = useMemo(() => {
    const { data } = encode(text, { ecc: 'M', border: 4 })
    const squares = data.flatMap((line, y) =>
      line.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    return { modules: data.length, path: squares.join('') }
  }, [text])
  return (
    <Column
      role='img'
      aria-label={label}
      borderRadius={20}
      overflow='hidden'
      backgroundColor={palettes.light.background}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={palettes.light.color} />
      </Svg>
    </Column>
  )
}
