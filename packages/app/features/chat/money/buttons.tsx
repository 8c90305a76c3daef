import { Chip, Row } from '@snp/ui'
import Banknote from 'lucide-react-native/icons/banknote'
import HandCoins from 'lucide-react-native/icons/hand-coins'
import type { ReactNode } from 'react'
import { useMayAsk } from '../../../data/payers'
import { commonStrings } from '../../../i18n/common'
import { useStrings } from '../../../i18n/strings'
import { go } from '../../../navigation/go'
import { useIsOffline } from '../../../stores/connection'
import { cardStrings } from './strings'

export function MoneyButtons({ peerId }: { peerId: string }): ReactNode {
  const t = useStrings(cardStrings)
  const common = useStrings(commonStrings)
  const isOffline = useIsOffline()
  const mayAsk = useMayAsk(peerId)
  return (
    <Row columnGap={8} flexWrap='wrap' marginVertical={-5}>
      <Chip
        icon={Banknote}
        label={common('sendMoney')}
        isDisabled={isOffline}
        onPress={() => go('Send', { to: peerId })}
      />
      {mayAsk && (
        <Chip
          icon={HandCoins}
          label={t('request')}
          isDisabled={isOffline}
          onPress={() => go('RequestMoney', { from: peerId })}
        />
      )}
    </Row>
  )
}
