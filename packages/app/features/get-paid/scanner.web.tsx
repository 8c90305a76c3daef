import { EmptyState } from '@snp/ui'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactNode } from 'react'
import { useStrings } from '../../i18n/strings'
import { getPaidStrings } from './strings'

/** In a browser, expo-camera would load its code reader from a third party's server. */
export function Scanner(): ReactNode {
  return <EmptyState icon={ScanLine} title={useStrings(getPaidStrings)('phoneOnly')} />
}
