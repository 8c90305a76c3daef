import { haptic } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { useStrings } from '../../i18n/strings'
import { PinPad, type PinPadProps } from './pin-pad'
import { pinStrings } from './strings'

/** Takes a new PIN twice, and completes only when both agree. */
export function NewPin({ onComplete, error, ...pad }: Omit<PinPadProps, 'prompt'>): ReactNode {
  const t = useStrings(pinStrings)
  const [first, setFirst] = useState<string | null>(null)
  const [hasMismatch, setHasMismatch] = useState(false)

  function take(pin: string): void {
    const isMismatch = first !== null && first !== pin
    setHasMismatch(isMismatch)
    setFirst(first === null ? pin : null)
    if (isMismatch) haptic('error')
    if (first === pin) onComplete(pin)
  }

  const problem = hasMismatch ? t('mismatch') : error
  return (
    <PinPad
      {...pad}
      prompt={t(first ? 'repeat' : 'choose')}
      error={first ? null : problem}
      onComplete={take}
    />
  )
}
