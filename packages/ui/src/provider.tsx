import { PortalProvider } from '@gorhom/portal'
import { TamaguiProvider, Theme } from '@tamagui/core'
import { useFonts } from 'expo-font'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { KeyboardWatcher } from './keyboard-space'
import { type Labels, LabelsContext } from './labels'
import { DialogHost } from './overlays/dialogs'
import { ToastHost } from './overlays/toast'
import { BelowToast } from './overlays/toast-room'
import { TapShield } from './tap-shield'
import { tamaguiConfig } from './theme/config'
import { fontFiles, mustWaitForFonts } from './theme/font-files'
import { palettes, type Scheme } from './theme/palettes'

interface UiProviderProps {
  scheme: Scheme
  labels: Labels
  children: ReactNode
}

/** On a tablet or in a wide browser window, the app keeps a phone's proportions. */
export const maxAppWidth = 520

export function UiProvider({ scheme, labels, children }: UiProviderProps): ReactNode {
  const [isLoaded, fontError] = useFonts(fontFiles)
  const hasFonts = isLoaded || !mustWaitForFonts
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{ backgroundColor: palettes[scheme].control, overflow: 'hidden' }}
    >
      <GestureHandlerRootView
        style={{
          flex: 1,
          width: '100%',
          maxWidth: maxAppWidth,
          alignSelf: 'center',
          overflow: 'hidden',
          backgroundColor: palettes[scheme].background,
        }}
      >
        <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
          <Theme name={scheme}>
            <LabelsContext value={labels}>
              <KeyboardWatcher>
                <BelowToast>
                  <PortalProvider>
                    {/* A layer of its own, so that no header rises above a toast or a sheet. */}
                    <View collapsable={false} style={{ flex: 1, zIndex: 0 }}>
                      {(hasFonts || fontError) && children}
                    </View>
                  </PortalProvider>
                  <DialogHost />
                </BelowToast>
                <ToastHost />
              </KeyboardWatcher>
            </LabelsContext>
          </Theme>
        </TamaguiProvider>
      </GestureHandlerRootView>
      <TapShield />
    </SafeAreaProvider>
  )
}
