import { type Glyph, IconDisc, Row, Text, Touch } from '@snp/ui'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactNode } from 'react'
import { requestStrings } from '../../components/requests/strings'
import { useStrings } from '../../i18n/strings'
import { go } from '../../navigation/go'
import { useIsOffline } from '../../stores/connection'
import { walletStrings } from './strings'

interface ShortcutProps {
  icon: Glyph
  label: string
  to: 'GetPaid' | 'MoneyRequests' | 'Scan' | 'Methods'
  isDisabled?: boolean
}

function Shortcut({ icon, label, to, isDisabled }: ShortcutProps): ReactNode {
  return (
    <Touch
      disabled={isDisabled}
      style={{ flex: 1, alignItems: 'center', gap: 4 }}
      onPress={() => go(to)}
    >
      <IconDisc of={icon} tone='accent' />
      <Text kind='small' textAlign='center' maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touch>
  )
}

/** The wallet's lesser actions, all in sight on the narrowest phone. */
export function Shortcuts(): ReactNode {
  const t = useStrings(walletStrings)
  const requests = useStrings(requestStrings)
  return (
    <Row alignItems='flex-start'>
      <Shortcut icon={QrCode} label={t('getPaid')} to='GetPaid' />
      <Shortcut icon={HandCoins} label={requests('requests')} to='MoneyRequests' />
      <Shortcut icon={ScanLine} label={t('scan')} to='Scan' isDisabled={useIsOffline()} />
      <Shortcut icon={CreditCard} label={t('methods')} to='Methods' />
    </Row>
  )
}
