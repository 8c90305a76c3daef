import type { PaidNumber } from '@snp/contract'
import { Column, SectionLabel } from '@snp/ui'
import type { ReactNode } from 'react'
import { useRecentNumbers } from '../../data/transactions'
import { useStrings } from '../../i18n/strings'
import { useBookName } from '../../stores/book-names'
import { NumberRow } from './number-row'
import { sendStrings } from './strings'

const maxShown = 3

interface Picking {
  onPick(phone: string): void
}

function RecentRow({ phone, holderName, onPick }: PaidNumber & Picking): ReactNode {
  return (
    <NumberRow
      e164={phone}
      name={useBookName(phone) ?? holderName ?? undefined}
      onPress={() => onPick(phone)}
    />
  )
}

export function RecentNumbers({ onPick }: Picking): ReactNode {
  const t = useStrings(sendStrings)
  const recent = useRecentNumbers().slice(0, maxShown)
  if (recent.length === 0) return null
  return (
    <Column>
      <SectionLabel label={t('recentNumbers')} />
      {recent.map((paid) => (
        <RecentRow key={paid.phone} {...paid} onPick={onPick} />
      ))}
    </Column>
  )
}
