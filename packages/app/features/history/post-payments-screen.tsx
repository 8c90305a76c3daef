import { Column, EmptyState, SectionLabel } from '@snp/ui'
import Banknote from 'lucide-react-native/icons/banknote'
import type { ReactNode } from 'react'
import { Page } from '../../components/page'
import { PagedList } from '../../components/paged-list'
import { PriceRow } from '../../components/posts/price'
import { postStrings } from '../../components/posts/strings'
import { RowUnderDay } from '../../components/transaction/row'
import { Takings } from '../../components/transaction/takings'
import { useHistory } from '../../data/history'
import { usePostLoading } from '../../data/posts'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { historyStrings } from './strings'

export function PostPaymentsScreen({ route }: RouteProps<'PostPayments'>): ReactNode {
  const t = useStrings(historyStrings)
  const posts = useStrings(postStrings)
  const search = { type: 'receipt', postId: route.params.id } as const
  const post = usePostLoading(route.params.id).data
  const list = useHistory(search, { isAwaited: true })
  return (
    <Page title={t('whoPaid')} isMoney layout='list'>
      <PagedList
        list={list}
        renderItem={({ item, index }) => (
          <RowUnderDay id={item.id} aboveId={list.items[index - 1]?.id} />
        )}
        empty={<EmptyState icon={Banknote} title={t('nobodyPaid')} />}
        ListHeaderComponent={
          <>
            {post?.relation === 'self' && post.price !== null && (
              <Column paddingBottom={8}>
                <SectionLabel label={posts('price')} />
                <PriceRow post={post} />
              </Column>
            )}
            <Takings label={t('onlyYou')} search={search} />
          </>
        }
      />
    </Page>
  )
}
