import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Column, FloatingBarContext, metrics, showMenu, TabButton, TabPill } from '@snp/ui'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import CirclePlus from 'lucide-react-native/icons/circle-fading-plus'
import ImageIcon from 'lucide-react-native/icons/image'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactNode } from 'react'
import { ResumeWaitingSend } from '../components/payment/waiting-send'
import { useWalletMark } from '../data/away'
import { UnderWayPill, useUnderWayPillHeight } from '../features/transaction/under-way-pill'
import { commonStrings } from '../i18n/common'
import { translate, useStrings } from '../i18n/strings'
import { go } from '../navigation/go'
import type { TabRoutes } from '../navigation/routes'
import { navigationStrings } from '../navigation/strings'
import { demoFrame } from '../services/frame'
import { TabScreen } from './screen-layouts'
import { type Tab, tabs } from './tabs'

const Navigator = createBottomTabNavigator<TabRoutes>()
const barMargin = 10

function showCreateMenu(): void {
  showMenu(translate(navigationStrings, 'create'), [
    { label: translate(commonStrings, 'sendMoney'), icon: ArrowUp, onPress: () => go('Send') },
    {
      label: translate(navigationStrings, 'post'),
      icon: ImageIcon,
      onPress: () => go('Composer', { kind: 'post' }),
    },
    {
      label: translate(navigationStrings, 'story'),
      icon: CirclePlus,
      onPress: () => go('Composer', { kind: 'story' }),
    },
  ])
}

interface TabItemProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab
  /** The key of its route. */
  target?: string
  isActive: boolean
}

const TabItem = memo(function TabItem({
  tab,
  target,
  isActive,
  navigation,
}: TabItemProps): ReactNode {
  const t = useStrings(navigationStrings)
  const { name, icon, useBadge = () => 0 } = tab
  const isMarked = useWalletMark((mark) => mark.isMarked && name === 'Wallet')
  return (
    <TabButton
      icon={icon}
      label={t(name)}
      badge={useBadge()}
      mark={isMarked ? t('newMoney') : undefined}
      isActive={isActive}
      onPress={() => {
        // Lists listen for this to scroll back to their top.
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true })
        navigation.navigate(name)
      }}
    />
  )
})

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useStrings(navigationStrings)
  const items = tabs.map((tab) => (
    <TabItem
      key={tab.name}
      tab={tab}
      target={state.routes.find(({ name }) => name === tab.name)?.key}
      isActive={state.routes[state.index]?.name === tab.name}
      navigation={navigation}
    />
  ))
  const middle = Math.floor(items.length / 2)
  return (
    <Column
      position='absolute'
      left={barMargin}
      right={barMargin}
      bottom={insets.bottom + barMargin}
      gap={8}
      pointerEvents='box-none'
    >
      <UnderWayPill />
      <TabPill activePlace={state.index < middle ? state.index : state.index + 1}>
        {items.slice(0, middle)}
        <TabButton icon={Plus} label={t('create')} onPress={showCreateMenu} />
        {items.slice(middle)}
      </TabPill>
    </Column>
  )
}

function AboveTabBar({ children }: { children: ReactNode }): ReactNode {
  const height = metrics.tabBarHeight + barMargin + useUnderWayPillHeight()
  return <FloatingBarContext value={height}>{children}</FloatingBarContext>
}

export function Tabs(): ReactNode {
  return (
    <AboveTabBar>
      <ResumeWaitingSend />
      <Navigator.Navigator
        initialRouteName={demoFrame ? 'Wallet' : undefined}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map(({ name, getComponent }) => (
          <Navigator.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Navigator.Navigator>
    </AboveTabBar>
  )
}
