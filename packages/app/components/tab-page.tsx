import { Touch } from '@snp/ui'
import type { ReactNode } from 'react'
import { useMe } from '../data/me'
import { useStrings } from '../i18n/strings'
import { go } from '../navigation/go'
import type { TabRoutes } from '../navigation/routes'
import { navigationStrings } from '../navigation/strings'
import { useAccountNotice } from './account-notice'
import { useAwayBanner } from './away-banner'
import { Bell } from './bell'
import { Page, type PageProps } from './page'
import { PersonAvatar } from './people/person-avatar'

/** A tab's screen: one's own avatar on the left, the bell on the right. */
export function TabPage({
  tab,
  pinned,
  ...page
}: Omit<PageProps, 'title'> & { tab: keyof TabRoutes }): ReactNode {
  const t = useStrings(navigationStrings)
  const me = useMe()
  const notice = useAccountNotice()
  const away = useAwayBanner(tab)
  return (
    <Page
      title={t(tab)}
      left={
        <Touch
          aria-label={t('myProfile')}
          style={{ alignItems: 'center' }}
          onPress={() => go('Profile', { id: me.id })}
        >
          <PersonAvatar person={me} size={30} />
        </Touch>
      }
      pinned={
        (notice || away || pinned) && (
          <>
            {notice}
            {away}
            {pinned}
          </>
        )
      }
      right={<Bell />}
      {...page}
    />
  )
}
