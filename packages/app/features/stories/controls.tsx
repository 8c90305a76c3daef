import type { Story } from '@snp/contract'
import { Button, Column, IconButton, Meta, Row, Text, Touch } from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Eye from 'lucide-react-native/icons/eye'
import Flag from 'lucide-react-native/icons/flag'
import Lock from 'lucide-react-native/icons/lock'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash-2'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { PersonAvatar } from '../../components/people/person-avatar'
import { peopleStrings } from '../../components/people/strings'
import { askToDelete } from '../../components/posts/menus'
import { commonStrings } from '../../i18n/common'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go, goBack } from '../../navigation/go'
import { storyStrings } from './strings'
import type { Moves } from './touch-area'

interface StoryHeaderProps {
  story: Story
  isPaused: boolean
  onPause(isPaused: boolean): void
}

export function StoryHeader({ story, isPaused, onPause }: StoryHeaderProps): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const people = useStrings(peopleStrings)
  const { id, author } = story

  async function remove(): Promise<void> {
    onPause(true)
    if (await askToDelete(id, t('delete'), t('deleteBody'))) goBack()
    else onPause(false)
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
        onPress={() => onPause(!isPaused)}
      />
      {story.relation === 'self' ? (
        <IconButton icon={Trash} label={t('delete')} onPress={remove} />
      ) : (
        <IconButton
          icon={Flag}
          label={people('report')}
          onPress={() => go('Report', { targetType: 'post', targetId: id })}
        />
      )}
      <IconButton icon={X} label={common('close')} onPress={goBack} />
    </Row>
  )
}

/** The arrows do what taps do, for those who use a screen reader or a keyboard. */
export function StoryFooter({
  story,
  onStep,
}: { story: Story } & Pick<Moves, 'onStep'>): ReactNode {
  const t = useStrings(storyStrings)
  const common = useStrings(commonStrings)
  const action =
    story.relation === 'self'
      ? {
          icon: Eye,
          label: t('viewCount', { count: story.viewCount ?? 0 }),
          onPress: () => go('StoryViewers', { id: story.id }),
        }
      : {
          icon: ArrowUp,
          label: common('sendMoney'),
          onPress: () => go('Send', { to: story.authorId }),
        }
  return (
    <Row justifyContent='space-between'>
      <IconButton icon={ChevronLeft} label={t('previous')} onPress={() => onStep(-1)} />
      <Button kind='secondary' isSmall {...action} />
      <IconButton icon={ChevronRight} label={t('next')} onPress={() => onStep(1)} />
    </Row>
  )
}
