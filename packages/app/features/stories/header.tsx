import type { Story } from '@snp/contract'
import { Column, IconButton, Meta, Row, Sheet, showMenu, Text, Touch } from '@snp/ui'
import TextIcon from 'lucide-react-native/icons/a-large-small'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Lock from 'lucide-react-native/icons/lock'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Send from 'lucide-react-native/icons/send'
import Trash from 'lucide-react-native/icons/trash-2'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { muteItem } from '../../components/people/actions'
import { PersonAvatar } from '../../components/people/person-avatar'
import { askToDelete, priceItems, reportAndBlock } from '../../components/posts/menus'
import { postStrings } from '../../components/posts/strings'
import { Words } from '../../components/posts/words'
import { commonStrings } from '../../i18n/common'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go, goBack } from '../../navigation/go'
import { storyStrings } from './strings'

interface StoryHeaderProps {
  story: Story
  isPaused: boolean
  onPause(isPaused: boolean): void
}

export function StoryHeader({ story, isPaused, onPause }: StoryHeaderProps): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const posts = useStrings(postStrings)
  const [isReading, setIsReading] = useState(false)
  const { id, author, caption, mentions } = story

  function showOptions(): void {
    onPause(true)
    const read = { label: t('readText'), icon: TextIcon, onPress: () => setIsReading(true) }
    const share = { label: t('share'), icon: Send, onPress: () => go('SharePost', { id }) }
    const remove = {
      label: t('delete'),
      icon: Trash,
      isDestructive: true,
      onPress: async () => (await askToDelete(id, t('delete'), t('deleteBody'))) && goBack(),
    }
    showMenu(posts('story'), [
      ...(caption ? [read] : []),
      share,
      ...(story.relation === 'self'
        ? [...priceItems(story), remove]
        : [muteItem(author, 'mutesStories'), ...reportAndBlock('post', id, author, goBack)]),
    ])
  }

  return (
    <Row paddingTop={6} paddingLeft={8}>
      <Touch style={{ flex: 1 }} onPress={() => go('Profile', { id: author.id })}>
        <Row gap={10}>
          <PersonAvatar person={author} size={34} />
          <Column flex={1}>
            <Text kind='captionStrong' numberOfLines={1}>
              {author.displayName}
            </Text>
            <Meta
              tone='color'
              icon={story.audience === 'friends' ? Lock : undefined}
              text={formatAge(story.createdAt)}
            />
          </Column>
        </Row>
      </Touch>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'resume' : 'pause')}
        isRepeatable
        onPress={() => onPause(!isPaused)}
      />
      <IconButton icon={Ellipsis} label={t('options')} onPress={showOptions} />
      <IconButton icon={X} label={common('close')} onPress={goBack} />
      {isReading && (
        <Sheet label={t('text')} onClose={() => setIsReading(false)}>
          <Text userSelect='text'>
            <Words text={caption} mentions={mentions} onLeave={() => setIsReading(false)} />
          </Text>
        </Sheet>
      )}
    </Row>
  )
}
