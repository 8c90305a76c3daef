import { EmptyState } from '@snp/ui'
import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { postStrings } from '../../components/posts/strings'
import { PostTiles } from '../../components/posts/tiles'
import { useSavedPosts } from '../../data/posts'
import { useStrings } from '../../i18n/strings'

export function SavedPostsScreen(): ReactNode {
  const t = useStrings(postStrings)
  return (
    <Page title={t('saved')} layout='list'>
      <PostTiles
        list={useSavedPosts()}
        empty={<EmptyState icon={Bookmark} title={t('noSaved')} body={t('noSavedHelp')} />}
      >
        {null}
      </PostTiles>
    </Page>
  )
}
