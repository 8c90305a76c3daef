import { describeError, type Profile, themeSchema } from '@snp/contract'
import { Button, IconButton, type MenuItem, Row, showMenu, showToast } from '@snp/ui'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import Ban from 'lucide-react-native/icons/ban'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import Link from 'lucide-react-native/icons/link'
import Lock from 'lucide-react-native/icons/lock'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactNode } from 'react'
import { askToRemoveFollower, blockMember, muteItem } from '../../components/people/actions'
import { FollowButton } from '../../components/people/follow-button'
import { peopleStrings } from '../../components/people/strings'
import { postStrings } from '../../components/posts/strings'
import { useMayAsk } from '../../data/payers'
import { useRelation } from '../../data/relations'
import { commonStrings } from '../../i18n/common'
import { useLanguage, useStrings } from '../../i18n/strings'
import { go, goBack } from '../../navigation/go'
import { linkTo } from '../../navigation/links'
import { copyLink } from '../../services/share/copy-link'
import { usePreferences } from '../../stores/preferences'
import { useMemberId } from '../../stores/session'
import { profileStrings } from './strings'

const themeIcons = { system: SunMoon, light: Sun, dark: Moon }

export function OwnActions(): ReactNode {
  const t = useStrings(profileStrings)
  const posts = useStrings(postStrings)
  const current = usePreferences((preferences) => preferences.theme)
  const themes = themeSchema.options.map((theme) => ({
    label: t(theme),
    detail: theme === current ? t('current') : undefined,
    icon: themeIcons[theme],
    onPress: () => usePreferences.setState({ theme }),
  }))
  return (
    <Row columnGap={6} flexWrap='wrap'>
      <Button label={t('edit')} isSmall isWide onPress={() => go('EditProfile')} />
      <Button
        label={t('settings')}
        kind='secondary'
        isSmall
        isWide
        onPress={() => go('Settings')}
      />
      <Button
        label={t('theme')}
        kind='secondary'
        isSmall
        isWide
        onPress={() => showMenu(t('theme'), themes)}
      />
      <IconButton icon={Bookmark} label={posts('saved')} onPress={() => go('SavedPosts')} />
    </Row>
  )
}

export function OtherActions({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const common = useStrings(commonStrings)
  const language = useLanguage()
  const { isFollowing } = useRelation(profile.id)
  const { id } = profile

  function message(): void {
    if (profile.canMessage) go('Conversation', { userId: id })
    else showToast({ text: describeError('messages_restricted', language), icon: Lock })
  }

  return (
    <Row columnGap={6} flexWrap='wrap'>
      <FollowButton person={profile} shape='wide' />
      <Button label={t('message')} kind='secondary' isSmall isWide onPress={message} />
      <Button
        label={common('sendMoney')}
        kind={isFollowing ? 'primary' : 'secondary'}
        isSmall
        isWide
        onPress={() => go('Send', { to: id })}
      />
    </Row>
  )
}

export function ProfileMenu({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const people = useStrings(peopleStrings)
  const { followsYou } = useRelation(profile.id)
  const mayAsk = useMayAsk(profile.id)
  const { id, displayName: name } = profile

  // By id, since a handle can pass to someone else and a profile leads to payments.
  const link: MenuItem = {
    label: t('copyLink'),
    icon: Link,
    onPress: () => copyLink(linkTo(`people/${id}`)),
  }
  if (useMemberId() === id) return <IconButton {...link} />

  const remove: MenuItem = {
    label: people('removeFollower'),
    icon: UserMinus,
    onPress: () => askToRemoveFollower(profile),
  }
  const request: MenuItem = {
    label: t('requestMoney'),
    icon: ArrowDown,
    onPress: () => go('RequestMoney', { from: id }),
  }
  const items: MenuItem[] = [
    ...(mayAsk ? [request] : []),
    link,
    muteItem(profile, 'mutesPosts'),
    muteItem(profile, 'mutesStories'),
    ...(followsYou ? [remove] : []),
    {
      label: people('report'),
      icon: Flag,
      onPress: () => go('Report', { targetType: 'user', targetId: id }),
    },
    {
      label: people('block'),
      icon: Ban,
      isDestructive: true,
      onPress: async () => (await blockMember(profile)) && goBack(),
    },
  ]
  return (
    <IconButton
      icon={Ellipsis}
      label={people('moreAbout', { name })}
      onPress={() => showMenu(name, items)}
    />
  )
}
