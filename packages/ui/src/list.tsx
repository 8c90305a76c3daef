import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, type Ref, useContext } from 'react'
import { ScreenInsetsContext } from './screen'
import { metrics } from './theme/config'

export type ListRef<Item> = FlashListRef<Item>
export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<ListRef<Item>> }

/** A recycling list that scrolls under its screen's header and bars. */
export function List<Item>({ contentContainerStyle, ...props }: ListProps<Item>): ReactNode {
  const { top, bottom } = useContext(ScreenInsetsContext)
  return (
    <FlashList
      keyboardShouldPersistTaps='handled'
      progressViewOffset={top}
      // New rows at the top must come into view rather than hide above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      contentContainerStyle={{
        paddingTop: top + 4,
        paddingBottom: bottom + metrics.gutter,
        paddingHorizontal: metrics.gutter,
        ...(contentContainerStyle as object),
      }}
    />
  )
}
