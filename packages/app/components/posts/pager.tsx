import type { Media } from '@snp/contract'
import { Column, MediaTag, Touch } from '@snp/ui'
import { type ReactNode, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { useStrings } from '../../i18n/strings'
import { postStrings } from './strings'

interface PagerProps {
  photos: Media[]
  width: number
  height: number
  firstIndex?: number
  isLocked?: boolean
  children(photo: Media, index: number): ReactNode
}

/** Photos side by side. To spare data, a neighbour is fetched only once the member starts to swipe. */
export function Pager({
  photos,
  width,
  height,
  firstIndex = 0,
  isLocked,
  children,
}: PagerProps): ReactNode {
  const t = useStrings(postStrings)
  const scroller = useRef<ScrollView>(null)
  const [index, setIndex] = useState(firstIndex)
  const [reach, setReach] = useState(0)
  const total = photos.length
  const show = (target: number, animated: boolean): void =>
    scroller.current?.scrollTo({ x: target * width, animated })

  return (
    <Column width={width} height={height}>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        scrollEnabled={total > 1 && !isLocked}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onContentSizeChange={() => show(index, false)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIndex(Math.max(0, Math.min(Math.round(contentOffset.x / width), total - 1)))
          if (contentOffset.x !== firstIndex * width) setReach(1)
        }}
      >
        {photos.map((photo, position) => (
          <Column key={photo.key} width={width} height={height} overflow='hidden'>
            {Math.abs(position - index) <= reach && children(photo, position)}
          </Column>
        ))}
      </ScrollView>
      {total > 1 && !isLocked && (
        <Touch
          aria-label={t('nextPhoto', { position: index + 1, total })}
          style={{ position: 'absolute', top: 2, right: 12, alignItems: 'flex-end' }}
          isRepeatable
          onPress={() => show((index + 1) % total, index + 1 < total)}
        >
          <MediaTag>{`${index + 1}/${total}`}</MediaTag>
        </Touch>
      )}
    </Column>
  )
}
