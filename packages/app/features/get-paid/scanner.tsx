import { Button, Column, EmptyState } from '@snp/ui'
import { CameraView, useCameraPermissions } from 'expo-camera'
import Camera from 'lucide-react-native/icons/camera'
import { type ReactNode, useEffect } from 'react'
import { AppState, Linking } from 'react-native'
import { useStrings } from '../../i18n/strings'
import { getPaidStrings } from './strings'

export function Scanner({ onScan }: { onScan(text: string): void }): ReactNode {
  const t = useStrings(getPaidStrings)
  const [permission, ask, readAgain] = useCameraPermissions({ request: true })
  useEffect(() => {
    // The member may come back from Settings with the camera allowed.
    const foreground = AppState.addEventListener('change', () => readAgain())
    return () => foreground.remove()
  }, [readAgain])

  if (!permission) return null
  if (!permission.granted) {
    return (
      <EmptyState icon={Camera} title={t('needsCamera')} body={t('needsCameraHelp')}>
        <Button
          label={t(permission.canAskAgain ? 'allow' : 'settings')}
          isSmall
          onPress={permission.canAskAgain ? ask : () => Linking.openSettings()}
        />
      </EmptyState>
    )
  }
  return (
    <Column aspectRatio={1} borderRadius={20} overflow='hidden'>
      <CameraView
        aria-label={t('scanTitle')}
        style={{ flex: 1 }}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onScan(data)}
      />
    </Column>
  )
}
