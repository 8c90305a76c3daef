import {
  Bone,
  Column,
  hueOf,
  MediaTag,
  metrics,
  paleOf,
  Skeleton,
  Text,
  Touch,
  useAppWidth,
} from '@snp/ui'
import Copy from 'lucide-react-native/icons/copy'
import Play from 'lucide-react-native/icons/play'
import type { ReactElement, ReactNode } from 'react'
import type { List } from '../../data/core/lists'
import type { Entry } from '../../data/core/overlays'
import { usePost } from '../../data/posts'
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
          backgroundColor={paleOf(hueOf(post.authorId))}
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

interface PostTilesProps {
  list: List<Entry>
  empty: ReactElement
  /** In place of the posts, whatever the list holds. */
  instead?: ReactElement | null
  /** Reads again what stands above the posts. */
  onRefresh?(): Promise<unknown>
  /** Scrolls with the grid, above it. */
  children: ReactNode
}

export function PostTiles({
  list,
  empty,
  instead,
  onRefresh,
  children,
}: PostTilesProps): ReactNode {
  const size = (useAppWidth() - 2 * metrics.gutter) / columns - gap
  return (
    <PagedList
      list={list}
      {...(instead !== undefined && {
        items: [],
        ListEmptyComponent: instead,
        ListFooterComponent: null,
      })}
      numColumns={columns}
      renderItem={({ item }) => <Tile id={item.id} size={size} />}
      ListHeaderComponent={<Column paddingVertical={4}>{children}</Column>}
      onRefresh={() => Promise.all([onRefresh?.(), list.refresh()])}
      skeleton={
        <Skeleton>
          <Bone height={size} radius={radius} />
        </Skeleton>
      }
      empty={empty}
    />
  )
}
