import { type BookNumber, countries, countryOf, formatPhone } from '@snp/contract'
import { IconDisc, ListRow, Meta } from '@snp/ui'
import Smartphone from 'lucide-react-native/icons/smartphone'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useLanguage, useStrings } from '../../i18n/strings'
import { sendStrings } from './strings'

interface NumberRowProps extends Pick<BookNumber, 'e164'> {
  isRenumbered?: boolean
  /** From the member's own address book. */
  name?: string
  onPress?(): void
}

export function NumberRow({ e164, isRenumbered, name, onPress }: NumberRowProps): ReactNode {
  const t = useStrings(sendStrings)
  const country = countries[countryOf(e164) ?? 'CI'].name[useLanguage()]
  return (
    <ListRow
      title={name || formatPhone(e164)}
      detail={
        <>
          <Meta text={name ? formatPhone(e164) : country} />
          {isRenumbered && <Meta icon={TriangleAlert} lines={2} text={t('renumbered')} />}
        </>
      }
      leading={<IconDisc of={Smartphone} tone='accent' />}
      onPress={onPress}
    />
  )
}
