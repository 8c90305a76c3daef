import type { StoryGroup } from '@snp/contract'
import { Column, Gradient, IconDisc, metrics, Text, Touch, useScheme } from '@snp/ui'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { PersonAvatar } from '../../components/people/person-avatar'
import { useWatch } from '../../data/core/watch'
import { useMe } from '../../data/me'
import { useStories } from '../../data/stories'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { storyStrings } from './strings'

const ringSize = 66
const faceSize = 56
/** The story ring in the light theme, where the brand's gradient is too pale to see. */
const ringOnWhite = ['#6CB800', '#00A0AE'] as const

interface BubbleProps {
  name: string
  label: string
  isNew?: boolean
  onPress(): void
  children: ReactNode
}

/** A new story has a thick bright ring and a bold name, so colour is not the only sign. */
function Bubble({ name, label, isNew, onPress, children }: BubbleProps): ReactNode {
  const colors = useScheme() === 'dark' ? undefined : ringOnWhite
  const gapSize = ringSize - (isNew ? 6 : 2)
  const centred = { alignItems: 'center', justifyContent: 'center' } as const
  return (
    <Touch aria-label={label} onPress={onPress} style={{ width: 76, alignItems: 'center', gap: 4 }}>
      <Column
        {...centred}
        width={ringSize}
        height={ringSize}
        borderRadius={ringSize}
        overflow='hidden'
        backgroundColor={isNew ? '$accent' : '$outline'}
      >
        {isNew && <Gradient colors={colors} style={StyleSheet.absoluteFill} />}
        <Column
          {...centred}
          position='relative'
          width={gapSize}
          height={gapSize}
          borderRadius={gapSize}
          backgroundColor='$background'
        >
          {children}
        </Column>
      </Column>
      <Text
        kind='small'
        tone={isNew ? 'color' : 'muted'}
        fontFamily={isNew ? '$strong' : '$body'}
        numberOfLines={1}
        paddingHorizontal={3}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </Touch>
  )
}

function AuthorBubble({ group: { author, stories } }: { group: StoryGroup }): ReactNode {
  const t = useStrings(storyStrings)
  const isOwn = author.id === useMe().id
  useWatch(author.id, ...stories.map(({ id }) => id))
  const isNew = stories.some(({ isSeen }) => !isSeen)
  const name = author.displayName
  return (
    <Bubble
      name={isOwn ? t('yours') : (name.split(' ')[0] ?? name)}
      label={isOwn ? t('watchYours') : t(isNew ? 'unseenOf' : 'seenOf', { name })}
      isNew={isNew}
      onPress={() => go('Stories', { authorId: author.id })}
    >
      <PersonAvatar person={author} size={faceSize} />
    </Bubble>
  )
}

export function StoriesRow(): ReactNode {
  const t = useStrings(storyStrings)
  const { groups, list } = useStories()
  const hasOwn = groups[0]?.author.id === useMe().id
  return (
    <FlatList
      horizontal
      data={groups}
      keyExtractor={({ author }) => author.id}
      renderItem={({ item }) => <AuthorBubble group={item} />}
      initialNumToRender={6}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -metrics.gutter, marginBottom: 8 }}
      contentContainerStyle={{ paddingHorizontal: metrics.gutter - 5 }}
      onEndReached={list.readMore}
      ListHeaderComponent={
        <Bubble
          name={t(hasOwn ? 'add' : 'yours')}
          label={t('addStory')}
          onPress={() => go('Composer', { kind: 'story' })}
        >
          <IconDisc of={Plus} size={faceSize} tone='accent' />
        </Bubble>
      }
    />
  )
}
