import { Bone, Button, Column, EmptyState, Skeleton } from '@snp/ui'
import Camera from 'lucide-react-native/icons/camera'
import type { ReactNode } from 'react'
import { hasGone, Loaded } from '../../components/loaded'
import { Page } from '../../components/page'
import { Locked } from '../../components/people/locked'
import { ReportButton } from '../../components/people/report-button'
import { postStrings } from '../../components/posts/strings'
import { PostTiles } from '../../components/posts/tiles'
import { useProfile } from '../../data/people'
import { usePostsOf } from '../../data/posts'
import { useIsLocked } from '../../data/relations'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import type { RouteProps } from '../../navigation/routes'
import { useMemberId } from '../../stores/session'
import { ProfileMenu } from './actions'
import { OwnHeader, ProfileHeader } from './header'
import { profileStrings } from './strings'

const skeleton = (
  <Skeleton>
    <Column gap={16}>
      <Bone height={104} radius={22} />
      <Bone width='45%' height={24} />
      <Bone width='70%' height={40} />
      <Bone height={36} radius={18} />
    </Column>
  </Skeleton>
)

function NoPosts({ isOwn }: { isOwn: boolean }): ReactNode {
  const t = useStrings(postStrings)
  return (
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
  )
}

export function ProfileScreen({ route }: RouteProps<'Profile'>): ReactNode {
  const t = useStrings(profileStrings)
  const profile = useProfile(route.params.id)
  const id = profile.data?.id ?? route.params.id
  const posts = usePostsOf(id)
  const isLocked = useIsLocked(id)
  const isOwn = useMemberId() === id
  const isShown = profile.data !== undefined && !hasGone(profile)
  return (
    <Page
      title={t('title')}
      layout='list'
      right={profile.data && <ProfileMenu profile={profile.data} />}
    >
      <PostTiles
        list={posts}
        onRefresh={profile.refresh}
        empty={<NoPosts isOwn={isOwn} />}
        {...(isLocked && { instead: <Locked id={id} /> })}
        {...(!isShown && !isOwn && { instead: null })}
      >
        {isOwn && !isShown ? (
          <OwnHeader />
        ) : (
          <Loaded of={profile} skeleton={skeleton}>
            {(data) => <ProfileHeader profile={data} />}
          </Loaded>
        )}
        {!isOwn && hasGone(profile) && <ReportButton member={route.params.id} />}
      </PostTiles>
    </Page>
  )
}
