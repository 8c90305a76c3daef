import { Bone, Column, Row, Skeleton } from '@snp/ui'
import type { ReactNode } from 'react'
import { Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { isRefusedWith } from '../../services/http'
import { useProfile } from '../people/queries'
import { PostGrid } from '../posts/grid'
import { ProfileMenu } from './actions'
import { ProfileHeader } from './header'
import { profileStrings } from './strings'

const skeleton = (
  <Skeleton>
    <Column gap={16}>
      <Row gap={16}>
        <Bone width={80} height={80} radius={40} />
        <Bone width='45%' height={20} />
      </Row>
      <Bone width='70%' height={40} />
      <Bone height={52} radius={26} />
    </Column>
  </Skeleton>
)

export function ProfileScreen({ route }: RouteProps<'Profile'>): ReactNode {
  const t = useStrings(profileStrings)
  const query = useProfile(route.params.id)
  return (
    <Page
      title={t('title')}
      layout='list'
      right={query.data && <ProfileMenu profile={query.data} />}
    >
      <PostGrid
        memberId={query.data?.id ?? route.params.id}
        isShown={Boolean(query.data) && !isRefusedWith(query.error, 'not_found')}
        onRefresh={query.refetch}
      >
        <Loaded query={query} skeleton={skeleton}>
          {(profile) => <ProfileHeader profile={profile} />}
        </Loaded>
      </PostGrid>
    </Page>
  )
}
