import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Column, usePalette, useScheme } from '@snp/ui'
import type { ComponentType, ReactNode } from 'react'
import { Loaded } from '../components/loaded'
import { useMeLoading } from '../data/me'
import { useStanding } from '../data/security'
import { ProfileSetupScreen } from '../features/onboarding/profile-setup-screen'
import { SetPinScreen } from '../features/onboarding/set-pin-screen'
import { navigationRef } from '../navigation/go'
import { createLinking, isAddressSpent, noteMemberBrowsing } from '../navigation/links'
import type { Routes } from '../navigation/routes'
import { useSession } from '../stores/session'
import { Live } from './live'
import { presentationOf } from './presentation'
import { StackedScreen } from './screen-layouts'
import { screens } from './screens'
import { Tabs } from './tab-bar'
import { tabs } from './tabs'
import { Unconfirmed } from './unconfirmed'

const Stack = createNativeStackNavigator<Routes>()

const linking = createLinking({
  Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
  ...Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
})

/** Mounted only after sign-in, so a link that opened the app is followed then. */
function MemberNavigation(): ReactNode {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const theme = { ...base, colors: { ...base.colors, background: usePalette().background } }
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={isAddressSpent() ? { routes: [{ name: 'Tabs' }] } : undefined}
      onReady={noteMemberBrowsing}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Live />
      <Stack.Navigator
        screenOptions={(screen) => ({ headerShown: false, ...presentationOf(screen) })}
        screenLayout={({ children }) => <StackedScreen>{children}</StackedScreen>}
      >
        <Stack.Screen name='Tabs' component={Tabs} />
        {Object.entries(screens).map(([name, { getComponent, options }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            getComponent={getComponent as () => ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}

export function SignedIn(): ReactNode {
  const me = useMeLoading()
  const isConfirmed = useSession((state) => state.isConfirmed)
  useStanding()
  if (!me.data) {
    return (
      <Column flex={1} justifyContent='center' padding={16}>
        <Loaded of={me}>{() => null}</Loaded>
      </Column>
    )
  }
  if (me.data.hasPin && !isConfirmed) return <Unconfirmed />
  if (!me.data.hasProfile) return <ProfileSetupScreen me={me.data} />
  if (!me.data.hasPin) return <SetPinScreen />
  return <MemberNavigation />
}
