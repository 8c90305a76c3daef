import type { Post, PostKind } from '@snp/contract'
import { Column, Meta, Row, Text, Touch } from '@snp/ui'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactNode } from 'react'
import { useIsGone } from '../../data/members'
import { usePost } from '../../data/posts'
import { isLive } from '../../data/stories'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useServerNow } from '../../stores/server'
import { MediaImage } from '../media-image'
import { PersonAvatar } from '../people/person-avatar'
import { Stickers, Surface, sizeOfCanvas } from './canvas'
import { canvasOf } from './canvas-look'
import { postStrings } from './strings'

const storySize = sizeOfCanvas(90)
const postWidth = 200
const expiryCheckMs = 30_000

function StoryPreview({ story }: { story: Post }): ReactNode {
  const t = useStrings(postStrings)
  const canvas = canvasOf(story)
  const [media] = story.media
  const label =
    story.relation === 'self' ? t('ownStory') : t('storyBy', { name: story.author.displayName })
  return (
    <Touch
      aria-label={label}
      style={{ gap: 4 }}
      onPress={() => go('Stories', { authorId: story.authorId, storyId: story.id })}
    >
      <Text kind='small' tone='muted' numberOfLines={1}>
        {label}
      </Text>
      <Column aria-hidden pointerEvents='none'>
        <Surface
          width={storySize.width}
          ground={canvas.ground}
          picture={media && <MediaImage media={media} {...storySize} fit={canvas.fit} />}
        >
          <Stickers story={story} canvas={canvas} isInert />
        </Surface>
      </Column>
    </Touch>
  )
}

function PostPreview({ post }: { post: Post }): ReactNode {
  const t = useStrings(postStrings)
  const { id, author, caption, price, isSold, media } = post
  return (
    <Touch
      style={{ width: postWidth, maxWidth: '100%', gap: 6 }}
      onPress={() => go('Post', { id })}
    >
      <Row gap={6}>
        <PersonAvatar person={author} size={22} />
        <Text kind='captionStrong' numberOfLines={1} flexShrink={1}>
          {author.displayName}
        </Text>
      </Row>
      {media[0] && <MediaImage media={media[0]} width={postWidth} height={postWidth} radius={12} />}
      {price !== null && <Text kind='strong'>{isSold ? t('sold') : t('inXof', { price })}</Text>}
      {caption !== '' && (
        <Text kind='caption' numberOfLines={media[0] ? 2 : 5}>
          {caption}
        </Text>
      )}
    </Touch>
  )
}

/** The post or story that a message refers to, for as long as its reader may see it. */
export function PostReference({ id, kind }: { id: string; kind: PostKind }): ReactNode {
  const t = useStrings(postStrings)
  const post = usePost(id)
  const isGone = useIsGone(id)
  const now = useServerNow(expiryCheckMs)
  if (post && isLive(post, now)) {
    return kind === 'story' ? <StoryPreview story={post} /> : <PostPreview post={post} />
  }
  // The post is loaded through the socket, so until then, and offline, show a plain link.
  if (!post && !isGone) {
    return (
      <Touch onPress={() => go('Post', { id })}>
        <Meta tone='accent' text={t(kind)} />
      </Touch>
    )
  }
  return kind === 'story' ? (
    <Meta icon={Hourglass} text={t('storyEnded')} lines={2} />
  ) : (
    <Meta icon={EyeOff} text={t('postUnseen')} lines={2} />
  )
}
