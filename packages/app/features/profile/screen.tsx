import { Bone, Column, Row, Skeleton } from '@snp/ui'
import type { ReactNode } from 'react'
import { hasGone, Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { PostGrid } from '../../components/posts/grid'
import { useProfile } from '../../data/people'
import { useStrings } from '../../i18n/strings'
import type { RouteProps } from '../../navigation/routes'
import { useMemberId } from '../../stores/session'
import { ProfileMenu } from './actions'
import { OwnHeader, ProfileHeader } from './header'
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
  const profile = useProfile(route.params.id)
  const isOwn = useMemberId() === route.params.id
  const isShown = profile.data !== undefined && !hasGone(profile)
  return (
    <Page
      title={t('title')}
      layout='list'
      right={profile.data && <ProfileMenu profile={profile.data} />}
    >
      <PostGrid
        memberId={profile.data?.id ?? route.params.id}
        isShown={isShown || isOwn}
        onRefresh={profile.refresh}
      >
        {isOwn && !isShown ? (
          <OwnHeader />
        ) : (
          <Loaded of={profile} skeleton={skeleton}>
            {(data) => <ProfileHeader profile={data} />}
          </Loaded>
        )}
      </PostGrid>
    </Page>
  )
}
