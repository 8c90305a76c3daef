import { describeError, isCommonPin } from '@snp/contract'
import { haptic } from '@snp/ui'
import { type ReactNode, useState } from 'react'
import { useLanguage, useStrings } from '../../i18n/strings'
import { useServer } from '../../stores/server'
import { PinPad, type PinPadProps } from './pin-pad'
import { pinStrings } from './strings'

/** Takes a new PIN twice, and completes only when both agree. A demo takes a common one, and says so. */
export function NewPin({ onComplete, error, ...pad }: Omit<PinPadProps, 'prompt'>): ReactNode {
  const t = useStrings(pinStrings)
  const language = useLanguage()
  const isDemo = useServer((server) => server.isDemo)
  const [first, setFirst] = useState<string | null>(null)
  const [problem, setProblem] = useState<string | null>(null)

  function problemOf(pin: string): string | null {
    if (first !== null) return first === pin ? null : t('mismatch')
    return isCommonPin(pin) && !isDemo ? describeError('pin_too_common', language) : null
  }

  function take(pin: string): void {
    const found = problemOf(pin)
    setProblem(found)
    setFirst(first === null && !found ? pin : null)
    if (found) haptic('error')
    if (first === pin) onComplete(pin)
  }

  return (
    <PinPad
      {...pad}
      prompt={t(first ? 'repeat' : 'choose')}
      detail={first && isCommonPin(first) ? t('commonInDemo') : pad.detail}
      error={first ? null : (problem ?? error)}
      onComplete={take}
    />
  )
}
