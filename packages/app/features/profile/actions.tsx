import { type Profile, themeSchema } from '@snp/contract'
import { Button, Column, IconButton, type MenuItem, Row, showMenu } from '@snp/ui'
import * as Clipboard from 'expo-clipboard'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import Link from 'lucide-react-native/icons/link'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactNode } from 'react'
import { askToRemoveFollower, blockMember } from '../../components/people/actions'
import { FollowButton } from '../../components/people/follow-button'
import { peopleStrings } from '../../components/people/strings'
import { useRelation } from '../../data/relations'
import { commonStrings } from '../../i18n/common'
import { useStrings } from '../../i18n/strings'
import { go, goBack } from '../../navigation/go'
import { linkTo } from '../../navigation/links'
import { showDone } from '../../services/toasts'
import { usePreferences } from '../../stores/preferences'
import { useMemberId } from '../../stores/session'
import { profileStrings } from './strings'

const themeIcons = { system: SunMoon, light: Sun, dark: Moon }

export function OwnActions(): ReactNode {
  const t = useStrings(profileStrings)
  const current = usePreferences((preferences) => preferences.theme)
  const themes = themeSchema.options.map((theme) => ({
    label: t(theme),
    detail: theme === current ? t('current') : undefined,
    icon: themeIcons[theme],
    onPress: () => usePreferences.setState({ theme }),
  }))
  return (
    <Row gap={8} flexWrap='wrap'>
      <Button label={t('edit')} isWide onPress={() => go('EditProfile')} />
      <Button label={t('settings')} kind='secondary' isWide onPress={() => go('Settings')} />
      <Button
        label={t('theme')}
        kind='secondary'
        isWide
        onPress={() => showMenu(t('theme'), themes)}
      />
    </Row>
  )
}

export function OtherActions({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const common = useStrings(commonStrings)
  const { isFollowing, isFriend } = useRelation(profile.id)
  const { id } = profile
  return (
    <Column gap={8}>
      <Row gap={8}>
        <FollowButton person={profile} isLarge />
        <Button
          label={t('message')}
          icon={MessageCircle}
          kind='secondary'
          isWide
          onPress={() => go('Conversation', { userId: id })}
        />
      </Row>
      <Row gap={8} flexWrap='wrap'>
        <Button
          label={common('sendMoney')}
          icon={ArrowUp}
          kind={isFollowing ? 'primary' : 'secondary'}
          isWide
          onPress={() => go('Send', { to: id })}
        />
        {isFriend && (
          <Button
            label={t('requestMoney')}
            icon={ArrowDown}
            kind='secondary'
            isWide
            onPress={() => go('RequestMoney', { from: id })}
          />
        )}
      </Row>
    </Column>
  )
}

export function ProfileMenu({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings(profileStrings)
  const people = useStrings(peopleStrings)
  const { followsYou } = useRelation(profile.id)
  const { id, displayName: name } = profile

  async function copyLink(): Promise<void> {
    // By id, since a handle can pass to someone else and a profile leads to payments.
    await Clipboard.setStringAsync(linkTo(`people/${id}`))
    showDone(t('linkCopied'))
  }

  const link: MenuItem = { label: t('copyLink'), icon: Link, onPress: copyLink }
  if (useMemberId() === id) return <IconButton {...link} />

  const remove: MenuItem = {
    label: people('removeFollower'),
    icon: UserMinus,
    onPress: () => askToRemoveFollower(profile),
  }
  const items: MenuItem[] = [
    link,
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
