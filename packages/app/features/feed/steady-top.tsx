import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { View } from 'react-native'
import type { FeedEntry } from '../../data/feed'

interface SteadyTop {
  entries: FeedEntry[]
  header: ReactElement
  onScroll(offset: number): void
}

/**
 * While the top of the feed is out of sight it keeps its height: an upload that ends there, and the
 * new post itself, would otherwise move what is being read. Both show once the reader is back.
 */
export function useSteadyTop(entries: FeedEntry[], header: ReactNode): SteadyTop {
  const height = useRef(0)
  const [left, setLeft] = useState<{ height: number; entries: FeedEntry[] }>()
  const wasThere = ({ id }: FeedEntry): boolean =>
    left?.entries.some((entry) => entry.id === id) ?? true
  return {
    entries: entries.filter((entry) => !entry.isOwnNew || wasThere(entry)),
    header: (
      <View
        style={left && { height: left.height, overflow: 'hidden' }}
        onLayout={({ nativeEvent: { layout } }) => {
          height.current = layout.height || height.current
        }}
      >
        {header}
      </View>
    ),
    onScroll(offset) {
      const isAway = height.current > 0 && offset > height.current
      setLeft((last) => (isAway ? (last ?? { height: height.current, entries }) : undefined))
    },
  }
}
