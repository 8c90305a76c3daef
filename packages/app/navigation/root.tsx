import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { Column, IsCoveredContext, usePalette, useScheme } from '@snp/ui'
import type { ComponentType, ReactNode } from 'react'
import { Platform } from 'react-native'
import { Loaded } from '../components/loaded'
import { ProfileSetupScreen } from '../features/onboarding/profile-setup-screen'
import { SetPinScreen } from '../features/onboarding/set-pin-screen'
import { SignIn } from '../features/onboarding/sign-in'
import { useMeQuery } from '../features/profile/me'
import { Live } from '../provider/live'
import { useSession } from '../stores/session'
import { navigationRef } from './go'
import { createLinking } from './links'
import { presentationOf } from './presentation'
import type { Routes } from './routes'
import { screens } from './screens'
import { Tabs } from './tab-bar'
import { tabs } from './tabs'

const Stack = createNativeStackNavigator<Routes>()

const linking = createLinking({
  Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
  ...Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
})

/** A browser's address is where the last member left off. A later one starts on their own feed. */
let isAddressSpent = false

function StackedScreen({ children }: { children: ReactNode }): ReactNode {
  return <IsCoveredContext value={!useIsFocused()}>{children}</IsCoveredContext>
}

/** Mounted only after sign-in, so a link that opened the app is followed then. */
function MemberNavigation(): ReactNode {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme
  const theme = { ...base, colors: { ...base.colors, background: usePalette().background } }
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={isAddressSpent ? { routes: [{ name: 'Tabs' }] } : undefined}
      onReady={() => {
        isAddressSpent = Platform.OS === 'web'
      }}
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

function SignedIn(): ReactNode {
  const query = useMeQuery()
  if (!query.data) {
    return (
      <Column flex={1} justifyContent='center' padding={16}>
        <Loaded query={query}>{() => null}</Loaded>
      </Column>
    )
  }
  if (!query.data.hasProfile) return <ProfileSetupScreen me={query.data} />
  if (!query.data.hasPin) return <SetPinScreen />
  return <MemberNavigation />
}

export function Root(): ReactNode {
  const { session, isReady } = useSession()
  if (!isReady) return null
  return session ? <SignedIn key={session.token} /> : <SignIn />
}
