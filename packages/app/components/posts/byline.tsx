import { interestLabels, type Post } from '@snp/contract'
import { Column, type Glyph, IconButton, Meta, Row, Text, Touch } from '@snp/ui'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useRelation } from '../../data/relations'
import { formatAge } from '../../i18n/format'
import { currentLanguage, translate, useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { FollowButton } from '../people/follow-button'
import { PersonAvatar } from '../people/person-avatar'
import { postStrings } from './strings'

function describe(post: Post, isSuggested: boolean): { icon?: Glyph; words: string[] } {
  const when = [
    formatAge(post.createdAt),
    ...(post.editedAt ? [translate(postStrings, 'edited')] : []),
  ]
  if (isSuggested) {
    const reasons = post.sharedInterests
      .slice(0, 1)
      .map((id) => interestLabels[id][currentLanguage()])
    return { icon: Sparkles, words: [translate(postStrings, 'suggested'), ...reasons] }
  }
  if (post.audience === 'friends')
    return { icon: Lock, words: [translate(postStrings, 'friendsOnly'), ...when] }
  if (post.relation === 'friend')
    return { icon: Users, words: [translate(postStrings, 'friend'), ...when] }
  return { words: when }
}

interface BylineProps {
  post: Post
  isSuggested?: boolean
  onMenu(): void
}

export function Byline({ post, isSuggested = false, onMenu }: BylineProps): ReactNode {
  const t = useStrings(postStrings)
  const { author } = post
  const { isFollowing } = useRelation(author.id)
  const isStranger = post.relation !== 'self' && !isFollowing
  const { icon, words } = describe(post, isSuggested && isStranger)
  return (
    <Row gap={4} marginRight={-10}>
      <Touch style={{ flex: 1 }} onPress={() => go('Profile', { id: author.id })}>
        <Row gap={10} paddingVertical={6}>
          <PersonAvatar person={author} size={38} />
          <Column flex={1}>
            <Text kind='strong' numberOfLines={1}>
              {author.displayName}
            </Text>
            <Meta icon={icon} text={words.join(' · ')} />
          </Column>
        </Row>
      </Touch>
      {(isStranger || isSuggested) && <FollowButton person={author} />}
      <IconButton icon={Ellipsis} label={t('options')} onPress={onMenu} />
    </Row>
  )
}
