import {
  Bone,
  Button,
  Column,
  EmptyState,
  MediaTag,
  metrics,
  Skeleton,
  Text,
  Touch,
  useAppWidth,
} from '@snp/ui'
import Camera from 'lucide-react-native/icons/camera'
import Copy from 'lucide-react-native/icons/copy'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { useMe } from '../../data/me'
import { usePost, usePostsOf } from '../../data/posts'
import { formatAge } from '../../i18n/format'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { MediaImage } from '../media-image'
import { PagedList } from '../paged-list'
import { postStrings } from './strings'

const columns = 3
const gap = 4
const radius = 10
const spokenCharacters = 80

function Tile({ id, size }: { id: string; size: number }): ReactNode {
  const t = useStrings(postStrings)
  const post = usePost(id)
  if (!post) return null
  const { caption, media, createdAt } = post
  const [first] = media
  const isVideo = first?.type === 'video'
  const about = (caption || first?.altText || formatAge(createdAt)).slice(0, spokenCharacters)
  return (
    <Touch
      aria-label={`${t('post')}, ${about}`}
      style={{ padding: gap / 2 }}
      onPress={() => go('Post', { id })}
    >
      {first ? (
        <MediaImage media={first} width={size} height={size} radius={radius} />
      ) : (
        <Column
          width={size}
          height={size}
          padding={8}
          borderRadius={radius}
          overflow='hidden'
          justifyContent='center'
          backgroundColor='$control'
        >
          <Text kind='small' numberOfLines={4} textAlign='center'>
            {caption}
          </Text>
        </Column>
      )}
      {(isVideo || media.length > 1) && (
        <Column position='absolute' top={8} right={8}>
          <MediaTag icon={isVideo ? Play : Copy} />
        </Column>
      )}
    </Touch>
  )
}

interface PostGridProps {
  memberId: string
  /** False while there is no profile to put posts under. */
  isShown: boolean
  onRefresh(): Promise<unknown>
  /** Scrolls with the grid, above it. */
  children: ReactNode
}

export function PostGrid({ memberId, isShown, onRefresh, children }: PostGridProps): ReactNode {
  const t = useStrings(postStrings)
  const list = usePostsOf(memberId)
  const isOwn = useMe().id === memberId
  const size = (useAppWidth() - 2 * metrics.gutter) / columns - gap
  return (
    <PagedList
      list={list}
      {...(!isShown && { items: [], ListEmptyComponent: null, ListFooterComponent: null })}
      numColumns={columns}
      renderItem={({ item }) => <Tile id={item.id} size={size} />}
      ListHeaderComponent={
        <Column gap={16} paddingTop={4} paddingBottom={16}>
          {children}
        </Column>
      }
      onRefresh={() => Promise.all([onRefresh(), list.refresh()])}
      skeleton={
        <Skeleton>
          <Bone height={size} radius={radius} />
        </Skeleton>
      }
      empty={
        <EmptyState icon={Camera} title={t('noPosts')}>
          {isOwn && (
            <Button
              label={t('firstPost')}
              kind='secondary'
              isSmall
              onPress={() => go('Composer', { kind: 'post' })}
            />
          )}
        </EmptyState>
      }
    />
  )
}
